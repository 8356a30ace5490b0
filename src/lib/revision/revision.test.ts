import { addBaseline } from '@test/builders/baselined-project';
import { buildProject, createSequentialIds, type ProjectSpec } from '@test/builders/build-project';
import { importContent } from '@test/builders/file-exchange';
import { buildLogEntry } from '@test/builders/log-entry';
import { ALL_FEATURES, buildRandomProject, FULL_MODEL_FEATURES } from '@test/builders/random-project';
import { buildRandomRevision, describeEdit } from '@test/builders/random-revision';
import fc from 'fast-check';

import { listSummaryValues } from '../analysis/earned-value';
import { csvWriter } from '../formats/csv/write-csv';
import { mspdiWriter } from '../formats/mspdi/write-mspdi';
import type { ProjectWriter } from '../formats/shared/format-types';
import { runJobSync } from '../jobs/job';
import { stampChanges } from '../model/change-stamps';
import { getTask } from '../model/outline';
import { projectSchema } from '../model/project-schema';
import type { Project, Task } from '../model/types';
import { getSchedule } from '../schedule/calculate-schedule';
import { changeMatch, matchTasks } from './match-tasks';
import { isLikelyRevision } from './resemblance';
import { applyRevision, prepareRevision, type Revision, type RevisionChoices } from './revision';

const BASELINE = { id: 'before', savedAt: '2027-01-08T09:00:00.000Z', fileName: 'rev-b.mpp' };
const STARTED = { percentComplete: 40, actualStart: '2027-01-04' };

function buildFile(spec: ProjectSpec): Project {
  return { ...buildProject(spec), id: 'file', originId: 'file' };
}

function prepareFile(local: Project, file: Project, choices: Partial<RevisionChoices> = {}): Revision {
  return runJobSync(
    prepareRevision(local, file, {
      matches: runJobSync(matchTasks(local, file)),
      usesFileProgress: new Map(),
      ...choices,
    }),
  );
}

function applyFile(local: Project, file: Project, choices?: Partial<RevisionChoices>): Project {
  return projectSchema.parse(applyRevision(prepareFile(local, file, choices), BASELINE));
}

function listEdits(local: Project, file: Project): string[] {
  return prepareFile(local, file).comparison.changes.map(describeEdit).sort();
}

function markEntered(project: Project): Project {
  return stampChanges({ ...project, tasks: [], assignments: [] }, project);
}

