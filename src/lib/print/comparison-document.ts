import type { Comparison } from '../compare/comparison';
import {
  describeCauses,
  describeFinishDays,
  describeFinishShift,
  listComparisonSections,
  type ComparisonRow,
} from '../compare/comparison-sections';
import type { DisplayFormat } from '../text/display-format';
import { paginateBlocks, type DocumentFrame } from './document/paginate';
import { createTableBlocks, type DocumentCell, type DocumentColumn } from './document/table-blocks';
import { createHeadingBlock, createParagraphBlocks, createTitleBlocks } from './document/text-blocks';
import type { PagedDocument } from './page-scene';

const COLUMNS: DocumentColumn[] = [
  { title: 'Name' },
  { title: 'Details' },
  { title: '', width: 56, isRightAligned: true },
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
  return paginateBlocks(frame, `${name} changes`, [
    ...createTitleBlocks(frame, { kind: 'What changed', title: name, caption }),
    createHeadingBlock(frame, 'Project finish'),
    ...createParagraphBlocks(frame, finishText, { isBold: true }),
    ...createParagraphBlocks(frame, describeCauses(comparison)),
    ...[...milestones, ...changes, ...moves].flatMap(({ title, rowCount, getRow }) => [
      createHeadingBlock(frame, `${title} (${format.formatNumber(rowCount)})`),
      ...createTableBlocks(
        frame,
        COLUMNS,
        Array.from({ length: rowCount }, (_, index) => listCells(getRow(index))),
      ),
    ]),
  ]);
}
