// Steers the workers and the sweep, so that tests need not wait for leases and hours to pass.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { sql } from './backend.js';
import { newSeller } from './sellers.js';
import { eventually } from './tasks.js';

let bystander;

/** Ends the leases on a seller's tasks, as if 10 s had passed with no sign of life. */
export const lapseLeases = (userId) =>
  sql.begin(async (sql) => {
    await sql`select from profiles where id = ${userId} for no key update`;
    await sql`
      with idle as (
        update tasks set advanced_at = now() - interval '10 seconds'
        where user_id = ${userId} and status <> 'finished' returning id
      )
      update private.chains set leased_until = default where task_id in (select id from idle)`;
  });

/** Polls as the app does, calling run-result for stalled tasks. Returns the tasks. */
export async function pollAndNudge(seller, taskIds = []) {
  const { tasks } = await seller.rpc('poll_tasks', { task_ids: taskIds });
  const stalled = tasks.filter((task) => task.stalled);
  await Promise.all(stalled.map(({ id }) => seller.call('run-result', { taskId: id })));
  return tasks;
}

/** Waits until `count` of a task's faulty workers are 'struck', or have 'resumed' after a freeze. */
export const waitForFaults = (taskId, phase, count = 1) =>
  eventually(async () => {
    const rows =
      await sql`select from private.dev_worker_faults where task_id = ${taskId} and phase = ${phase}`;
    assert.ok(rows.length >= count, `Only ${rows.length} workers are ${phase}.`);
  });

/** Lets the hour pass for these sellers' open folders, and has another seller's requests sweep them. */
export async function sweepAnHourLater(userIds) {
  const other = await (bystander ??= newSeller());
  await eventually(async () => {
    await sql`update private.open_folders set sweep_at = now() where (user_id, task_id) in (
                select user_id, task_id from private.open_folders where user_id in ${sql(userIds)}
                for update skip locked)`;
    await other.call('delete-task', { taskId: randomUUID() });
    const open = await sql`select from private.open_folders where user_id in ${sql(userIds)}`;
    assert.equal(open.length, 0, 'Some folders are still open.');
  });
}
