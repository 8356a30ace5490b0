import { fromHex } from '@exodus/bytes/hex.js';
import { utf8toStringLoose } from '@exodus/bytes/utf8.js';

import { countAtMost } from '../../../calendar/sorted-search';
import { addToGroup } from '../../../collections';
import { mapInBatches, type Job } from '../../../jobs/job';
import { foldText } from '../../../text/fold-text';
import { normalizeCharacters } from '../../../text/term-index';
import type { TaskRow } from './select-task-rows';
import { getFieldText, type Table } from './sheet';
import type { TableField } from './table-fields';
import type { LinkNumbering } from './table-guesses';

/** Finds rows by one kind of reference, such as their ID. */
export interface ReferenceIndex {
  /** Returns the indexes of the rows that `reference` names, in ascending order. */
  findRows(reference: string): number[] | undefined;
}

export interface TaskReferences extends Record<'id' | 'code' | 'wbs' | 'name', ReferenceIndex> {
  /** What else numbers can count in a table without IDs: the rows under the header, or those of the whole sheet. */
  rowNumberings: [LinkNumbering, ReferenceIndex][];
}

// Spreadsheets turn 7 into 007 or 7.0.
const NUMBER_PADDING = /^0+(?=\d)|\.0*$/g;
// Notion writes a related page as "Name (address)", or as the path of its exported file: "Name%20<32 hex digits>.md".
const PAGE_ADDRESS = / \((?:https?:\/\/\S*|\S*\.(?:md|html))\)(?:, |$)/g;
const PAGE_PATH = /(?:^|, )(?:\S*\/)?([^\s/]+)%20[\da-f]{32}\.md/g;
const PERCENT_ESCAPES = /(?:%[\da-f]{2})+/gi;
const MAX_PAGE_LIST_LENGTH = 4000;

function decodePathSegment(segment: string): string {
  return segment.replace(PERCENT_ESCAPES, (escapes) => utf8toStringLoose(fromHex(escapes.replace(/%/g, ''))));
}

/** Replaces each link to a page in `text` with the page's name, and separates the names by semicolons. */
export function removePageAddresses(text: string): string {
  if (text.length > MAX_PAGE_LIST_LENGTH) return text;
  const names = text.replace(PAGE_ADDRESS, ';').replace(PAGE_PATH, (_, name) => `${decodePathSegment(name)};`);
  return names === text ? text : names.replace(/;$/, '');
}

function toReferenceKey(text: string): string {
  return foldText(normalizeCharacters(text)).replace(NUMBER_PADDING, '');
}

function* indexRows(rows: TaskRow[], getReference: (row: TaskRow, index: number) => string): Job<ReferenceIndex> {
  const indexesByKey = new Map<string, number[]>();
  yield* mapInBatches(rows, (row, index) => {
    const key = toReferenceKey(getReference(row, index));
    if (key !== '') addToGroup(indexesByKey, key, index);
  });
  return { findRows: (reference) => indexesByKey.get(reference) ?? indexesByKey.get(toReferenceKey(reference)) };
}

/** Without an ID column, a task's ID is its position, counted from 1. */
export function* indexTaskReferences(table: Table<TableField>, rows: TaskRow[]): Job<TaskReferences> {
  const hasIds = rows.some((row) => getFieldText(table, row, 'id') !== '');
  const firstRowNumber = table.rows[0]?.number ?? 1;
  const rowNumberings: TaskReferences['rowNumberings'] = hasIds
    ? []
    : [
        ['table-rows', yield* indexRows(rows, ({ number }) => String(number - firstRowNumber + 1))],
        ['sheet-rows', yield* indexRows(rows, ({ number }) => String(number))],
      ];
  return {
    rowNumberings,
    id: yield* indexRows(rows, (row, index) => (hasIds ? getFieldText(table, row, 'id') : String(index + 1))),
    code: yield* indexRows(rows, (row) => getFieldText(table, row, 'code')),
    wbs: yield* indexRows(rows, (row) => getFieldText(table, row, 'wbs')),
    name: yield* indexRows(rows, ({ name }) => name),
  };
}

/** Returns the last of the ascending `rowIndexes` above `fromIndex`, or else the first. */
export function selectNearestRow(rowIndexes: number[], fromIndex: number): number {
  return rowIndexes[Math.max(0, countAtMost(rowIndexes, fromIndex - 1) - 1)];
}

export function findReferencedRows({ id, code, wbs, name }: TaskReferences, reference: string): number[] | undefined {
  return id.findRows(reference) ?? code.findRows(reference) ?? wbs.findRows(reference) ?? name.findRows(reference);
}
