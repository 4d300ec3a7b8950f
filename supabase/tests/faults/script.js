// Turns a seed into the list of operations of a fault run.
import fc from 'fast-check';
import { BACKGROUNDS, GOALS } from '../../functions/_shared/catalog.js';

export const STEPS = ['cutout:start', 'cutout:refine', 'result:start', 'result:check', 'result:publish'];

const WEIGHTS = {
  create: 10,
  retry: 16,
  poll: 70,
  runResult: 12,
  lapseLeases: 24,
  timeOut: 4,
  replan: 12,
  review: 12,
  fetchClean: 14,
  topUp: 8,
  changePlan: 5,
  presentAnothersPurchase: 2,
  abandonUpload: 6,
  badUpload: 3,
  deleteTask: 6,
  deleteAccount: 1,
};

const weighted = (...choices) =>
  fc.oneof(...choices.map(([weight, value]) => ({ weight, arbitrary: fc.constant(value) })));

const faultAt = (step) =>
  fc.oneof(
    fc.record({
      step: fc.constant(step),
      kind: fc.constant('killed'),
      at: fc.constantFrom('store', 'commit', 'reply', 'handoff'),
      times: weighted([4, 1], [1, 3]),
    }),
    fc.record({
      step: fc.constant(step),
      kind: fc.constant('late'),
      at: fc.constantFrom('store', 'commit'),
      forMs: fc.constantFrom(500, 15_000),
    }),
  );

const order = weighted(
  [6, {}],
  [3, { fail: 'generator_unavailable' }],
  [1, { changeSubject: true }],
  [1, { delayMs: 800 }],
  [1, { delayMs: 6000 }],
);

const plan = fc.record({
  ...Object.fromEntries(Object.keys(BACKGROUNDS).map((background) => [background, order])),
  cutout: weighted([9, {}], [1, { fail: 'no_subject' }]),
  faults: fc.subarray(STEPS, { maxLength: 3 }).chain((steps) => fc.tuple(...steps.map(faultAt))),
});

const backgrounds = fc.oneof(
  ...Object.values(GOALS).map((goal) =>
    fc.shuffledSubarray(goal.backgrounds, { minLength: 1, maxLength: goal.maxBackgrounds }),
  ),
);

/** Each operation carries every random choice that it could need. `pick` chooses among what exists by then. */
export function scriptOf({ seed, operations, sellers }) {
  const operation = fc.record({
    name: weighted(...Object.entries(WEIGHTS).map(([name, weight]) => [weight, name])),
    seat: fc.nat(sellers - 1),
    copies: weighted([3, 1], [2, 2], [1, 3]),
    pick: fc.nat(9999),
    backgrounds,
    plan,
  });
  // A deleted account takes its ledger out of the audit, so only two seats ever lose theirs.
  const seated = operation.map((op) => (op.name === 'deleteAccount' ? { ...op, seat: op.seat % 2 } : op));
  return fc.sample(seated, { seed, numRuns: operations, unbiased: true });
}
