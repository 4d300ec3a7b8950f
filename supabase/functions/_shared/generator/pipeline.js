// Joins the finder, a generator, the 5% check and publishing into two chains of short steps: one
// cut-out chain per task, then one result chain per background. docs/generator.md describes a step.
import { checkSubject } from './fidelity/checkSubject.js';
import { promptFor } from './prompt.js';
import { publish } from './publish/publish.js';

const FIRST_STEP = 'start';

// What follows every generator's own steps.
const FINISHING_STEPS = {
  async check(job, { finder, generator }) {
    return { state: await checkSubject(job, finder), next: generator.restore ? 'restore' : 'publish' };
  },
  async restore(job, { generator }) {
    return { ...(await generator.restore(job)), next: 'publish' };
  },
  async publish(job) {
    return { output: await publish(job), next: null };
  },
};

const withDefaults = (outcome) => ({ next: null, state: {}, files: {}, ...outcome });

function runStepOf({ steps }, name, job) {
  const step = steps[name === FIRST_STEP ? Object.keys(steps)[0] : name];
  if (!step) throw new Error(`There is no step "${name}".`);
  return step(job);
}

export const resultStageOf = (name) => (name in FINISHING_STEPS ? 'check' : 'render');

export async function runCutoutStep(engine, name, job) {
  return withDefaults(await runStepOf(engine.finder, name, job));
}

export async function runResultStep(engine, name, job) {
  const generator = engine.generatorFor(job.background);
  if (name in FINISHING_STEPS) {
    return withDefaults(await FINISHING_STEPS[name](job, { finder: engine.finder, generator }));
  }
  const { next, state, files } = withDefaults(
    await runStepOf(generator, name, { ...job, prompt: promptFor(job.background, job.attempt) }),
  );
  return { next: next ?? 'check', state, files };
}
