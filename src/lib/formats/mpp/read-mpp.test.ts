import { importContent, listTaskRows } from '@test/builders/file-exchange';
import {
  buildMpp,
  buildMppCalendar,
  buildMppLink,
  buildMppStreams,
  buildMppTask,
  encodeDate,
  encodeDay,
  encodeDays,
  encodeDouble,
  encodeIntegers,
  encodeShorts,
  encodeText,
  getDayNumber,
  packStreams,
  SAMPLE_MPP_CONTENT,
  type MppContent,
  type MppRow,
} from '@test/builders/mpp-files';

import { getCosts } from '../../analysis/cost';
import type { Project } from '../../model/types';
import { readMpp } from './read-mpp';

function importMpp(content: MppContent): Project {
  return importContent(buildMpp(content)).outcomes.recalculate.project;
}

function importTask(fields: MppRow, content: MppContent = {}): Project {
  return importMpp({ tasks: [buildMppTask(1, 'Dig', fields)], ...content });
}

function listNames({ tasks }: Project): string[] {
  return tasks.map(({ name }) => name);
}

test.each<MppContent>([{ version: 14 }, { version: 12 }, { isReversed: true }])(
  'the outline, durations and links are read from a file with %j',
  (variant) => {
    expect(listTaskRows(importMpp({ ...SAMPLE_MPP_CONTENT, ...variant }))).toEqual([
      { name: 'Groundworks', level: 1, start: '2027-01-04', finish: '2027-01-08' },
      { name: 'حفر', level: 2, start: '2027-01-04', finish: '2027-01-06' },
      { name: '基础', level: 2, start: '2027-01-08', finish: '2027-01-08' },
    ]);
  },
);

test('the title, status date, currency and day length are read', () => {
  const props = {
    0x02400008: encodeText('Depot'),
    0x02400045: encodeDate('2027-01-04T08:00'),
    0x024013bb: encodeText('EUR'),
    0x0240001d: encodeIntegers(540),
  };

  expect(importMpp({ props })).toMatchObject({
    name: 'Depot',
    statusDate: '2027-01-04',
    currency: 'EUR',
    hoursPerDay: 9,
  });
});

describe('rows', () => {
  test('are ordered by their sort key, not by a stale ID', () => {
    const tasks = [buildMppTask(1, 'Second', { 1145: encodeDouble(2.5) }), buildMppTask(2, 'First')];

    expect(listNames(importMpp({ tasks }))).toEqual(['First', 'Second']);
  });

  test.each<[string, MppRow]>([
    ['deleted', { itemFlags: 2 }],
    ['blank', { itemFlags: 4 }],
    ['ghosts of another project', { 232: true }],
  ])('that are %s are omitted', (_, fields) => {
    const tasks = [buildMppTask(1, 'Dig'), buildMppTask(2, 'Omitted', fields)];

    expect(listNames(importMpp({ tasks }))).toEqual(['Dig']);
  });

  test('past the count in the header are omitted', () => {
    const streams = buildMppStreams({ tasks: [buildMppTask(1, 'Dig'), buildMppTask(2, 'Stale')] });
    streams['   114/TBkndTask/FixedMeta'].writeUInt32LE(1, 8);

    expect(listNames(importContent(packStreams(streams)).outcomes.keep.project)).toEqual(['Dig']);
  });

  test('are read when the second block states a wrong count', () => {
    const streams = buildMppStreams();
    streams['   114/TBkndTask/Fixed2Meta'].writeUInt32LE(186, 8);

    expect(listNames(importContent(packStreams(streams)).outcomes.keep.project)).toEqual(['Dig']);
  });
});

