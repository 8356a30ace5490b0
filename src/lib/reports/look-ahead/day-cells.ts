import type { PageColorName, ScenePath } from '../../print/page-scene';
import { createBoxes, createDiamonds } from '../chart-shapes';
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
  const listIndexes = (kind: DayKind): number[] => kinds.flatMap((other, index) => (other === kind ? index : []));

  function createCells(kind: DayKind, fill: PageColorName): ScenePath {
    const boxes = listIndexes(kind).map((index) => ({
      left: index * width + CELL_GAP / 2,
      top: 0,
      width: width - CELL_GAP,
      height,
    }));
    return createBoxes(boxes, fill, CELL_RADIUS);
  }

  function createMarks(kind: DayKind, fill: PageColorName, radius: number): ScenePath {
    const centers = listIndexes(kind).map((index) => ({ x: (index + 0.5) * width, y: height / 2 }));
    return createDiamonds(centers, fill, radius);
  }

  const paths = [
    createCells('idle', 'surfaceMuted'),
    createCells('day-off', 'greySeriesRemaining'),
    createCells('work', workColor),
    createMarks('milestone', workColor, Math.min(width + CELL_GAP, height) / 2),
  ];
  if (isCritical)
    paths.push(createMarks('work', 'surface', MARK_RADIUS), createMarks('milestone', 'surface', MARK_RADIUS));
  return paths.filter(({ path }) => path !== '');
}
