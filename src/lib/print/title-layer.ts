import { toEpochDay } from '../calendar/epoch-day';
import { getSchedule } from '../schedule/calculate-schedule';
import { describeView } from './describe-view';
import { fitText } from '../gantt/fit-text';
import type { SceneLayer } from './page-scene';
import { PAGE_MARGIN, type PrintLayout } from './print-layout';

const TITLE_FONT_SIZE = 15;
const CAPTION_FONT_SIZE = 8;
const FINISH_FONT_SIZE = 10;
const FINISH_BLOCK_WIDTH = 200;

/** Returns the project's name and the view at the left, and its finish and progress at the right. */
export function buildTitleLayer({ project, options, pageWidth }: PrintLayout): SceneLayer {
  const { range, query, today, format } = options;
  const { finishDay, percentComplete } = getSchedule(project);
  const rangeText = `${format.formatDayWithYear(range.firstDay)} – ${format.formatDayWithYear(range.lastDay)}`;
  const caption = [rangeText, ...describeView(project, query, format)].join(' · ');
  const referenceText = format.formatDayWithYear(toEpochDay(project.statusDate ?? today));

  const maxWidth = pageWidth - 2 * PAGE_MARGIN - FINISH_BLOCK_WIDTH;
  const titleLine = { y: PAGE_MARGIN + 13, color: 'text', isBold: true } as const;
  const captionLine = { y: PAGE_MARGIN + 27, color: 'textSecondary', fontSize: CAPTION_FONT_SIZE } as const;
  const rightSide = { x: pageWidth - PAGE_MARGIN, anchor: 'end' } as const;
  return {
    paths: [],
    texts: [
      {
        ...titleLine,
        x: PAGE_MARGIN,
        fontSize: TITLE_FONT_SIZE,
        text: fitText(project.name, TITLE_FONT_SIZE, maxWidth),
      },
      { ...captionLine, x: PAGE_MARGIN, text: fitText(caption, CAPTION_FONT_SIZE, maxWidth) },
      {
        ...titleLine,
        ...rightSide,
        fontSize: FINISH_FONT_SIZE,
        text: `Finishes ${format.formatDayWithYear(finishDay)}`,
      },
      { ...captionLine, ...rightSide, text: `${percentComplete}% complete on ${referenceText}` },
    ],
  };
}
