import { importContent, listTaskRows, matchReason } from '@test/builders/file-exchange';

import { createCalendar, getCalendar } from '../../model/calendars';
import type { ImportOptions } from '../import/import-types';

const HEADER = ['MPX,Scheduler,4.0,ANSI', '10,$,1,2,",",.', '11,2,0,1,8.00,40.00', '12,1,1,480,/,:,am,pm'];
const SEMICOLON_HEADER = ['MPX;Scheduler;4,0;ANSI', '10;EUR;2;2;.;,', '11;2;0;1;8,00;40,00', '12;1;1;480;.;:'];

function importLines(lines: string[], options: Partial<ImportOptions> = {}) {
  const { project, warnings } = importContent(Buffer.from(lines.join('\r\n'), 'latin1'), options).outcomes.keep;
  return { project, warnings, warningCodes: warnings.map(({ code }) => code), tasks: project.tasks };
}

describe('text', () => {
  test.each([
    ['ANSI', 'Pr\xfcfung', 'Prüfung'],
    ['MAC', 'Pr\x9ffung', 'Prüfung'],
    ['RU', '\xcf\xeb\xe0\xed', 'План'],
    ['ZH', '\xbb\xf9\xb4\xa1', '基础'],
    ['850', 'Pr\x81fung \x9d', 'Prüfung Ø'],
    ['437', 'Pr\x81fung \x9d', 'Prüfung ¥'],
  ])('code page %s is decoded', (codePage, byteText, name) => {
    expect(importLines([`MPX,Scheduler,4.0,${codePage}`, '61,1', `70,${byteText}`]).tasks[0].name).toBe(name);
  });

  test('an unknown code page asks for the encoding', () => {
    expect(() => importLines(['MPX,Scheduler,4.0,999', '61,1', '70,Pr\x81fung'])).toThrow(matchReason(/encoding/));
  });

  test('the chosen encoding overrides the declared one', () => {
    const { tasks } = importLines([...HEADER, '61,1', '70,\xa3\xf3d\x9f'], { encoding: 'windows-1250' });

    expect(tasks[0].name).toBe('Łódź');
  });

  test('notes belong to the preceding task', () => {
    const { tasks } = importLines([...HEADER, '61,1', '70,A', '71,Pour', '70,B']);

    expect(tasks.map(({ notes }) => notes)).toEqual(['Pour', '']);
  });

  test('notes are unescaped', () => {
    const { tasks } = importLines([...HEADER, '61,1', '70,A', '71,"Pour, then\x7f""cure"""', '']);

    expect(tasks[0].notes).toBe('Pour, then\n"cure"');
  });

  test('an unclosed quotation mark is refused with its line', () => {
    expect(() => importLines([...HEADER, '61,1', '70,"A', '70,B'])).toThrow(matchReason(/Line 6/));
  });
});

describe('dates', () => {
  const importStart = (dateFormat: string[], text: string, options = {}) =>
    listTaskRows(importLines(['MPX,Scheduler,4.0,ANSI', ...dateFormat, '61,1,50', `70,A,${text}`], options).project)[0]
      .start;

  test.each([
    [0, '02/03/27'],
    [0, 'February 3 2027 08:00 am'],
    [1, 'Mi 03.02.27'],
    [1, "3 Feb '27"],
    [2, '27-02-03'],
    [2, '2027/02/03 13:00'],
  ])('in date order %i, %s is 3 February', (order, text) => {
    expect(importStart([`12,${order}`], text)).toBe('2027-02-03');
  });

  test('with no date order in the file, a date that fits only one order determines it', () => {
    expect(importStart([], '15/02/2027')).toBe('2027-02-15');
  });

  test('with no date order in the file, an ambiguous date asks for the order', () => {
    expect(() => importStart([], '03/02/2027')).toThrow(matchReason(/day or the month first/));
    expect(importStart([], '03/02/2027', { dateOrder: 'mdy' })).toBe('2027-03-02');
  });

  test('a date without a year is omitted with a warning', () => {
    const { warnings } = importLines([...HEADER, '61,1,50', '70,A,3 Feb']);

    expect(warnings).toMatchObject([{ code: 'unreadable-value', subjects: ['A: 3 Feb'] }]);
  });

  test('the early dates are the fallback for a missing start and finish', () => {
    const { project } = importLines([...HEADER, '61,1,52,53', '70,A,05/01/27,07/01/27']);

    expect(listTaskRows(project)).toMatchObject([{ start: '2027-01-05', finish: '2027-01-07' }]);
  });

  test('another program’s current date is no status date', () => {
    const { project } = importLines([...HEADER, '30,Plan,,,Standard,04/01/27,,0,20/01/27', '61,1', '70,A']);

    expect(project).toMatchObject({ name: 'Plan', start: '2027-01-04', statusDate: null });
  });
});

