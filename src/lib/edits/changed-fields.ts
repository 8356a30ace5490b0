/** Compares plain data by value. */
export function isEqualValue(first: unknown, second: unknown): boolean {
  if (Object.is(first, second)) return true;
  if (typeof first !== 'object' || typeof second !== 'object' || first === null || second === null) return false;
  const entries = Object.entries(first);
  return (
    entries.length === Object.keys(second).length &&
    entries.every(([key, value]) => isEqualValue(value, (second as Record<string, unknown>)[key]))
  );
}

/** Returns whether any entry of `values` differs from that of `original`. */
export function hasChangedFields<Fields extends object>(original: Fields, values: Partial<Fields>): boolean {
  return Object.entries(values).some(([key, value]) => !isEqualValue(value, original[key as keyof Fields]));
}
