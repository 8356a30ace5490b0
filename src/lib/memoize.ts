/** Caches `compute` by the identity of its immutable argument, for as long as that argument is reachable. */
export function memoizeByReference<Key extends object, Value>(compute: (key: Key) => Value): (key: Key) => Value {
  const cache = new WeakMap<Key, Value>();
  return (key) => {
    const cachedValue = cache.get(key);
    if (cachedValue !== undefined || cache.has(key)) return cachedValue as Value;
    const value = compute(key);
    cache.set(key, value);
    return value;
  };
}

/** `memoizeByReference` for a function of two arguments. */
export function memoizeByReferencePair<First extends object, Second extends object, Value>(
  compute: (first: First, second: Second) => Value,
): (first: First, second: Second) => Value {
  const getMemoized = memoizeByReference((first: First) =>
    memoizeByReference((second: Second) => compute(first, second)),
  );
  return (first, second) => getMemoized(first)(second);
}

/** Exceeds the 84,006 supported dates, so that a cache keyed by date is never cleared by valid input. */
export const MAX_CACHE_SIZE = 100_000;

/** Caches `compute` by the value of its argument. The cache is cleared when it would exceed `MAX_CACHE_SIZE`. */
export function memoizeByValue<Key extends string | number, Value extends NonNullable<unknown>>(
  compute: (key: Key) => Value,
): (key: Key) => Value {
  const cache = new Map<Key, Value>();
  return (key) => {
    let value = cache.get(key);
    if (value === undefined) {
      value = compute(key);
      if (cache.size >= MAX_CACHE_SIZE) cache.clear();
      cache.set(key, value);
    }
    return value;
  };
}
