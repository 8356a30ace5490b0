import { buildBaselinedProject, buildEarnedValueProject } from '@test/builders/baselined-project';
import { buildProject, type ProjectSpec } from '@test/builders/build-project';

import { setStatusDate } from '../edits/status-date';
import { START_OF_DAY } from '../model/calendars';
import type { Project } from '../model/types';
import { createDisplayFormat } from '../text/display-format';
import { getEarnedValue } from './earned-value';
import { describeHealth, formatIndex, getHealth, getHealthLabel } from './health';

const TODAY = '2027-01-04';
const FORMAT = createDisplayFormat('en-GB', TODAY);
const DONE_TASK = { durationDays: 2, percentComplete: 100, actualStart: TODAY, actualFinish: '2027-01-05' };
const OVERLOADED_PLAN: ProjectSpec = {
  tasks: { A: 2, B: 2 },
  resources: { Crew: {} },
  assignments: [
    ['A', 'Crew'],
    ['B', 'Crew'],
  ],
};

test.each([
  [44, 'red'],
  [45, 'amber'],
  [49, 'amber'],
  [50, 'green'],
])('%d%% done when half is planned is %s', (percentComplete, expectedLevel) => {
  expect(getHealth(buildEarnedValueProject(percentComplete), TODAY).level).toBe(expectedLevel);
});

test('a late milestone is red', () => {
  const health = getHealth(buildProject({ tasks: { Permit: 0 } }), '2027-01-05');

  expect(health.level).toBe('red');
});

test('the description names a late milestone', () => {
  const health = getHealth(buildProject({ tasks: { Permit: 0 } }), '2027-01-05');

  expect(describeHealth(health, FORMAT)).toBe('The milestone Permit is late');
});

test('an overload is amber', () => {
  const health = getHealth(buildProject(OVERLOADED_PLAN), TODAY);

  expect(health.level).toBe('amber');
});

test('the description names an overloaded resource', () => {
  const health = getHealth(buildProject(OVERLOADED_PLAN), TODAY);

  expect(describeHealth(health, FORMAT)).toBe('Too much work for Crew');
});

function describeProjectHealth(project: Project, today = TODAY): [string, string] {
  const health = getHealth(project, today);
  return [getHealthLabel(health.level, health.isFinished), describeHealth(health, FORMAT)];
}

describe('forecast dates', () => {
  test.each([
    [10, 'At risk', 'The finish is 5 days behind the baseline'],
    [11, 'Off track', 'The finish is 6 days behind the baseline'],
  ])('a 5-day plan that now takes %d days is %s', (durationDays, label, sentence) => {
    const project = buildBaselinedProject({ tasks: { A: durationDays } }, { tasks: { A: 5 } });

    expect(describeProjectHealth(project)).toEqual([label, sentence]);
  });

  test.each([
    [10, 'At risk', 'The milestone M is behind the baseline'],
    [11, 'Off track', 'The milestone M is late'],
  ])('a milestone after a 5-day task that now takes %d days is %s', (durationDays, label, sentence) => {
    const project = buildBaselinedProject(
      { tasks: { A: durationDays, M: 0, Long: 30 }, dependencies: [['A', 'M']] },
      { tasks: { A: 5, M: 0, Long: 30 } },
    );

    expect(describeProjectHealth(project)).toEqual([label, sentence]);
  });

  test('a finish after “Finish by” is red', () => {
    const project = buildProject({ finishBy: '2027-01-07', tasks: { A: 5 } });

    expect(describeProjectHealth(project)).toEqual(['Off track', 'The project will not finish by Thu 7 Jan']);
  });
});

test('an overdue project finish is red', () => {
  const project = buildProject({ tasks: { A: 1 } });

  expect(describeProjectHealth(project, '2027-01-05')).toEqual(['Off track', 'The project was due Mon 4 Jan']);
});

test('a late task that is not a milestone is amber', () => {
  const project = buildProject({ tasks: { A: 1, B: 9 } });

  expect(describeProjectHealth(project, '2027-01-05')).toEqual(['At risk', 'A is late']);
});

describe('Dig 10 days, then Pour 5 days, from 1 March', () => {
  const plan: ProjectSpec = { start: '2027-03-01', tasks: { Dig: 10, Pour: 5 }, dependencies: [['Dig', 'Pour']] };
  const rates: ProjectSpec = {
    resources: { Crew: { stdRate: 1250 } },
    assignments: [
      ['Dig', 'Crew'],
      ['Pour', 'Crew'],
    ],
  };
  const halfDug = { Dig: { durationDays: 10, percentComplete: 50, actualStart: '2027-03-01' }, Pour: 5 };

  describe('on plan, with a status date of today', () => {
    const project = setStatusDate(
      buildBaselinedProject({ ...plan, ...rates, tasks: halfDug }, plan),
      '2027-03-08',
      START_OF_DAY,
    );

    test('has an SPI of 1', () => {
      expect(getEarnedValue(project, '2027-03-08').project.spi).toBe(1);
    });

    test('is green', () => {
      expect(getHealth(project, '2027-03-08').level).toBe('green');
    });
  });

  test('with no rates, 27 days after the baseline, it is off track by percent', () => {
    const project = buildBaselinedProject({ ...plan, tasks: halfDug }, plan);

    expect(describeProjectHealth(project, '2027-03-28')).toEqual([
      'Off track',
      '33% is done, and 100% was planned by now',
    ]);
  });

  test('a deleted task does not lower the rating', () => {
    const project = buildBaselinedProject(
      { ...plan, ...rates, tasks: halfDug },
      { tasks: { Dig: 10, Pour: 5, Survey: { fixedCost: 90_000 } } },
    );

    expect(getHealth(project, '2027-03-08').level).toBe('green');
  });

  test.each([
    ['a same-day handover', plan],
    ['a deleted task', { tasks: { Dig: 10, Pour: 5, Survey: { fixedCost: 90_000 } } }],
  ])('finished with %s, it reads Finished', (_description, original) => {
    const tasks = {
      Dig: { durationDays: 10, percentComplete: 100, actualStart: '2027-03-01', actualFinish: '2027-03-15' },
      Pour: { durationDays: 5, percentComplete: 100, actualStart: '2027-03-15', actualFinish: '2027-03-19' },
    };

    const project = buildBaselinedProject({ ...plan, ...rates, tasks }, original);

    expect(describeProjectHealth(project, '2027-03-22')).toEqual(['Finished', 'All work is done']);
  });
});

test.each([
  [
    'an inactive milestone in the past',
    buildProject({ start: '2026-12-28', tasks: { A: 20, M: { durationDays: 0, isActive: false } } }),
  ],
  [
    'an overload before the status date',
    buildProject({ ...OVERLOADED_PLAN, statusDate: '2027-01-06', tasks: { A: DONE_TASK, B: DONE_TASK, C: 9 } }),
  ],
  ['an undefined SPI', buildBaselinedProject({ tasks: { A: 5 } })],
  ['an empty plan', buildProject()],
])('%s leaves the plan green', (_description, project) => {
  expect(getHealth(project, TODAY).level).toBe('green');
});

test.each([
  [0.8, '0.80'],
  [0.936, '0.94'],
  [0.899, '0.89'],
  [0.999, '0.99'],
  [null, '—'],
])('the index %p is shown as %s', (index, expectedText) => {
  expect(formatIndex(index, FORMAT)).toBe(expectedText);
});
