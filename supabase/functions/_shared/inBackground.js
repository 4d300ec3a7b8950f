/** Lets work go on after the reply. A hosted worker would otherwise be retired as idle. */
export function inBackground(work) {
  const settled = work.catch(console.error);
  globalThis.EdgeRuntime?.waitUntil(settled);
}
