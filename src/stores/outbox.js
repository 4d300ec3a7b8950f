// Changes made on the device that the server has yet to hear of.
import { newId } from '../services/ids';
import * as tasksApi from '../services/tasksApi';
import { isRefusal } from '../utils/appError';
import { changeOnServer } from './freshness';
import { createSavedStore } from './savedStore';

const KINDS = {
  checklist: { send: tasksApi.saveChecklist, patch: ({ items }) => ({ checklist: items }) },
  reject: { send: tasksApi.rejectResult, patch: () => ({ status: 'rejected' }) },
  export: { send: tasksApi.recordExport },
  discardUpload: { send: ({ taskId }) => tasksApi.deleteTask(taskId) },
};

export const useOutbox = createSavedStore('outbox', { entries: [] }, { version: 1 });

export function enqueue(kind, details) {
  const isOutdated = (entry) =>
    kind === 'checklist' && entry.kind === kind && entry.resultId === details.resultId;
  useOutbox.setState(({ entries }) => ({
    entries: [...entries.filter((entry) => !isOutdated(entry)), { id: newId(), kind, ...details }],
  }));
}

/** The result as it will be once the outbox is sent. */
export const withUnsentChanges = (result) =>
  useOutbox
    .getState()
    .entries.filter((entry) => entry.resultId === result.id)
    .reduce((patched, entry) => ({ ...patched, ...KINDS[entry.kind].patch?.(entry) }), result);

export async function flushOutbox() {
  for (const entry of useOutbox.getState().entries) {
    try {
      await changeOnServer(() => KINDS[entry.kind].send(entry));
    } catch (error) {
      if (!isRefusal(error)) throw error;
      // An entry that the server will never take must not hold up those behind it.
      console.warn(`The server refused a queued ${entry.kind}.`, error);
    }
    useOutbox.setState(({ entries }) => ({ entries: entries.filter(({ id }) => id !== entry.id) }));
  }
}
