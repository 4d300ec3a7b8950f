import { useEffect, useState } from 'react';
import { useConnection } from '../../stores/connection';
import { loadPrices } from '../../stores/purchases';

/** `prices` and `error` are both absent while loading. */
export function usePrices() {
  const isOnline = useConnection((connection) => connection.isOnline);
  const [attempt, setAttempt] = useState(0);
  const [loaded, setLoaded] = useState({});

  useEffect(() => {
    loadPrices().then(
      (prices) => setLoaded({ prices }),
      (error) => setLoaded((before) => (before.prices ? before : { error })),
    );
  }, [isOnline, attempt]);

  function reload() {
    setLoaded({});
    setAttempt(attempt + 1);
  }

  return { ...loaded, reload };
}
