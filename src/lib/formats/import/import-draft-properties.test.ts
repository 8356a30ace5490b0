import { buildDraft } from '@test/builders/build-draft';
import { createImportOptions, listTaskRows } from '@test/builders/file-exchange';
import { ALL_FEATURES, createProjectArbitrary } from '@test/builders/random-project';
import fc from 'fast-check';

import { addDays, getWeekday, toEpochDay } from '../../calendar/epoch-day';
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
const draftDate = makeOptional(fc.record({ date, workedMinutes: makeOptional(fc.constantFrom(0, 240, 480, 900)) }));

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
  baseline: makeOptional(fc.record({ start: date, finish: date, durationDays: makeOptional(amount), cost: amount })),
});

const arbitraryDraft: fc.Arbitrary<ProjectDraft> = fc.record({
  statusDate: makeOptional(date),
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
    fc.record({ taskKey: key, resourceKey: key, units: amount, quantity: amount, actualCost: amount }),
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

test('any working days can be kept, whatever the links, durations and constraints say', () => {
  const workingDate = validDate.filter((day) => getWeekday(toEpochDay(day)) % 6 !== 0);
  const spans = fc.array(fc.tuple(workingDate, workingDate), { minLength: 25, maxLength: 25 });
  const projects = createProjectArbitrary({
    ...ALL_FEATURES,
    hasProgress: false,
    hasCustomCalendar: false,
    hasMilestones: false,
  });
  fc.assert(
    fc.property(projects, spans, (project, datePairs) => {
      const rows = listTaskRows(project);
      const tasks = project.tasks.map(({ id, name, type, durationDays, constraintType, constraintDate }, index) => {
        const [start, finish] = [...datePairs[index]].sort().map((day) => ({ date: day }));
        const fields = {
          durationDays,
          start,
          finish,
          constraintType,
          constraintDate: { date: constraintDate ?? '2027-01-04' },
        };
        return { key: id, name, outlineLevel: rows[index].level, ...(type === 'summary' ? {} : fields) };
      });
      const dependencies = project.dependencies.map(({ predecessorId, successorId, type }) => ({
        predecessorKey: predecessorId,
        successorKey: successorId,
        type,
      }));

      const { outcomes } = runJobSync(importDraft({ ...buildDraft({}), tasks, dependencies }, createImportOptions()));

      expect(outcomes.keep.dateReport.differences).toEqual([]);
    }),
    SETTINGS,
  );
});
