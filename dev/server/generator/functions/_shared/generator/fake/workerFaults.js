// Kills or freezes a worker by standing between it and Supabase, so the runner itself runs unchanged.
// A fault is { step, kind, at, times = 1, forMs }, and strikes `times` times in each task:
//   step   'cutout:start', 'cutout:refine', 'result:start', 'result:check' or 'result:publish'
//   kind   'killed': none of its requests arrives any more
//          'late': they arrive once its lease is lost, or after `forMs`
//   at     'store'    when it first writes anything
//          'commit'   with its files stored, but not yet recorded
//          'reply'    recorded, but before it hears so
//          'handoff'  (killed only) before it starts the next step, and with its caller, so no one sees an error
import { setTimeout as sleep } from 'node:timers/promises';
import { rpc } from '../../supabase.js';

const LEASE_POLL_MS = 200;
const LONGEST_FREEZE_MS = 60_000;

const claimedLeases = new Map();
const victims = new Map();

export async function armFault(taskId, faults = []) {
  const lease = claimedLeases.get(taskId);
  claimedLeases.delete(taskId);
  const fault =
    lease && faults.find(({ step }) => step === `${lease.background ? 'result' : 'cutout'}:${lease.step}`);
  if (fault && (await rpc('dev_take_fault', { lease, fault })))
    victims.set(lease.id, { ...fault, id: lease.id });
}

async function freeze({ id, forMs = LONGEST_FREEZE_MS }) {
  const end = Date.now() + forMs;
  while (Date.now() < end && (await rpc('dev_is_lease_held', { lease: id }))) await sleep(LEASE_POLL_MS);
}

const mark = (victim, phase) => rpc('dev_mark_fault', { lease: victim.id, phase });

async function strike(victim) {
  await mark(victim, 'struck');
  if (victim.kind === 'killed') throw new Error('The worker was killed.');
  await freeze(victim);
}

async function sendAs(victim, url, send) {
  const isCommit = /\/(finish|fail|release)_step$/.test(url);
  const reach = (point) => (victim.at === point ? (victim.struck ??= strike(victim)) : victim.struck);
  await (url.endsWith('/renew_lease') ? victim.struck : reach('store'));
  if (!isCommit) return send();

  await reach('commit');
  const response = await send();
  const reply = await response.json();
  await reach('reply');
  await mark(victim, victim.kind === 'late' ? 'resumed' : 'struck');
  return Response.json(
    { ...reply, stepReady: reply.stepReady && victim.at !== 'handoff' },
    { status: response.status },
  );
}

const realFetch = globalThis.fetch;

globalThis.fetch = async (input, init) => {
  const url = String(input);
  const send = () => realFetch(input, init);
  if (url.endsWith('/claim_step')) {
    const response = await send();
    const lease = await response.clone().json();
    if (lease?.taskId) claimedLeases.set(lease.taskId, lease);
    return response;
  }
  // A worker names its lease in the arguments of a SQL function, and in the key of a file that it stores.
  const leaseId = url.includes('/rpc/') ? JSON.parse(init.body).lease_id : url.split('/').at(-2);
  const victim = init?.method === 'POST' && victims.get(leaseId);
  return victim ? sendAs(victim, url, send) : send();
};
