import { buildProject } from '@test/builders/build-project';
import { getDates } from '@test/builders/schedule-queries';

import { getCosts } from '../analysis/cost';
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

  test('a full extra day stays full, and a short weekday keeps its hours', () => {
    expect(changedProject.calendar).toMatchObject({ exceptions: [{ hours: 6 }], weekdayHours: [{ hours: 4.5 }] });
  });
});

test('a weekday that is switched off loses its hours', () => {
  expect(applyChanges({ workingDays: [1, 2, 3, 4] }).calendar.weekdayHours).toEqual([]);
});

test.each([
  ['name', { name: '  ' }],
  ['workingDays', { workingDays: [] }],
  ['hoursPerDay', { hoursPerDayText: '25' }],
  ['weekdayHours.1', { weekdayHoursTexts: ['', 'x', '', '', '', '', ''] }],
])('an invalid %s is reported at its field', (field, changes) => {
  const result = tryEdit(project, () => applyChanges(changes));

  expect(Object.keys(result.error.fieldErrors)).toEqual([field]);
});
