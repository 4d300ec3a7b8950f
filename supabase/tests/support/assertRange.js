import assert from 'node:assert/strict';

export function assertAtLeast(actual, minimum) {
  assert.ok(actual >= minimum, `Expected at least ${minimum}, got ${actual}.`);
}

export function assertAtMost(actual, maximum) {
  assert.ok(actual <= maximum, `Expected at most ${maximum}, got ${actual}.`);
}
