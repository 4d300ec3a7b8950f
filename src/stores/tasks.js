// The device's copy of the seller's tasks, newest first.
import { removeExportCopy } from '../services/exportTargets';
import { removeImages } from '../services/imageCache';
import * as tasksApi from '../services/tasksApi';
import { belongsToTask } from '../utils/storedImages';
import { isUnfinished, newestFirst } from '../utils/taskState';
import { setAccount } from './account';
import { changeOnServer, readFromServer } from './freshness';
import { withUnsentChanges } from './outbox';
import { createSavedStore } from './savedStore';

// Android's AsyncStorage reads at most 2 MB under one key.
const MAX_SAVED_TASKS = 200;

export const useTasks = createSavedStore(
  'tasks',
  { tasks: [] },
  { version: 1, partialize: ({ tasks }) => ({ tasks: tasks.slice(0, MAX_SAVED_TASKS) }) },
);

export const allTasks = () => useTasks.getState().tasks;
export const findTask = (taskId) => allTasks().find(({ id }) => id === taskId);
export const useTask = (taskId) => useTasks(({ tasks }) => tasks.find(({ id }) => id === taskId));

export function putTasks(incoming) {
  const changed = incoming
    .map((task) => ({ ...task, results: task.results.map(withUnsentChanges) }))
    .filter((task) => JSON.stringify(task) !== JSON.stringify(findTask(task.id)));
  if (changed.length === 0) return;
  const others = allTasks().filter((task) => !changed.some(({ id }) => id === task.id));
  useTasks.setState({ tasks: newestFirst([...changed, ...others]) });
}

export async function forgetTasks(taskIds) {
  if (taskIds.length === 0) return;
  useTasks.setState({ tasks: allTasks().filter(({ id }) => !taskIds.includes(id)) });
  await removeImages((name) => taskIds.some((taskId) => belongsToTask(name, taskId)));
  removeExportCopy();
}

/** Takes the server's word for `expected`: those it left out of `tasks` were deleted elsewhere. */
export function reconcileTasks(expected, tasks) {
  putTasks(tasks);
  return forgetTasks(expected.map(({ id }) => id).filter((id) => !tasks.some((task) => task.id === id)));
}

/** Refreshes the account and every unfinished task. */
export async function pollTasks() {
  let asked;
  const { account, tasks } = await readFromServer(() => {
    asked = allTasks().filter(isUnfinished);
    return tasksApi.pollTasks(asked.map(({ id }) => id));
  });
  setAccount(account);
  await reconcileTasks(asked, tasks);
  // If this nudge is lost, the next poll reports the stall again.
  for (const task of tasks) if (task.stalled) tasksApi.runTask(task.id).catch(() => {});
}

/** For the calls that spend credits and answer with the task. */
export async function spendOnTask(request) {
  const { account, task } = await changeOnServer(request);
  setAccount(account);
  putTasks([task]);
}

export async function deleteTask(taskId) {
  await changeOnServer(() => tasksApi.deleteTask(taskId));
  await forgetTasks([taskId]);
}