describe('a task', () => {
  const started = { 29: encodeDays(4), 32: encodeShorts(50), 41: encodeDate('2027-01-04T08:00'), 31: encodeDays(2) };

  test('that is manual is pinned to its manual dates', () => {
    const manualDates = { 1283: encodeDate('2027-01-12T08:00'), 1284: encodeDate('2027-01-12T17:00') };

    const project = importTask({ 1280: true, 35: encodeDate('2027-01-04T08:00'), ...manualDates });

    expect(listTaskRows(project)[0]).toMatchObject({ start: '2027-01-12', finish: '2027-01-12' });
  });

  test('can be inactive', () => {
    expect(importTask({ 1279: false }).tasks[0].isActive).toBe(false);
  });

  test('keeps its constraint and deadline', () => {
    const fields = { 17: encodeShorts(4), 18: encodeDate('2027-01-06T08:00'), 437: encodeDate('2027-01-08T17:00') };

    expect(importTask(fields).tasks[0]).toMatchObject({
      constraintType: 'SNET',
      constraintDate: '2027-01-06T08:00',
      deadline: '2027-01-08T17:00',
    });
  });

  test('resumes its remaining duration at the resume date', () => {
    const project = importTask({ ...started, 100: encodeDate('2027-01-05T17:00'), 99: encodeDate('2027-01-11T08:00') });

    expect(listTaskRows(project)[0].finish).toBe('2027-01-12');
  });

  test('that stopped at its actual start resumes its whole duration', () => {
    const project = importTask({ ...started, 100: started[41], 99: encodeDate('2027-01-11T08:00') });

    expect(listTaskRows(project)[0].finish).toBe('2027-01-14');
  });

  test('with no duration spans actual dates that differ', () => {
    const [start, finish] = [encodeDate('2027-01-04T08:00'), encodeDate('2027-01-06T17:00')];

    const project = importTask({
      29: encodeDays(0),
      32: encodeShorts(100),
      35: start,
      41: start,
      36: finish,
      42: finish,
    });

    expect(listTaskRows(project)[0]).toMatchObject({ start: '2027-01-04', finish: '2027-01-06' });
  });

  test.each([
    ['Baseline', 43],
    ['Baseline 6', 544],
  ])('has an entry in %s', (name, startField) => {
    const dates = { [startField]: encodeDate('2027-01-05T08:00'), [startField + 1]: encodeDate('2027-01-06T17:00') };

    expect(importTask(dates).baselines).toMatchObject([{ name, tasks: [{ start: '2027-01-05T08:00' }] }]);
  });
});

test('an inserted project is reported', () => {
  const tasks = [buildMppTask(1, 'Fit-out', { 458: encodeIntegers(0x800000) })];

  expect(importContent(buildMpp({ tasks })).outcomes.keep.warnings).toMatchObject([{ code: 'external-task' }]);
});

test('a large file is read in many cancellable steps', () => {
  const tasks = Array.from({ length: 500 }, (_, index) => buildMppTask(index + 1, 'Dig'));

  expect([...readMpp(buildMpp({ tasks }))].length).toBeGreaterThan(20);
});

test('a percent lag is that fraction of the predecessor’s duration', () => {
  const tasks = [buildMppTask(1, 'Dig', { 29: encodeDays(4) }), buildMppTask(2, 'Pour')];
  const links = [buildMppLink(1, 2, { 7: encodeShorts(3), 9: encodeIntegers(50), 10: encodeShorts(19) })];

  expect(importMpp({ tasks, links }).dependencies).toMatchObject([{ type: 'SS', lagDays: 2 }]);
});

test('an assignment costs its work at the rate of its resource', () => {
  // Three days at 50% are 12 hours at 50.
  expect(getCosts(importMpp(SAMPLE_MPP_CONTENT)).taskCosts[1]).toBe(60_000);
});

test.each<[string, MppRow]>([
  ['work', { 298: true }],
  ['cost', { 735: true }],
  ['material', {}],
])('a %s resource is identified by its flags', (type, flags) => {
  const resources = [{ 27: encodeIntegers(1), 1: encodeText('Item'), ...flags }];

  expect(importMpp({ resources }).resources).toMatchObject([{ type }]);
});

