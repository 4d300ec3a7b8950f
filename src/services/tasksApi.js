// The server's task calls. Every one of them is safe to repeat.
import { callFunction, callRpc } from './backend';

export const createTask = (order) => callFunction('create-task', order);
export const runTask = (taskId) => callFunction('run-result', { taskId });
export const retryResult = ({ id, attempt }) => callFunction('retry-result', { resultId: id, attempt });
export const deleteTask = (taskId) => callFunction('delete-task', { taskId });

export const pollTasks = (taskIds) => callRpc('poll_tasks', { task_ids: taskIds });

export const listTasks = (olderThan, pageSize) =>
  callRpc('list_tasks', {
    before_created_at: olderThan?.createdAt ?? null,
    before_id: olderThan?.id ?? null,
    page_size: pageSize,
  });

export const saveChecklist = ({ resultId, items }) =>
  callRpc('save_checklist', { result_id: resultId, items });
export const rejectResult = ({ resultId }) => callRpc('reject_result', { result_id: resultId });

export const recordExport = ({ id, resultId, format, watermarked, at }) =>
  callRpc('record_export', { export_id: id, result_id: resultId, format, watermarked, exported_at: at });
