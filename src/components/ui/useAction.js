import { useRef, useState } from 'react';
import { AppError } from '../../utils/appError';

/** Runs an async action one at a time. `error` is always an AppError, so its message can be shown. */
export function useAction(action) {
  const isRunning = useRef(false);
  const [isBusy, setIsBusy] = useState(false);
  const [error, setError] = useState(null);

  async function run(...args) {
    if (isRunning.current) return;
    isRunning.current = true;
    setIsBusy(true);
    setError(null);
    try {
      await action(...args);
    } catch (cause) {
      if (!(cause instanceof AppError)) console.error(cause);
      setError(cause instanceof AppError ? cause : new AppError('unexpected', { cause }));
    }
    isRunning.current = false;
    setIsBusy(false);
  }

  return { run, isBusy, error, clearError: () => setError(null) };
}
