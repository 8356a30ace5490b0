import { addBaseline } from '@test/builders/baselined-project';
import { ALL_FEATURES, buildRandomProject, type RandomProjectFeatures } from '@test/builders/random-project';
import fc from 'fast-check';

import { toIsoDate } from '../calendar/epoch-day';
import { getMidnight } from '../calendar/instant';
import { recordAsPlanned } from '../edits/record-as-planned';
import { setStatusDate } from '../edits/status-date';
import { runJobSync } from '../jobs/job';
import { levelProject } from '../leveling/level-project';
import { END_OF_DAY, START_OF_DAY } from '../model/calendars';
import type { Project } from '../model/types';
import { getSchedule } from '../schedule/calculate-schedule';
import { countDiagnosticErrors } from './diagnostics/diagnostics';
import { getEarnedValue } from './earned-value';
import { getProjectProgress } from './planned-progress';
import { getLatenesses } from './task-status';

const TODAY = '2026-12-01';
const FEATURES: RandomProjectFeatures = {
  ...ALL_FEATURES,
  maxTaskCount: 10,
  hasProgress: false,
  hasTaskCalendars: true,
  hasResources: true,
  hasInactiveTasks: true,
  hasSpanningTasks: true,
  hasDescriptiveFields: true,
};

/** Returns `plan` at each status date from its start to past its finish, each updated from the one before. */
function listUpdates(plan: Project, stepDays: number, statusTime: number): Project[] {
  const { startDay, finishDay } = getSchedule(plan);
  const updates = [addBaseline(plan)];
  for (let day = startDay; day <= finishDay + stepDays; day += stepDays) {
    const recordedProject = recordAsPlanned(updates.at(-1)!, getMidnight(day) + statusTime);
    updates.push(setStatusDate(recordedProject, toIsoDate(day), statusTime));
  }
  return updates;
}

describe.each([
  ['a plan', (project: Project) => project],
  ['a leveled plan', (project: Project) => runJobSync(levelProject(project, TODAY)).project],
])('%s that is updated exactly as planned', (_description, preparePlan) => {
  const plans = fc
    .noBias(fc.nat())
    .map((seed) => preparePlan(buildRandomProject(seed, FEATURES)))
    // No schedule is on plan where a constraint contradicts its links.
    .filter((plan) => countDiagnosticErrors(plan) === 0 && getSchedule(plan).tasks.some(({ isActive }) => isActive));
  const updateLists = fc
    .sample(fc.tuple(plans, fc.integer({ min: 1, max: 5 }), fc.constantFrom(START_OF_DAY, END_OF_DAY)), {
      seed: 1,
      numRuns: 100,
    })
    .map((parameters) => listUpdates(...parameters));
  const updates = updateLists.flat();

  test('keeps its finish at every status date', () => {
    const finishCounts = updateLists.map((list) => new Set(list.map((update) => getSchedule(update).finishDay)).size);

    expect(new Set(finishCounts)).toEqual(new Set([1]));
  });

  test('has an SPI of 1 once it has planned value', () => {
    expect(new Set(updates.map((update) => getEarnedValue(update, TODAY)!.project.spi))).toEqual(new Set([null, 1]));
  });

  test('has done the planned percent', () => {
    const figures = updates.map((update) => getProjectProgress(update, TODAY));

    expect(figures.filter(({ donePercent, plannedPercent }) => donePercent !== plannedPercent)).toEqual([]);
  });

  test('has no late task', () => {
    expect(updates.flatMap((update) => getLatenesses(update, TODAY)).filter(Boolean)).toEqual([]);
  });
});
