// Faults between the app and the backend.

export const CALLS = {
  auth: /\/auth\/v1\/(signup|token)/,
  upload: /\/storage\/v1\/object\/sources\//,
  download: /\/storage\/v1\/object\/sign\//,
  createTask: /\/functions\/v1\/create-task/,
  retryResult: /\/functions\/v1\/retry-result/,
  poll: /\/rpc\/poll_tasks/,
};

export const hang = () => {};
export const drop = (route) => route.abort();

export const answer = (status, json) => (route) =>
  route.fulfill({ status, json, headers: { 'access-control-allow-origin': '*' } });

/** The server gets the request, and the app never gets the reply. */
export async function loseReply(route) {
  await route.fetch();
  await route.abort();
}

/** Applies `fault` to a call until `mend()`. `times` holds when each call was made. */
export async function breakCall(page, call, fault) {
  const times = [];
  let isBroken = true;
  await page.route(call, (route) => {
    if (!isBroken) return route.fallback();
    times.push(Date.now());
    return fault(route);
  });
  return { times, mend: () => (isBroken = false) };
}

export const watchCall = (page, call) => breakCall(page, call, (route) => route.fallback());
