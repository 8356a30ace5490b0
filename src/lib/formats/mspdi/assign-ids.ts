import type { Baseline, CustomField, Project } from '../../model/types';
import { LAST_BASELINE_NUMBER } from '../shared/microsoft-project/codes';
import { findTaskField, TEXT_FIELDS, type TaskField } from '../shared/microsoft-project/custom-fields';

/** UID 0 is reserved for the project row and the unassigned resource. */
export const FIRST_UID = 1;

/** Gives each item the slot that `findOwnSlot` names if that is free, and otherwise one of `fallbackSlots`, if any is. */
function assignSlots<Item, Slot>(
  items: readonly Item[],
  findOwnSlot: (item: Item) => Slot | undefined,
  fallbackSlots: readonly Slot[],
): Map<Item, Slot> {
  const itemBySlot = new Map<Slot, Item>();
  const unassignedItems = items.filter((item) => {
    const slot = findOwnSlot(item);
    if (slot === undefined || itemBySlot.has(slot)) return true;
    itemBySlot.set(slot, item);
    return false;
  });
  const freeSlots = fallbackSlots.filter((slot) => !itemBySlot.has(slot));
  unassignedItems.slice(0, freeSlots.length).forEach((item, index) => itemBySlot.set(freeSlots[index], item));
  return new Map([...itemBySlot].map(([slot, item]) => [item, slot]));
}

const BASELINE_NUMBERS = Array.from({ length: LAST_BASELINE_NUMBER + 1 }, (_, number) => number);

/** An imported baseline keeps its number. Of the others, the active one gets the lowest that is free. */
export function assignBaselineNumbers({ baselines, activeBaselineId }: Project): Map<Baseline, number> {
  const isActive = ({ id }: Baseline): boolean => id === activeBaselineId;
  return assignSlots(
    [...baselines.filter(isActive), ...baselines.filter((baseline) => !isActive(baseline))],
    ({ externalId }) => BASELINE_NUMBERS.find((number) => String(number) === externalId),
    BASELINE_NUMBERS,
  );
}

/** An imported field stays Project's field while that can hold all of its values. Any other becomes a text field. */
export function assignTaskFields({ customFields, tasks, hoursPerDay }: Project): Map<CustomField, TaskField> {
  function findOwnField({ id, externalId }: CustomField): TaskField | undefined {
    const field = findTaskField(Number(externalId));
    const canHoldValues = tasks.every(
      ({ customValues }) =>
        customValues[id] === undefined || field?.codec.toValue(customValues[id], hoursPerDay * 60) !== undefined,
    );
    return canHoldValues ? field : undefined;
  }
  return assignSlots(customFields, findOwnField, TEXT_FIELDS);
}
