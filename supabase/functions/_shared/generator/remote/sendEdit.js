import { readUpTo } from '../../readUpTo.js';
import { StepFailure } from '../stepFailure.js';

const MAX_REPLY_BYTES = 16_000_000;
const BUSY_STATUSES = [408, 429];

async function exchange({ url, apiKey }, form, signal) {
  const response = await fetch(`${url.replace(/\/+$/, '')}/v1/images/edits`, {
    method: 'POST',
    headers: apiKey ? { Authorization: `Bearer ${apiKey}` } : {},
    body: form,
    // A seller's photo goes to the address that the operator set, and to no other.
    redirect: 'manual',
    signal,
  });
  if (!response.ok) {
    await response.body?.cancel();
    const isDown = response.status >= 500 || BUSY_STATUSES.includes(response.status);
    const code = isDown ? 'generator_unavailable' : 'generator_refused';
    throw new StepFailure(code, `The generator answered ${response.status}.`);
  }
  const reply = await readUpTo(response, MAX_REPLY_BYTES);
  if (!reply) throw new StepFailure('generator_bad_reply', `The reply is over ${MAX_REPLY_BYTES} bytes.`);
  if (reply.length === 0) throw new StepFailure('generator_bad_reply', 'The reply is empty.');
  return reply;
}

/** Posts the form to the operator's server, and resolves to the reply's unparsed bytes. */
export async function sendEdit(server, form, signal) {
  try {
    return await exchange(server, form, signal);
  } catch (error) {
    if (error instanceof StepFailure || signal.aborted) throw error;
    throw new StepFailure('generator_unavailable', `The generator cannot be reached: ${error.message}`);
  }
}