describe('matching', () => {
  test.each(['externalId', 'code'])('matches a renamed, moved and lengthened task by its %s', (field) => {
    const local = buildProject({ tasks: { Dig: { [field]: '1' }, Pour: { [field]: '2' }, Cure: { [field]: '3' } } });
    const file = buildFile({
      tasks: { Pour: { [field]: '2' }, Cure: { [field]: '3' }, Excavate: { [field]: '1', durationDays: 9 } },
    });

    expect(listEdits(local, file)).toEqual(['duration Dig', 'renamed Dig']);
  });

  describe('of a task that is renamed, moved and renumbered', () => {
    const LINKS: ProjectSpec['dependencies'] = [
      ['Survey', 'Work'],
      ['Work', 'Roof'],
    ];

    function findMatch(name: string, fields: Partial<Task>, dependencies: ProjectSpec['dependencies'] = []): unknown {
      const Work = { name: 'Excavate pit 3', code: '1.2', durationDays: 5, ...STARTED };
      const local = buildProject({
        tasks: { Civils: { children: { Survey: 1, Work } }, Shell: { children: { Roof: 2 } } },
        dependencies,
      });
      const Shell = { children: { Roof: 2, Work: { name, code: '2.2', durationDays: 5, ...fields } } };
      const file = buildFile({ tasks: { Civils: { children: { Survey: 1 } }, Shell }, dependencies });
      return runJobSync(matchTasks(local, file)).get('Work');
    }

    test.each([
      ['its links and duration', 'Groundworks', {}, LINKS],
      ['a similar name and its duration', 'Pit 3 - excavation', {}, []],
      ['a similar name and its links', 'Excavate pit 3 (north)', { durationDays: 9 }, LINKS],
      ['a similar name and its actual start', '2.2 Excavate pit 3', { durationDays: 9, ...STARTED }, []],
    ])('uses %s', (_title, name, fields, dependencies) => {
      expect(findMatch(name, fields, dependencies)).toBe('Work');
    });

    test.each([
      ['another number in its name', 'Excavate pit 4', {}, []],
      ['only a similar name', 'Excavate pit 3 again', { durationDays: 9 }, []],
      ['only its predecessor and duration', 'Groundworks', {}, LINKS.slice(0, 1)],
    ])('rejects a task with %s', (_title, name, fields, dependencies) => {
      expect(findMatch(name, fields, dependencies)).toBeUndefined();
    });
  });

  test('matches a renamed and moved summary by its children', () => {
    const children = { Dig: 1, Pour: 2 };
    const local = buildProject({ tasks: { Footings: { children }, Site: { children: { Fence: 1 } } } });
    const file = buildFile({ tasks: { Site: { children: { Fence: 1, Base: { children } } } } });

    expect(runJobSync(matchTasks(local, file)).get('Base')).toBe('Footings');
  });

  test('ignores external IDs that are row numbers', () => {
    const local = buildProject({
      tasks: { Dig: { externalId: '1' }, Pour: { externalId: '2' }, Cure: { externalId: '3' } },
    });
    const file = buildFile({
      tasks: { Survey: { externalId: '1' }, Dig: { externalId: '2' }, Pour: { externalId: '3' } },
    });

    expect(listEdits(local, file)).toEqual(['added Survey', 'removed Cure']);
  });

  test('does not match a new task to a removed one whose number it reuses', () => {
    const [Dig, Pour] = [{ externalId: '1' }, { externalId: '2' }];
    const local = buildProject({ tasks: { Dig, Pour, Cure: { externalId: '3' } } });
    const file = buildFile({ tasks: { Survey: { externalId: '3' }, Dig, Pour } });

    expect(listEdits(local, file)).toEqual(['added Survey', 'removed Cure']);
  });

  test('distinguishes tasks with one name by their summaries', () => {
    const local = buildProject({
      tasks: { First: { children: { A: { name: 'Paint' } } }, Second: { children: { B: { name: 'Paint' } } } },
    });
    const file = buildFile({
      tasks: { Second: { children: { X: { name: 'Paint' } } }, First: { children: { Y: { name: 'Paint' } } } },
    });

    expect(Object.fromEntries(runJobSync(matchTasks(local, file)))).toMatchObject({ X: 'B', Y: 'A' });
  });

  test('a corrected match transfers the progress', () => {
    const local = buildProject({ tasks: { Dig: { durationDays: 5, ...STARTED } } });

    const revised = applyFile(local, buildFile({ tasks: { Excavate: 9 } }), {
      matches: changeMatch(new Map(), 'Excavate', 'Dig'),
    });

    expect(revised.tasks).toMatchObject([{ id: 'Dig', name: 'Excavate', durationDays: 9, ...STARTED }]);
  });
});

test.each([
  [['Dig', 'Pour', 'Cure', 'Strip'], ['dig ', 'Pour', 'Cure', 'Seal'], true],
  [['Dig', 'Pour', 'Cure', 'Strip'], ['Design', 'Code', 'Test', 'Strip'], false],
  [['Task 1', 'Task 2', 'Task 3'], ['Task 1', 'Task 2', 'Task 3'], false],
])('%j and %j, with the same external IDs, are likely revisions: %s', (localNames, fileNames, expected) => {
  const [local, file] = [localNames, fileNames].map((names) => ({
    tasks: Object.fromEntries(names.map((name, index) => [name, { externalId: `${index}` }])),
  }));

  expect(isLikelyRevision(buildProject(local), buildFile(file))).toBe(expected);
});

test('a 3-task plan with another title is not a likely revision', () => {
  const tasks = { Design: 1, Build: 1, Test: 1 };

  expect(isLikelyRevision(buildProject({ tasks }), { ...buildFile({ tasks }), name: 'Other' })).toBe(false);
});

