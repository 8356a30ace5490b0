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

export interface ProgressReport {
  project: PlannedProgress;
  /** By task index, rolled up for summaries. */
  tasks: PlannedProgress[];
}

function createProgress(donePercent: number, weight: number, doneSum: number, plannedSum: number): PlannedProgress {
  const isOnPlan = Math.abs(plannedSum - doneSum) <= weight * 1e-6;
  return { donePercent, plannedPercent: isOnPlan ? donePercent : Math.round(plannedSum / weight) };
}

export const getProgressReport = memoizeByReferenceDate((project, referenceDate): ProgressReport => {
  const { tasks: nodes, percentComplete } = getSchedule(project);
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

  const columns = [weights, doneValues, plannedValues];
  const [weight, doneSum, plannedSum] = columns.map((values) => values.reduce((total, value) => total + value, 0));
  const [taskWeights, doneSums, plannedSums] = columns.map((values) => sumSubtrees(project.tasks, values));
  return {
    project: createProgress(percentComplete, weight, doneSum, plannedSum),
    tasks: nodes.map((node, index) =>
      createProgress(node.percentComplete, taskWeights[index], doneSums[index], plannedSums[index]),
    ),
  };
});
