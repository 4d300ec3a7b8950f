// Removes the files that nothing needs. Postgres decides which those are, so a sweep is safe at any moment.
import { remove } from './storage.js';
import { rpc } from './supabase.js';

/** Sweeps one task's folder, or all of a seller's if there is no `taskId`. */
export async function sweep({ userId, taskId }) {
  const strays = await rpc('find_stray_files', { user_id: userId, task_id: taskId });
  if (strays.length === 0) return;
  for (const [bucket, files] of Map.groupBy(strays, (file) => file.bucket)) {
    const keys = files.map(({ key }) => key);
    await remove(bucket, keys);
  }
  await sweep({ userId, taskId });
}

/** Takes a scheduler's place: each new task or deletion tidies a few folders that anyone left behind. */
export async function sweepOverdueFolders() {
  for (const folder of await rpc('claim_overdue_folders')) await sweep(folder);
}
