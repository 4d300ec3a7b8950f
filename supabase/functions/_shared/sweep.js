// Removes the files that nothing needs. Postgres decides which those are, so a sweep is safe at any moment.
import { remove } from './storage.js';
import { rpc } from './supabase.js';

// About 50,000 files. The next request carries on from there.
const MAX_BATCHES = 100;

/** Sweeps one task's folder, or all of a seller's if there is no `taskId`. */
export async function sweep({ userId, taskId }) {
  for (let batch = 0; batch < MAX_BATCHES; batch++) {
    const strays = await rpc('find_stray_files', { user_id: userId, task_id: taskId });
    if (strays.length === 0) return;
    for (const [bucket, files] of Map.groupBy(strays, (file) => file.bucket)) {
      const keys = files.map(({ key }) => key);
      await remove(bucket, keys);
    }
  }
  throw new Error(`Files of ${userId} are still left after ${MAX_BATCHES} batches.`);
}

/** Takes a scheduler's place: each new task or deletion tidies a few folders that anyone left behind. */
export async function sweepOverdueFolders() {
  for (const folder of await rpc('claim_overdue_folders')) await sweep(folder);
}
