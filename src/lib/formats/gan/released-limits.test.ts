// Each row is an extreme value that a release could save. The current schema validates every file after its migration,
// so a stricter rule fails here until a new migration converts that value. Never edit or remove a row.
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { IntactFileError } from '../shared/migrations';
import { parseProject } from './gan-document';

const LONG_NAME = 'x'.repeat(255);
const MAX_AMOUNT = Number.MAX_SAFE_INTEGER;
const NOT_STARTED = { percentComplete: 0, actualStart: null, actualFinish: null };

/** Returns a released fixture's text, with `changes` applied to the project or to the last record of `listName`. */
function changeFixture(version, listName, changes) {
  const file = path.join(__dirname, `../../../../test/fixtures/version-${version}/version-${version}.gan`);
  const document = JSON.parse(readFileSync(file, 'utf8'));
  const { project } = document;
  project.tasks.push({
    id: 'last',
    parentId: null,
    name: 'Last',
    type: 'task',
    durationDays: 1,
    constraintType: 'ASAP',
    constraintDate: null,
    deadline: null,
    levelingDelayDays: 0,
    ...NOT_STARTED,
    notes: '',
  });
  Object.assign(listName === 'project' ? project : project[listName].at(-1), changes);
  return JSON.stringify(document);
}

function openChangedRecord(version, listName, changes) {
  const project = parseProject(changeFixture(version, listName, changes));
  return listName === 'project' ? project : project[listName].at(-1);
}

const VERSION_1_VALUES = [
  ['project', { name: LONG_NAME }],
  ['project', { name: ' x\n' }],
  ['project', { start: '1970-01-01' }],
  ['project', { currency: 'ZZZ' }],
  ['project', { statusDate: '2199-12-31', isStatusDateApplied: false }],
  ['tasks', { id: ' /?#' }],
  ['tasks', { name: LONG_NAME }],
  ['tasks', { notes: 'x'.repeat(1_000_000) }],
  ['tasks', { durationDays: 0 }],
  ['tasks', { durationDays: 0.0001 }],
  ['tasks', { durationDays: 3650 }],
  ['tasks', { deadline: '1970-01-01' }],
  ['tasks', { deadline: '2199-12-31' }],
  ['tasks', { constraintType: 'SNET', constraintDate: '1970-01-01' }],
  ['tasks', { constraintType: 'FNLT', constraintDate: '2199-12-31' }],
  ['tasks', { percentComplete: 0, actualStart: '2027-01-09' }],
  ['tasks', { percentComplete: 100, actualStart: '1970-01-01', actualFinish: '1970-01-01' }],
  ['tasks', { type: 'milestone', durationDays: 0, percentComplete: 50, actualStart: '2027-01-04' }],
  ['dependencies', { lagDays: -365 }],
  ['dependencies', { lagDays: 365 }],
  ['dependencies', { lagDays: 0.0001 }],
  ['resources', { name: LONG_NAME, materialLabel: LONG_NAME }],
  ['resources', { maxUnits: 0 }],
  ['resources', { maxUnits: 100_000 }],
  ['resources', { stdRate: MAX_AMOUNT, costPerUse: MAX_AMOUNT }],
  ['assignments', { units: 0, quantity: 0, costAmount: 0, actualCost: 0 }],
  ['assignments', { units: 100_000, quantity: 1e9, costAmount: MAX_AMOUNT, actualCost: MAX_AMOUNT }],
];

const VERSION_2_VALUES = [
  ...VERSION_1_VALUES,
  ['project', { hoursPerDay: 0.25 }],
  ['project', { hoursPerDay: 24 }],
  ['project', { statusTime: 0 }],
  ['project', { finishBy: '1970-01-01T00:00' }],
  ['tasks', { deadline: '2199-12-31T24:00' }],
  ['tasks', { levelingDelayDays: 10_000 }],
  ['tasks', { fixedCost: -MAX_AMOUNT, actualFixedCost: -MAX_AMOUNT }],
  ['tasks', { code: LONG_NAME, externalId: LONG_NAME }],
  ['tasks', { durationRange: { bestDays: 0, worstDays: 3650 } }],
  ['tasks', { pinnedDates: { start: '2027-01-09T13:00', finish: '2027-01-09' } }],
  ['tasks', { remainingWork: { days: 3650, from: '1970-01-01' } }],
  ['assignments', { workHours: 0 }],
  ['assignments', { workHours: 1e9 }],
  ['log', { note: '', reason: null, taskLostDays: 100_000, projectLostDays: 100_000 }],
  ['history', { percentComplete: 0.5, pv: -0.5, ev: -0.5, ac: -0.5 }],
];

describe.each([
  [1, VERSION_1_VALUES],
  [2, VERSION_2_VALUES],
])('a version %i file', (version, values) => {
  test.each(values)('keeps an extreme value in %s (row %#)', (listName, changes) => {
    expect(openChangedRecord(version, listName, changes)).toMatchObject(changes);
  });
});

test.each([0.25, 24])('a version 1 file keeps a working day of %d hours', (hoursPerDay) => {
  const calendar = { workingDays: [0, 1, 2, 3, 4, 5, 6], hoursPerDay, weekdayHours: [], holidays: [], exceptions: [] };

  expect(openChangedRecord(1, 'project', { calendar }).hoursPerDay).toBe(hoursPerDay);
});

test.each([
  { durationDays: 3651 },
  { type: 'milestone' },
  { constraintType: 'MSO' },
  { percentComplete: 50 },
  { percentComplete: 100, actualStart: '2027-01-05', actualFinish: '2027-01-04' },
])('a version 1 file whose task has %j is damaged, so its previous save can be restored', (changes) => {
  const openFile = () => openChangedRecord(1, 'tasks', changes);

  expect(openFile).toThrow(expect.objectContaining({ name: 'UnreadableFileError' }));
  expect(openFile).not.toThrow(IntactFileError);
});
