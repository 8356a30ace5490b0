import { useDeferredValue, type ReactNode } from 'react';

/** Mounts `children` after the first frame, in a render that yields to touches. */
export function DeferredContent({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(true, false) && children;
}
