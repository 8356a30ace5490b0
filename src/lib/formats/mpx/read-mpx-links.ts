import type { DraftDependency } from '../shared/draft';
import { parsePredecessors } from '../shared/terms/predecessor-text';
import type { TaskField } from './mpx-fields';
import type { MpxRecord } from './mpx-records';
import type { ReadContext } from './read-context';

/** A file can list each link in all of these, so only the first that has any is read. */
const LINK_FIELDS: TaskField[] = ['Predecessors', 'Unique ID Predecessors', 'Successors', 'Unique ID Successors'];

/** Returns a function that reads the links listed on the task at an index. `keys` holds the tasks' IDs. */
export function createLinkReader(
  records: MpxRecord[],
  keys: string[],
  { getField, style, warnings }: ReadContext,
): (index: number) => DraftDependency[] {
  const field = LINK_FIELDS.find((candidate) => records.some((record) => getField(record, candidate).trim() !== ''));
  if (field === undefined) return () => [];
  const keysByUniqueId = new Map(records.map((record, index) => [getField(record, 'Unique ID').trim(), keys[index]]));

  return (index) => {
    const { predecessors, invalidItems } = parsePredecessors(getField(records[index], field), style);
    for (const item of invalidItems) warnings.add('unreadable-value', `${getField(records[index], 'Name')}: ${item}`);
    return predecessors.map(({ reference, type, lag }) => {
      const otherKey = field.startsWith('Unique') ? (keysByUniqueId.get(reference) ?? '') : reference;
      return field.endsWith('Successors')
        ? { predecessorKey: keys[index], successorKey: otherKey, type, lag }
        : { predecessorKey: otherKey, successorKey: keys[index], type, lag };
    });
  };
}
