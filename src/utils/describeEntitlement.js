import { formatDay } from './wording';

const TITLES = { none: 'Free account', weekly: 'Weekly plan', monthly: 'Monthly plan', pack: 'Credit pack' };

export function describeEntitlement({ entitlement, periodEnd }) {
  const clean = periodEnd ? `No watermark · paid until ${formatDay(periodEnd)}` : 'No watermark';
  return { title: TITLES[entitlement], detail: entitlement === 'none' ? 'Exports carry a watermark' : clean };
}
