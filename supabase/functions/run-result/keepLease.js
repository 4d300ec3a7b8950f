import { rpc } from '../_shared/supabase.js';
import { startNextStep } from '../_shared/taskRun.js';

const RENEW_EVERY_MS = 3000;

/** Renews a lease until `stop`, so that only a dead worker loses its step. `signal` aborts once it is lost. */
export function keepLease(lease) {
  const lost = new AbortController();

  async function renew({ waiting }) {
    const { held, stepReady } = await rpc('renew_lease', { lease_id: lease.id, waiting });
    if (!held) lost.abort();
    if (stepReady) startNextStep(lease.taskId);
  }

  const timer = setInterval(() => renew({ waiting: false }).catch(console.error), RENEW_EVERY_MS);

  return {
    signal: lost.signal,
    stop: () => clearInterval(timer),
    async whileWaiting(wait) {
      await renew({ waiting: true });
      lost.signal.throwIfAborted();
      return wait(lost.signal);
    },
  };
}
