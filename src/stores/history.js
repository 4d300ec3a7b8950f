// Pages the server's list of tasks into the tasks store.
import { create } from 'zustand';
import { listTasks } from '../services/tasksApi';
import { isOlder } from '../utils/taskState';
import { readFromServer } from './freshness';
import { allTasks, reconcileTasks } from './tasks';

const PAGE_SIZE = 30;

/** `status` is 'loading', 'ready' or 'failed'. `cursor` is the last task of the last page. */
export const useHistory = create(() => ({ status: 'loading', cursor: null, hasMore: false }));

async function loadPage(olderThan) {
  const { tasks } = await readFromServer(() => listTasks(olderThan, PAGE_SIZE));
  const hasMore = tasks.length === PAGE_SIZE;
  const cursor = tasks.at(-1) ?? olderThan;
  const isInPage = (task) => (!olderThan || isOlder(task, olderThan)) && !(hasMore && isOlder(task, cursor));
  await reconcileTasks(allTasks().filter(isInPage), tasks);
  useHistory.setState({ cursor, hasMore });
}

async function track(load) {
  useHistory.setState({ status: 'loading' });
  const status = await load().then(
    () => 'ready',
    () => 'failed',
  );
  useHistory.setState({ status });
  return status === 'ready';
}

/** Loads the newest page, and resolves to whether that worked. */
export const refreshHistory = () => track(() => loadPage(null));

export async function loadMoreHistory() {
  const { status, hasMore } = useHistory.getState();
  if (status === 'loading' || !hasMore) return;
  const oldestShown = allTasks().at(-1);
  // Saved tasks may reach several pages back, and the list grows only past them.
  const fallsShort = ({ cursor, hasMore }) => hasMore && oldestShown && !isOlder(cursor, oldestShown);
  await track(async () => {
    do await loadPage(useHistory.getState().cursor);
    while (fallsShort(useHistory.getState()));
  });
}
