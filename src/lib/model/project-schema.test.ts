import { buildProject } from '@test/builders/build-project';

import { projectSchema } from './project-schema';

const project = buildProject({
  tasks: { S: { children: { A: 1, B: 1 } }, C: 1 },
  dependencies: [['A', 'C']],
  resources: { R: {} },
  assignments: [['A', 'R']],
});
const [summary, taskA, taskB, taskC] = project.tasks;
const getFirstMessage = (changes) => projectSchema.safeParse({ ...project, ...changes }).error?.issues[0].message;

test.each([
  [{ name: ' ' }, 'Enter a name'],
  [{ name: 'x'.repeat(256) }, 'A name can have up to 255 characters'],
  [{ durationDays: 3651 }, 'Duration must be from 0 to 3650 days'],
  [{ type: 'milestone' }, 'A milestone has no duration'],
  [{ constraintType: 'MSO' }, 'Choose a date'],
  [{ deadline: '2027-02-30' }, 'Enter a valid date'],
  [{ deadline: '2200-01-01' }, 'Dates must be from 1970 to 2199'],
  [{ percentComplete: 101 }, 'Percent complete must be from 0 to 100'],
  [
    { percentComplete: 50, actualStart: '2027-01-04', actualFinish: '2027-01-05' },
    'An actual finish needs 100% complete',
  ],
  [
    { percentComplete: 100, actualStart: '2027-01-05', actualFinish: '2027-01-04' },
    'Actual finish cannot be earlier than actual start',
  ],
])('a task with %j is refused', (changes, expectedMessage) => {
  expect(getFirstMessage({ tasks: [summary, taskA, taskB, { ...taskC, ...changes }] })).toBe(expectedMessage);
});

test.each([
  ['Two tasks have the same ID', { tasks: [summary, taskA, taskA, taskC] }],
  ['“B” is not listed under its summary', { tasks: [summary, taskA, taskC, taskB] }],
  ['“A” is not listed under its summary', { tasks: [taskA, summary, taskB, taskC] }],
  ['The type of “S” does not match its outline', { tasks: [summary, taskC] }],
  ['A link points to a missing task', { tasks: [summary, taskA, taskB] }],
  ['An assignment has no task or no resource', { resources: [] }],
])('a broken reference is refused: %s', (expectedMessage, changes) => {
  expect(getFirstMessage(changes)).toBe(expectedMessage);
});
