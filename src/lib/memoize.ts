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

/** Caches `compute` for good, so use it only where the set of keys is bounded. */
export function memoizeByValue<Key extends string | number, Value extends NonNullable<unknown>>(
  compute: (key: Key) => Value,
): (key: Key) => Value {
  const cache = new Map<Key, Value>();
  return (key) => {
    let value = cache.get(key);
    if (value === undefined) {
      value = compute(key);
      cache.set(key, value);
    }
    return value;
  };
}