describe('applying a revision', () => {
  const local = buildProject({ tasks: { Dig: { durationDays: 5, ...STARTED }, Pour: 2 } });
  const laterFile = buildFile({ tasks: { Dig: { durationDays: 5, ...STARTED, percentComplete: 70 }, Pour: 4 } });

  test('keeps entered progress where the file has other progress', () => {
    expect(applyFile(markEntered(local), laterFile).tasks[0].percentComplete).toBe(40);
  });

  test('takes the progress of the file when the user chooses it', () => {
    expect(
      applyFile(markEntered(local), laterFile, { usesFileProgress: new Map([['Dig', true]]) }).tasks[0].percentComplete,
    ).toBe(70);
  });

  test('proposes the later progress of the file over progress from an earlier file', () => {
    expect(prepareFile(local, laterFile).conflicts).toMatchObject([{ usesFile: true }]);
  });

  test('saves the previous dates as a named baseline', () => {
    const baselined = addBaseline(local);

    const { baselines } = applyFile(baselined, laterFile);

    expect(baselines).toMatchObject([
      baselined.baselines[0],
      { name: 'Before rev-b', tasks: baselined.baselines[0].tasks },
    ]);
  });

  test('does not change the active baseline', () => {
    const baselined = addBaseline(local);

    const { activeBaselineId } = applyFile(baselined, laterFile);

    expect(activeBaselineId).toBe(baselined.activeBaselineId);
  });

  test('keeps a removed task that has progress, as inactive', () => {
    expect(getTask(applyFile(local, buildFile({ tasks: { Pour: 2 } })), 'Dig')).toMatchObject({
      ...STARTED,
      isActive: false,
    });
  });

  test.each([
    ['entered', 900, 900],
    ['not entered', null, 400],
  ])('keeps the money spent on a removed task in its summary’s totals when it is %s', (_title, actualCost, ac) => {
    const baselined = addBaseline(
      buildProject({
        tasks: { Civils: { children: { Dig: { durationDays: 5, ...STARTED }, Pour: 2 } }, Roof: 3 },
        resources: { Fee: { type: 'cost' } },
        assignments: [['Dig', 'Fee', { costAmount: 1000, actualCost }]],
      }),
    );

    const revised = applyFile(baselined, buildFile({ tasks: { Civils: { children: { Pour: 2 } }, Roof: 3 } }));

    expect(listSummaryValues(revised, '2027-02-01')).toMatchObject([{ earnedValue: { ev: 400, ac } }]);
  });

  test('does not list a kept task as removed again', () => {
    const file = buildFile({ tasks: { Pour: 2 } });

    expect(listEdits(applyFile(local, file), file)).toEqual([]);
  });

  test('keeps the history', () => {
    const history = [
      {
        statusDate: '2027-01-05',
        statusTime: 1440,
        finish: '2027-01-08',
        milestoneDates: {},
        percentComplete: 9,
        pv: 0,
        ev: 0,
        ac: 0,
        recordedIds: [],
      },
    ];

    expect(applyFile({ ...local, history }, buildFile({ tasks: { Dig: 5 } })).history).toEqual(history);
  });

  test('keeps the log entries of a removed task under its name', () => {
    const logged = { ...local, log: [buildLogEntry({ taskId: 'Pour' })] };

    expect(applyFile(logged, buildFile({ tasks: { Dig: 5 } })).log).toMatchObject([{ taskName: 'Pour' }]);
  });

  test('keeps both notes', () => {
    const noted = buildProject({ tasks: { Dig: { notes: 'Mine' } } });

    expect(applyFile(noted, buildFile({ tasks: { Dig: { notes: 'Theirs' } } })).tasks[0].notes).toBe('Mine\n\nTheirs');
  });

  const staffed = buildProject({
    tasks: { Dig: 5 },
    resources: { Crew: {} },
    assignments: [['Dig', 'Crew', { actualCost: 900 }]],
  });

  test('keeps the money spent on a removed assignment, on its task', () => {
    expect(
      applyFile(staffed, buildFile({ tasks: { Dig: 5 }, resources: { Digger: {} } })).tasks[0].actualFixedCost,
    ).toBe(900);
  });

  test('keeps the assignments when the file has no resources', () => {
    expect(applyFile(staffed, buildFile({ tasks: { Dig: 6 } })).assignments).toEqual(staffed.assignments);
  });

  describe('with local prices, rates and deadlines', () => {
    const priced = buildProject({
      tasks: { Dig: { fixedCost: 500, deadline: '2027-02-01' }, Pour: 2 },
      resources: { Crew: { stdRate: 40 } },
    });

    test('keeps them when the file has none', () => {
      expect(applyFile(priced, buildFile({ tasks: { Dig: 5, Pour: 2 }, resources: { Crew: {} } }))).toMatchObject({
        tasks: [{ fixedCost: 500, deadline: '2027-02-01' }, {}],
        resources: [{ stdRate: 40 }],
      });
    });

    test('takes those of a file that has some', () => {
      const Pour = { fixedCost: 70, deadline: '2027-03-01' };

      expect(applyFile(priced, buildFile({ tasks: { Dig: 5, Pour }, resources: { Crew: {} } }))).toMatchObject({
        tasks: [{ fixedCost: 0, deadline: null }, Pour],
        resources: [{ stdRate: 0 }],
      });
    });
  });

  test('gives a valid project with the previewed finish, for any two plans', () => {
    fc.assert(
      fc.property(fc.nat(), fc.nat(), (localSeed, fileSeed) => {
        const file = { ...buildRandomProject(fileSeed, FULL_MODEL_FEATURES), id: 'file', originId: 'file' };
        const revision = prepareFile(buildRandomProject(localSeed, FULL_MODEL_FEATURES), file);

        const revised = projectSchema.parse(applyRevision(revision, BASELINE));

        expect(getSchedule(revised).finishDay).toBe(revision.comparison.finishDay);
      }),
      { seed: 16, numRuns: 150 },
    );
  });
});

