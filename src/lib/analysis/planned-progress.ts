import { sumValues } from '../collections';
import { sumSubtrees } from '../model/outline';
import { getSchedule } from '../schedule/calculate-schedule';
import { getCutoffInstant } from '../schedule/reference-date';
import { memoizeByReferenceDate } from './memoize-by-reference-date';
import { getAccruals, getPlannedFraction, getProgressWeight, isPercentAsPlanned } from './planned-value';

/** Whole percentages, weighted by duration, so that they need no costs. */
export interface PlannedProgress {
  donePercent: number;
  /** What the active baseline plans by the cutoff. A task that it lacks counts as on plan. */
  plannedPercent: number;
}

/** Each task's own values, by task index. `doneValues` and `plannedValues` are percentages times the weight. */
interface WeightedProgress {
  weights: number[];
  doneValues: number[];
  plannedValues: number[];
}

function createProgress(donePercent: number, weight: number, doneSum: number, plannedSum: number): PlannedProgress {
  const isOnPlan = Math.abs(plannedSum - doneSum) <= weight * 1e-6;
  return { donePercent, plannedPercent: isOnPlan ? donePercent : Math.round(plannedSum / weight) };
}

const getWeightedProgress = memoizeByReferenceDate((project, referenceDate): WeightedProgress => {
  const { tasks: nodes } = getSchedule(project);
  const cutoffInstant = getCutoffInstant(project, referenceDate);
  const weights = nodes.map(getProgressWeight);
  const doneValues = nodes.map((node) => weights[node.index] * node.percentComplete);
  const plannedValues = doneValues.slice();
  getAccruals(project).forEach((accrual) => {
    const { node } = accrual;
    const fraction = getPlannedFraction(accrual, cutoffInstant);
    if (node === null || isPercentAsPlanned(node, fraction)) return;
    plannedValues[node.index] = weights[node.index] * fraction * 100;
  });
  return { weights, doneValues, plannedValues };
});

export const getProjectProgress = memoizeByReferenceDate((project, referenceDate): PlannedProgress => {
  const { weights, doneValues, plannedValues } = getWeightedProgress(project, referenceDate);
  const { percentComplete } = getSchedule(project);
  return createProgress(percentComplete, sumValues(weights), sumValues(doneValues), sumValues(plannedValues));
});

/** Returns the progress of each task, by task index, rolled up for summaries. */
export const getTaskProgresses = memoizeByReferenceDate((project, referenceDate): PlannedProgress[] => {
  const { weights, doneValues, plannedValues } = getWeightedProgress(project, referenceDate);
  const [weightSums, doneSums, plannedSums] = [weights, doneValues, plannedValues].map((values) =>
    sumSubtrees(project.tasks, values),
  );
  return getSchedule(project).tasks.map((node, index) =>
    createProgress(node.percentComplete, weightSums[index], doneSums[index], plannedSums[index]),
  );
});
