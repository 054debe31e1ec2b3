import { useRef, useState } from 'react';

/**
 * Wraps `action` so that it cannot start again while its promise is pending. The ref catches a
 * second tap that arrives before the render that disables the control.
 */
export function usePendingAction(action: () => unknown): [run: () => void, isPending: boolean] {
  const isRunning = useRef(false);
  const [isPending, setIsPending] = useState(false);

  function runAction(): void {
    if (isRunning.current) return;
    const result = action();
    if (!(result instanceof Promise)) return;

    isRunning.current = true;
    setIsPending(true);
    void result.finally(() => {
      isRunning.current = false;
      setIsPending(false);
    });
  }

  return [runAction, isPending];
}
