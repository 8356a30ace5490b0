import { useCallback, useEffect, useRef, useState } from 'react';

import type { Job } from '@/lib/jobs/job';

import { runCancellableJob, type CANCELLED } from './run-cancellable-job';

interface JobRunner {
  /** From 0 to 1 while a job runs, else null. */
  progress: number | null;
  /** Cancels the previous job. Rejects with whatever the job throws. */
  runJob<Result>(job: Job<Result>): Promise<Result | typeof CANCELLED>;
  cancelJob(): void;
}

/** Runs one job at a time for a screen, and cancels it when the screen unmounts. */
export function useJob(): JobRunner {
  const [progress, setProgress] = useState<number | null>(null);
  const cancelRef = useRef<(() => void) | null>(null);

  const cancelJob = useCallback(() => cancelRef.current?.(), []);
  useEffect(() => cancelJob, [cancelJob]);

  const runJob = useCallback(<Result>(job: Job<Result>) => {
    cancelRef.current?.();
    setProgress(0);
    // Whole percents keep a long job from rendering after every slice.
    const { result, cancel } = runCancellableJob(job, {
      onProgress: (value) => setProgress(Math.floor(value * 100) / 100),
    });
    cancelRef.current = cancel;
    return result.finally(() => {
      if (cancelRef.current === cancel) setProgress(null);
    });
  }, []);

  return { progress, runJob, cancelJob };
}
