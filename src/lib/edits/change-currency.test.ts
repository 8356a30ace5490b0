import { buildProject } from '@test/builders/build-project';

import { changeCurrency, describeCurrencyChange } from './change-currency';

const baselineTask = { taskId: 'A', start: '2027-01-04', finish: '2027-01-04', durationDays: 1, cost: 50_000 };
const project = buildProject({
  tasks: { A: 1, B: 1 },
  resources: { Crew: { stdRate: 4250, costPerUse: 1000 }, Permit: { type: 'cost' } },
  assignments: [
    ['A', 'Permit', { costAmount: 12_000, actualCost: 13_000 }],
    ['B', 'Crew'],
  ],
  baseline: { savedAt: '2027-01-01T09:00:00.000Z', tasks: [baselineTask] },
});

test.each([
  ['EUR', [4250, 1000, 12_000, 13_000, 50_000]],
  ['JPY', [43, 10, 120, 130, 500]],
  ['KWD', [42_500, 10_000, 120_000, 130_000, 500_000]],
])('every amount keeps its major-unit value in %s', (currency, expectedAmounts) => {
  const { resources, assignments, baselines } = changeCurrency(project, currency);

  const [{ stdRate, costPerUse }] = resources;
  const [{ costAmount, actualCost }] = assignments;
  expect([stdRate, costPerUse, costAmount, actualCost, baselines[0].tasks[0].cost]).toEqual(expectedAmounts);
});

test('an actual cost that was never entered stays empty', () => {
  expect(changeCurrency(project, 'JPY').assignments[1].actualCost).toBeNull();
});

test('an amount that would overflow is refused', () => {
  const largeProject = buildProject({ currency: 'JPY', resources: { Crew: { stdRate: 9e15 } } });

  expect(() => changeCurrency(largeProject, 'KWD')).toThrow('too large for KWD');
});

test('the description counts the rounded amounts', () => {
  expect(describeCurrencyChange(project, 'JPY')).toContain('1 amount will be rounded');
});

test('the description omits rounding when no amount is rounded', () => {
  expect(describeCurrencyChange(project, 'EUR')).not.toContain('rounded');
});

test('a price and its actual cost keep their major-unit values', () => {
  const pricedProject = buildProject({ tasks: { A: { fixedCost: 50_000, actualFixedCost: 20_000 } } });

  expect(changeCurrency(pricedProject, 'JPY').tasks[0]).toMatchObject({ fixedCost: 500, actualFixedCost: 200 });
});
