import { buildLinePath, buildRoundedRectPath } from '../../gantt/svg-path';
import { BOLD_WIDTH_SCALE, estimateTextWidth } from '../../gantt/text-width';
import type { DocumentBlock, DocumentFrame } from '../../print/document/paginate';
import { createTextBox, type TextBox } from '../../print/document/text-blocks';
import { getTextBaseline, type SceneLayer, type ScenePath, type SceneText } from '../../print/page-scene';
import type { ReportSummary } from './describe-summary';
import type { WeeklyReport } from './weekly-report';

const PADDING = 14;
const COLUMN_GAP = 16;
const FINISH_WIDTH_SHARE = 0.56;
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

function buildBox(left: number, top: number, width: number, height: number, radius = height / 2): string {
  return buildRoundedRectPath({ left, top, right: left + width, bottom: top + height }, radius);
}

function buildProgressBar(
  { donePercent, plannedPercent }: WeeklyReport,
  left: number,
  top: number,
  width: number,
): ScenePath[] {
  const paths: ScenePath[] = [
    { path: buildBox(left, top, width, BAR_HEIGHT), fill: 'separator' },
    { path: buildBox(left, top, (width * donePercent) / 100, BAR_HEIGHT), fill: 'accent' },
  ];
  if (plannedPercent === null) return paths;
  const x = left + (width * plannedPercent) / 100;
  return [...paths, { path: buildLinePath(x, top - 2.5, x, top + BAR_HEIGHT + 2.5), stroke: 'text', strokeWidth: 1.5 }];
}

/** The finish and its movement at the left; health and progress at the right. */
export function createSummaryBlock(frame: DocumentFrame, report: WeeklyReport, summary: ReportSummary): DocumentBlock {
  const finishLeft = frame.left + PADDING;
  const finishWidth = (frame.width - 2 * PADDING) * FINISH_WIDTH_SHARE;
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
        { path: buildBox(frame.left, top, frame.width, height, 8), fill: 'surfaceMuted' },
        { path: buildBox(statusLeft, contentTop, badgeWidth, BADGE_HEIGHT), fill: `${level}Tint` },
        ...buildProgressBar(report, statusLeft, progressTop - GAP - BAR_HEIGHT, statusWidth),
      ],
      texts: [
        ...buildStackTexts(finishBoxes, finishLeft, contentTop),
        {
          text: summary.healthLabel,
          x: statusLeft + badgeWidth / 2,
          y: getTextBaseline(contentTop + BADGE_HEIGHT / 2, BADGE_FONT_SIZE),
          fontSize: BADGE_FONT_SIZE,
          color: level,
          isBold: true,
          anchor: 'middle',
        },
        ...healthBox.buildTexts(statusLeft, contentTop + BADGE_HEIGHT + GAP),
        ...progressBox.buildTexts(statusLeft, progressTop),
      ],
    };
  }

  return { height, marginTop: 10, buildLayer };
}
