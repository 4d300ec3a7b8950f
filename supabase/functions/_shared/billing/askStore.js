const TIMEOUT_MS = 10_000;

/** The JSON of a store's reply. A failure is thrown with its `status`, and without the URL, which holds a token. */
export async function askStore(url, { token, ...options }) {
  const response = await fetch(url, {
    headers: token ? { Authorization: `Bearer ${token}` } : {},
    signal: AbortSignal.timeout(TIMEOUT_MS),
    ...options,
  });
  const { ok, status } = response;
  const text = await response.text();
  if (!ok) throw Object.assign(new Error(`${new URL(url).host} answered ${status}: ${text}`), { status });
  return text ? JSON.parse(text) : {};
}

/** For `catch`: null where the store knows no such purchase. An outage or a bad key stays an error. */
export function nullIfUnknown(error) {
  if ([400, 404, 410].includes(error.status)) return null;
  throw error;
}
