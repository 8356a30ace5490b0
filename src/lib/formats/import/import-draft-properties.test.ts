import { buildDraft } from '@test/builders/build-draft';
import { createImportOptions, listTaskRows } from '@test/builders/file-exchange';
import { ALL_FEATURES, createProjectArbitrary } from '@test/builders/random-project';
import fc from 'fast-check';

import { getCosts } from '../../analysis/cost';
import { addDays } from '../../calendar/epoch-day';
import { runJobSync } from '../../jobs/job';
import { projectSchema } from '../../model/project-schema';
import { CONSTRAINT_TYPES, DEPENDENCY_TYPES, RESOURCE_TYPES } from '../../model/types';
import type { ProjectDraft } from '../shared/draft';
import { UnreadableFileError } from '../shared/unreadable-file-error';
import { importDraft } from './import-draft';

const SETTINGS = { seed: 6, numRuns: 400 };

const makeOptional = <Value>(arbitrary: fc.Arbitrary<Value>) => fc.option(arbitrary, { nil: undefined, freq: 2 });
const key = fc.nat(6).map(String);
const amount = fc.constantFrom(0, 0.5, 1, 3, 50, 99.9, 100, -1, 1e30, NaN);
const validDate = fc.nat(30).map((dayCount) => addDays('2027-01-01', dayCount));
const date = fc.oneof({ arbitrary: validDate, weight: 9 }, { arbitrary: fc.constantFrom('2027-02-30', ''), weight: 1 });
const time = fc.constantFrom('', 'T00:00', 'T08:00', 'T13:00', 'T17:00', 'T24:00', 'T25:00');
const draftDate = makeOptional(fc.tuple(date, time).map((parts) => parts.join('')));

const arbitraryTask = fc.record({
  key,
  name: fc.constantFrom('A', ' '),
  outlineLevel: fc.constantFrom(1, 1, 2, 3, 0, NaN),
  isMilestone: makeOptional(fc.boolean()),
  durationDays: makeOptional(amount),
  start: draftDate,
  finish: draftDate,
  constraintType: makeOptional(fc.constantFrom(...CONSTRAINT_TYPES)),
  constraintDate: draftDate,
  deadline: draftDate,
  levelingDelayDays: makeOptional(fc.constantFrom(0, 1, -1, NaN)),
  percentComplete: makeOptional(amount),
  actualStart: draftDate,
  actualFinish: draftDate,
  fixedCost: makeOptional(amount),
  totalCost: makeOptional(amount),
  totalActualCost: makeOptional(amount),
  isElapsed: makeOptional(fc.boolean()),
  isPinned: makeOptional(fc.boolean()),
  isActive: makeOptional(fc.boolean()),
  elapsedLevelingDelayMinutes: makeOptional(amount),
  remainingWork: makeOptional(fc.record({ days: amount, from: date })),
  baselineEntries: fc.array(
    fc.record({
      baselineKey: fc.constant('0'),
      start: date,
      finish: date,
      durationDays: makeOptional(amount),
      cost: amount,
    }),
    { maxLength: 1 },
  ),
});

const arbitraryDraft: fc.Arbitrary<ProjectDraft> = fc.record({
  statusDate: makeOptional(date),
  baselines: fc.constant([{ key: '0', name: 'Baseline' }]),
  tasks: fc.array(arbitraryTask),
  dependencies: fc.array(
    fc.record({
      predecessorKey: key,
      successorKey: key,
      type: fc.constantFrom(...DEPENDENCY_TYPES),
      lag: makeOptional(fc.record({ unit: fc.constantFrom('days', 'percent', 'elapsed-days'), value: amount })),
    }),
  ),
  resources: fc.array(
    fc.record({ key, name: key, type: fc.constantFrom(...RESOURCE_TYPES), stdRate: amount, maxUnits: amount }),
  ),
  assignments: fc.array(
    fc.record({
      taskKey: key,
      resourceKey: key,
      units: amount,
      workHours: amount,
      quantity: amount,
      actualCost: amount,
    }),
  ),
  warnings: fc.constant([]),
});

test('any draft gives a valid project in both modes, or the typed error', () => {
  fc.assert(
    fc.property(arbitraryDraft, (draft) => {
      try {
        const { keep, recalculate } = runJobSync(importDraft(draft, createImportOptions())).outcomes;
        projectSchema.parse(keep.project);
        projectSchema.parse(recalculate.project);
      } catch (error) {
        if (!(error instanceof UnreadableFileError)) throw error;
      }
    }),
    SETTINGS,
  );
});

test('any dates are kept at the same cost, for any links, durations and constraints', () => {
  const spans = fc.array(fc.tuple(validDate, validDate), { minLength: 25, maxLength: 25 });
  const projects = createProjectArbitrary({ ...ALL_FEATURES, hasProgress: false });
  fc.assert(
    fc.property(projects, spans, (project, datePairs) => {
      const rows = listTaskRows(project);
      const tasks = project.tasks.map(({ id, name, type, durationDays, constraintType, constraintDate }, index) => {
        const [start, finish] = [...datePairs[index]].sort();
        const fields = { durationDays, start, finish, constraintType, constraintDate: constraintDate ?? '2027-01-04' };
        return { key: id, name, outlineLevel: rows[index].level, ...(type === 'summary' ? {} : fields) };
      });
      const dependencies = project.dependencies.map(({ predecessorId, successorId, type }) => ({
        predecessorKey: predecessorId,
        successorKey: successorId,
        type,
      }));
      const draft = {
        ...buildDraft({ calendars: project.calendars, resources: [{ key: 'R', name: 'R', stdRate: 12.5 }] }),
        tasks,
        dependencies,
        assignments: tasks.map((task) => ({ taskKey: task.key, resourceKey: 'R' })),
      };

      const { keep, recalculate } = runJobSync(importDraft(draft, createImportOptions())).outcomes;

      expect(keep.dateReport.differences).toEqual([]);
      expect(getCosts(keep.project).taskCosts).toEqual(getCosts(recalculate.project).taskCosts);
    }),
    SETTINGS,
  );
});
