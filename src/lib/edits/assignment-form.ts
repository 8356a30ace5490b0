import type { Assignment, ResourceType } from '../model/types';
import { applyAmountFields, formatAmountField, type AmountKind, type AmountNotation } from './amount-fields';

type AmountField = 'units' | 'workHours' | 'quantity' | 'costAmount' | 'actualCost';

/** An assignment as it is typed. */
export type AssignmentForm = Record<AmountField, string>;

const AMOUNT_KINDS_BY_TYPE: Record<ResourceType, Partial<Record<AmountField, AmountKind>>> = {
  work: { units: 'units', workHours: 'optional-hours', actualCost: 'optional-money' },
  material: { quantity: 'quantity', actualCost: 'optional-money' },
  cost: { costAmount: 'money', actualCost: 'optional-money' },
};

export function createAssignmentForm(assignment: Assignment, notation: AmountNotation): AssignmentForm {
  const roundedHours = assignment.workHours === null ? null : Math.round(assignment.workHours * 100) / 100;
  return {
    workHours: formatAmountField(roundedHours, 'optional-hours', notation),
    units: formatAmountField(assignment.units, 'units', notation),
    quantity: formatAmountField(assignment.quantity, 'quantity', notation),
    costAmount: formatAmountField(assignment.costAmount, 'money', notation),
    actualCost: formatAmountField(assignment.actualCost, 'optional-money', notation),
  };
}

/** Returns `assignment` with the fields that the form shows for `resourceType`. */
export function parseAssignmentForm(
  assignment: Assignment,
  resourceType: ResourceType,
  form: AssignmentForm,
  notation: AmountNotation,
): Assignment {
  const parsed = applyAmountFields(assignment, AMOUNT_KINDS_BY_TYPE[resourceType], form, notation);
  // The text of `workHours` is rounded, so it replaces the saved value only when it is edited.
  const isWorkEdited = form.workHours !== createAssignmentForm(assignment, notation).workHours;
  return isWorkEdited ? parsed : { ...parsed, workHours: assignment.workHours };
}
