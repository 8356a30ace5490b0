import { buildProject } from '@test/builders/build-project';

import { createDisplayFormat } from '../text/display-format';
import { describeUpdate } from './describe-update';
import { listUpdates } from './updates';

const format = createDisplayFormat('en-GB', '2027-01-04');

test.each([
  [{}, { percentComplete: 40, actualStart: '2027-01-05' }, ['Complete: 0% → 40%', 'Actual start: None → Tue 5 Jan']],
  [{}, { remainingWork: { days: 0.25, from: '2027-01-05' } }, ['Days left: None → 2 hours from Tue 5 Jan']],
  [{}, { notes: 'a'.repeat(1e6) }, [`New note: “${'a'.repeat(160)}…”`]],
  [
    { notes: 'a'.repeat(900) },
    { notes: `${'a'.repeat(900)} Rock` },
    [`Your note: “…${'a'.repeat(40)}”`, `In the file: “…${'a'.repeat(40)} Rock”`],
  ],
  [{}, { notes: 'Rock' }, ['New note: “Rock”']],
  [{ notes: 'Clay' }, { notes: 'Rock' }, ['Your note: “Clay”', 'In the file: “Rock”']],
  [{ notes: 'Clay' }, {}, ['Your note: “Clay”', 'Cleared in the file']],
])('difference %# is described by its local and returned values', (localFields, returnedFields, expectedLines) => {
  const [local, returned] = [localFields, returnedFields].map((fields) =>
    buildProject({ tasks: { Dig: { durationDays: 3, ...fields } } }),
  );

  const [update] = listUpdates(local, returned);

  expect(describeUpdate(local, update, format)).toEqual(expectedLines);
});
