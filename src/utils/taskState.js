// Questions about tasks and results, answered in one place.
import { CHECKLIST_ITEMS } from '../../supabase/functions/_shared/catalog.js';

export const isUnfinished = (task) => task.status !== 'finished';
const isPending = (result) => result.status === 'queued' || result.status === 'running';
export const canRetry = (result) => result.status === 'failed' || result.status === 'timed_out';
export const hasImage = (result) => result.status === 'done' || result.status === 'rejected';

export const untickedItems = (result) => CHECKLIST_ITEMS.filter((item) => !result.checklist?.[item]);
export const canExport = (result) => result.status === 'done' && untickedItems(result).length === 0;

// The server's order. Its UTC timestamps sort as text, which keeps their microseconds.
const sortKey = (task) => `${task.createdAt} ${task.id}`;
export const isOlder = (task, other) => sortKey(task) < sortKey(other);
export const newestFirst = (tasks) => [...tasks].sort((a, b) => (isOlder(a, b) ? 1 : -1));

/** For example "2 done, 1 failed". */
export function describeCounts({ results }) {
  const counts = {
    done: results.filter((result) => result.status === 'done').length,
    'in progress': results.filter(isPending).length,
    failed: results.filter(canRetry).length,
    rejected: results.filter((result) => result.status === 'rejected').length,
  };
  return Object.entries(counts)
    .filter(([, count]) => count > 0)
    .map(([state, count]) => `${count} ${state}`)
    .join(', ');
}
