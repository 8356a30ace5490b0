import { buildProject, createSequentialIds } from '@test/builders/build-project';

import { getTask } from '../model/outline';
import { assignNamedResource, finishTasks, setTasksCalendar } from './bulk-edits';

const project = buildProject({
  calendars: { Everyday: { workingDays: [0, 1, 2, 3, 4, 5, 6] } },
  tasks: {
    Shell: { children: { Pour: 2, Cure: { durationDays: 3, isElapsed: true }, Topped: 0 } },
    Paint: { durationDays: 3, pinnedDates: { start: '2027-01-08', finish: '2027-01-12' } },
    Spare: { durationDays: 1, isActive: false },
  },
  resources: { Crew: {} },
  assignments: [['Pour', 'Crew']],
});

test('assigning to a summary adds the resource to its tasks that lack it', () => {
  const { assignments } = assignNamedResource(project, ['Shell'], 'Crew', createSequentialIds());

  expect(assignments.map(({ taskId }) => taskId)).toEqual(['Pour', 'Cure']);
});

test('assigning an unknown name creates the resource', () => {
  const { resources } = assignNamedResource(project, ['Paint'], 'Ann', createSequentialIds());

  expect(resources.map(({ name }) => name)).toEqual(['Crew', 'Ann']);
});

test('setting a calendar skips summaries and elapsed tasks', () => {
  const { tasks } = setTasksCalendar(project, ['Shell'], 'Everyday');

  expect(tasks.filter(({ calendarId }) => calendarId !== null).map(({ id }) => id)).toEqual(['Pour', 'Topped']);
});

test('setting a calendar resizes pinned dates', () => {
  expect(getTask(setTasksCalendar(project, ['Paint'], 'Everyday'), 'Paint').pinnedDates?.finish).toBe('2027-01-10');
});

test('setting the calendar that the tasks have returns the same project', () => {
  expect(setTasksCalendar(project, ['Shell'], project.calendarId)).toBe(project);
});

test('finishing records the planned dates, capped at today', () => {
  const editedProject = finishTasks(project, ['Pour', 'Paint'], '2027-01-11');

  expect(editedProject.tasks.filter(({ percentComplete }) => percentComplete === 100)).toMatchObject([
    { id: 'Pour', actualStart: '2027-01-04', actualFinish: '2027-01-05' },
    { id: 'Paint', actualStart: '2027-01-08', actualFinish: '2027-01-11' },
  ]);
});

test('finishing skips finished and inactive tasks', () => {
  const finishedProject = finishTasks(project, ['Shell'], '2027-01-11');

  expect(finishTasks(finishedProject, ['Shell', 'Spare'], '2027-02-01')).toBe(finishedProject);
});
