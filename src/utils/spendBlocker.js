import { counted } from './wording';

const LINK_REASONS = {
  offline: 'You’re offline. Connect to continue.',
  connecting: 'Signing in…',
  retrying: 'Waiting to reach Plinth.',
  signedOut: 'Sign in from Account to continue.',
};

/** Why `cost` credits cannot be spent now, as `{ reason, needsCredits }`, or null if they can. */
export function spendBlocker({ link, balance, cost, isSending = false }) {
  if (link !== 'ready') return { reason: LINK_REASONS[link] };
  if (isSending) return { reason: 'Your last photo is still being sent.' };
  if (balance === 0) return { reason: 'You have no credits left.', needsCredits: true };
  if (cost === 0) return { reason: 'Choose at least one background.' };
  if (balance < cost) {
    return { reason: `You need ${counted(cost - balance, 'more credit')}.`, needsCredits: true };
  }
  return null;
}
