import { buildProject } from '@test/builders/build-project';
import { getDates } from '@test/builders/schedule-queries';

import { toStartInstant } from '../calendar/instant';
import { getTask } from '../model/outline';
import { recordAsPlanned } from './record-as-planned';

const project = buildProject({
  tasks: { Inspect: 0.5, Pour: 3, Cure: 2 },
  dependencies: [
    ['Inspect', 'Pour'],
    ['Pour', 'Cure'],
  ],
});
const CUTOFF = toStartInstant('2027-01-06');
const recordedProject = recordAsPlanned(project, CUTOFF);

test('work that ends before the cutoff is finished at its planned times', () => {
  expect(getTask(recordedProject, 'Inspect')).toMatchObject({
    percentComplete: 100,
    actualStart: '2027-01-04T08:00',
    actualFinish: '2027-01-04T12:00',
  });
});

test('work that spans the cutoff has its exact remaining work', () => {
  expect(getTask(recordedProject, 'Pour')).toMatchObject({
    percentComplete: 50,
    actualStart: '2027-01-04T13:00',
    remainingWork: { days: 1.5, from: '2027-01-06T00:00' },
  });
});

test('later work keeps its dates once the status date is the cutoff', () => {
  expect(getDates({ ...recordedProject, statusDate: '2027-01-06' }, 'Cure')).toEqual(getDates(project, 'Cure'));
});

test('tasks outside taskIds are unchanged', () => {
  expect(recordAsPlanned(project, CUTOFF, new Set(['Cure']))).toBe(project);
});
