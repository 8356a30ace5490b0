import { importContent, listTaskRows, matchReason } from '@test/builders/file-exchange';
import {
  buildCalendarData,
  buildTaskRow,
  buildXer,
  ROOT_WBS_ROW,
  SAMPLE_XER,
  STANDARD_CALENDAR_ROW,
} from '@test/builders/primavera-files';

import { runJobSync } from '../../jobs/job';
import { listEncodingSamples } from '../import/encoding-samples';
import { getWindowsEncoding } from './xer-encoding';

const readProject = (content, options) => importContent(content, options).outcomes.keep.project;
const buildNamedXer = (name, tables = {}) => buildXer({ ...tables, TASK: [buildTaskRow(1, { task_name: name })] });
const readCalendar = (data) =>
  readProject(buildXer({ CALENDAR: [{ ...STANDARD_CALENDAR_ROW, clndr_data: data }] })).calendars[0];

describe('the text', () => {
  test.each([
    ['doubled quotation marks', '12"" pipe', '12" pipe'],
    ['a quoted value with a line break', '"Dig\r\n% done"', 'Dig % done'],
  ])('unescapes %s', (_, value, expectedName) => {
    expect(readProject(buildNamedXer(value)).tasks[0].name.replace(/\s+/g, ' ')).toBe(expectedName);
  });

  test.each([
    ['line feeds alone', SAMPLE_XER.replaceAll('\r\n', '\n')],
    ['carriage returns alone', SAMPLE_XER.replaceAll('\r\n', '\r')],
    ['blank lines', SAMPLE_XER.replaceAll('\r\n', '\r\n\r\n')],
    ['no final line break', SAMPLE_XER.trimEnd()],
    ['padding after its end', `${SAMPLE_XER}\x1a\0\0`],
    ['a UTF-8 byte order mark', `\ufeff${SAMPLE_XER}`],
    ['UTF-16', Buffer.from(`\ufeff${SAMPLE_XER}`, 'utf16le')],
    ['decimal commas', SAMPLE_XER.replace('\t4.5', '\t4,5')],
  ])('reads the same with %s', (_, content) => expect(readProject(content)).toEqual(readProject(SAMPLE_XER)));

  test('reports a number that it cannot parse', () => {
    const { warnings } = importContent(SAMPLE_XER.replace('\t4.5', '\tsoon')).outcomes.keep;

    expect(warnings).toContainEqual(expect.objectContaining({ code: 'unreadable-value', subjects: ['soon'] }));
  });
});

describe('the encoding', () => {
  // The pound sign of code page 1252, which is invalid before a tab in GB18030, then 基础 in GB18030.
  const CURRTYPE = [{ curr_symbol: '\xa3', curr_short_name: 'GBP' }];
  const bytes = Buffer.from(buildNamedXer('\xbb\xf9\xb4\xa1', { CURRTYPE }), 'latin1');

  test.each([
    ['code page 1252 by default', {}, '»ù´¡'],
    ['the code page of the phone’s language', { languageTag: 'zh-Hans-CN' }, '基础'],
    ['the user’s choice before the language', { languageTag: 'ar-EG', encoding: 'gb18030' }, '基础'],
  ])('is %s', (_, options, expectedName) => expect(readProject(bytes, options).tasks[0].name).toBe(expectedName));

  test.each([
    ['zh-Hans-HK', 'gb18030'],
    ['zh-TW', 'big5'],
    ['sr-Latn-RS', 'windows-1250'],
    ['ar-EG', 'windows-1256'],
    ['fil-PH', 'windows-1252'],
  ])('of %s is %s', (languageTag, encoding) => expect(getWindowsEncoding(languageTag)).toBe(encoding));

  test('is offered with samples of names, not of currency symbols', () => {
    expect(runJobSync(listEncodingSamples(bytes))).toContainEqual(
      expect.objectContaining({ encoding: 'gb18030', texts: ['基础'] }),
    );
  });
});

describe('a calendar', () => {
  test.each([
    ['a one-digit hour', 'f|16:00|s|7:30', { start: 450, end: 960 }],
    ['a finish at midnight', 'f|00:00|s|16:00', { start: 960, end: 1440 }],
  ])('has a shift with %s', (_, times, expected) => {
    expect(readCalendar(buildCalendarData({ shifts: `(0||0(${times})())` })).week[1]).toEqual([expected]);
  });

  test('has holidays and special working days', () => {
    const exceptions = '(0||0(d|46393)())(0||1(d|46396)((0||0(s|09:00|f|11:00)())))';

    expect(readCalendar(buildCalendarData({ exceptions })).exceptions).toMatchObject([
      { start: '2027-01-06', intervals: [] },
      { start: '2027-01-09', intervals: [{ start: 540, end: 660 }] },
    ]);
  });

  test.each(['', '(0||()())'])('with the data "%s" works Monday to Friday, 08:00 to 16:00', (data) => {
    const day = [{ start: 480, end: 960 }];

    expect(readCalendar(data).week).toEqual([[], day, day, day, day, day, []]);
  });

  test('inherits the holidays of its base', () => {
    const base = { clndr_id: 9, clndr_data: buildCalendarData({ exceptions: '(0||0(d|46391)())' }) };

    const project = readProject(buildXer({ CALENDAR: [{ ...STANDARD_CALENDAR_ROW, base_clndr_id: 9 }, base] }));

    expect(listTaskRows(project)[0].start).toBe('2027-01-05');
  });
});

test.each([
  ['no %E', SAMPLE_XER.replace('%E', ''), /incomplete/],
  ['a table with no %F', SAMPLE_XER.replace(/%F\ttask_id\tproj_id.*\r\n/, ''), /column names/],
  ['a table with no %T', SAMPLE_XER.replace('%T\tTASKPRED\r\n', ''), /lost its name/],
  ['too many tables', SAMPLE_XER.replace('%E', `${'%T\tX\r\n'.repeat(1000)}%E`), /far more data/],
  ['no activities', buildXer({ TASK: [] }), /no activities/],
  ['cut calendar data', SAMPLE_XER.replace('(0||Exceptions', ''), /calendar “Standard” is damaged/],
  ['a loop of calendars', buildXer({ CALENDAR: [{ ...STANDARD_CALENDAR_ROW, base_clndr_id: 10 }] }), /based on itself/],
  [
    'a loop of WBS nodes',
    buildXer({ PROJWBS: [{ ...ROOT_WBS_ROW, proj_node_flag: 'N', parent_wbs_id: 100 }] }),
    /inside/,
  ],
])('refuses a file with %s', (_, content, reason) => {
  expect(() => importContent(content)).toThrow(matchReason(reason));
});
