import { getBaselineSpans } from '../../analysis/baseline-variance';
import { mapInBatches, type Job } from '../../jobs/job';
import type { XmlFields } from '../shared/xml/build-xml';
import { DURATION_FORMAT, formatCost, formatDateTime, formatDuration } from './mspdi-values';
import type { WriteContext } from './write-context';

/** Returns the `Baseline` element of each task, by task index. Project does not roll summaries up by itself. */
export function* buildBaselineFields({ project, schedule, clock }: WriteContext): Job<(XmlFields | undefined)[]> {
  const { tasks, workingTime } = schedule;
  const entryByTaskId = new Map(project.baseline?.tasks.map((entry) => [entry.taskId, entry]));
  const entries = tasks.map(({ task, isSummary }) => (isSummary ? undefined : entryByTaskId.get(task.id)));
  const costs = entries.map((entry) => entry?.cost ?? 0);
  for (let index = tasks.length - 1; index >= 0; index--) {
    const { parent } = tasks[index];
    if (parent !== null) costs[parent.index] += costs[index];
  }

  return yield* mapInBatches(getBaselineSpans(project), (span, index) => {
    if (span === null) return undefined;
    const startOffset = workingTime.getDayStartOffset(span.startDay);
    const finishOffset = workingTime.getDayEndOffset(span.finishDay);
    const entry = entries[index];
    const minutes = entry === undefined ? finishOffset - startOffset : workingTime.toMinutes(entry.durationDays);
    const finishTime = clock.getFinishTime(finishOffset, span.finishDay);
    const startTime = clock.getStartTime(startOffset, span.startDay);
    return {
      Number: 0,
      Start: formatDateTime(startTime),
      Finish: formatDateTime(minutes === 0 && span.startDay === span.finishDay ? startTime : finishTime),
      Duration: formatDuration(minutes),
      DurationFormat: DURATION_FORMAT.days,
      Cost: formatCost(costs[index], project.currency),
    };
  });
}
