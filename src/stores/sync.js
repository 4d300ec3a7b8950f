// Keeps the device and the server in step while the app is online and in front.
import { fetchAccount } from '../services/accountApi';
import { createRepeater } from '../utils/repeater';
import { isUnfinished } from '../utils/taskState';
import { selectIsPurchaser, setAccount, useAccount } from './account';
import { clearDevice } from './clearDevice';
import { useConnection, watchConnection } from './connection';
import { changeOnServer, readFromServer } from './freshness';
import { refreshHistory, useHistory } from './history';
import { cacheRecentImages } from './offlineImages';
import { flushOutbox, useOutbox } from './outbox';
import { sendSubmission, useSubmission } from './submission';
import { allTasks, pollTasks, useTasks } from './tasks';

const POLL_INTERVAL_MS = 2000;

let isStarted = false;
let isSwitching = false;
let isHistoryStale = true;

const isAwake = ({ isOnline, isInFront }) => isOnline && isInFront;
const canRun = () => isStarted && !isSwitching && isAwake(useConnection.getState());
const isSignedIn = () => useConnection.getState().session === 'ready';
const canSend = () => canRun() && isSignedIn();

async function signIn() {
  const account = await readFromServer(fetchAccount);
  const saved = useAccount.getState().account;
  if (saved && saved.id !== account.id) await clearDevice();
  setAccount(account);
  useConnection.setState({ session: 'ready' });
}

async function readRound() {
  try {
    if (!isSignedIn()) await signIn();
    await pollTasks();
  } catch (error) {
    useConnection.setState({ session: error.code === 'signed_out' ? 'signedOut' : 'retrying' });
    if (isHistoryStale) useHistory.setState({ status: 'failed' });
    throw error;
  }
  if (isHistoryStale) {
    isHistoryStale = false;
    if (!(await refreshHistory())) {
      isHistoryStale = true;
      throw new Error('History did not load.');
    }
  }
  return allTasks().some(isUnfinished) ? POLL_INTERVAL_MS : undefined;
}

// Each has its own pace, so a slow upload or download never holds up the poll.
const wakeReads = createRepeater(readRound, canRun);
const wakeSubmission = createRepeater(sendSubmission, canSend);
const wakeOutbox = createRepeater(flushOutbox, canSend);
const wakeImages = createRepeater(cacheRecentImages, canSend);

function wakeSenders() {
  wakeSubmission();
  wakeOutbox();
  wakeImages();
}

/** Refreshes the account, the unfinished tasks and the newest page of History. */
export function syncNow() {
  isHistoryStale = true;
  wakeReads();
  wakeSenders();
}

/** Runs `changeSession`, which leaves the current account, then drops all of that account from the device. */
export async function switchAccount(changeSession) {
  isSwitching = true;
  try {
    await changeOnServer(changeSession);
    useConnection.setState({ session: 'connecting' });
    await clearDevice();
  } finally {
    isSwitching = false;
    syncNow();
  }
}

const whenChanged = (store, select, react) =>
  store.subscribe((state, previous) => select(state) !== select(previous) && react());

const whenRaised = (store, count, react) =>
  store.subscribe((state, previous) => count(state) > count(previous) && react());

export function startSync() {
  const stops = [
    whenChanged(useConnection, isAwake, syncNow),
    whenChanged(useConnection, ({ session }) => session, wakeSenders),
    whenChanged(useSubmission, ({ submission }) => submission?.order.taskId, wakeSubmission),
    // A refusal can mean that the balance shown was out of date.
    whenChanged(useSubmission, ({ refusal }) => refusal, wakeReads),
    whenChanged(useOutbox, ({ entries }) => entries.at(-1), wakeOutbox),
    whenChanged(useAccount, selectIsPurchaser, wakeImages),
    whenChanged(useTasks, ({ tasks }) => tasks, wakeImages),
    whenRaised(useTasks, ({ tasks }) => tasks.filter(isUnfinished).length, wakeReads),
    // Deleting a task can refund credits.
    whenRaised(useTasks, ({ tasks }) => -tasks.length, wakeReads),
    watchConnection(),
  ];
  isStarted = true;
  syncNow();
  return () => {
    isStarted = false;
    stops.forEach((stop) => stop());
    // Waking a stopped repeater clears its timer.
    syncNow();
  };
}