describe('languages', () => {
  test.each([
    ['German', '2,5t', '1w', 'AA+0,5t', 'Anfang nicht fr\xfcher als'],
    ['French', '2,5j', '1s', 'DD+4h', 'D\xe9but Au Plus T\xf4t Le'],
    ['Spanish', '2,5d', '1s', 'CC+0,5d', 'No comenzar antes del'],
    ['Portuguese', '2,5d', '1s', 'II+240m', 'N\xe3o Iniciar Antes De'],
    ['Italian', '2,5g', '0,25m', 'SS+4o', 'Non iniziare prima di'],
  ])('%s units, link types and constraints are read', (_language, firstDuration, secondDuration, link, constraint) => {
    const { project, warnings } = importLines([
      ...SEMICOLON_HEADER,
      '61;90;1;40;70;91;68',
      `70;1;A;${firstDuration}`,
      `70;2;B;${secondDuration};1${link};${constraint};06.01.27`,
    ]);

    expect(project.tasks).toMatchObject([{ durationDays: 2.5 }, { durationDays: 5, constraintType: 'SNET' }]);
    expect(project.dependencies).toMatchObject([{ type: 'SS', lagDays: 0.5 }]);
    expect(warnings).toEqual([]);
  });

  test('t is an hour in a Swedish file', () => {
    expect(importLines([...SEMICOLON_HEADER, '61;1;40;81', '70;A;4t;Nej']).tasks[0].durationDays).toBe(0.5);
  });
});

describe('tasks and links', () => {
  test('a fixed cost on the project row becomes a price', () => {
    const { project } = importLines([...HEADER, '61,90,1,3,35', '70,0,Plan,0,500', '70,1,A,1']);

    expect(project.tasks[0].fixedCost).toBe(50_000);
  });

  test('the project row and blank rows are no tasks', () => {
    const { project } = importLines([...HEADER, '61,90,1,3', '70,0,Plan,0', '70,1,S,1', '70,2', '70,3,A,2']);

    expect(listTaskRows(project)).toMatchObject([
      { name: 'S', level: 1 },
      { name: 'A', level: 2 },
    ]);
  });

  test('English field names are the fallback for missing field numbers', () => {
    expect(importLines([...HEADER, '60,Duration,name', '70,3d,A']).tasks).toMatchObject([
      { name: 'A', durationDays: 3 },
    ]);
  });

  test.each([
    ['predecessors', 70, ['', '1FF-25%']],
    ['unique ID predecessors', 74, ['', '17FF-25%']],
    ['successors', 71, ['2FF-25%', '']],
  ])('a link listed under %s is read', (_name, fieldNumber, [first, second]) => {
    const { project, tasks } = importLines([
      ...HEADER,
      `61,90,98,1,40,${fieldNumber}`,
      `70,1,17,A,4d,${first}`,
      `70,2,9,B,1d,${second}`,
    ]);

    expect(project.dependencies).toMatchObject([
      { predecessorId: tasks[0].id, successorId: tasks[1].id, type: 'FF', lagDays: -1 },
    ]);
  });

  test('an elapsed duration stays elapsed', () => {
    const { tasks, warningCodes } = importLines([...HEADER, '61,1,40,50', '70,Cure,7ed,04/01/27']);

    expect(tasks[0]).toMatchObject({ durationDays: 7, isElapsed: true });
    expect(warningCodes).toEqual([]);
  });

  test('a WBS code is kept only where it differs from the outline number', () => {
    const { tasks } = importLines([...HEADER, '61,1,3,2', '70,S,1,1', '70,A,2,1.1', '70,B,2,GW-20']);

    expect(tasks.map(({ code }) => code)).toEqual([null, null, 'GW-20']);
  });

  test('the unique ID is the external ID', () => {
    expect(importLines([...HEADER, '61,90,98,1', '70,1,17,A']).tasks[0].externalId).toBe('17');
  });

  test('a text field that a task uses is a custom field', () => {
    const { project, tasks } = importLines([...HEADER, '61,1,4,6', '70,A,,North']);

    expect(project.customFields).toMatchObject([{ name: 'Text3' }]);
    expect(Object.values(tasks[0].customValues)).toEqual(['North']);
  });

  test('the status-date constraint of a version 1 export is removed', () => {
    const row = '70,A,Start No Earlier Than,12/01/27,Moved to the status date';

    const { tasks } = importLines(['MPX,Ganttfold,4.0,ANSI', ...HEADER.slice(1), '61,1,91,68,4', row, '']);

    expect(tasks[0]).toMatchObject({ constraintType: 'ASAP', customValues: {} });
  });

  test('a milestone after a finish keeps a date that its link does not allow', () => {
    const { project } = importLines([...HEADER, '61,90,1,40,50,70', '70,1,A,5d,04/01/27', '70,2,M,0d,07/01/27,1']);

    expect(listTaskRows(project)[1].start).toBe('2027-01-07');
  });
});

