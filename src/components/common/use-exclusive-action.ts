import { useRef } from 'react';

/** Returns a function that runs an action unless an earlier one is still running, so a double tap acts once. */
export function useExclusiveAction(): (action: () => Promise<unknown>) => void {
  const isRunningRef = useRef(false);
  return (action) => {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    void action().finally(() => {
      isRunningRef.current = false;
    });
  };
}