describe('an unchanged MSPDI export of the project', () => {
  function prepareOwnExport(local: Project): Revision {
    const content = runJobSync(mspdiWriter.write(local));
    return prepareFile(local, importContent(content, { createId: createSequentialIds('file') }).outcomes.keep.project);
  }

  test.each([
    ['a quantity that its type does not use', { quantity: 1 }],
    ['units that the file rounds', { units: 1 / 3 }],
    ['the work that its units give', { workHours: 40 }],
  ])('lists no change of an assignment with %s', (_title, fields) => {
    const local = buildProject({ tasks: { Dig: 5 }, resources: { Crew: {} }, assignments: [['Dig', 'Crew', fields]] });

    expect(prepareOwnExport(local).comparison.changes).toEqual([]);
  });

  test.each([3, 4])('has no conflict on a task with %d days left from the status date', (days) => {
    const Dig = { ...STARTED, durationDays: 5, remainingWork: { days, from: '2027-01-06T00:00' } };
    const local = buildProject({ tasks: { Dig }, statusDate: '2027-01-06', statusTime: 0 });

    expect(prepareOwnExport(local).conflicts).toEqual([]);
  });

  test('keeps a code that equals the outline number', () => {
    const local = buildProject({ tasks: { Dig: { code: '1' } } });

    expect(prepareOwnExport(local).comparison.after.tasks[0].code).toBe('1');
  });
});

test.each([
  ['other days left', { days: 4, from: '2027-01-06' }],
  ['a stop', { days: 3, from: '2027-01-11' }],
])('a file with %s conflicts with the local progress', (_title, remainingWork) => {
  const Dig = { ...STARTED, durationDays: 5, remainingWork: { days: 3, from: '2027-01-06' } };

  const { conflicts } = prepareFile(
    buildProject({ tasks: { Dig } }),
    buildFile({ tasks: { Dig: { ...Dig, remainingWork } } }),
  );

  expect(conflicts).toMatchObject([{ fields: { remainingWork } }]);
});

describe.each([
  ['MSPDI', mspdiWriter, true],
  ['a table with no IDs', csvWriter, false],
])('random edits after a round trip through %s', (_format, writer: ProjectWriter, hasIds) => {
  function roundTripProject(project: Project, idPrefix: string): Project {
    const imported = importContent(runJobSync(writer.write(project)), { createId: createSequentialIds(idPrefix) })
      .outcomes.keep.project;
    return hasIds
      ? imported
      : { ...imported, tasks: imported.tasks.map((task) => ({ ...task, externalId: null, code: null })) };
  }

  const caseArbitrary = fc.nat().map((seed) => {
    const plan = buildRandomProject(seed, { ...ALL_FEATURES, hasProgress: false, maxTaskCount: 30 });
    const original = { ...plan, tasks: plan.tasks.map((task, index) => ({ ...task, externalId: `${index + 1}` })) };
    const { project, edits } = buildRandomRevision(original, seed);
    const received = roundTripProject(original, 'local');
    const tasks = received.tasks.map((task, index): Task =>
      task.type === 'task' && index % 2 === 0 ? { ...task, ...STARTED, notes: `Note ${index}` } : task,
    );
    return { local: { ...received, tasks }, file: roundTripProject(project, 'file'), edits };
  });

  test('are listed exactly', () => {
    fc.assert(
      fc.property(caseArbitrary, ({ local, file, edits }) => {
        expect(listEdits(local, file)).toEqual(edits);
      }),
      { seed: 16, numRuns: 60, endOnFailure: true },
    );
  });

  test('preserve all progress', () => {
    fc.assert(
      fc.property(caseArbitrary, ({ local, file }) => {
        const revised = applyFile(local, file);

        for (const { id, notes } of local.tasks.filter(({ actualStart }) => actualStart !== null)) {
          expect(getTask(revised, id)).toMatchObject({ ...STARTED, notes });
        }
      }),
      { seed: 17, numRuns: 30, endOnFailure: true },
    );
  });
});
