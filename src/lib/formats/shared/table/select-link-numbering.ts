import { toEpochDay } from '../../../calendar/epoch-day';
import { isNumericReference, type ParsedPredecessor } from '../terms/predecessor-text';
import { recordGuess, type ReadContext } from './cell-reader';
import type { RowDates } from './read-row-dates';
import type { LinkNumbering } from './table-guesses';
import type { ReferenceIndex, TaskReferences } from './task-references';

export type LinkListField = 'predecessors' | 'successors';

const SAMPLE_ROW_COUNT = 500;
const USUAL_LINK_SCORE = 2;
// A long weekend.
const MAX_CONFIRMING_GAP_DAYS = 4;

/** Scores `index` by the references that it resolves, counting double those that point the usual way. */
function scoreIndex(index: ReferenceIndex, linksByRow: ParsedPredecessor[][], field: LinkListField): number {
  let score = 0;
  linksByRow.slice(0, SAMPLE_ROW_COUNT).forEach((links, rowIndex) => {
    for (const { reference } of links) {
      const targetIndex = index.findRows(reference)?.[0];
      if (targetIndex === undefined || targetIndex === rowIndex) continue;
      score += targetIndex < rowIndex === (field === 'predecessors') ? USUAL_LINK_SCORE : 1;
    }
  });
  return score;
}

/** Returns whether each number in `linksByRow` names another task in `index`. */
function resolvesAllNumbers(index: ReferenceIndex, linksByRow: ParsedPredecessor[][]): boolean {
  return linksByRow
    .slice(0, SAMPLE_ROW_COUNT)
    .every((links, rowIndex) =>
      links.every(
        ({ reference }) => !isNumericReference(reference) || (index.findRows(reference)?.[0] ?? rowIndex) !== rowIndex,
      ),
    );
}

/** The links of one column, and the data that determines which rows they name. */
interface LinkColumn {
  field: LinkListField;
  linksByRow: ParsedPredecessor[][];
  datesByRow: RowDates[];
}

/** Counts the plain links whose successor starts right after its predecessor, less those in which it starts before. */
function scoreDates(index: ReferenceIndex, { field, linksByRow, datesByRow }: LinkColumn): number {
  let score = 0;
  linksByRow.slice(0, SAMPLE_ROW_COUNT).forEach((links, rowIndex) => {
    for (const { reference, type, lag } of links) {
      const pair = [datesByRow[index.findRows(reference)?.[0] ?? -1], datesByRow[rowIndex]];
      const [predecessor, successor] = field === 'predecessors' ? pair : pair.reverse();
      if (type !== 'FS' || lag || !predecessor?.finish || !successor?.start) continue;
      const gapDays = toEpochDay(successor.start.date) - toEpochDay(predecessor.finish.date);
      if (gapDays <= MAX_CONFIRMING_GAP_DAYS) score += gapDays < 0 ? -1 : 1;
    }
  });
  return score;
}

function guessNumbering({ id, rowNumberings }: TaskReferences, column: LinkColumn): LinkNumbering {
  const { field, linksByRow } = column;
  const candidates = rowNumberings.filter(([, index]) => resolvesAllNumbers(index, linksByRow));
  const confirmed = candidates.find(([, index]) => scoreDates(index, column) > Math.max(0, scoreDates(id, column)));
  if (confirmed || resolvesAllNumbers(id, linksByRow)) return confirmed?.[0] ?? 'tasks';
  // One mistyped number must not shift every link, so another numbering has to explain more than a single link does.
  const minScore = scoreIndex(id, linksByRow, field) + USUAL_LINK_SCORE;
  return candidates.find(([, index]) => scoreIndex(index, linksByRow, field) > minScore)?.[0] ?? 'tasks';
}

/** "2" can be an ID, a WBS code or a row number, and a column uses one kind throughout. */
export function selectLinkIndex(references: TaskReferences, column: LinkColumn, context: ReadContext): ReferenceIndex {
  const { id, wbs, rowNumberings } = references;
  const { field, linksByRow } = column;
  if (scoreIndex(wbs, linksByRow, field) > scoreIndex(id, linksByRow, field)) return wbs;
  if (rowNumberings.length === 0) return id;

  const indexes = new Map<LinkNumbering, ReferenceIndex>([['tasks', id], ...rowNumberings]);
  const value = context.options.linkNumbering ?? guessNumbering(references, column);
  const numbers = linksByRow.flat().filter(({ reference }) => isNumericReference(reference));
  const tableRows = indexes.get('table-rows')!;
  const doNumberingsDiffer = numbers.some(
    ({ reference }) => id.findRows(reference)?.[0] !== tableRows.findRows(reference)?.[0],
  );
  const isDoubtful = doNumberingsDiffer || value !== 'tasks' || context.options.linkNumbering !== undefined;
  if (isDoubtful && !context.guesses.some(({ name }) => name === 'linkNumbering')) {
    recordGuess(context, { name: 'linkNumbering', value, choices: [...indexes.keys()] });
  }
  return indexes.get(value)!;
}
