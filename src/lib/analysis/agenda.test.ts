import { buildProject } from '@test/builders/build-project';

import { END_OF_DAY } from '../model/calendars';
import { filterAgenda, getAgenda, listNextNodes } from './agenda';

const TODAY = '2027-01-11';

const listIds = (nodes) => nodes.map(({ task }) => task.id);
const createMilestone = (constraintDate) => ({ durationDays: 0, constraintType: 'SNET', constraintDate });

test('the active tasks are the non-summary tasks whose dates include the reference date', () => {
  const project = buildProject({
    tasks: { S: { children: { Past: 5, Ending: 6, Starting: 1, Future: 1 } } },
    dependencies: [
      ['Past', 'Starting'],
      ['Starting', 'Future'],
    ],
  });

  expect(listIds(getAgenda(project, TODAY).activeNodes)).toEqual(['Ending', 'Starting']);
});

test('late tasks sort by due day, with overdue ones before missed deadlines', () => {
  const project = buildProject({
    tasks: { Deadline: { durationDays: 10, deadline: '2027-01-04' }, Recent: 4, Old: 2 },
  });

  expect(getAgenda(project, TODAY).lateTasks.map(({ node, delayDays }) => [node.task.id, delayDays])).toEqual([
    ['Old', 4],
    ['Recent', 2],
    ['Deadline', 9],
  ]);
});

test('milestones are listed by date through the fourteenth day', () => {
  const project = buildProject({
    tasks: { Day15: createMilestone('2027-01-26'), Day14: createMilestone('2027-01-25'), Day0: createMilestone(TODAY) },
  });

  expect(listIds(getAgenda(project, TODAY).milestoneNodes)).toEqual(['Day0', 'Day14']);
});

test('a resource filter keeps only that resource’s tasks', () => {
  const project = buildProject({ tasks: { A: 10, B: 10 }, resources: { Crew: {} }, assignments: [['B', 'Crew']] });

  expect(listIds(filterAgenda(project, getAgenda(project, TODAY), 'Crew').activeNodes)).toEqual(['B']);
});

test('the next tasks are those that start soonest after the reference date', () => {
  const project = buildProject({ tasks: { A: 1, B: 1, C: 3 }, dependencies: [['A', 'B']] });

  expect(listIds(listNextNodes(getAgenda(project, '2027-01-01')))).toEqual(['A', 'C']);
});

test('a task that the end of the status date has moved stays on that day’s list', () => {
  const project = buildProject({ statusDate: '2027-01-04', statusTime: END_OF_DAY, tasks: { A: 2 } });

  expect(listIds(getAgenda(project, TODAY).activeNodes)).toEqual(['A']);
});

test('finished work is listed only on the day that it finished', () => {
  const createDoneTask = (actualFinish) => ({ percentComplete: 100, actualStart: '2027-01-04', actualFinish });
  const project = buildProject({ tasks: { Today: createDoneTask(TODAY), Later: createDoneTask('2027-01-12') } });

  expect(listIds(getAgenda(project, TODAY).activeNodes)).toEqual(['Today']);
});

test('an inactive task is in no list', () => {
  const project = buildProject({ tasks: { Past: { isActive: false }, Now: { durationDays: 9, isActive: false } } });

  expect(Object.values(getAgenda(project, TODAY)).flat()).toEqual([]);
});
