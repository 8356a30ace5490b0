import { BOLD_WIDTH_SCALE, estimateTextWidth } from '../../gantt/text-width';
import type { DocumentBlock, DocumentFrame } from '../../print/document/paginate';
import { createTextBox, type TextBox } from '../../print/document/text-blocks';
import type { SceneLayer, ScenePath, SceneText } from '../../print/page-scene';
import { createBoxes, createLabel, createLine } from '../chart-shapes';
import type { ReportSummary } from './describe-summary';
import type { WeeklyReport } from './weekly-report';

const PADDING = 14;
const COLUMN_GAP = 16;
const FINISH_WIDTH_FRACTION = 0.56;
const BADGE_HEIGHT = 17;
const BADGE_FONT_SIZE = 9.5;
const BAR_HEIGHT = 6;
const GAP = 5;

function getStackHeight(boxes: readonly TextBox[]): number {
  return boxes.reduce((total, { height }) => total + height, 0);
}

function buildStackTexts(boxes: readonly TextBox[], x: number, top: number): SceneText[] {
  return boxes.flatMap((box, index) => box.buildTexts(x, top + getStackHeight(boxes.slice(0, index))));
}

function buildProgressBar(
  { donePercent, plannedPercent }: WeeklyReport,
  left: number,
  top: number,
  width: number,
): ScenePath[] {
  const box = { left, top, width, height: BAR_HEIGHT };
  const paths = [
    createBoxes([box], 'separator'),
    createBoxes([{ ...box, width: (width * donePercent) / 100 }], 'accent'),
  ];
  if (plannedPercent === null) return paths;
  const x = left + (width * plannedPercent) / 100;
  return [
    ...paths,
    createLine(
      [top - 2.5, top + BAR_HEIGHT + 2.5].map((y) => ({ x, y })),
      'text',
      1.5,
    ),
  ];
}

/** The finish and its movement at the left; health and progress at the right. */
export function createSummaryBlock(frame: DocumentFrame, report: WeeklyReport, summary: ReportSummary): DocumentBlock {
  const finishLeft = frame.left + PADDING;
  const finishWidth = (frame.width - 2 * PADDING) * FINISH_WIDTH_FRACTION;
  const statusLeft = finishLeft + finishWidth + COLUMN_GAP;
  const statusWidth = frame.right - PADDING - statusLeft;
  const finishBoxes = [
    createTextBox(summary.finishLabel, { color: 'textSecondary' }, finishWidth, 1),
    createTextBox(summary.finishText, { fontSize: 20, isBold: true }, finishWidth, 1),
    ...summary.comparisons.map((text) => createTextBox(text, {}, finishWidth, 2)),
  ];
  const healthBox = createTextBox(summary.healthText, {}, statusWidth, 3);
  const progressBox = createTextBox(summary.progressText, { isBold: true }, statusWidth, 1);
  const statusHeight = BADGE_HEIGHT + healthBox.height + BAR_HEIGHT + progressBox.height + 4 * GAP;
  const height = Math.max(getStackHeight(finishBoxes), statusHeight) + 2 * PADDING;

  function buildLayer(top: number): SceneLayer {
    const { level } = report.health;
    const contentTop = top + PADDING;
    const badgeWidth = estimateTextWidth(summary.healthLabel, BADGE_FONT_SIZE * BOLD_WIDTH_SCALE) + BADGE_HEIGHT;
    const progressTop = top + height - PADDING - progressBox.height;
    return {
      paths: [
        createBoxes([{ left: frame.left, top, width: frame.width, height }], 'surfaceMuted', 8),
        createBoxes([{ left: statusLeft, top: contentTop, width: badgeWidth, height: BADGE_HEIGHT }], `${level}Tint`),
        ...buildProgressBar(report, statusLeft, progressTop - GAP - BAR_HEIGHT, statusWidth),
      ],
      texts: [
        ...buildStackTexts(finishBoxes, finishLeft, contentTop),
        createLabel(
          summary.healthLabel,
          { x: statusLeft + badgeWidth / 2, y: contentTop + BADGE_HEIGHT / 2 },
          { fontSize: BADGE_FONT_SIZE, color: level, isBold: true, anchor: 'middle' },
        ),
        ...healthBox.buildTexts(statusLeft, contentTop + BADGE_HEIGHT + GAP),
        ...progressBox.buildTexts(statusLeft, progressTop),
      ],
    };
  }

  return { height, marginTop: 10, buildLayer };
}
