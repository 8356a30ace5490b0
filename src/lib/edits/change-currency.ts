import { toMajorUnits, toMinorUnits } from '../model/money';
import type { Project } from '../model/types';
import { formatCount } from '../text/quantities';
import { EditError } from './edit-error';

function mapAmounts(project: Project, mapAmount: (minorUnits: number) => number): Project {
  const { resources, assignments, baseline } = project;
  return {
    ...project,
    resources: resources.map((resource) => ({
      ...resource,
      stdRate: mapAmount(resource.stdRate),
      costPerUse: mapAmount(resource.costPerUse),
    })),
    assignments: assignments.map((assignment) => ({
      ...assignment,
      costAmount: mapAmount(assignment.costAmount),
      actualCost: assignment.actualCost === null ? null : mapAmount(assignment.actualCost),
    })),
    baseline: baseline && {
      ...baseline,
      tasks: baseline.tasks.map((entry) => ({ ...entry, cost: mapAmount(entry.cost) })),
    },
  };
}

/** Relabels the amounts without an exchange rate: $120 becomes ¥120, although their minor units differ. */
export function changeCurrency(project: Project, currency: string): Project {
  if (currency === project.currency) return project;
  return mapAmounts({ ...project, currency }, (minorUnits) => {
    const converted = toMinorUnits(toMajorUnits(minorUnits, project.currency), currency);
    if (Number.isSafeInteger(converted)) return converted;
    const message = `An amount in this plan is too large for ${currency}`;
    throw new EditError(message, { fieldErrors: { currency: message } });
  });
}

/** Tells the user what `changeCurrency` would do to the amounts. Returns undefined when the currency is the same. */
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
