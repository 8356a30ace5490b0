import { startTransition, useEffect, useState, type ReactNode } from 'react';

/** Returns false until the caller has mounted, and then true, in a render that yields to touches. */
export function useHasMounted(): boolean {
  const [hasMounted, setHasMounted] = useState(false);
  useEffect(() => startTransition(() => setHasMounted(true)), []);
  return hasMounted;
}

/** Mounts `children` in a later task than its parent. Each nested one adds a stage. */
export function DeferredContent({ children }: { children: ReactNode }): ReactNode {
  return useHasMounted() && children;
}
