// Keeps a task moving from one run-result invocation to the next, whether or not the app is open.
import { setTimeout as sleep } from 'node:timers/promises';
import pRetry from 'npm:p-retry@6.2.1';
import { inBackground } from './inBackground.js';
import { rpc, supabase } from './supabase.js';

// The 10 s lease of a worker that died, and a little more.
const LEASE_OVER_MS = 10_500;
// Enough to outlast the minute for which hosted Supabase blocks a chain that made too many calls.
const RECALLS = 6;
const WATCH_EVERY_MS = 10_000;
const WATCH_FOR_MS = 120_000;

async function callRunResult(taskId) {
  const { error, response } = await supabase.functions.invoke('run-result', { body: { taskId } });
  if (!error) return;
  await response?.body?.cancel();
  throw error;
}

export function startNextStep(taskId) {
  inBackground(
    pRetry(() => callRunResult(taskId), { retries: RECALLS, factor: 1, minTimeout: LEASE_OVER_MS }),
  );
}

async function watch(taskId) {
  for (let waited = 0; waited < WATCH_FOR_MS; waited += WATCH_EVERY_MS) {
    await sleep(WATCH_EVERY_MS);
    const progress = await rpc('task_progress', { task_id: taskId });
    if (!progress) return;
    if (progress.stalled) startNextStep(taskId);
  }
}

/** A step often shares a worker with its caller, and then both die. So the accepting function keeps watch. */
export function startTaskRun(task) {
  if (task.status === 'finished') return;
  startNextStep(task.id);
  inBackground(watch(task.id));
}
