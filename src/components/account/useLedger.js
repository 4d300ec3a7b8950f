import { useEffect, useState } from 'react';
import { fetchLedger } from '../../services/accountApi';

const PAGE_SIZE = 30;

// The ledger only grows, at its top, so a later page can repeat entries but never skip one.
const withPage = ({ entries, offset }, page) => ({
  entries: [...entries, ...page.filter(({ id }) => !entries.some((entry) => entry.id === id))],
  offset: offset + page.length,
  status: page.length === PAGE_SIZE ? 'hasMore' : 'complete',
});

/** The ledger, newest first. `status` is 'loading', 'hasMore', 'complete' or 'failed'. */
export function useLedger() {
  const [{ entries, offset, status }, setLedger] = useState({ entries: [], offset: 0, status: 'loading' });

  useEffect(() => {
    if (status !== 'loading') return;
    fetchLedger(offset, PAGE_SIZE).then(
      (page) => setLedger(withPage({ entries, offset }, page)),
      () => setLedger({ entries, offset, status: 'failed' }),
    );
  }, [entries, offset, status]);

  return { entries, status, loadMore: () => setLedger((ledger) => ({ ...ledger, status: 'loading' })) };
}
