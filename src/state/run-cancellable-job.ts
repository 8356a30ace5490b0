import type { Job } from '@/lib/jobs/job';

import { yieldToUi } from './yield-to-ui';

export const CANCELLED = Symbol('cancelled');

const TIME_SLICE_MS = 16;

export interface RunningJob<Result> {
  /** Rejects with whatever the job throws. */
  result: Promise<Result | typeof CANCELLED>;
  cancel(): void;
}

/** Runs `job` for about one frame. Returns its last step, or else its latest progress, if it reported any. */
function runSlice<Result>(job: Job<Result>): IteratorResult<number | undefined, Result> {
  const sliceEnd = Date.now() + TIME_SLICE_MS;
  let progress: number | undefined;
  do {
    const step = job.next();
    if (step.done) return step;
    progress = step.value ?? progress;
  } while (Date.now() < sliceEnd);
  return { value: progress };
}

/** Runs `job` in slices of about one frame, the first at once, so that a short job waits for no timer. */
export async function runJobInSlices<Result>(job: Job<Result>): Promise<Result> {
  for (;;) {
    const slice = runSlice(job);
    if (slice.done) return slice.value;
    await yieldToUi();
  }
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
      const slice = runSlice(job);
      if (slice.done) return slice.value;
      progress = slice.value ?? progress;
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
