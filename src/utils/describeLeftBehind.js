import { counted } from './wording';

/** A notice about the account that the seller does not keep on this device. */
export function describeLeftBehind({ email, creditBalance, periodEnd }) {
  const holdings = `${counted(creditBalance, 'credit')} and History`;
  if (email) return { message: `${email} keeps its ${holdings}. You can sign in to it later.` };

  const plan = periodEnd ? ' Restore, in the Store, brings its plan along.' : '';
  return {
    tone: 'warning',
    message: `You leave this device’s ${holdings} behind for good, since no e-mail is linked to them.${plan}`,
  };
}
