import type { DependencyType } from '../../../model/types';
import type { Link } from '../../../schedule/types';
import { parseTimeSpan, type DurationStyle } from '../../../text/parse-duration';
import { normalizeMinusSigns } from '../../../text/parse-number';
import type { DraftLag } from '../draft';
import { formatFileDecimal } from '../file-values';
import { parseDependencyType } from './keywords';

export interface ParsedPredecessor {
  /** The text that names the task: an ID, a WBS code or a name. */
  reference: string;
  type: DependencyType;
  lag?: DraftLag;
}

interface ParsedPredecessorList {
  predecessors: ParsedPredecessor[];
  invalidItems: string[];
}

type ReferenceTest = (text: string) => boolean;

const MAX_ITEM_LENGTH = 400;
const NUMERIC_REFERENCE = /^\d+(?:\.\d+)*$/;
const LIST_SEPARATOR = /[;|\r\n]/;
const WORD_SEPARATOR = /\s*[&/]\s*|\s+(?:(?:and|und|et|y|e)\s+)?/;
const UNFINISHED_LAG = /[+-]\s*\d+$/;
const BRACKETS = /[()[\]]/g;
const LAG_SUFFIX = /[+-]\s*[\d.,][^+-]*$/;
const BARE_LAG = /^[+-]\s*\d+$/;
// GanttProject writes a lag as an ISO 8601 period: `3-FS=P2D`, `11-FS>P-1D`.
const PERIOD_SUFFIX = /[=>](-?)P(-?\d+D)$/;
const TYPE_SUFFIX = /[\s:-]{0,3}([a-zа-я]{2})$/i;

export function isNumericReference(text: string): boolean {
  return NUMERIC_REFERENCE.test(text);
}

function parseLinkHead(text: string, isReference: ReferenceTest): ParsedPredecessor | null {
  if (isReference(text)) return { reference: text, type: 'FS' };
  const match = TYPE_SUFFIX.exec(text);
  const type = match && parseDependencyType(match[1]);
  if (!type) return null;
  const reference = text.slice(0, match.index);
  return isReference(reference) ? { reference, type } : null;
}

function parseItem(item: string, style: DurationStyle, isReference: ReferenceTest): ParsedPredecessor | null {
  if (item.length > MAX_ITEM_LENGTH) return null;
  const linkWithoutLag = parseLinkHead(item, isReference);
  if (linkWithoutLag) return linkWithoutLag;

  const text = normalizeMinusSigns(item).replace(BRACKETS, '').trim();
  const periodMatch = PERIOD_SUFFIX.exec(text);
  const lagMatch = periodMatch ?? LAG_SUFFIX.exec(text);
  if (!lagMatch) return parseLinkHead(text, isReference);
  const head = text.slice(0, lagMatch.index).trim();
  // With neither a type nor a unit, `1-3` and `1+2` can as well be a range and a list.
  if (isReference(head) && BARE_LAG.test(lagMatch[0])) return null;
  const link = parseLinkHead(head, isReference);
  const lag = parseTimeSpan(periodMatch ? periodMatch[1] + periodMatch[2] : lagMatch[0], style);
  return link && lag && { ...link, lag };
}

/** Splits `text` at each comma but the decimal comma of a lag, as in `4FS+2,5d`. */
function splitAtCommas(text: string, style: DurationStyle, isReference: ReferenceTest): string[] {
  const items: string[] = [];
  for (const piece of text.split(',')) {
    const isLagFraction =
      UNFINISHED_LAG.test(items[items.length - 1] ?? '') &&
      parseTimeSpan(`0,${piece}`, style) !== null &&
      (style.decimalSeparator === ',' || parseItem(piece, style, isReference) === null);
    items.push(isLagFraction ? `${items.pop()},${piece}` : piece);
  }
  return items;
}

/**
 * Parses a list such as `4FS+2d;7`, `3CC, 5` or `11-FF>P0D`. `isReference` determines which texts name a task; by default
 * numbers and WBS codes do.
 */
export function parsePredecessors(
  text: string,
  style: DurationStyle,
  isReference: ReferenceTest = isNumericReference,
): ParsedPredecessorList {
  const list: ParsedPredecessorList = { predecessors: [], invalidItems: [] };
  for (const group of text.split(LIST_SEPARATOR)) {
    // A task's name can contain a comma.
    const items =
      group.includes(',') && !isReference(group.trim()) ? splitAtCommas(group, style, isReference) : [group];
    for (const untrimmedItem of items) {
      const item = untrimmedItem.trim();
      if (item === '') continue;
      const predecessor = parseItem(item, style, isReference);
      const candidates = predecessor
        ? [predecessor]
        : item.split(WORD_SEPARATOR).map((word) => parseItem(word, style, isReference));
      if (!candidates.every((candidate) => candidate !== null)) list.invalidItems.push(item);
      else for (const candidate of candidates) list.predecessors.push(candidate);
    }
  }
  return list;
}

/** Returns "4", "4SS", "4FS+2d" or "4FS+2ed". A task's ID is its position in the outline, from 1. */
export function formatPredecessor({ predecessorIndex, dependency: { type, lagDays, isElapsed } }: Link): string {
  const id = predecessorIndex + 1;
  if (lagDays === 0) return type === 'FS' ? String(id) : `${id}${type}`;
  return `${id}${type}${lagDays > 0 ? '+' : ''}${formatFileDecimal(lagDays)}${isElapsed ? 'ed' : 'd'}`;
}
