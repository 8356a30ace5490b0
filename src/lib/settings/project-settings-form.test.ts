import { buildProject } from '@test/builders/build-project';
import { createProjectArbitrary, FULL_MODEL_FEATURES } from '@test/builders/random-project';
import fc from 'fast-check';
import { getDates } from '@test/builders/schedule-queries';

import { getCosts } from '../analysis/cost';
import { toEpochDay } from '../calendar/epoch-day';
import { getCalendarTime } from '../calendar/project-calendars';
import { tryEdit } from '../edits/try-edit';
import { applyProjectSettings, createProjectSettingsForm } from './project-settings-form';

const project = buildProject({
  calendar: { weekdayHours: [{ weekday: 5, hours: 4.5 }], exceptions: [{ date: '2027-01-16', hours: 8 }] },
  tasks: { A: 3 },
  resources: { Crew: { stdRate: 1000 } },
  assignments: [['A', 'Crew']],
});
const applyChanges = (changes) =>
  applyProjectSettings(project, { ...createProjectSettingsForm(project, ','), ...changes });
const changeWeek = (changes) => {
  const [calendar] = createProjectSettingsForm(project, ',').calendars;
  return { calendars: [{ ...calendar, week: { ...calendar.week, ...changes } }] };
};
const getHours = (changedProject, date) => getCalendarTime(changedProject).getDayMinutes(toEpochDay(date)) / 60;

test('an untouched form gives the same project', () => {
  expect(applyChanges({})).toEqual(project);
});

describe('with fewer hours per day', () => {
  const changedProject = applyChanges({ hoursPerDayText: '6' });

  test('tasks keep their dates', () => {
    expect(getDates(changedProject, 'A')).toEqual(getDates(project, 'A'));
  });

  test('hourly costs follow the hours', () => {
    expect(getCosts(changedProject).projectCost).toBe(3 * 6 * 1000);
  });

  test('a full-length exception takes the new length', () => {
    expect(getHours(changedProject, '2027-01-16')).toBe(6);
  });

  test('a short weekday keeps its hours', () => {
    expect(getHours(changedProject, '2027-01-15')).toBe(4.5);
  });
});

test('a weekday that is switched off loses its hours', () => {
  expect(getHours(applyChanges(changeWeek({ workingDays: [1, 2, 3, 4] })), '2027-01-15')).toBe(0);
});

test.each([
  ['name', { name: '  ' }],
  ['workingDays', changeWeek({ workingDays: [] })],
  ['hoursPerDay', { hoursPerDayText: '25' }],
  ['dayTexts.1', changeWeek({ dayTexts: ['', 'x', '', '', '', '', ''] })],
])('an invalid %s is reported at its field', (field, changes) => {
  const result = tryEdit(project, () => applyChanges(changes));

  expect(Object.keys(result.error.fieldErrors)).toEqual([field]);
});

test('imported shifts and holiday names are unchanged by a change of another setting', () => {
  const week = project.calendars[0].week.map(() => [{ start: 360, end: 840 }]);
  const exceptions = [{ name: 'Easter', start: '2027-03-26', finish: '2027-03-29', intervals: [] }];
  const importedProject = { ...project, calendars: [{ ...project.calendars[0], week, exceptions }] };
  const form = { ...createProjectSettingsForm(importedProject, '.'), name: 'Renamed' };

  expect(applyProjectSettings(importedProject, form).calendars).toEqual(importedProject.calendars);
});

test('a night shift continues on the next day', () => {
  const changedProject = applyChanges(
    changeWeek({ workingDays: [5], dayTexts: ['', '', '', '', '', '22:00-06:00', ''] }),
  );

  expect(getHours(changedProject, '2027-01-08')).toBe(2);
  expect(getHours(changedProject, '2027-01-09')).toBe(6);
});

test('an untouched form keeps the working time of any calendars', () => {
  fc.assert(
    fc.property(createProjectArbitrary(FULL_MODEL_FEATURES), (plan) => {
      const listPatterns = (version) => version.calendars.map(({ id }) => getCalendarTime(version, id).pattern);

      expect(listPatterns(applyProjectSettings(plan, createProjectSettingsForm(plan, '.')))).toEqual(
        listPatterns(plan),
      );
    }),
    { seed: 11, numRuns: 30 },
  );
});
