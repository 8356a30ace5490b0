import Papa from 'papaparse';

import { mapInBatches, type Job } from '../../jobs/job';
import type { DraftReader } from '../shared/format-types';
import { MAX_TITLE_ROW_COUNT, scoreHeader } from '../shared/table/find-table';
import { unguardFormula } from '../shared/table/formula-guard';
import { taskHeaderMatcher } from '../shared/table/header-matchers';
import { readSheets } from '../shared/table/read-sheets';
import {
  checkRowCount,
  createOversizedSheetError,
  isFilled,
  MAX_COLUMN_COUNT,
  SERIAL_EPOCH_DAY,
  type Row,
} from '../shared/table/sheet';
import { decodeInChunks } from '../shared/text-codec';
import { UnreadableFileError } from '../shared/unreadable-file-error';

const DELIMITERS = [',', ';', '\t', '|'];
// Under a header of one cell, commas and semicolons belong to the names.
const SINGLE_COLUMN_DELIMITER = '\t';
const SEPARATOR_LINE = /^"?sep=(.)"?[,;\t]*(?:\r\n?|\n)/i;
const SAMPLE_LENGTH = 65_536;
// What a spreadsheet can save. Above these limits, parsing alone would run out of memory.
const MAX_LINE_COUNT = 1_100_000;
const MAX_CELL_COUNT = 10_000_000;

type Newline = '\n' | '\r';

function exceedsCount(text: string, searchText: string, maxCount: number): boolean {
  if (text.length <= maxCount) return false;
  let index = -1;
  for (let count = 0; count <= maxCount; count++) {
    index = text.indexOf(searchText, index + 1);
    if (index < 0) return false;
  }
  return true;
}

/**
 * Selects the delimiter that gives the best header, and on a tie the one that gives most rows the same width. Papa's
 * own guess fails under a title row, splits a single column at its commas, and supports no delimiter with a space.
 */
function* detectDelimiter(text: string, newline: Newline): Job<string> {
  const sample = text.slice(0, SAMPLE_LENGTH);
  // A space after every delimiter is part of it, and so is one before a quote, which the parser would not accept.
  const spacedDelimiters = [', ', '; '].filter(
    (delimiter) => sample.includes(`${delimiter}"`) || !new RegExp(`${delimiter[0]}(?! )`).test(text),
  );
  const delimiters = [...spacedDelimiters, ...DELIMITERS].filter((delimiter) => sample.includes(delimiter));
  let best = { delimiter: delimiters[0] ?? SINGLE_COLUMN_DELIMITER, score: 0 };
  for (const delimiter of delimiters) {
    const { data } = Papa.parse<string[]>(sample, { delimiter, newline, skipEmptyLines: 'greedy' });
    const records = data.slice(0, MAX_TITLE_ROW_COUNT).map((record) => record.slice(0, MAX_COLUMN_COUNT));
    for (const record of records) {
      const headerScore = scoreHeader(
        record.map((cell) => cell.trim()),
        taskHeaderMatcher,
      );
      const sameWidthCount = record.length > 1 ? records.filter(({ length }) => length === record.length).length : 0;
      const score = headerScore * MAX_TITLE_ROW_COUNT * 4 + sameWidthCount;
      if (score > best.score) best = { delimiter: record.length > 1 ? delimiter : SINGLE_COLUMN_DELIMITER, score };
      yield;
    }
  }
  return best.delimiter;
}

function* parseRows(fileText: string): Job<Row[]> {
  const separatorMatch = SEPARATOR_LINE.exec(fileText);
  const text = fileText.slice(separatorMatch?.[0].length);
  // Splitting at the line feed alone reads files that mix it with CRLF.
  const newline = /\r\n?|\n/.exec(text)?.[0] === '\r' ? '\r' : '\n';
  const delimiter = separatorMatch?.[1] ?? (yield* detectDelimiter(text, newline));
  if (exceedsCount(text, newline, MAX_LINE_COUNT) || exceedsCount(text, delimiter, MAX_CELL_COUNT)) {
    throw createOversizedSheetError();
  }

  const { data, errors } = Papa.parse<string[]>(text, { delimiter, newline });
  // After an unmatched quote, the parser reads the following rows as the rest of that cell.
  const error = errors.find(({ code, row = 0 }) => code === 'MissingQuotes' || data[row]?.join().includes(newline));
  if (error) {
    const rowNumber = (error.row ?? 0) + 1;
    throw new UnreadableFileError(`A quotation mark in row ${rowNumber} is not closed. The file may be incomplete.`);
  }

  const rows: Row[] = [];
  yield* mapInBatches(data, (record, index) => {
    if (!record.some(isFilled)) return;
    const lastCell = record[record.length - 1];
    if (lastCell.endsWith('\r')) record[record.length - 1] = lastCell.slice(0, -1);
    rows.push({ number: index + 1, cells: record.slice(0, MAX_COLUMN_COUNT).map(unguardFormula) });
    checkRowCount(rows.length);
  });
  return rows;
}

export const readCsv: DraftReader = function* (bytes, options) {
  const rows = yield* parseRows(yield* decodeInChunks(bytes, options.encoding));
  return yield* readSheets([{ rows, serialEpochDay: SERIAL_EPOCH_DAY }], options);
};
