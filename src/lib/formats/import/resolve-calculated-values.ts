import { getEarlierDate, getLaterDate, toEpochDay } from '../../calendar/epoch-day';
import type { Job } from '../../jobs/job';
import type { Project, Task } from '../../model/types';
import { runForwardStep } from '../../schedule/forward-pass';
import type { Link, ScheduledTask } from '../../schedule/types';
import { MINUTES_PER_DAY } from '../shared/clock/clock-calendar';
import { createClock, type Clock } from '../shared/clock/clock-time';
import type { DraftLag } from '../shared/draft';
import { toSupportedDate } from './draft-instants';
import { LAG_RANGE } from './normalize-dependencies';
import { rewriteProject, type NetworkEditor } from './rewrite-project';
import type { StoredDates } from './stored-dates';
import type { ValueRepairs } from './value-repairs';

function getLagMinutes(clock: Clock, link: Link, lag: DraftLag, stored: StoredDates): number {
  const { predecessor, isFromFinish } = link;
  if (lag.unit === 'percent') return Math.round((predecessor.durationMinutes * lag.value) / 100);
  const from = isFromFinish
    ? (stored.finish ?? { day: predecessor.finishDay, offset: predecessor.finishOffset })
    : (stored.start ?? { day: predecessor.startDay, offset: predecessor.startOffset });
  const fromTime = (isFromFinish ? clock.getFinishTime : clock.getStartTime)(from.offset, from.day);
  return clock.toOffset(fromTime + Math.round(lag.value * MINUTES_PER_DAY)) - from.offset;
}

function lacksActualDate({ percentComplete, actualStart, actualFinish }: Task): boolean {
  return (percentComplete > 0 && actualStart === null) || (percentComplete === 100 && actualFinish === null);
}

/** Takes the missing actual dates from the dates that the task has with only its known actual start. */
function fillActualDates({ network, updateTask }: NetworkEditor, node: ScheduledTask): void {
  const { percentComplete, actualFinish } = node.task;
  const { workingTime } = network;
  let actualStart = node.task.actualStart ?? toSupportedDate(node.startDay);
  if (actualFinish !== null && node.task.actualStart === null) {
    const startOffset = workingTime.getDayEndOffset(toEpochDay(actualFinish)) - node.durationMinutes;
    actualStart = getEarlierDate(actualFinish, toSupportedDate(workingTime.getStartDay(startOffset)));
  }
  const calculatedFinish = percentComplete === 100 ? getLaterDate(actualStart, toSupportedDate(node.finishDay)) : null;
  updateTask(node, { actualStart, actualFinish: actualFinish ?? calculatedFinish });
}

/** Sets the values that need calculated dates: percent and elapsed lags, and the actual dates of undated progress. */
export function* resolveCalculatedValues(
  project: Project,
  relativeLags: Map<string, DraftLag>,
  storedDates: StoredDates[],
  repairs: ValueRepairs,
): Job<Project> {
  if (relativeLags.size === 0 && !project.tasks.some(lacksActualDate)) return project;
  const clock = createClock(project.calendar);
  return yield* rewriteProject(project, (editor, step) => {
    const { network } = editor;
    const { node, kind } = step;
    for (const link of kind === 'roll-up' ? [] : node.incomingLinks) {
      const lag = relativeLags.get(link.dependency.id);
      if (lag === undefined) continue;
      const lagMinutes = getLagMinutes(clock, link, lag, storedDates[link.predecessor.index]);
      editor.setLagDays(link, repairs.repairNumber(network.workingTime.toDays(lagMinutes), LAG_RANGE, node.task.name));
      if (lag.unit === 'elapsed-days') repairs.warnings.add('elapsed-lag', node.task.name);
    }
    runForwardStep(network, step);
    if (!lacksActualDate(node.task)) return;
    fillActualDates(editor, node);
    runForwardStep(network, step);
  });
}
