import { realEngine } from './realEngine.js';

// The runner's one way to a finder and generators.
export async function engineFor(_taskId) {
  return realEngine;
}
