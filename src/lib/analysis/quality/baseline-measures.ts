import type { ScheduledTask } from '../../schedule/types';
import { getBaselineSpans } from '../baseline-variance';
import { isDueBy } from '../due-dates';
import type { Measurement, NotApplicable, QualityScope } from './types';

function measureDueTasks(
  { project, schedule, cutoffInstant }: QualityScope,
  measure: (dueNodes: ScheduledTask[]) => Measurement,
): Measurement | NotApplicable {
  if (project.activeBaselineId === null) return { reason: 'Save a baseline to run this check' };
  const spans = getBaselineSpans(project);
  const dueNodes = schedule.tasks.filter(({ index, isSummary }) => {
    const span = spans[index];
    return !isSummary && schedule.graph.drivingFlags[index] && span !== null && isDueBy(span, cutoffInstant);
  });
  return dueNodes.length === 0 ? { reason: 'No task in the baseline is due yet' } : measure(dueNodes);
}

export function measureMissedFinishes(scope: QualityScope): Measurement | NotApplicable {
  const spans = getBaselineSpans(scope.project);
  return measureDueTasks(scope, (dueNodes) => {
    const nodes = dueNodes.filter(
      (node) => node.percentComplete < 100 || node.finishDay > spans[node.index]!.finishDay,
    );
    return { value: (nodes.length * 100) / dueNodes.length, nodes };
  });
}

export function measureBaselineExecution(scope: QualityScope): Measurement | NotApplicable {
  return measureDueTasks(scope, (dueNodes) => {
    const { tasks, graph } = scope.schedule;
    const finishedCount = tasks.filter(
      ({ task, index }) => graph.drivingFlags[index] && task.actualFinish !== null,
    ).length;
    return { value: finishedCount / dueNodes.length, nodes: dueNodes.filter((node) => node.percentComplete < 100) };
  });
}
