import type { Job } from '../../jobs/job';
import { UnreadableFileError } from '../shared/unreadable-file-error';
import { createOversizedXmlError } from '../shared/xml/parse-xml';
import {
  bindFields,
  createEmptyRecords,
  readRecord,
  RECORD_KINDS,
  type BoundField,
  type P6Records,
} from './p6-records';
import { P6_SCHEMA } from './p6-schema';
import type { P6Warnings } from './p6-warnings';

export interface XerTables {
  /** The values of the first line. */
  header: string[];
  records: P6Records;
}

/** The table that the rows being read belong to. */
interface OpenTable {
  name: string;
  /** Null until its `%F` line. */
  fields: BoundField<number>[] | null;
}

const KINDS_BY_TABLE = new Map(RECORD_KINDS.map((kind) => [P6_SCHEMA[kind].table as string, kind]));
const MAX_RECORD_COUNT = 1_000_000;
// These are far above what P6 writes. They bound the time and memory that a damaged file can take.
const MAX_TABLE_COUNT = 1000;
const MAX_COLUMN_COUNT = 1000;
const MAX_LINE_LENGTH = 8_000_000;
const LINES_PER_STEP = 100;

export function createDamagedXerError(cause: string): UnreadableFileError {
  return new UnreadableFileError(`${cause}. Ask for the file to be exported and sent again.`);
}

/** Returns the index of the line break before the next marker. Any other line break is part of a value. */
function findLineEnd(text: string, startIndex: number): number {
  let index = text.indexOf('\n%', startIndex);
  while (index !== -1 && !/^(?:[TFR]\t|E\s*$)/.test(text.slice(index + 2, index + 4))) {
    index = text.indexOf('\n%', index + 2);
  }
  if (index === -1) throw createDamagedXerError('It is incomplete: the end of the file is missing');
  if (index - startIndex > MAX_LINE_LENGTH) throw createOversizedXmlError();
  return index;
}

function unescapeValue(value: string | undefined): string | undefined {
  if (value === undefined || !(value.includes('"') || value.includes('\x7f'))) return value;
  const isQuoted = value.startsWith('"') && value.endsWith('"') && value.includes('\n');
  return (isQuoted ? value.slice(1, -1) : value).replaceAll('""', '"').replaceAll('\x7f\x7f', '\n');
}

function splitLine(line: string): string[] {
  return line.trimEnd().split('\t', MAX_COLUMN_COUNT);
}

function bindColumns(tableName: string, columns: string[]): BoundField<number>[] {
  const kind = KINDS_BY_TABLE.get(tableName);
  if (kind === undefined) return [];
  return bindFields(kind, ([, column]) =>
    column !== null && columns.includes(column) ? columns.indexOf(column) : null,
  );
}

/** Reads the tables of `P6_SCHEMA`, and skips the others. Throws `UnreadableFileError` for a damaged layout. */
export function* parseXerTables(text: string, warnings: P6Warnings): Job<XerTables> {
  const records = createEmptyRecords();
  let endIndex = findLineEnd(text, 0);
  const header = splitLine(text.slice(0, Math.min(endIndex, text.indexOf('\n'))));
  let table: OpenTable | undefined;
  let tableCount = 0;
  let recordCount = 0;

  for (let lineCount = 1; text[endIndex + 2] !== 'E'; lineCount++) {
    if (lineCount % LINES_PER_STEP === 0) yield;
    const startIndex = endIndex + 1;
    endIndex = findLineEnd(text, startIndex);
    const marker = text[startIndex + 1];
    const values = splitLine(text.slice(startIndex, endIndex));
    if (marker === 'T') {
      if (++tableCount > MAX_TABLE_COUNT) throw createOversizedXmlError();
      table = { name: values[1]?.trim(), fields: null };
    } else if (table === undefined || (marker === 'F') !== (table.fields === null)) {
      throw createDamagedXerError('It is damaged: a table has lost its name or its column names');
    } else if (table.fields === null) {
      table.fields = bindColumns(table.name, values);
    } else if (table.fields.length > 0) {
      if (++recordCount > MAX_RECORD_COUNT) throw createOversizedXmlError();
      const record = readRecord(table.fields, (columnIndex) => unescapeValue(values[columnIndex]), warnings);
      records[KINDS_BY_TABLE.get(table.name)!].push(record);
    }
  }
  return { header, records };
}
