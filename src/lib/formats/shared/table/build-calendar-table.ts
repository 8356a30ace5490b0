import type { Job } from '../../../jobs/job';
import { countIntervalMinutes } from '../../../model/calendars';
import type { CalendarException, CalendarRules, Project, TimeInterval } from '../../../model/types';
import { assignDistinctNames } from '../file-ids';
import { buildOutputTable, roundCellNumber, toDateCell, type OutputColumn, type OutputTable } from './output-table';
import { formatIntervals, WEEKDAY_LABELS, WEEKDAYS_FROM_MONDAY } from './working-time-text';

interface RuleOwner {
  name: string;
  resourceNumber: number | null;
  rules: CalendarRules;
}

/** A weekday or an exception. A weekday that is inherited has no intervals. */
interface RuleRow extends RuleOwner {
  weekday?: number;
  exception?: CalendarException;
  intervals: TimeInterval[] | null;
}

/** Returns a distinct name for each calendar, by its ID, because a table refers to a calendar by name. */
export function getCalendarNames({ calendars }: Pick<Project, 'calendars'>): Map<string, string> {
  return assignDistinctNames(calendars);
}

function listRuleRows(owner: RuleOwner): RuleRow[] {
  const { week, exceptions } = owner.rules;
  return [
    ...WEEKDAYS_FROM_MONDAY.map((weekday) => ({ ...owner, weekday, intervals: week[weekday] })),
    ...exceptions.map((exception) => ({ ...owner, exception, intervals: exception.intervals })),
  ];
}

/** Lists the week from Monday and then the exceptions, for each calendar and then each resource that has its own. */
export function buildCalendarTable(project: Project): Job<OutputTable> {
  const namesById = getCalendarNames(project);
  const owners: RuleOwner[] = [
    ...project.calendars.map((rules) => ({ name: namesById.get(rules.id)!, resourceNumber: null, rules })),
    ...project.resources.flatMap(({ name, calendar }, index) =>
      calendar === null ? [] : { name, resourceNumber: index + 1, rules: calendar },
    ),
  ];
  const columns: OutputColumn<RuleRow>[] = [
    { header: 'Calendar', width: 24, getCell: ({ name }) => name },
    { header: 'Resource ID', width: 11, isOptional: true, getCell: ({ resourceNumber }) => resourceNumber },
    {
      header: 'Based On',
      width: 24,
      isOptional: true,
      getCell: ({ rules }) => namesById.get(rules.baseId ?? '') ?? null,
    },
    {
      header: 'Weekday or Date',
      width: 18,
      getCell: ({ weekday, exception }) =>
        weekday === undefined ? toDateCell(exception?.start) : WEEKDAY_LABELS[weekday],
    },
    {
      header: 'Until',
      width: 14,
      isOptional: true,
      getCell: ({ exception }) => (exception?.finish === exception?.start ? null : toDateCell(exception?.finish)),
    },
    {
      header: 'Working Hours',
      width: 16,
      getCell: ({ intervals }) => intervals && roundCellNumber(countIntervalMinutes(intervals) / 60),
    },
    { header: 'Working Times', width: 26, getCell: ({ intervals }) => intervals && formatIntervals(intervals) },
    { header: 'Name', width: 28, isOptional: true, getCell: ({ exception }) => exception?.name || null },
  ];
  return buildOutputTable('Calendar', columns, owners.flatMap(listRuleRows));
}
