import { buildProject } from '@test/builders/build-project';
import { getRefusal } from '@test/builders/edit-results';

import { createDisplayFormat } from '../text/display-format';
import { planTaskMove } from './plan-task-move';

const format = createDisplayFormat('en-GB', '2027-01-04');
const project = buildProject({
  tasks: { A: 5, B: { constraintType: 'SNET', constraintDate: '2027-01-14' }, C: 1 },
  dependencies: [
    ['A', 'B'],
    ['A', 'C'],
  ],
});

describe('a move to before a predecessor’s finish', () => {
  const move = planTaskMove(project, 'B', '2027-01-06', format);

  test('stores the earliest allowed date', () => {
    expect(move.project.tasks[1].constraintDate).toBe('2027-01-11');
  });

  test('names the driving link', () => {
    expect(move.blocker).toBe('Waits for A, which ends Fri 8 Jan');
  });
});

test('a task that cannot move at all is refused', () => {
  const error = getRefusal(project, () => planTaskMove(project, 'C', '2027-01-06', format).project);

  expect(error.message).toBe('C cannot move there');
});
