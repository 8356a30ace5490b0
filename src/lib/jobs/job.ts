/**
 * A long operation. It yields after each small unit of work, so that the caller can keep the UI responsive or cancel
 * it. Only a top-level job yields a value, which is its progress from 0 to 1.
 */
export type Job<Result> = Generator<number | undefined, Result, void>;

/** Runs `job` to its end without pausing. */
export function runJobSync<Result>(job: Job<Result>): Result {
  for (;;) {
    const step = job.next();
    if (step.done) return step.value;
  }
}

/**
 * Runs `job` as a top-level job, with progress from its count of steps. The progress is 0.9 after `expectedStepCount`
 * steps, and approaches 1 from there, so a job that takes longer than expected still advances.
 */
export function* estimateProgress<Result>(job: Job<Result>, expectedStepCount: number): Job<Result> {
  for (let stepCount = 1; ; stepCount++) {
    const step = job.next();
    if (step.done) return step.value;
    yield Math.tanh((Math.atanh(0.9) * stepCount) / expectedStepCount);
  }
}

/** Runs a job for each of `items` in order. */
export function* mapJobs<Item, Result>(
  items: readonly Item[],
  createJob: (item: Item, index: number) => Job<Result>,
): Job<Result[]> {
  const results: Result[] = [];
  for (const [index, item] of items.entries()) {
    results.push(yield* createJob(item, index));
    yield;
  }
  return results;
}

/** The number of records that a job handles between two yields. */
export const BATCH_SIZE = 50;

/** `Array.prototype.map` as a job. */
export function* mapInBatches<Item, Result>(
  items: readonly Item[],
  mapItem: (item: Item, index: number) => Result,
): Job<Result[]> {
  const results: Result[] = [];
  for (let index = 0; index < items.length; index++) {
    results.push(mapItem(items[index], index));
    if (results.length % BATCH_SIZE === 0) yield;
  }
  return results;
}