describe('a custom field', () => {
  const lookupReference = Buffer.concat([encodeShorts(0x0701), encodeIntegers(1), Buffer.alloc(20)]);

  test.each<[string, MppRow, string]>([
    ['Text6', { 66: encodeText('North') }, 'North'],
    ['Text10', { 70: lookupReference }, 'South'],
    ['Outline Code1', { 417: lookupReference }, 'South'],
    ['Start1', { 52: encodeDate('2027-02-01T08:00') }, '2027-02-01 08:00'],
    ['Flag1', { 72: true }, 'Yes'],
    ['Number1', { 87: encodeDouble(12.5) }, '12.5'],
    ['Duration1', { 103: encodeDays(2.5) }, '2.5d'],
    ['Cost1', { 106: encodeDouble(12_550) }, '125.5'],
  ])('%s is read as text', (name, fields, text) => {
    const { customFields, tasks } = importTask(fields, { lookupValues: SAMPLE_MPP_CONTENT.lookupValues });

    expect(customFields.map(({ id, name }) => [name, tasks[0].customValues[id]])).toEqual([[name, text]]);
  });

  test('is named by its alias', () => {
    expect(importMpp(SAMPLE_MPP_CONTENT).customFields).toMatchObject([{ name: 'Zone' }]);
  });
});

describe('a calendar', () => {
  const inheritedWeek = Buffer.concat(Array(7).fill(encodeDay('inherited')));
  const fullWeek = Buffer.concat(Array(7).fill(encodeDay([[8, 16]])));

  function encodePeriod(fromDate: string, toDate: string): Buffer {
    return Buffer.concat([encodeShorts(getDayNumber(fromDate), getDayNumber(toDate)), Buffer.alloc(8)]);
  }

  function importCalendarData(...parts: Buffer[]): Project {
    return importMpp({ calendars: [buildMppCalendar(1, 'Standard', { 8: Buffer.concat(parts) })] });
  }

  test('with no data has the default week of the file', () => {
    const project = importTask({ 29: encodeDays(7) }, { props: { 0x02401388: fullWeek } });

    expect(listTaskRows(project)[0].finish).toBe('2027-01-10');
  });

  test('is selected for the project by its name', () => {
    const calendars = [buildMppCalendar(1, 'Standard'), buildMppCalendar(2, 'Site', { 8: fullWeek })];

    const project = importTask({ 29: encodeDays(7) }, { calendars, props: { 0x0240000e: encodeText('Site') } });

    expect(listTaskRows(project)[0].finish).toBe('2027-01-10');
  });

  test('with neither name nor base is not listed', () => {
    const calendars = [buildMppCalendar(1, 'Standard'), buildMppCalendar(2, '')];

    expect(importMpp({ calendars }).calendars).toMatchObject([{ name: 'Standard' }]);
  });

  test.each([
    ['yearly by date', 2, [1, 3, 0, 0], ['2027-02-03']],
    ['yearly by position', 3, [1, 0, 4, 0], ['2027-02-01']],
    ['monthly by date', 4, [15, 0, 1, 0], ['2027-01-15', '2027-02-15']],
    ['monthly by position', 5, [4, 8, 2, 0], ['2027-01-29']],
    ['weekly', 6, [2, 0, 4, 0], ['2027-01-04', '2027-02-01']],
    ['daily', 7, [30, 0, 0, 0], ['2027-01-04', '2027-02-03']],
  ])('has an exception that recurs %s', (_, type, parameters, dates) => {
    const recurrence = Buffer.concat([encodeIntegers(type), Buffer.from(parameters), Buffer.alloc(8)]);
    const exception = [encodePeriod('2027-01-04', '2027-02-28'), encodeDay([]), recurrence, encodeIntegers(8)];

    const { calendars } = importCalendarData(inheritedWeek, encodeIntegers(1), ...exception, encodeText('Off'));

    expect(calendars[0].exceptions).toMatchObject(dates.map((start) => ({ name: 'Off', start, intervals: [] })));
  });

  test('has a work week', () => {
    const workWeek = [fullWeek, encodePeriod('2027-01-09', '2027-01-10'), encodeIntegers(0)];

    const { calendars } = importCalendarData(inheritedWeek, encodeIntegers(0, 1), ...workWeek);

    expect(calendars[0].exceptions).toMatchObject([
      { start: '2027-01-09', finish: '2027-01-10', intervals: [{ start: 480, end: 960 }] },
    ]);
  });
});
