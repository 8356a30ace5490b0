import type { Job } from '@/lib/jobs/job';

import { yieldToUi } from './yield-to-ui';

export const CANCELLED = Symbol('cancelled');

const TIME_SLICE_MS = 16;

export interface RunningJob<Result> {
  /** Rejects with whatever the job throws. */
  result: Promise<Result | typeof CANCELLED>;
  cancel(): void;
}

/** Runs `job` in slices of about one frame. It yields before the first slice too, so a progress screen can paint. */
export function runCancellableJob<Result>(
  job: Job<Result>,
  { onProgress }: { onProgress?: (progress: number) => void } = {},
): RunningJob<Result> {
  let isCancelled = false;

  async function runSlices(): Promise<Result | typeof CANCELLED> {
    let progress = 0;
    for (;;) {
      await yieldToUi();
      if (isCancelled) return CANCELLED;
      const sliceEnd = Date.now() + TIME_SLICE_MS;
      do {
        const step = job.next();
        if (step.done) return step.value;
        progress = step.value ?? progress;
      } while (Date.now() < sliceEnd);
      onProgress?.(progress);
    }
  }

  return {
    result: runSlices(),
    cancel() {
      isCancelled = true;
    },
  };
}
