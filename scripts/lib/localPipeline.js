// Runs the server's chains of steps in memory, with no Supabase. Needs Deno.
import { runCutoutStep, runResultStep } from '../../supabase/functions/_shared/generator/pipeline.js';
import { realEngine } from '../../supabase/functions/_shared/generator/realEngine.js';
import { StepFailure } from '../../supabase/functions/_shared/generator/stepFailure.js';
import { startStopwatch } from './stopwatch.js';

const LOCAL_TASK_ID = '00000000-0000-4000-8000-000000000000';

/** A step's job, less its state. `signal` aborts a wait on a generator. */
export function localJob(files, { signal = new AbortController().signal, ...fields }) {
  return {
    taskId: LOCAL_TASK_ID,
    attempt: 1,
    productBox: null,
    whileWaiting: (wait) => wait(signal),
    async read(name) {
      if (!files[name]) throw new Error(`No step has stored "${name}".`);
      return files[name];
    },
    ...fields,
  };
}

// Resolves to { state, files, steps: [{ name, cpuMs, wallMs }], output, errorCode }. A StepFailure
// ends the chain with its code; any other error is thrown.
async function runChain(runStep, inputFiles, { engine = realEngine, beforeStep, stopBefore, ...jobFields }) {
  const chain = { state: {}, files: { ...inputFiles }, steps: [], output: null, errorCode: null };
  let next = 'start';
  while (next && next !== stopBefore) {
    const name = next;
    const job = localJob(chain.files, { ...jobFields, state: chain.state });
    await beforeStep?.(name, job, chain.files);
    const readStopwatch = startStopwatch();
    try {
      const outcome = await runStep(engine, name, job);
      // State passes through JSON on the server too.
      chain.state = JSON.parse(JSON.stringify({ ...chain.state, ...outcome.state }));
      Object.assign(chain.files, outcome.files);
      chain.output = outcome.output ?? null;
      next = outcome.next;
    } catch (error) {
      if (!(error instanceof StepFailure)) throw error;
      chain.errorCode = error.code;
      next = null;
    }
    chain.steps.push({ name, ...readStopwatch() });
  }
  return chain;
}

// Options: engine, signal, beforeStep(name, job, files), stopBefore (a step's name), and the job's
// taskId, attempt and productBox.
export function runCutout(sourceJpeg, options = {}) {
  return runChain(runCutoutStep, { 'source.jpg': sourceJpeg }, options);
}

export function runResult(cutout, background, options = {}) {
  return runChain(runResultStep, cutout.files, { ...options, background, cutout: cutout.state });
}
