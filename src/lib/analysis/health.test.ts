import { buildBaselinedProject, buildEarnedValueProject } from '@test/builders/baselined-project';
import { buildProject, type ProjectSpec } from '@test/builders/build-project';

import { createDisplayFormat } from '../text/display-format';
import { describeHealth, formatIndex, getHealth } from './health';

const TODAY = '2027-01-04';
const FORMAT = createDisplayFormat('en-GB', TODAY);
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

test('a late milestone is red, and is named', () => {
  const health = getHealth(buildProject({ tasks: { Permit: 0 } }), '2027-01-05');

  expect([health.level, describeHealth(health, FORMAT)]).toEqual(['red', 'The milestone Permit is late']);
});

test('an overload is amber, and names the resource', () => {
  const health = getHealth(buildProject(OVERLOADED_PLAN), TODAY);

  expect([health.level, describeHealth(health, FORMAT)]).toEqual(['amber', 'Too much work for Crew']);
});

test.each([
  ['a late task that is not a milestone', buildProject({ start: '2026-12-01', tasks: { A: 1 } })],
  [
    'a milestone that is only slipping',
    buildBaselinedProject({ tasks: { A: 9, M: 0 }, dependencies: [['A', 'M']] }, { tasks: { A: 5, M: 0 } }),
  ],
  [
    'an overload before the status date',
    buildProject({ ...OVERLOADED_PLAN, statusDate: '2027-01-11', isStatusDateApplied: false }),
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
