import { buildProject, type ProjectSpec } from '@test/builders/build-project';
import { ALL_FEATURES, createProjectArbitrary } from '@test/builders/random-project';
import fc from 'fast-check';

import { createDerivedRules, createRulesFromDayLengths } from '../../model/calendars';
import { getSchedule } from '../../schedule/calculate-schedule';
import { createDisplayFormat } from '../../text/display-format';
import { describeDiagnostic } from './describe-diagnostic';
import { countDiagnosticErrors, getDiagnostics } from './diagnostics';

const TODAY = '2027-01-06';
const FORMAT = createDisplayFormat('en-GB', TODAY);

function listMessages(spec: ProjectSpec, code: string) {
  const project = buildProject(spec);
  return getDiagnostics(project, TODAY)
    .filter((diagnostic) => diagnostic.code === code)
    .map((diagnostic) => describeDiagnostic(project, diagnostic, FORMAT))
    .map(({ title, detail }) => `${title}: ${detail}`);
}

const createConstrainedTask = (constraintType, constraintDate, fields = {}) => ({
  durationDays: 2,
  constraintType,
  constraintDate,
  ...fields,
});

test('an FF link that the FNLT of started work overrides is a conflict', () => {
  const project = buildProject({
    tasks: { A: 5, B: createConstrainedTask('FNLT', '2027-01-07', { actualStart: '2027-01-05' }) },
    dependencies: [['A', 'B', 'FF']],
  });

  expect(getDiagnostics(project, TODAY)).toMatchObject([{ overrunDays: 1, cause: { kind: 'link' } }]);
});

test('a cycle names its tasks and the ignored link', () => {
  const spec: ProjectSpec = {
    tasks: { A: 1, B: 1, C: 1 },
    dependencies: [
      ['A', 'B'],
      ['B', 'C'],
      ['C', 'A'],
    ],
  };

  expect(listMessages(spec, 'dependency-cycle')).toEqual([
    'A: The links of A, B and C form a loop, so the one from C to A is ignored',
  ]);
});

describe('constraint conflicts', () => {
  test.each<[string, ProjectSpec, string]>([
    [
      'a predecessor',
      {
        tasks: { Z: 1, A: 4, B: createConstrainedTask('MSO', '2027-01-07') },
        dependencies: [
          ['Z', 'A'],
          ['A', 'B'],
        ],
      },
      'B: Must start on Thu 7 Jan, but A ends 2 days too late',
    ],
    [
      'the project start',
      { tasks: { A: createConstrainedTask('FNLT', '2027-01-04') } },
      'A: Finish no later than Mon 4 Jan, but the project starts 1 day too late for it',
    ],
    [
      'the status date',
      { statusDate: '2027-01-08', tasks: { A: createConstrainedTask('SNLT', '2027-01-05') } },
      'A: Start no later than Tue 5 Jan, but the work left at the status date makes it 3 days late',
    ],
    [
      'a summary’s constraint',
      {
        tasks: {
          S: {
            constraintType: 'SNET',
            constraintDate: '2027-01-06',
            children: { A: createConstrainedTask('MSO', '2027-01-05') },
          },
        },
      },
      'A: Must start on Tue 5 Jan, but the constraint on S makes it 1 day late',
    ],
    [
      'an actual start',
      { tasks: { A: createConstrainedTask('MFO', '2027-01-05', { actualStart: '2027-01-05' }) } },
      'A: Must finish on Tue 5 Jan, but its actual start and duration make it 1 day late',
    ],
    [
      'a leveling delay',
      { tasks: { A: { durationDays: 1, levelingDelayDays: 2, deadline: '2027-01-04' } } },
      'A: The deadline is Mon 4 Jan, but its leveling delay makes it 2 days late',
    ],
    [
      'a summary’s last task',
      { tasks: { S: { deadline: '2027-01-05', children: { A: 1, B: 3 } } } },
      'S: The deadline is Tue 5 Jan, but B ends 1 day too late',
    ],
    [
      'the constraint of a milestone that is dragged past its deadline',
      { tasks: { M: createConstrainedTask('SNET', '2027-01-21', { durationDays: 0, deadline: '2027-01-20' }) } },
      'M: The deadline is Wed 20 Jan, but its constraint makes it 1 day late',
    ],
    [
      'the predecessor of a task that must start by a Saturday',
      {
        start: '2027-01-11',
        tasks: { P: 5, X: createConstrainedTask('SNLT', '2027-01-16', { durationDays: 3 }) },
        dependencies: [['P', 'X']],
      },
      'X: Start no later than Sat 16 Jan, but P ends 1 day too late',
    ],
    [
      'the predecessor of a milestone',
      {
        tasks: { A: 5, M: createConstrainedTask('MFO', '2027-01-06', { durationDays: 0 }) },
        dependencies: [['A', 'M']],
      },
      'M: Must finish on Wed 6 Jan, but A ends 2 days too late',
    ],
    [
      'the last task of a project that misses “Finish by”',
      { finishBy: '2027-01-06', tasks: { A: 5, B: 1 } },
      'Project finish: Finish by Wed 6 Jan, but A ends 2 days too late',
    ],
  ])('one conflict names %s as its cause', (_description, spec, expectedMessage) => {
    expect(listMessages(spec, 'constraint-conflict')).toEqual([expectedMessage]);
  });

  test.each([
    ['the deadline of an inactive task', { durationDays: 5, deadline: '2027-01-04', isActive: false }],
    ['a milestone on the day of its constraint', createConstrainedTask('FNLT', '2027-01-04', { durationDays: 0 })],
    ['a constraint that is met exactly', createConstrainedTask('FNLT', '2027-01-05')],
    ['a start constraint on started work', createConstrainedTask('MSO', '2027-01-04', { actualStart: '2027-01-06' })],
    [
      'the deadline of finished work',
      { deadline: '2027-01-04', percentComplete: 100, actualStart: TODAY, actualFinish: TODAY },
    ],
  ])('%s is not a conflict', (_description, task) => {
    expect(listMessages({ tasks: { A: task } }, 'constraint-conflict')).toEqual([]);
  });

  test('negative float always has an error that explains it', () => {
    const property = fc.property(createProjectArbitrary(ALL_FEATURES), (project) => {
      const hasNegativeFloat = getSchedule(project).tasks.some((node) => node.totalFloatMinutes < 0);
      return !hasNegativeFloat || countDiagnosticErrors(project) > 0;
    });

    expect(fc.check(property, { seed: 1, numRuns: 500 }).counterexample).toBeNull();
  });
});

