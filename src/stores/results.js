// What a seller does with one result. All but the retry work offline.
import * as tasksApi from '../services/tasksApi';
import { enqueue } from './outbox';
import { syncNow } from './sync';
import { findTask, putTasks, spendOnTask } from './tasks';

function change(result, kind, details) {
  enqueue(kind, { resultId: result.id, ...details });
  putTasks([findTask(result.taskId)]);
}

export function toggleChecklistItem(result, item) {
  // Read again, since two quick taps can come from one render.
  const { checklist } = findTask(result.taskId).results.find(({ id }) => id === result.id);
  change(result, 'checklist', { items: { ...checklist, [item]: !checklist?.[item] } });
}

export const rejectResult = (result) => change(result, 'reject');

export const recordExport = (result, { format, watermarked }) =>
  enqueue('export', { resultId: result.id, format, watermarked, at: new Date().toISOString() });

export async function retryResult(result) {
  try {
    await spendOnTask(() => tasksApi.retryResult(result));
  } catch (error) {
    // The retry may have been accepted with only its reply lost.
    syncNow();
    throw error;
  }
}
