import type { Project } from '../model/types';
import { createDetailFinder, type DetailFinder, type DetailStyle, type TaskDetail } from './task-details';

export interface TaskLine {
  name: string;
  /** The width of the line's indentation. */
  depth: number;
  /** Null when the line gives no duration. */
  durationDays: number | null;
  isElapsed: boolean;
  /** In minor units; 0 when the line gives no price. */
  fixedCost: number;
  resourceNames: string[];
  /** All that was recognized in the line, in its order. The fields above leave out the declined ones. */
  details: TaskDetail[];
}

interface LineOptions extends DetailStyle {
  /** The `text` of each detail that stays in the name. */
  declinedTexts?: readonly string[];
}

const TAB_WIDTH = 4;
const MAX_DETAIL_COUNT = 20;
const LINE_BREAK = /\r\n|[\r\n\u2028\u2029]/;
const TABS = /\t/g;
const WHITESPACE = /\s+/g;
const BULLET = /^(?:[-*+•◦▪‣–] )?(?:\[[ xX]?\] )?/;
const TRAILING_SEPARATOR = / ?[,;:–-]$/;

function normalizeName(text: string): string {
  return text.replace(WHITESPACE, ' ').trim().replace(BULLET, '');
}

/** Takes details from the end of `content` until it meets other text, a second duration or a second price. */
function splitDetails(
  content: string,
  finder: DetailFinder,
  isDeclined: (detail: TaskDetail) => boolean,
): Pick<TaskLine, 'name' | 'details'> {
  const tabIndex = content.lastIndexOf('\t');
  const cellDetail = tabIndex === -1 ? null : finder.parseDurationCell(content.slice(tabIndex).trim());
  const details = cellDetail === null ? [] : [cellDetail];
  let head = normalizeName(cellDetail === null ? content : content.slice(0, tabIndex));
  const nameSuffixes = details.filter(isDeclined).map(({ text }) => text);

  while (details.length < MAX_DETAIL_COUNT) {
    const match = finder.findLastDetail(head);
    if (match === null) break;
    const { detail, textBefore, textAfter } = match;
    if (detail.kind !== 'resource' && details.some(({ kind }) => kind === detail.kind)) break;
    details.unshift(detail);
    nameSuffixes.unshift(isDeclined(detail) ? detail.text : '', textAfter);
    head = textBefore.replace(TRAILING_SEPARATOR, '');
  }
  return { name: [head, ...nameSuffixes].filter(Boolean).join(' '), details };
}

function getDepth(line: string): number {
  return line.slice(0, line.length - line.trimStart().length).replace(TABS, ' '.repeat(TAB_WIDTH)).length;
}

function parseLine(line: string, isSummary: boolean, finder: DetailFinder, declinedTexts: readonly string[]): TaskLine {
  // A summary takes its duration from its tasks, so one that its line gives stays in the name.
  const isApplicable = ({ kind }: TaskDetail): boolean => !isSummary || kind !== 'duration';
  const isDeclined = (detail: TaskDetail): boolean => !isApplicable(detail) || declinedTexts.includes(detail.text);
  const { name, details } = splitDetails(line.trim(), finder, isDeclined);
  const acceptedDetails = details.filter((detail) => !isDeclined(detail));
  const duration = acceptedDetails.find((detail) => detail.kind === 'duration');
  return {
    name,
    depth: getDepth(line),
    durationDays: duration?.days ?? null,
    isElapsed: duration?.isElapsed ?? false,
    fixedCost: acceptedDetails.find((detail) => detail.kind === 'price')?.amount ?? 0,
    resourceNames: acceptedDetails.filter((detail) => detail.kind === 'resource').map((detail) => detail.name),
    details: details.filter(isApplicable),
  };
}

/** Parses typed or pasted text such as "Pour slab 3d @Ann $900" into one task for each line that is not blank. */
export function parseTaskLines(text: string, project: Project, options: LineOptions = {}): TaskLine[] {
  const finder = createDetailFinder(project, options);
  const lines = text.split(LINE_BREAK).filter((line) => line.trim() !== '');
  return lines.map((line, index) => {
    const isSummary = getDepth(lines[index + 1] ?? '') > getDepth(line);
    return parseLine(line, isSummary, finder, options.declinedTexts ?? []);
  });
}
