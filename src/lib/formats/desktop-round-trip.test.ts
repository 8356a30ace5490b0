import { describeProject, listTaskRows, reimportProject } from '@test/builders/file-exchange';
import { ALL_FEATURES, buildRandomProject, type RandomProjectFeatures } from '@test/builders/random-project';
import { addRandomStaffing } from '@test/builders/random-staffing';
import fc from 'fast-check';

import { toEpochDay } from '../calendar/epoch-day';
import { getWorkingTime } from '../calendar/working-time';
import type { Project } from '../model/types';
import { ganttProjectWriter } from './ganttproject/write-ganttproject';
import { mpxWriter } from './mpx/write-mpx';
import { plannerWriter } from './planner/write-planner';

const FEATURE_NAMES = Object.keys(ALL_FEATURES) as (keyof RandomProjectFeatures)[];

function createArbitraryProject(featureNames: fc.Arbitrary<string[]>) {
  return fc.tuple(fc.noBias(fc.nat()), featureNames).map(([seed, names]) => {
    const features = Object.fromEntries(names.map((name) => [name, true]));
    return addRandomStaffing(buildRandomProject(seed, { maxTaskCount: 10, ...features }), seed);
  });
}

function listLeafRows(project: Project) {
  return listTaskRows(project).filter((_row, index) => project.tasks[index].type !== 'summary');
}

function hasActualDateOnDayOff({ tasks, calendar }: Project) {
  const dates = tasks.flatMap(({ actualStart, actualFinish }) => [actualStart, actualFinish]);
  return dates.some((date) => date !== null && getWorkingTime(calendar).getDayMinutes(toEpochDay(date)) === 0);
}

describe.each([
  { label: 'MPX', writer: mpxWriter, holdsDaysOff: true },
  { label: 'Planner', writer: plannerWriter, holdsDaysOff: true },
  { label: 'GanttProject', writer: ganttProjectWriter, holdsDaysOff: false },
])('$label', ({ writer, holdsDaysOff }) => {
  test('export then import keeps the dates of every task, whatever else is lost', () => {
    fc.assert(
      fc.property(createArbitraryProject(fc.constant(FEATURE_NAMES)), (project) => {
        fc.pre(holdsDaysOff || !hasActualDateOnDayOff(project));

        expect(listLeafRows(reimportProject(project, writer).project)).toEqual(listLeafRows(project));
      }),
      { seed: 1, numRuns: 100 },
    );
  });

  test('a plan that loses at most its currency comes back whole', () => {
    fc.assert(
      fc.property(createArbitraryProject(fc.subarray(FEATURE_NAMES)), (project) => {
        fc.pre(writer.listLosses(project).every(({ code }) => code === 'currency'));

        expect(describeProject(reimportProject(project, writer).project)).toEqual(describeProject(project));
      }),
      { seed: 2, numRuns: 80 },
    );
  });
});
