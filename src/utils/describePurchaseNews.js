import { counted } from './wording';

const added = (credits) => `${counted(credits, 'credit')} added`;

const NOTICES = {
  verified: ({ credits }) => ({
    tone: 'success',
    title: credits > 0 ? added(credits) : 'Purchase confirmed',
  }),
  restored: ({ credits }) => ({
    tone: 'success',
    title: 'Purchases restored',
    message: credits > 0 ? `${added(credits)}.` : 'Their credits had already been added.',
  }),
  refused: ({ message }) => ({ tone: 'danger', title: 'No credits added', message }),
  canceled: () => ({ tone: 'neutral', title: 'Purchase canceled', message: 'You were not charged.' }),
  pending: () => ({
    icon: 'clock',
    title: 'Waiting for the payment',
    message: 'Your credits arrive once the store approves it.',
  }),
  unverified: () => ({
    icon: 'clock',
    title: 'Still confirming your purchase',
    message: 'Don’t buy again: Plinth keeps trying, also at the next launch.',
  }),
  restoreFailed: () => ({
    tone: 'danger',
    title: 'Restore didn’t finish',
    message: 'Check your connection and try again.',
  }),
  nothingToRestore: () => ({
    tone: 'neutral',
    title: 'Nothing to restore',
    message: 'Credits stay with the account that bought them. Open it with Link e-mail, in Account.',
  }),
};

export const describePurchaseNews = (news) => NOTICES[news.status](news);
