// Hermes looks a global up on every use.
const { floor } = Math;

/** `countAtMost`, for a result that is known to lie from `low` to `high`. */
function countAtMostBetween(values: readonly number[], limit: number, low: number, high: number): number {
  while (low < high) {
    const middle = (low + high) >> 1;
    if (values[middle] <= limit) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** Returns how many of the ascending `values` are at most `limit`. */
export function countAtMost(values: readonly number[], limit: number): number {
  return countAtMostBetween(values, limit, 0, values.length);
}

/**
 * Returns a function that finds the index of the last of `bounds` that is at most a finite value. `bounds` must ascend
 * from -Infinity to Infinity, with integers between. Their range is divided into equal buckets, and only one is searched.
 */
export function createBoundSearch(bounds: readonly number[]): (value: number) => number {
  const lastIndex = bounds.length - 2;
  if (lastIndex === 0) return () => 0;
  const min = bounds[1];
  const max = bounds[lastIndex];
  const bucketCount = Math.ceil(lastIndex / 2);
  const bucketWidth = floor((max - min) / bucketCount) + 1;
  // By bucket, how many bounds are below its start.
  const boundCounts = new Int32Array(bucketCount + 1);
  for (let bucket = 0, count = 0; bucket <= bucketCount; bucket++) {
    while (bounds[count] < min + bucket * bucketWidth) count++;
    boundCounts[bucket] = count;
  }
  return (value) => {
    if (value < min) return 0;
    if (value >= max) return lastIndex;
    const bucket = floor((value - min) / bucketWidth);
    return countAtMostBetween(bounds, value, boundCounts[bucket], boundCounts[bucket + 1]) - 1;
  };
}
