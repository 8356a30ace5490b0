import type { ScheduledTask } from '../../schedule/types';
import { getBaselineSpans } from '../baseline-variance';
import { getCutoffDay } from '../planned-value';
import type { Measurement, NotApplicable, QualityScope } from './types';

function measureDueTasks(
  { project, schedule, referenceDay }: QualityScope,
  measure: (dueNodes: ScheduledTask[]) => Measurement,
): Measurement | NotApplicable {
  if (project.baseline === null) return { reason: 'Save a baseline to run this check' };
  const spans = getBaselineSpans(project);
  const cutoffDay = getCutoffDay(project, referenceDay);
  const dueNodes = schedule.tasks.filter(
    ({ index, isSummary }) => !isSummary && (spans[index]?.finishDay ?? Infinity) <= cutoffDay,
  );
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
    const finishedCount = scope.project.tasks.filter(({ actualFinish }) => actualFinish !== null).length;
    return { value: finishedCount / dueNodes.length, nodes: dueNodes.filter((node) => node.percentComplete < 100) };
  });
}
