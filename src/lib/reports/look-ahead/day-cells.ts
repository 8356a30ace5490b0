import { buildDiamondPath, buildRoundedRectPath } from '../../gantt/svg-path';
import type { PageColorName, ScenePath } from '../../print/page-scene';
import type { DayKind } from './look-ahead';

const CELL_GAP = 1.5;
const CELL_RADIUS = 3;
const MARK_RADIUS = 1.6;

export interface CellSize {
  width: number;
  height: number;
}

export interface LegendItem {
  label: string;
  kind: DayKind;
  isCritical: boolean;
}

export const LEGEND_ITEMS: LegendItem[] = [
  { label: 'Work', kind: 'work', isCritical: false },
  { label: 'Critical', kind: 'work', isCritical: true },
  { label: 'Milestone', kind: 'milestone', isCritical: false },
  { label: 'Day off', kind: 'day-off', isCritical: false },
];

/**
 * Returns one path for each colour of a row of day cells that starts at the origin. Critical days also carry a mark,
 * so that they show in black and white.
 */
export function buildCellPaths(
  kinds: readonly DayKind[],
  isCritical: boolean,
  { width, height }: CellSize,
): ScenePath[] {
  const workColor = isCritical ? 'criticalDone' : 'taskDone';
  const getCenterX = (index: number): number => (index + 0.5) * width;
  const buildCell = (index: number): string =>
    buildRoundedRectPath(
      { left: index * width + CELL_GAP / 2, right: (index + 1) * width - CELL_GAP / 2, top: 0, bottom: height },
      CELL_RADIUS,
    );
  const buildMilestone = (index: number): string =>
    buildDiamondPath(getCenterX(index), height / 2, Math.min(width + CELL_GAP, height) / 2);
  const buildMark = (index: number): string =>
    isCritical ? buildDiamondPath(getCenterX(index), height / 2, MARK_RADIUS) : '';
  const buildPath = (pathKind: DayKind, fill: PageColorName, buildShape: (index: number) => string): ScenePath => ({
    fill,
    path: kinds.map((kind, index) => (kind === pathKind ? buildShape(index) : '')).join(''),
  });

  return [
    buildPath('idle', 'surfaceMuted', buildCell),
    buildPath('day-off', 'greySeriesRemaining', buildCell),
    buildPath('work', workColor, buildCell),
    buildPath('milestone', workColor, buildMilestone),
    buildPath('work', 'surface', buildMark),
    buildPath('milestone', 'surface', buildMark),
  ].filter(({ path }) => path !== '');
}
