const FILE_ID = /^(0|[1-9]\d{0,8})$/;

/**
 * Returns a distinct integer of at least `minId` for each record. A record keeps its `externalId` when that is such an
 * integer; the others are numbered after the highest one kept.
 */
export function assignFileIds(records: readonly { externalId: string | null }[], minId: number): number[] {
  const usedIds = new Set<number>();
  let nextId = minId;
  const keptIds = records.map(({ externalId }) => {
    const id = FILE_ID.test(externalId ?? '') ? Number(externalId) : -1;
    if (id < minId || usedIds.has(id)) return null;
    usedIds.add(id);
    nextId = Math.max(nextId, id + 1);
    return id;
  });
  return keptIds.map((id) => id ?? nextId++);
}

/** Names the records whose `externalId` `assignFileIds` replaces. */
export function findReplacedIds(
  records: readonly { name: string; externalId: string | null }[],
  minId: number,
): string[] {
  const ids = assignFileIds(records, minId);
  return records
    .filter(({ externalId }, index) => externalId !== null && externalId !== String(ids[index]))
    .map(({ name }) => name);
}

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
