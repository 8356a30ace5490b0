/**
 * A long operation. It yields its progress, from 0 to 1, after each small unit of work, so that the caller can keep
 * the UI responsive or cancel it.
 */
export type Job<Result> = Generator<number, Result, void>;

/** Runs `job` to its end without pausing. */
export function runJobSync<Result>(job: Job<Result>): Result {
  for (;;) {
    const step = job.next();
    if (step.done) return step.value;
  }
}

/** Runs `job` as the part of a larger job that spans the progress range from `from` to `to`. */
export function* scaleProgress<Result>(job: Job<Result>, from: number, to: number): Job<Result> {
  for (;;) {
    const step = job.next();
    if (step.done) return step.value;
    yield from + step.value * (to - from);
  }
}

/** Runs a job for each of `items` in order. Each job's share of the progress is proportional to `getWeight(item)`. */
export function* mapJobs<Item, Result>(
  items: readonly Item[],
  createJob: (item: Item, index: number) => Job<Result>,
  getWeight: (item: Item) => number = () => 1,
): Job<Result[]> {
  const weights = items.map(getWeight);
  const totalWeight = weights.reduce((total, weight) => total + weight, 0) || 1;
  const results: Result[] = [];
  let completedWeight = 0;
  for (const [index, item] of items.entries()) {
    const from = completedWeight / totalWeight;
    completedWeight += weights[index];
    const to = completedWeight / totalWeight;
    results.push(yield* scaleProgress(createJob(item, index), from, to));
    yield to;
  }
  return results;
}

const BATCH_SIZE = 50;

/** `Array.prototype.map` as a job. */
export function* mapInBatches<Item, Result>(
  items: readonly Item[],
  mapItem: (item: Item, index: number) => Result,
): Job<Result[]> {
  const results: Result[] = [];
  for (let index = 0; index < items.length; index++) {
    results.push(mapItem(items[index], index));
    if (results.length % BATCH_SIZE === 0) yield results.length / items.length;
  }
  return results;
}
