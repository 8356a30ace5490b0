import type { EpochDay } from '../../calendar/epoch-day';
import type { DocumentBlock, DocumentFrame } from '../../print/document/paginate';
import type { SceneLayer, SceneText } from '../../print/page-scene';
import type { DisplayFormat } from '../../text/display-format';
import { createDiamonds, createLabel, createLine, createRowLines } from '../chart-shapes';
import type { WeeklyReport } from './weekly-report';

const PLOT_TOP = 10;
const MAX_PLOT_HEIGHT = 52;
/** For the baseline's label and the dates. */
const FOOTER_HEIGHT = 22;
const AXIS_WIDTH = 58;
const RIGHT_PADDING = 24;
const FONT_SIZE = 7;
const MIN_DATE_SPACING = 54;
const MARKER_RADIUS = 2.5;
/** Keeps a movement of one day from filling the chart. */
const MIN_DAY_COUNT = 10;

/** Returns the `values` whose positions are at least `minSpacing` apart. Earlier ones take precedence. */
function selectSpacedValues(
  values: readonly EpochDay[],
  getPosition: (day: EpochDay) => number,
  minSpacing: number,
): EpochDay[] {
  const selectedValues: EpochDay[] = [];
  for (const value of values) {
    const isSpaced = selectedValues.every((other) => Math.abs(getPosition(other) - getPosition(value)) >= minSpacing);
    if (isSpaced) selectedValues.push(value);
  }
  return selectedValues;
}

/** Draws the forecast finish at each update, later dates higher. `report` must have at least two forecasts. */
export function createTrendChartBlock(
  frame: DocumentFrame,
  { forecasts, baselineFinishDay }: WeeklyReport,
  format: DisplayFormat,
): DocumentBlock {
  const [firstForecast, lastForecast] = [forecasts[0], forecasts[forecasts.length - 1]];
  const keyDays = [baselineFinishDay ?? firstForecast.finishDay, lastForecast.finishDay];
  const finishDays = [...keyDays, ...forecasts.map(({ finishDay }) => finishDay)];
  const [minDay, maxDay] = [Math.min(...finishDays), Math.max(...finishDays)];
  const dayHeight = MAX_PLOT_HEIGHT / Math.max(MIN_DAY_COUNT, maxDay - minDay);
  const height = PLOT_TOP + (maxDay - minDay) * dayHeight + FOOTER_HEIGHT;
  const left = frame.left + AXIS_WIDTH;
  const dayWidth = (frame.right - RIGHT_PADDING - left) / (lastForecast.statusDay - firstForecast.statusDay);
  const getX = (statusDay: EpochDay): number => left + (statusDay - firstForecast.statusDay) * dayWidth;

  function buildLayer(top: number): SceneLayer {
    const getY = (day: EpochDay): number => top + PLOT_TOP + (maxDay - day) * dayHeight;
    const axisDays = selectSpacedValues([...keyDays, maxDay, minDay, ...finishDays], getY, FONT_SIZE + 3);
    const statusDays = selectSpacedValues(
      forecasts.map(({ statusDay }) => statusDay).reverse(),
      getX,
      MIN_DATE_SPACING,
    );
    const points = forecasts.map(({ statusDay, finishDay }) => ({ x: getX(statusDay), y: getY(finishDay) }));
    const style = { fontSize: FONT_SIZE, color: 'textSecondary' } as const;

    const paths = [createRowLines(axisDays.map(getY), left, frame.right)];
    const texts: SceneText[] = [
      ...axisDays.map((day) => createLabel(format.formatShortDay(day), { x: frame.left, y: getY(day) }, style)),
      ...statusDays.map((day): SceneText => ({
        ...style,
        x: getX(day),
        y: top + height - 2,
        anchor: 'middle',
        text: format.formatShortDay(day),
      })),
    ];
    if (baselineFinishDay !== null) {
      const y = getY(baselineFinishDay);
      paths.push(
        createLine(
          [left, frame.right].map((x) => ({ x, y })),
          'baseline',
          1,
        ),
      );
      texts.push({ ...style, x: frame.right, y: y + FONT_SIZE + 2, anchor: 'end', text: 'Baseline' });
    }
    paths.push(createLine(points, 'accent', 1.5), createDiamonds(points, 'accent', MARKER_RADIUS));
    return { paths, texts };
  }

  return { height, buildLayer };
}
