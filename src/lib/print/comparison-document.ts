import type { Comparison } from '../compare/comparison';
import {
  describeCauses,
  describeFinishDays,
  describeFinishShift,
  listComparisonSections,
  type ComparisonRow,
  type ComparisonSection,
} from '../compare/comparison-sections';
import type { DisplayFormat } from '../text/display-format';
import { paginateBlocks, type DocumentFrame } from './document/paginate';
import { createTableBlocks, type DocumentCell, type DocumentColumn } from './document/table-blocks';
import { createHeadingBlock, createParagraphBlocks, createTitleBlocks } from './document/text-blocks';
import type { PagedDocument } from './page-scene';

const FINISH_FONT_SIZE = 14;
const SHIFT_COLUMN = { width: 56, isRightAligned: true };
const CHANGE_COLUMNS: DocumentColumn[] = [{ title: 'Name' }, { title: 'Change' }, { ...SHIFT_COLUMN, title: '' }];
const MOVE_COLUMNS: DocumentColumn[] = [
  { title: 'Name' },
  { title: 'Was → now' },
  { ...SHIFT_COLUMN, title: 'Finish' },
];

function listCells({ title, detail, shift }: ComparisonRow): DocumentCell[] {
  return [
    title,
    detail,
    shift === undefined ? '' : { text: shift.text, color: shift.isLater ? 'amber' : 'green', isBold: true },
  ];
}

/** `caption` says what the plan is compared with. */
export function createComparisonDocument(
  frame: DocumentFrame,
  comparison: Comparison,
  caption: string,
  format: DisplayFormat,
): PagedDocument {
  const { name } = comparison.after;
  const { changes, milestones, moves } = listComparisonSections(comparison, format);
  const finishText = `${describeFinishDays(comparison, format)} · ${describeFinishShift(comparison)}`;
  const createSectionBlocks = ({ title, rowCount, getRow }: ComparisonSection, columns: DocumentColumn[]) => [
    createHeadingBlock(frame, `${title} (${format.formatNumber(rowCount)})`),
    ...createTableBlocks(
      frame,
      columns,
      Array.from({ length: rowCount }, (_, index) => listCells(getRow(index))),
    ),
  ];
  return paginateBlocks(frame, `${name} changes`, [
    ...createTitleBlocks(frame, { kind: 'What changed', title: name, caption }),
    createHeadingBlock(frame, 'Project finish'),
    ...createParagraphBlocks(frame, finishText, { isBold: true, fontSize: FINISH_FONT_SIZE }),
    ...createParagraphBlocks(frame, describeCauses(comparison)),
    ...milestones.flatMap((section) => createSectionBlocks(section, MOVE_COLUMNS)),
    ...changes.flatMap((section) => createSectionBlocks(section, CHANGE_COLUMNS)),
    ...moves.flatMap((section) => createSectionBlocks(section, MOVE_COLUMNS)),
  ]);
}
