import { buildProject } from '@test/builders/build-project';

import { getTaskIndex } from '../model/outline';
import { getDistinctName } from './distinct-name';

const PLAN = buildProject({
  tasks: {
    'Block A': { children: { frameA: { name: 'Frame', children: { slabA: { name: 'Slab' }, Stairs: 1 } } } },
    'Block B': { children: { frameB: { name: 'Frame', children: { slabB: { name: 'Slab' } } } } },
  },
});

test('a unique name has no prefix', () => {
  expect(getDistinctName(PLAN, getTaskIndex(PLAN, 'Stairs'))).toBe('Stairs');
});

test('a repeated name follows only the summary that differs', () => {
  expect(getDistinctName(PLAN, getTaskIndex(PLAN, 'slabB'))).toBe('Block B › Slab');
});
