import { toMajorUnits, toMinorUnits } from '../model/money';
import type { Assignment, BaselineTask, HistoryRecord, Project, Resource, Task } from '../model/types';
import { formatCount } from '../text/quantities';
import { mapBaselineEntries } from './baseline';
import { EditError } from './edit-error';

type AmountMapper = (minorUnits: number) => number;

/** Maps every numeric field of `Item` to whether it is money. */
type MoneyFlags<Item> = {
  [Field in keyof Item as NonNullable<Item[Field]> extends number ? Field : never]-?: boolean;
};

const TASK_MONEY_FLAGS: MoneyFlags<Task> = {
  fixedCost: true,
  actualFixedCost: true,
  durationDays: false,
  levelingDelayDays: false,
  percentComplete: false,
};
const RESOURCE_MONEY_FLAGS: MoneyFlags<Resource> = { stdRate: true, costPerUse: true, maxUnits: false };
const ASSIGNMENT_MONEY_FLAGS: MoneyFlags<Assignment> = {
  costAmount: true,
  actualCost: true,
  units: false,
  workHours: false,
  quantity: false,
};
const BASELINE_MONEY_FLAGS: MoneyFlags<BaselineTask> = { cost: true, durationDays: false };
const HISTORY_MONEY_FLAGS: MoneyFlags<HistoryRecord> = {
  statusTime: false,
  pv: true,
  ev: true,
  ac: true,
  percentComplete: false,
};

function mapRecordAmounts<Item>(records: Item[], flags: MoneyFlags<Item>, mapAmount: AmountMapper): Item[] {
  const moneyFields = Object.entries(flags).flatMap(([field, isMoney]) => (isMoney ? [field as keyof Item] : []));
  return records.map((record) =>
    moneyFields.reduce((mapped, field) => {
      const amount = record[field];
      return typeof amount === 'number' && amount !== 0 ? { ...mapped, [field]: mapAmount(amount) } : mapped;
    }, record),
  );
}

function mapAmounts(project: Project, mapAmount: AmountMapper): Project {
  return {
    ...project,
    tasks: mapRecordAmounts(project.tasks, TASK_MONEY_FLAGS, mapAmount),
    resources: mapRecordAmounts(project.resources, RESOURCE_MONEY_FLAGS, mapAmount),
    assignments: mapRecordAmounts(project.assignments, ASSIGNMENT_MONEY_FLAGS, mapAmount),
    baselines: mapBaselineEntries(project, (entries) => mapRecordAmounts(entries, BASELINE_MONEY_FLAGS, mapAmount)),
    history: mapRecordAmounts(project.history, HISTORY_MONEY_FLAGS, mapAmount),
  };
}

/** Converts the amounts to the new minor units without an exchange rate: $120 becomes ¥120, although their minor units differ. */
export function changeCurrency(project: Project, currency: string): Project {
  if (currency === project.currency) return project;
  return mapAmounts({ ...project, currency }, (minorUnits) => {
    const converted = toMinorUnits(toMajorUnits(minorUnits, project.currency), currency);
    if (Number.isSafeInteger(converted)) return converted;
    const message = `An amount in this plan is too large for ${currency}`;
    throw new EditError(message, { fieldErrors: { currency: message } });
  });
}

/** Returns a message on how `changeCurrency` would change the amounts. Returns undefined when the currency is the same. */
export function describeCurrencyChange(project: Project, currency: string): string | undefined {
  if (currency === project.currency) return undefined;
  let roundedCount = 0;
  mapAmounts(project, (minorUnits) => {
    const amount = toMajorUnits(minorUnits, project.currency);
    if (toMajorUnits(toMinorUnits(amount, currency), currency) !== amount) roundedCount++;
    return minorUnits;
  });
  const sentence = 'Amounts keep their figures; no exchange rate is applied.';
  return roundedCount === 0 ? sentence : `${sentence} ${formatCount(roundedCount, 'amount')} will be rounded.`;
}
