import { createTask } from '../model/records';
import { parseTaskTexts } from './task-texts';

const NOTATION = { currency: 'EUR', decimalSeparator: ',' } as const;

test('an imported credit is unchanged by an edit of another field', () => {
  const task = createTask({ id: 'A', name: 'Rebate', fixedCost: -123_450, actualFixedCost: -5 });

  expect(parseTaskTexts(task, { name: 'Refund' }, NOTATION)).toMatchObject({
    fixedCost: -123_450,
    actualFixedCost: -5,
  });
});

test('blank texts clear the code, the price and its actual cost', () => {
  const task = createTask({ id: 'A', name: 'Dig', code: 'A100', fixedCost: 900, actualFixedCost: 100 });

  const fields = parseTaskTexts(task, { code: ' ', fixedCost: '', actualFixedCost: '' }, NOTATION);

  expect(fields).toMatchObject({ code: null, fixedCost: 0, actualFixedCost: null });
});
