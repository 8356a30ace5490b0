import { toEpochDay, toIsoDate } from '../../calendar/epoch-day';
import { getWorkingTime } from '../../calendar/working-time';
import type { Project } from '../../model/types';
import { getSchedule } from '../../schedule/calculate-schedule';
import { formatCount } from '../../text/quantities';
import { CURRENCY_LOSS, describeProjectStartLoss, FIXED_COST_LOSS } from '../shared/losses/desktop-losses';
import { listTaskLinks } from '../shared/file-links';
import type { FormatCapabilities } from '../shared/losses/list-losses';
import { listBaselineEntries } from './ganttproject-baseline';
import { getDaySpans, getWholeDayLink } from './whole-day-spans';

function findChangedDurations(project: Project): string[] {
  const spans = getDaySpans(project);
  return project.tasks
    .filter(
      (task, index) => task.type !== 'summary' && task.durationDays !== spans[index].endIndex - spans[index].startIndex,
    )
    .map(({ name }) => name);
}

function findChangedLags(project: Project): string[] {
  const spans = getDaySpans(project);
  return listTaskLinks(getSchedule(project), 'successor')
    .flat()
    .filter((link) => getWholeDayLink(spans, link).lagDays !== link.dependency.lagDays)
    .map(({ successor }) => successor.task.name);
}

function findChangedBaselines(project: Project): string[] {
  const { getDayMinutes } = getWorkingTime(project.calendar);
  return listBaselineEntries(project)
    .filter(
      ({ saved, dayCount }) =>
        saved.durationDays !== dayCount || (dayCount > 0 && getDayMinutes(toEpochDay(saved.finish)) === 0),
    )
    .map(({ taskIndex }) => project.tasks[taskIndex].name);
}

export const GANTTPROJECT_CAPABILITIES: FormatCapabilities = {
  constraintTypes: ['SNET'],
  unsupportedFeatures: [
    'summary-constraints',
    'deadlines',
    'leveling-delays',
    'actual-dates',
    'status-date',
    'baseline-costs',
    'deleted-baseline-tasks',
    'hours-per-day',
    'weekday-hours',
    'exception-hours',
    'max-units',
    'cost-per-use',
    'actual-costs',
    'control-characters',
  ],
  otherLosses: {
    'whole-day-durations': {
      getMessage: (count) => `Changes ${formatCount(count, 'duration')} to the whole days that the task covers`,
      detail: 'The tasks keep their dates, work and cost',
      findSubjects: findChangedDurations,
    },
    'whole-day-lags': {
      getMessage: (count) => `Changes ${formatCount(count, 'lag')} to the whole days between the tasks`,
      detail: 'The tasks keep their dates',
      findSubjects: findChangedLags,
    },
    'whole-day-baseline': {
      getMessage: (count) => `Changes the baseline of ${formatCount(count, 'task')} to whole working days`,
      detail: 'Its start dates are kept',
      findSubjects: findChangedBaselines,
    },
    'project-start': describeProjectStartLoss((project) => toIsoDate(getSchedule(project).startDay)),
    'fixed-costs': FIXED_COST_LOSS,
    currency: CURRENCY_LOSS,
  },
};
