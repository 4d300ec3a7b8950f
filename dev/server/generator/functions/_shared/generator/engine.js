// Replaces the real engine.js. A seller's row in dev_generator_plans is read at every step:
//   no row                                every result succeeds at once
//   { real: true }                        the real finder and generator
//   { wood: { fail: 'some_code' } }       Wood fails with that code
//   { wood: { delayMs: 5000 } }           Wood waits first
//   { wood: { hold: true } }              Wood waits until the plan changes
//   { wood: { changeSubject: true } }     Wood's product is drawn too large
//   { cutout: { fail: 'no_subject' } }    the cut-out fails with that code
//   { faults: [...] }                     workers die or freeze, as fake/workerFaults.js says
import { fakeFinder } from './fake/finder.js';
import { fakeGenerator } from './fake/generator.js';
import { planOf } from './fake/plan.js';
import { armFault } from './fake/workerFaults.js';
import { realEngine } from './realEngine.js';

export async function engineFor(taskId) {
  const plan = await planOf(taskId);
  await armFault(taskId, plan.faults);
  return plan.real ? realEngine : { finder: fakeFinder(plan), generatorFor: () => fakeGenerator(plan) };
}
