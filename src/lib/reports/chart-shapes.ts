import { buildDiamondPath, buildLinePath, buildRoundedRectPath } from '../gantt/svg-path';
import {
  createHairlines,
  getTextBaseline,
  type PageColorName,
  type ScenePath,
  type SceneText,
} from '../print/page-scene';

interface Point {
  x: number;
  y: number;
}

export interface Box {
  left: number;
  top: number;
  width: number;
  height: number;
}

type LabelStyle = Omit<SceneText, 'text' | 'x' | 'y'>;

/** The default `radius` makes both ends semicircles. */
export function createBoxes(boxes: readonly Box[], fill: PageColorName, radius = Infinity): ScenePath {
  const paths = boxes.map(({ left, top, width, height }) =>
    buildRoundedRectPath({ left, top, right: left + width, bottom: top + height }, radius),
  );
  return { path: paths.join(''), fill };
}

export function createDiamonds(centers: readonly Point[], fill: PageColorName, radius: number): ScenePath {
  return { path: centers.map(({ x, y }) => buildDiamondPath(x, y, radius)).join(''), fill };
}

/** Joins `points` in order. */
export function createLine(points: readonly Point[], stroke: PageColorName, strokeWidth: number): ScenePath {
  const segments = points.slice(1).map(({ x, y }, index) => buildLinePath(points[index].x, points[index].y, x, y));
  return { path: segments.join(''), stroke, strokeWidth };
}

export function createRowLines(ys: readonly number[], left: number, right: number): ScenePath {
  return createHairlines(ys.map((y) => buildLinePath(left, y, right, y)));
}

export function createColumnLines(xs: readonly number[], top: number, bottom: number): ScenePath {
  return createHairlines(xs.map((x) => buildLinePath(x, top, x, bottom)));
}

/** Returns `text` centred vertically on `y`. */
export function createLabel(text: string, { x, y }: Point, style: LabelStyle): SceneText {
  return { ...style, text, x, y: getTextBaseline(y, style.fontSize) };
}
