const FIRST_BACKOFF_MS = 1000;
const MAX_BACKOFF_MS = 30_000;

/**
 * Runs `round` when woken, never twice at once. A round that returns a number of milliseconds runs
 * again that long after it began, and one that throws runs again after a growing pause.
 */
export function createRepeater(round, canRun) {
  let timer;
  let failures = 0;
  let isRunning = false;
  let wasWoken = false;

  async function wake() {
    clearTimeout(timer);
    wasWoken = isRunning;
    if (isRunning || !canRun()) return;

    isRunning = true;
    const startedAt = Date.now();
    let pause;
    try {
      const interval = await round();
      failures = 0;
      if (interval) pause = Math.max(0, interval - (Date.now() - startedAt));
    } catch {
      // The jitter keeps every phone from returning at once after an outage.
      pause = Math.min(MAX_BACKOFF_MS, FIRST_BACKOFF_MS * 2 ** failures++) * (1 + Math.random() / 4);
    }
    isRunning = false;
    if (wasWoken) wake();
    else if (pause !== undefined) timer = setTimeout(wake, pause);
  }

  return wake;
}
