import { addBaseline } from '@test/builders/baselined-project';
import { buildProject } from '@test/builders/build-project';
import { getDates, getScheduledTask } from '@test/builders/schedule-queries';

import { changeProgress } from '../edits/progress';
import { setStatusDate } from '../edits/status-date';
import { getCosts } from './cost';
import { getEarnedValue } from './earned-value';
import { getHealth } from './health';

const PLAN = addBaseline(
  buildProject({
    tasks: { Frame: 10, Scaffold: { spanKind: 'links' } },
    dependencies: [
      ['Frame', 'Scaffold', 'SS'],
      ['Frame', 'Scaffold', 'FF'],
    ],
    resources: { Hire: { stdRate: 1000 } },
    assignments: [['Scaffold', 'Hire']],
  }),
);
const TODAY = '2027-01-11';
const HALF_DONE = changeProgress(PLAN, 'Frame', { kind: 'percent', percentComplete: 50 }, TODAY);
const DONE = changeProgress(PLAN, 'Frame', { kind: 'done-as-planned' }, '2027-01-18');

describe('a spanning task with no recorded progress', () => {
  const updatedProject = setStatusDate(HALF_DONE, '2027-01-08');

  test('keeps the start of the work that it spans', () => {
    expect(getDates(updatedProject, 'Scaffold')).toEqual(['2027-01-04', '2027-01-15']);
  });

  test('keeps its cost as the status date moves', () => expect(getCosts(updatedProject).projectCost).toBe(80_000));

  test('has the percent of its time that has passed', () => {
    expect(getScheduledTask(updatedProject, 'Scaffold').percentComplete).toBe(50);
  });

  test.each([
    ['a status date', updatedProject],
    ['no status date', HALF_DONE],
  ])('earns its planned value with %s', (_, project) => {
    expect(getEarnedValue(project, TODAY)!.project).toMatchObject({ pv: 40_000, ev: 40_000, ac: 40_000 });
  });

  test('ends with the work that it spans', () => {
    expect(getDates(setStatusDate(DONE, '2027-01-29'), 'Scaffold')[1]).toBe('2027-01-15');
  });

  test('does not prevent the Finished rating', () => expect(getHealth(DONE, '2027-01-18').isFinished).toBe(true));
});
