import { createRepeater } from '../repeater';

beforeEach(() => {
  jest.useFakeTimers({ now: 0 });
  jest.spyOn(Math, 'random').mockReturnValue(0);
});
afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

const pause = (ms) => new Promise((resolve) => setTimeout(resolve, ms));

function recorded(round, canRun = () => true) {
  const starts = [];
  return { starts, wake: createRepeater(() => round(starts.push(Date.now())), canRun) };
}

test('keeps its interval however long a round takes, and stops when told', async () => {
  const { starts, wake } = recorded((count) => pause(700).then(() => count < 3 && 2000));
  wake();
  await jest.advanceTimersByTimeAsync(60_000);
  expect(starts).toEqual([0, 2000, 4000]);
});

test('backs off up to 30 s while rounds fail', async () => {
  const { starts, wake } = recorded(() => Promise.reject(new Error('unreachable')));
  wake();
  await jest.advanceTimersByTimeAsync(100_000);
  expect(starts).toEqual([0, 1000, 3000, 7000, 15_000, 31_000, 61_000, 91_000]);
});

test('wakes during a round make one more round, after it', async () => {
  const { starts, wake } = recorded(() => pause(500));
  wake();
  wake();
  wake();
  await jest.advanceTimersByTimeAsync(5000);
  expect(starts).toEqual([0, 500]);
});

test('rests while it may not run', async () => {
  const { starts, wake } = recorded(
    async () => 2000,
    () => Date.now() < 3000,
  );
  wake();
  await jest.advanceTimersByTimeAsync(60_000);
  expect(starts).toEqual([0, 2000]);
  expect(jest.getTimerCount()).toBe(0);
});
