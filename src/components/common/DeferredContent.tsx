import { startTransition, useEffect, useState, type ReactNode } from 'react';

/** Returns false until the caller has mounted, and then true, in a render that yields to touches. */
export function useHasMounted(): boolean {
  const [hasMounted, setHasMounted] = useState(false);
  useEffect(() => startTransition(() => setHasMounted(true)), []);
  return hasMounted;
}

interface DeferredContentProps {
  /** Shown until `children` mount. */
  fallback?: ReactNode;
  children: ReactNode;
}

/** Mounts `children` in a later task than its parent. Each nested one adds a stage. */
export function DeferredContent({ fallback, children }: DeferredContentProps): ReactNode {
  return useHasMounted() ? children : fallback;
}
