/** The index of a record that the other list lacks. */
export const NO_MATCH = -1;

/**
 * Returns the index in `others` of each of `records`, by the unique key `field`. Most edits only change, add or remove
 * records, and comparing two IDs is faster than hashing one, so the lists are first compared in parallel.
 */
export function matchRecords<Field extends string>(
  records: readonly Record<Field, string>[],
  others: readonly Record<Field, string>[],
  field: Field,
): number[] {
  const indexes = new Array<number>(records.length).fill(NO_MATCH);
  const isShorter = records.length < others.length;
  let index = 0;
  let otherIndex = 0;
  while (index < records.length && otherIndex < others.length) {
    if (records[index][field] === others[otherIndex][field]) indexes[index++] = otherIndex++;
    else if (isShorter) otherIndex++;
    else index++;
  }
  const isShorterListMatched = isShorter ? index === records.length : otherIndex === others.length;
  if (isShorterListMatched) return indexes;

  const indexByKey = new Map<string, number>();
  others.forEach((other, position) => indexByKey.set(other[field], position));
  return records.map((record) => indexByKey.get(record[field]) ?? NO_MATCH);
}
