import { buildProject } from '@test/builders/build-project';

import { createDerivedRules } from '../model/calendars';
import { createDisplayFormat } from '../text/display-format';
import { describeChange } from './describe-change';
import { listPlanChanges } from './plan-changes';

const format = createDisplayFormat('en-GB', '2027-01-04');
const leave = createDerivedRules({
  exceptions: [{ name: 'Leave', start: '2027-02-01', finish: '2027-02-05', intervals: [] }],
});

function buildPlan({ task = {}, crew = {}, work = {}, fee = {} } = {}) {
  return buildProject({
    currency: 'GBP',
    tasks: { Walls: { durationDays: 4, ...task } },
    resources: { Crew: { stdRate: 4000, ...crew }, Fee: { type: 'cost' } },
    assignments: [
      ['Walls', 'Crew', work],
      ['Walls', 'Fee', { costAmount: 10_000, ...fee }],
    ],
  });
}

function describeChanges(before, after) {
  return listPlanChanges(before, after).map((change) => describeChange({ before, after }, change, format));
}

test.each([
  [{ work: { units: 2 } }, '1 unit · 32 h → 2 units · 64 h'],
  [{ fee: { costAmount: 25_000 } }, '£100 → £250'],
  [{ task: { fixedCost: 50_000 } }, 'Price £0 → £500'],
  [{ crew: { stdRate: 4500 } }, 'Work · max 1.0 · £40/h → Work · max 1.0 · £45/h'],
  [{ crew: { name: 'Masons', costPerUse: 2000 } }, 'Was Crew; £0 per use → £20 per use'],
  [{ crew: { calendar: leave } }, 'Working days or hours changed'],
])('the edit %j is described by its values', (edit, expected) => {
  expect(describeChanges(buildPlan(), buildPlan(edit))).toEqual([expected]);
});

test('a removed assignment is described by what it was', () => {
  const before = buildPlan();

  expect(describeChanges(before, { ...before, assignments: before.assignments.slice(1) })).toEqual([
    'Removed · 1 unit · 32 h',
  ]);
});

test.each([
  [{ start: '2027-01-11' }, '4 Jan → 11 Jan'],
  [{ finishBy: '2027-03-01' }, 'None → 1 Mar'],
  [{ hoursPerDay: 7.5 }, '8 → 7.5'],
])('the setting %j is described by its values', (setting, expected) => {
  const before = buildPlan();

  expect(describeChanges(before, { ...before, ...setting })).toEqual([expected]);
});
