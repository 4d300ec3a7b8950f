// Runs one leased step, records how it ended, and starts the next.
import { setTimeout as sleep } from 'node:timers/promises';
import { engineFor } from '../_shared/generator/engine.js';
import { resultStageOf, runCutoutStep, runResultStep } from '../_shared/generator/pipeline.js';
import { StepFailure } from '../_shared/generator/stepFailure.js';
import { inBackground } from '../_shared/inBackground.js';
import { rpc } from '../_shared/supabase.js';
import { sweep } from '../_shared/sweep.js';
import { startNextStep } from '../_shared/taskRun.js';
import { keepLease } from './keepLease.js';
import { readStepFile, storeOutput, storeWorkFiles } from './stepFiles.js';

// Lets a passing outage pass before the step's next try.
const PAUSE_AFTER_ERROR_MS = 1000;

async function produceOutcome(lease, whileWaiting) {
  const { taskId, attempt, productBox, state, background, cutout, step } = lease;
  const job = { taskId, attempt, productBox, state, read: (name) => readStepFile(lease, name) };
  const engine = await engineFor(taskId);
  const outcome = background
    ? await runResultStep(engine, step, { ...job, background, cutout, whileWaiting })
    : await runCutoutStep(engine, step, job);
  return {
    next: outcome.next,
    stage: resultStageOf(outcome.next),
    state: outcome.state,
    files: await storeWorkFiles(lease, outcome.files),
    output: outcome.output && (await storeOutput(lease, outcome.output)),
  };
}

async function attemptStep(lease) {
  const { whileWaiting, signal, stop } = keepLease(lease);
  try {
    const outcome = await produceOutcome(lease, whileWaiting);
    const reply = await rpc('finish_step', { lease_id: lease.id, outcome });
    return { ...reply, chainGoesOn: reply.held && !outcome.output };
  } catch (error) {
    if (error instanceof StepFailure) {
      console.warn(`Task ${lease.taskId}: ${error.code}. ${error.message}`);
      return await rpc('fail_step', { lease_id: lease.id, code: error.code });
    }
    if (!signal.aborted) {
      console.error(`Step "${lease.step}" of task ${lease.taskId} failed.`, error);
      await sleep(PAUSE_AFTER_ERROR_MS);
    }
    return await rpc('release_step', { lease_id: lease.id });
  } finally {
    stop();
  }
}

export async function runStep(lease) {
  const { stepReady, chainGoesOn } = await attemptStep(lease);
  if (stepReady) startNextStep(lease.taskId);
  if (!chainGoesOn) inBackground(sweep(lease));
}
