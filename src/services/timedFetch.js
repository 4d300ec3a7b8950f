const CALL_TIMEOUT_MS = 30_000;
const TRANSFER_TIMEOUT_MS = 120_000;

/** `fetch` that gives up, since a phone can wait on a dead connection for ever. */
export function timedFetch(url, options) {
  const timeout = String(url).includes('/storage/') ? TRANSFER_TIMEOUT_MS : CALL_TIMEOUT_MS;
  return fetch(url, { ...options, signal: options?.signal ?? AbortSignal.timeout(timeout) });
}