test('consecutive overloaded days are one warning', () => {
  const spec: ProjectSpec = {
    start: TODAY,
    tasks: { A: 2, B: 3 },
    resources: { Crew: {} },
    assignments: [
      ['A', 'Crew'],
      ['B', 'Crew'],
    ],
  };

  expect(listMessages(spec, 'resource-overload')).toEqual([
    'Crew overloaded: Wed 6 – Thu 7 Jan · 2.0 needed, 1.0 available',
  ]);
});

test('a task is unlinked only when its summaries have no links either', () => {
  const spec: ProjectSpec = { tasks: { A: 1, S: { children: { B: 1 } }, C: 1 }, dependencies: [['A', 'S']] };

  expect(listMessages(spec, 'unlinked-task')).toEqual([
    'C: Not linked to any other task, so a delay here would not show',
  ]);
});

test.each([
  ['2027-01-05', ['A: Started Thu 7 Jan, after the status date']],
  ['2027-01-07', []],
  [null, ['A: Started Thu 7 Jan, which is in the future']],
])('an actual start on 7 January with the status date %s gives %j', (statusDate, expectedMessages) => {
  expect(listMessages({ statusDate, tasks: { A: { actualStart: '2027-01-07' } } }, 'actual-after-status-date')).toEqual(
    expectedMessages,
  );
});

test('the error count excludes warnings', () => {
  const project = buildProject({ tasks: { A: 1, B: { durationDays: 2, deadline: '2027-01-04' } } });

  expect(getDiagnostics(project, TODAY).map(({ severity }) => severity)).toEqual(['error', 'warning', 'warning']);
  expect(countDiagnosticErrors(project)).toBe(1);
});

test('the only active task of a plan is not reported as unlinked', () => {
  expect(listMessages({ tasks: { A: 1, B: { isActive: false } } }, 'unlinked-task')).toEqual([]);
});

test.each([
  ['2027-01-08', ['B: Pinned to start earlier than its link from A allows']],
  ['2027-01-11', []],
])('a task pinned to %s after a predecessor that ends on 8 January gives %j', (date, expectedMessages) => {
  const spec: ProjectSpec = {
    tasks: { A: 5, B: { pinnedDates: { start: date, finish: date } } },
    dependencies: [['A', 'B']],
  };

  expect(listMessages(spec, 'pin-breaks-link')).toEqual(expectedMessages);
});

test('a pin that breaks a link is not an error', () => {
  const B = { pinnedDates: { start: '2027-01-08', finish: '2027-01-08' } };

  expect(countDiagnosticErrors(buildProject({ tasks: { A: 5, B }, dependencies: [['A', 'B']] }))).toBe(0);
});

test('calendars that share no time are a warning', () => {
  const spec: ProjectSpec = {
    tasks: { A: { calendarId: 'standard' } },
    resources: {
      Sam: { calendar: createDerivedRules({ week: createRulesFromDayLengths({ workingDays: [6] }).week }) },
    },
    assignments: [['A', 'Sam']],
  };

  expect(listMessages(spec, 'no-shared-time')).toEqual([
    'A: Its calendar shares no working time with Sam, so the task’s calendar is used',
  ]);
});

test('the occurrences of a recurring task are not reported as unlinked', () => {
  expect(listMessages({ tasks: { S: { isRecurring: true, children: { A: 1, B: 1 } } } }, 'unlinked-task')).toEqual([]);
});
