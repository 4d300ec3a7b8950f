/** A test that can reach nothing but loopback, so no mistake in it can call a real store. */
export const loopbackTest = (name, run) =>
  Deno.test(name, { permissions: { net: ['127.0.0.1'], env: true } }, run);

/** Serves `handle` while `run(origin)` lasts. */
export async function withServer(handle, run) {
  const server = Deno.serve({ hostname: '127.0.0.1', port: 0, onListen() {} }, handle);
  try {
    return await run(`http://127.0.0.1:${server.addr.port}`);
  } finally {
    await server.shutdown();
  }
}
