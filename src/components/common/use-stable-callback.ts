import { useCallback, useLayoutEffect, useRef } from 'react';

/** Returns one function that calls the latest `callback`, so that rows and gestures are not rebuilt when it changes. */
export function useStableCallback<Parameters extends unknown[]>(
  callback: (...parameters: Parameters) => void,
): (...parameters: Parameters) => void {
  const callbackRef = useRef(callback);
  useLayoutEffect(() => {
    callbackRef.current = callback;
  });
  return useCallback((...parameters) => callbackRef.current(...parameters), []);
}