describe('calendar', () => {
  test('the calendar that the project names gives the week and the exceptions', () => {
    const { project } = importLines([
      ...HEADER,
      '20,Standard,0,1,1,1,1,1,0',
      '20,Site,0,1,1,1,1,1,0',
      '25,6,08:00 am,01:00 pm',
      '25,7,08:00 am,01:00 pm',
      '26,06/01/27,07/01/27,0',
      '26,10/01/27,,1,12:00 am,12:00 am',
      '30,Plan,,,Site',
      '61,1',
    ]);

    const { name, week, exceptions } = getCalendar(project, project.calendarId);
    expect(name).toBe('Site');
    expect(week.slice(5)).toEqual([[{ start: 480, end: 780 }], []]);
    expect(exceptions).toMatchObject([
      { start: '2027-01-06', finish: '2027-01-07', intervals: [] },
      { start: '2027-01-10', finish: '2027-01-10', intervals: [{ start: 0, end: 1440 }] },
    ]);
  });

  test('a week with no working day becomes Monday to Friday', () => {
    const { project, warningCodes } = importLines([...HEADER, '20,Standard,0,0,0,0,0,0,0', '61,1', '70,A']);

    expect(project.calendars[0].week).toEqual(createCalendar().week);
    expect(warningCodes).toEqual(['no-working-days']);
  });
});

describe('resources and costs', () => {
  test('a daily rate is read in the file’s currency and number format', () => {
    const { project } = importLines([
      ...SEMICOLON_HEADER,
      '41;40;1;41;42;44',
      '50;0',
      '50;1;Crew;2,5;1.200,00 EUR/t;30 EUR',
      '61;1',
    ]);

    expect(project.currency).toBe('EUR');
    expect(project.resources).toMatchObject([
      { name: 'Crew', maxUnits: 2.5, stdRate: 120_000, rateUnit: 'day', costPerUse: 3000 },
    ]);
  });

  test('only a resource with its own days off gets a calendar', () => {
    const lines = ['41,40,1', '50,1,Ann', '55,Standard,2,2,2,2,2,2,2', '50,2,Bob', '57,05/01/27,05/01/27,0', '61,1'];

    expect(importLines([...HEADER, ...lines]).project.resources).toMatchObject([
      { calendar: null },
      { calendar: { baseId: null, exceptions: [{ start: '2027-01-05', finish: '2027-01-05', intervals: [] }] } },
    ]);
  });

  test('the cost that a task’s resources do not explain is its fixed cost', () => {
    const { project } = importLines([
      ...HEADER,
      '41,40,1,42',
      '50,1,Ann,$10.00/h',
      '61,1,40,30,32',
      '70,A,1d,$540.00,$125.00',
      '75,1,0.5,4h,,,,$40.00,,$25.00',
    ]);

    expect(project.assignments).toMatchObject([{ units: 0.5, actualCost: 2500 }]);
    expect(project.tasks).toMatchObject([{ fixedCost: 50_000, actualFixedCost: 10_000 }]);
  });

  test('resource names on a task are the fallback for assignment records', () => {
    const { project } = importLines([...HEADER, '61,1,72', '70,A,"Ann,Bob[50%]"']);

    expect(project.resources).toMatchObject([{ name: 'Ann' }, { name: 'Bob' }]);
    expect(project.assignments).toMatchObject([{ units: 1 }, { units: 0.5 }]);
  });
});

test('a duration without a unit is in the file’s default unit', () => {
  expect(importLines(['mpx,Scheduler,4.0,ansi', '11,1,0,1,8,40', '61,1,40', '70,A,16']).tasks[0].durationDays).toBe(2);
});

test('outline numbers give the outline when the file has no levels', () => {
  const { project } = importLines([...HEADER, '61,1,99', '70,S,1.0', '70,A,1.1', '70,B,2']);

  expect(listTaskRows(project).map(({ level }) => level)).toEqual([1, 2, 1]);
});

test.each(['7', '70,C,3'])('a file that ends in the partial record %s is refused', (lastLine) => {
  const lines = [...HEADER, '61,1,40,90', '70,A,1d,1', '70,B,2d,2', lastLine];

  expect(() => importLines(lines)).toThrow(matchReason(/incomplete/));
});

test.each([
  ['08/01/2027', ['possibly-incomplete']],
  ['05/01/2027', []],
])('a project finish of %s beside tasks that finish on 05/01/2027 gives the warnings %j', (finish, expected) => {
  const lines = [...HEADER, `30,Hall,,,,04/01/2027,${finish}`, '61,1,40,50,51', '70,A,2d,04/01/2027,05/01/2027', ''];

  expect(importLines(lines).warningCodes).toEqual(expected);
});
