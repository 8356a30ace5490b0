/**
 * `new Array(length).fill(value)`. Hermes concatenates ten times as fast as it fills, and assigns to a filled array four
 * times as fast as to an empty one.
 */
export function createFilledArray<Item>(length: number, value: Item): Item[] {
  let items = [value];
  while (items.length < length) items = items.concat(items);
  items.length = length;
  return items;
}

/** Appends `item` to the array that `groups` has for `key`, and creates that array if there is none. */
export function addToGroup<Key, Item>(groups: Map<Key, Item[]>, key: Key, item: Item): void {
  const group = groups.get(key);
  if (group === undefined) groups.set(key, [item]);
  else group.push(item);
}

/** `Map.groupBy`, which Hermes does not implement. */
export function groupBy<Item, Key>(items: readonly Item[], getKey: (item: Item) => Key): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (let index = 0; index < items.length; index++) {
    const key = getKey(items[index]);
    const group = groups.get(key);
    if (group === undefined) groups.set(key, [items[index]]);
    else group.push(items[index]);
  }
  return groups;
}

/** Returns the items whose key equals that of an earlier item. */
export function listDuplicates<Item>(items: readonly Item[], getKey: (item: Item) => string): Item[] {
  const seenKeys = new Set<string>();
  return items.filter((item) => {
    const key = getKey(item);
    const isDuplicate = seenKeys.has(key);
    seenKeys.add(key);
    return isDuplicate;
  });
}

/** Returns `items` without `item` when it has it, and otherwise with `item` at the end. */
export function toggleItem<Item>(items: readonly Item[], item: Item): Item[] {
  return items.includes(item) ? items.filter((candidate) => candidate !== item) : [...items, item];
}

export function sumValues(values: readonly number[]): number {
  let total = 0;
  for (let index = 0; index < values.length; index++) total += values[index];
  return total;
}

export function concatenateBytes(chunks: Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(chunks.reduce((total, { length }) => total + length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}
