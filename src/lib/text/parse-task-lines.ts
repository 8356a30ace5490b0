import { parseDurationDays, type ProjectTime } from './parse-duration';
import type { DecimalSeparator } from './parse-number';

export interface TaskLine {
  name: string;
  /** Null when the line gives no duration. */
  durationDays: number | null;
  /** The width of the line's indentation. */
  depth: number;
}

const TAB_WIDTH = 4;
const LINE_BREAK = /\r\n|[\r\n\u2028\u2029]/;
const TABS = /\t/g;
const WHITESPACE = /\s+/g;
const BULLET = /^(?:[-*+•◦▪‣–] )?(?:\[[ xX]?\] )?/;
// Only days, hours and weeks count here: the "5m" of "Lay pipe 5m" and the "3" of "Level 3" belong to the name.
const TRAILING_DURATION = /(?: (?:\d*[.,])?\d+ ?(?:d|days?|h|hrs?|hours?|w|wks?|weeks?)){1,3}$/i;
const TRAILING_SEPARATOR = / ?[,;:–-]$/;

function normalizeName(text: string): string {
  return text.replace(WHITESPACE, ' ').trim().replace(BULLET, '');
}

function parseLine(line: string, parseDuration: (text: string) => number | null): TaskLine {
  const depth = line.slice(0, line.length - line.trimStart().length).replace(TABS, ' '.repeat(TAB_WIDTH)).length;
  const content = line.trim();

  // Rows copied from a spreadsheet hold the duration in a cell of its own, where a bare number means days.
  const tabIndex = content.lastIndexOf('\t');
  const cellDays = tabIndex === -1 ? null : parseDuration(content.slice(tabIndex));
  if (cellDays !== null) return { name: normalizeName(content.slice(0, tabIndex)), durationDays: cellDays, depth };

  const name = normalizeName(content);
  const match = TRAILING_DURATION.exec(name);
  const durationDays = match && parseDuration(match[0]);
  if (match === null || durationDays === null) return { name, durationDays: null, depth };
  return { name: name.slice(0, match.index).replace(TRAILING_SEPARATOR, ''), durationDays, depth };
}

/** Parses typed or pasted text such as "Pour slab 3d" into one task for each line that is not blank. */
export function parseTaskLines(text: string, project: ProjectTime, decimalSeparator?: DecimalSeparator): TaskLine[] {
  const parseDuration = (durationText: string): number | null =>
    parseDurationDays(durationText, project, decimalSeparator);
  return text
    .split(LINE_BREAK)
    .filter((line) => line.trim() !== '')
    .map((line) => parseLine(line, parseDuration));
}
