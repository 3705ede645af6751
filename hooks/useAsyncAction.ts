import { useRef, useState } from 'react';

/** Tracks one user action. A second call while the first is pending does nothing. */
export function useAsyncAction<Arguments extends unknown[]>(
  action: (...actionArguments: Arguments) => Promise<unknown>,
) {
  const [isPending, setIsPending] = useState(false);
  const [error, setError] = useState<unknown>();
  const isRunning = useRef(false);

  async function run(...actionArguments: Arguments) {
    if (isRunning.current) return;
    isRunning.current = true;
    setIsPending(true);
    setError(undefined);
    try {
      await action(...actionArguments);
    } catch (caughtError) {
      setError(caughtError);
    } finally {
      isRunning.current = false;
      setIsPending(false);
    }
  }

  return { run, isPending, error, clearError: () => setError(undefined) };
}
