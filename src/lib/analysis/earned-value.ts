import type { Instant } from '../calendar/instant';
import { sumValues } from '../collections';
import { sumSubtrees } from '../model/outline';
import type { BaselineTask, IsoDate, Project } from '../model/types';
import { getSchedule } from '../schedule/calculate-schedule';
import { getCutoffInstant } from '../schedule/reference-date';
import { getElapsedFraction, hasTimeBasedProgress } from '../schedule/span-progress';
import type { Extent, ScheduledTask } from '../schedule/types';
import { getCosts, getEnteredCosts, getOwnCost } from './cost';
import { memoizeByReferenceDate } from './memoize-by-reference-date';
import { getAccruals, getCostShares, getPlannedFraction, isPercentAsPlanned } from './planned-value';

/** Money is in minor units. */
interface Totals<Value = number> {
  /** Budget at completion: the baseline cost. */
  bac: Value;
  /** Planned value. */
  pv: Value;
  /** Earned value. */
  ev: Value;
  /** Actual cost. */
  ac: Value;
}

export interface EarnedValue extends Totals {
  /** Schedule performance index, EV / PV; null when PV is 0. */
  spi: number | null;
  /** Cost performance index, EV / AC; null when AC is 0. */
  cpi: number | null;
  /** The forecast total cost, if the remaining work keeps the CPI so far. */
  forecastCost: number;
}

export interface DeletedTask {
  entry: BaselineTask;
  span: Extent;
  /** The planned value that it holds in the project's row. */
  pv: number;
}

export interface EarnedValueReport {
  project: EarnedValue;
  /** The project's SPI without its deleted tasks, which health rates. */
  ratedSpi: number | null;
  deletedTasks: DeletedTask[];
}

function mapTotals<From, To>({ bac, pv, ev, ac }: Totals<From>, mapValue: (value: From) => To): Totals<To> {
  return { bac: mapValue(bac), pv: mapValue(pv), ev: mapValue(ev), ac: mapValue(ac) };
}

function deriveIndicators(totals: Totals): EarnedValue {
  const { bac, pv, ev, ac } = mapTotals(totals, Math.round);
  const cpi = ac === 0 ? null : ev / ac;
  const forecastCost = Math.round(ac + (bac - ev) / (cpi || 1));
  return { bac, pv, ev, ac, spi: pv === 0 ? null : ev / pv, cpi, forecastCost };
}

/** Returns the part of `node` that is done, from 0 to 1. */
function getDoneFraction(node: ScheduledTask, cutoffInstant: Instant): number {
  const isTimeBased = hasTimeBasedProgress(node) && node.percentComplete < 100;
  return isTimeBased ? getElapsedFraction(node, cutoffInstant) : node.percentComplete / 100;
}

/** Returns the part of a cost share that `node` has earned. The share of an inactive task is only its earned part. */
function getEarnedFraction(node: ScheduledTask, plannedFraction: number, cutoffInstant: Instant): number {
  if (!node.isActive) return 1;
  return isPercentAsPlanned(node, plannedFraction) ? plannedFraction : getDoneFraction(node, cutoffInstant);
}

/** Returns each task's values without its descendants', by task index. */
const getOwnValues = memoizeByReferenceDate((project, referenceDate): Totals<number[]> => {
  const { tasks: nodes } = getSchedule(project);
  const cutoffInstant = getCutoffInstant(project, referenceDate);
  const budgets = new Array<number>(nodes.length).fill(0);
  const plannedValues = budgets.slice();
  const earnedValues = budgets.slice();
  getCostShares(project).forEach(({ accrual, owner, cost }) => {
    const { node } = accrual;
    if (owner === null || node === null) return;
    const plannedFraction = getPlannedFraction(accrual, cutoffInstant);
    budgets[owner.index] += cost;
    plannedValues[owner.index] += cost * plannedFraction;
    earnedValues[owner.index] += cost * getEarnedFraction(node, plannedFraction, cutoffInstant);
  });
  const enteredCosts = getEnteredCosts(project);
  const { ownCosts } = getCosts(project);
  // With no amount entered, a task has spent the done part of its current cost, also when it has become inactive.
  const actualCosts = nodes.map((node, index) => {
    const enteredCost = enteredCosts[index];
    if (enteredCost !== null) return enteredCost;
    if (!node.isActive) return getOwnCost(project, node.task) * getDoneFraction(node, cutoffInstant);
    // The fraction that earns the budget also spends the cost, so that a rounded percent does not move the CPI.
    const fraction = budgets[index] === 0 ? getDoneFraction(node, cutoffInstant) : earnedValues[index] / budgets[index];
    return ownCosts[index] * fraction;
  });
  return { bac: budgets, pv: plannedValues, ev: earnedValues, ac: actualCosts };
});

const getReport = memoizeByReferenceDate((project, referenceDate): EarnedValueReport => {
  const cutoffInstant = getCutoffInstant(project, referenceDate);
  const deletedTasks = getAccruals(project)
    .filter(({ node }) => node === null)
    .map((accrual) => ({
      entry: accrual.entry,
      span: accrual.span,
      pv: Math.round(accrual.entry.cost * getPlannedFraction(accrual, cutoffInstant)),
    }));
  const totals = mapTotals(getOwnValues(project, referenceDate), sumValues);
  return {
    project: deriveIndicators({
      ...totals,
      bac: totals.bac + sumValues(deletedTasks.map(({ entry }) => entry.cost)),
      pv: totals.pv + sumValues(deletedTasks.map(({ pv }) => pv)),
    }),
    ratedSpi: deriveIndicators(totals).spi,
    deletedTasks,
  };
});

/** Returns the earned value of the project; null when there is no baseline. */
export function getEarnedValue(project: Project, today: IsoDate): EarnedValueReport | null {
  return project.activeBaselineId === null ? null : getReport(project, today);
}

/** Returns the earned value of each active summary, in outline order. */
export function listSummaryValues(project: Project, today: IsoDate): { taskIndex: number; earnedValue: EarnedValue }[] {
  const subtreeValues = mapTotals(getOwnValues(project, today), (values) => sumSubtrees(project.tasks, values));
  return getSchedule(project)
    .tasks.filter(({ isSummary, isActive }) => isSummary && isActive)
    .map(({ index }) => ({
      taskIndex: index,
      earnedValue: deriveIndicators(mapTotals(subtreeValues, (values) => values[index])),
    }));
}
