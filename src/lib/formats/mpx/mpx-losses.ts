import { CONSTRAINT_TYPES, type CalendarRules, type Project, type Task } from '../../model/types';
import { formatCount } from '../../text/quantities';
import { findReplacedIds } from '../shared/file-ids';
import { describeRoundedConstraints } from '../shared/file-timing';
import { describeOmission, describePartOmission, findTasks } from '../shared/losses/describe-loss';
import { FEATURE_LOSSES } from '../shared/losses/field-features';
import type { FormatCapabilities } from '../shared/losses/list-losses';
import { formatText } from './format-mpx-values';
import { selectCodePage, type CodePage } from './mpx-code-pages';
import { CUSTOM_TEXT_FIELDS, MAX_INTERVAL_COUNT, MIN_UNIQUE_ID } from './mpx-fields';
import { restoreLineBreaks } from './mpx-records';
import { keepsDuration } from './write-mpx-task';

function joinTaskTexts({ name, notes, code, customValues }: Task): string {
  return [name, notes, code, ...Object.values(customValues)].join('');
}

/** Returns each text of the user's that is written, with the name to report it under. */
function listUserTexts({ name, tasks, resources, calendars, customFields }: Project): { name: string; text: string }[] {
  return [
    { name, text: name },
    ...tasks.map((task) => ({ name: task.name, text: joinTaskTexts(task) })),
    ...[...resources.filter(({ type }) => type === 'work'), ...calendars, ...customFields].map((record) => ({
      name: record.name,
      text: record.name,
    })),
  ];
}

export function selectProjectCodePage(project: Project): CodePage {
  const texts = listUserTexts(project).map(({ text }) => text);
  return selectCodePage(texts.join('\n'));
}

function findSubstitutedTexts(project: Project): string[] {
  const { substitutes } = selectProjectCodePage(project);
  if (substitutes.size === 0) return [];
  return listUserTexts(project)
    .filter(({ text }) => Array.from(text).some((character) => substitutes.has(character)))
    .map(({ name }) => name);
}

function hasTooManyShifts({ week, exceptions }: CalendarRules): boolean {
  const days = [...week, ...exceptions.map(({ intervals }) => intervals)];
  return days.some((intervals) => intervals !== null && intervals.length > MAX_INTERVAL_COUNT);
}

export const MPX_CAPABILITIES: FormatCapabilities = {
  supportedFeatures: [
    'constraints',
    'summary-constraints',
    'times-of-day',
    'elapsed-durations',
    'leveling-delays',
    'actual-dates',
    'fixed-costs',
    'actual-fixed-costs',
    'task-codes',
    'elapsed-lags',
    'parallel-links',
    'project-start',
    'status-date',
    'status-time',
    'currency',
    'baseline',
    'baseline-costs',
    'other-calendars',
    'working-days',
    'hours-per-day',
    'weekday-hours',
    'holidays',
    'calendar-exceptions',
    'exception-hours',
    'unassigned-resources',
    'max-units',
    'daily-rates',
    'cost-per-use',
    'resource-calendars',
    'assignment-work',
    'actual-costs',
  ],
  otherLosses: {
    'replaced-characters': {
      getMessage: (count) => `Replaces characters in ${formatCount(count, 'name or note', 'names or notes')}`,
      detail: 'MPX cannot hold them, so they lose their accent or become “?”. Microsoft Project XML keeps them',
      findSubjects: findSubstitutedTexts,
    },
    'control-characters': {
      ...FEATURE_LOSSES['control-characters'],
      findSubjects: findTasks((task) => restoreLineBreaks(formatText(joinTaskTexts(task))) !== joinTaskTexts(task)),
    },
    'rounded-constraints': describeRoundedConstraints(CONSTRAINT_TYPES),
    'remaining-work': {
      ...FEATURE_LOSSES['remaining-work'],
      findSubjects: findTasks((task) => task.remainingWork !== null && !keepsDuration(task)),
    },
    'custom-fields': describeOmission('custom field', 'MPX has room for ten', ({ customFields }) =>
      customFields.slice(CUSTOM_TEXT_FIELDS.length).map(({ name }) => name),
    ),
    shifts: describePartOmission(
      'some breaks',
      'calendar',
      'A day has up to three shifts. Its hours are kept',
      ({ calendars, resources }) =>
        [
          ...calendars.filter(hasTooManyShifts),
          ...resources.filter(({ calendar }) => calendar && hasTooManyShifts(calendar)),
        ].map(({ name }) => name),
    ),
    'task-ids': { ...FEATURE_LOSSES['task-ids'], findSubjects: ({ tasks }) => findReplacedIds(tasks, MIN_UNIQUE_ID) },
    'resource-ids': {
      ...FEATURE_LOSSES['resource-ids'],
      findSubjects: ({ resources }) =>
        findReplacedIds(
          resources.filter(({ type }) => type === 'work'),
          MIN_UNIQUE_ID,
        ),
    },
  },
};
