import { useState } from 'react';
import { showFailureToast } from './toast';

/** Tracks an action that writes nothing, such as printing, and reports its failure in a toast. */
export function useAsyncAction<Arguments extends unknown[]>(
  action: (...args: Arguments) => Promise<void>,
) {
  const [isPending, setIsPending] = useState(false);
  function run(...args: Arguments): void {
    setIsPending(true);
    action(...args)
      .catch((error) => showFailureToast(error, () => run(...args)))
      .finally(() => setIsPending(false));
  }
  return { run, isPending };
}
