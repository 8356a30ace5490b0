/**
 * Returns a name for each of `records`, by ID, for a format that identifies records by name. A name whose key an earlier
 * record has gets a number, as in "Crew (2)".
 */
export function assignDistinctNames(
  records: readonly { id: string; name: string }[],
  getKey: (name: string) => string = (name) => name,
): Map<string, string> {
  const usedKeys = new Set<string>();
  return new Map(
    records.map(({ id, name }) => {
      let distinctName = name;
      for (let number = 2; usedKeys.has(getKey(distinctName)); number++) distinctName = `${name} (${number})`;
      usedKeys.add(getKey(distinctName));
      return [id, distinctName];
    }),
  );
}
