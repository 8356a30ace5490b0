import type { EpochDay } from '../calendar/epoch-day';
import { getWorkingTime } from '../calendar/working-time';
import { getOutline, NO_PARENT } from '../model/outline';
import type { IsoDate, Project } from '../model/types';
import { getCosts } from './cost';
import { memoizeByReferenceDate } from './memoize-by-reference-date';
import { getAccruals, getAccruedCost, getCutoffDay } from './planned-value';

/** Money is in minor units. */
interface Totals {
  /** Budget at completion: the baseline cost. */
  bac: number;
  /** Planned value. */
  pv: number;
  /** Earned value. */
  ev: number;
  /** Actual cost. */
  ac: number;
}

export interface EarnedValue extends Totals {
  /** Schedule performance index, EV / PV; null when PV is 0. */
  spi: number | null;
  /** Cost performance index, EV / AC; null when AC is 0. */
  cpi: number | null;
  /** The forecast total cost, if the remaining work keeps the CPI so far. */
  forecastCost: number;
}

export interface EarnedValueReport {
  project: EarnedValue;
  /** In outline order. */
  summaries: { taskIndex: number; earnedValue: EarnedValue }[];
}

function createTotals(): Totals {
  return { bac: 0, pv: 0, ev: 0, ac: 0 };
}

function deriveIndicators(totals: Totals): EarnedValue {
  const { bac } = totals;
  const pv = Math.round(totals.pv);
  const ev = Math.round(totals.ev);
  const ac = Math.round(totals.ac);
  const cpi = ac === 0 ? null : ev / ac;
  const forecastCost = Math.round(ac + (bac - ev) / (cpi || 1));
  return { bac, pv, ev, ac, spi: pv === 0 ? null : ev / pv, cpi, forecastCost };
}

/** Returns the actual cost by task index: the entered amounts or, for a task with none, percent × current cost. */
function listActualCosts(project: Project): number[] {
  const { indexById } = getOutline(project.tasks);
  const enteredCosts = new Map<number, number>();
  for (const { taskId, actualCost } of project.assignments) {
    if (actualCost === null) continue;
    const index = indexById.get(taskId)!;
    enteredCosts.set(index, (enteredCosts.get(index) ?? 0) + actualCost);
  }
  const { taskCosts } = getCosts(project);
  return project.tasks.map((task, index) => enteredCosts.get(index) ?? (taskCosts[index] * task.percentComplete) / 100);
}

function calculateReport(project: Project, referenceDay: EpochDay): EarnedValueReport {
  const { tasks } = project;
  const { indexById, parentIndexes } = getOutline(tasks);
  const cutoffDay = getCutoffDay(project, referenceDay);
  const cutoffOffset = getWorkingTime(project.calendar).getDayEndOffset(cutoffDay);
  const projectTotals = createTotals();
  const taskTotals = listActualCosts(project).map((ac): Totals => ({ bac: 0, pv: 0, ev: 0, ac }));

  for (const accrual of getAccruals(project)) {
    const index = indexById.get(accrual.taskId);
    // A deleted task keeps its budget and planned value in the project row.
    const totals = index === undefined ? projectTotals : taskTotals[index];
    totals.bac += accrual.cost;
    totals.pv += getAccruedCost(accrual, cutoffDay, cutoffOffset);
    if (index !== undefined) totals.ev += (accrual.cost * tasks[index].percentComplete) / 100;
  }

  const summaries: EarnedValueReport['summaries'] = [];
  for (let taskIndex = tasks.length - 1; taskIndex >= 0; taskIndex--) {
    const totals = taskTotals[taskIndex];
    const parentTotals = parentIndexes[taskIndex] === NO_PARENT ? projectTotals : taskTotals[parentIndexes[taskIndex]];
    parentTotals.bac += totals.bac;
    parentTotals.pv += totals.pv;
    parentTotals.ev += totals.ev;
    parentTotals.ac += totals.ac;
    if (tasks[taskIndex].type === 'summary') summaries.push({ taskIndex, earnedValue: deriveIndicators(totals) });
  }
  return { project: deriveIndicators(projectTotals), summaries: summaries.reverse() };
}

const getReport = memoizeByReferenceDate(calculateReport);

/** Returns the earned value of the project and of each summary; null when there is no baseline. */
export function getEarnedValue(project: Project, today: IsoDate): EarnedValueReport | null {
  return project.baseline === null ? null : getReport(project, today);
}
