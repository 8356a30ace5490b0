import Papa from 'papaparse';

import { addToGroup } from '../../collections';
import type { Job } from '../../jobs/job';
import { findCountViolation } from '../../model/project-limits';
import { normalizeTerm } from '../../text/term-index';
import { decodeInChunks, peekText } from '../shared/text-codec';
import { refuseViolation, UnreadableFileError } from '../shared/unreadable-file-error';
import { getEncodingLabel } from './mpx-code-pages';
import { COMMENT_KEY, LINE_BREAK, PROGRAM_NAME, RECORD } from './mpx-fields';

/** A line of the file. */
export interface MpxRecord {
  number: number;
  /** The values after the record number. Trailing ones can be missing. */
  values: (string | undefined)[];
  /** The records that belong to this calendar, resource or task. */
  details: MpxRecord[];
}

export interface MpxDocument {
  separator: string;
  programName: string;
  /** Returns the records with `number`, in file order. */
  listRecords(number: number): MpxRecord[];
  /** Returns the values of the first record with `number`; none if there is no such record. */
  getValues(number: number): MpxRecord['values'];
}

/** Returns one field of a task or resource, or '' when the file does not have it. */
export type FieldReader<Field extends string> = (record: MpxRecord, field: Field) => string;

const FIRST_RECORD = /^\s*"?MPX"?([^\w\r\n])(.*)/i;
const ENCODING_COMMENT = new RegExp(`^\\W*0\\W+${COMMENT_KEY.encoding}\\W+([\\w-]+)`, 'm');
const LINE_ENDS = /\r\n?/g;

const END_OF_FILE_MARK = '\x1a';
const PARTIAL_RECORD_NUMBER = /^\d$/;
const OWNER_NUMBERS = new Map<number, number>([
  [RECORD.calendarHours, RECORD.calendar],
  [RECORD.calendarException, RECORD.calendar],
  [RECORD.resourceNotes, RECORD.resource],
  [RECORD.resourceCalendar, RECORD.resource],
  [RECORD.resourceHours, RECORD.resource],
  [RECORD.resourceException, RECORD.resource],
  [RECORD.taskNotes, RECORD.task],
  [RECORD.recurrence, RECORD.task],
  [RECORD.assignment, RECORD.task],
]);

function splitRows(text: string, separator: string): string[][] {
  const { data, errors } = Papa.parse<string[]>(text.replace(LINE_ENDS, '\n'), { delimiter: separator, newline: '\n' });
  // After an unmatched quotation mark, the parser reads whole records as one value.
  if (errors.length > 0) {
    throw new UnreadableFileError(`Line ${(errors[0].row ?? 0) + 1} has a quotation mark that is not closed.`);
  }
  return data;
}

/**
 * MPX has no end marker, but every program ends each record with a line break. Without one, the last record is
 * truncated if its number is the start of another, or if it is shorter than each of several records of its kind.
 */
function endsInPartialRecord(rows: string[][], isOwnFile: boolean): boolean {
  const lastRow = rows[rows.length - 1];
  if (rows.length === 1 || lastRow.join('').replace(END_OF_FILE_MARK, '').trim() === '') return false;
  if (isOwnFile || PARTIAL_RECORD_NUMBER.test(lastRow.join())) return true;
  const earlierRows = rows.filter((row) => row !== lastRow && row[0] === lastRow[0]);
  return earlierRows.length > 1 && earlierRows.every((row) => row.length > lastRow.length);
}

function isEndComment([number, key]: string[]): boolean {
  return Number(number) === RECORD.comment && key?.startsWith(COMMENT_KEY.end);
}

function groupRecords(rows: string[][]): Map<number, MpxRecord[]> {
  const recordsByNumber = new Map<number, MpxRecord[]>();
  for (const row of rows) {
    const record: MpxRecord = { number: Number(row[0]), values: row.slice(1), details: [] };
    const ownerNumber = OWNER_NUMBERS.get(record.number);
    if (ownerNumber === undefined) addToGroup(recordsByNumber, record.number, record);
    else recordsByNumber.get(ownerNumber)?.at(-1)?.details.push(record);
  }
  return recordsByNumber;
}

export function* parseMpxDocument(bytes: Uint8Array, encoding?: string): Job<MpxDocument> {
  const head = peekText(bytes);
  const firstRecord = FIRST_RECORD.exec(head);
  if (firstRecord === null) throw new UnreadableFileError('It does not begin like an MPX file.');
  const [, separator, firstValues] = firstRecord;
  const [programName = '', , codePage = ''] = splitRows(firstValues, separator)[0] ?? [];
  const isOwnFile = programName === PROGRAM_NAME;
  const ownEncoding = isOwnFile ? ENCODING_COMMENT.exec(head)?.[1] : undefined;
  const text = yield* decodeInChunks(bytes, encoding ?? ownEncoding ?? getEncodingLabel(codePage));
  const rows = splitRows(text, separator);
  if (ownEncoding === undefined ? endsInPartialRecord(rows, isOwnFile) : !rows.some(isEndComment)) {
    throw new UnreadableFileError('It is incomplete: its end is missing. Ask for the file to be sent again.');
  }
  yield;
  const recordsByNumber = groupRecords(rows);
  const listRecords = (number: number) => recordsByNumber.get(number) ?? [];
  // Either table can begin with a row that represents the project or no resource.
  const [taskCount, resourceCount] = [RECORD.task, RECORD.resource].map((number) => listRecords(number).length - 1);
  refuseViolation(findCountViolation({ taskCount, resourceCount }));
  return { separator, programName, listRecords, getValues: (number) => listRecords(number)[0]?.values ?? [] };
}

/** Locates `fields` by the file's field numbers or, when it lists only names, by their English names. */
export function createFieldReader<Field extends string>(
  fields: Record<Field, number>,
  numbers: MpxRecord['values'],
  names: MpxRecord['values'],
): FieldReader<Field> {
  const fileNumbers = numbers.map(Number);
  const fileNames = names.map((name) => normalizeTerm(name ?? ''));
  const indexes = new Map(
    Object.entries<number>(fields).map(([name, number]) => [
      name,
      numbers.length > 0 ? fileNumbers.indexOf(number) : fileNames.indexOf(normalizeTerm(name)),
    ]),
  );
  return ({ values }, field) => values[indexes.get(field)!] ?? '';
}

export function findDetails({ details }: MpxRecord, number: number): MpxRecord[] {
  return details.filter((detail) => detail.number === number);
}

export function restoreLineBreaks(text: string): string {
  return text.split(LINE_BREAK).join('\n');
}
