import { buildRoundedRectPath } from '../gantt/svg-path';
import type { ChartColorName } from '../gantt/shape-paints';

type StatusColorName = 'green' | 'amber' | 'red';

export type PageColorName =
  | ChartColorName
  | StatusColorName
  | `${StatusColorName}Tint`
  | 'surfaceMuted'
  | 'nonWorkingDay'
  | 'separator'
  | 'onAccent';
export type PageColors = Record<PageColorName, string>;

export interface ScenePath {
  path: string;
  /** Moves the path's origin to this point of the page. */
  origin?: { x: number; y: number };
  fill?: PageColorName;
  stroke?: PageColorName;
  strokeWidth?: number;
}

export interface SceneText {
  text: string;
  x: number;
  /** The baseline. */
  y: number;
  fontSize: number;
  color: PageColorName;
  isBold?: boolean;
  isStruck?: boolean;
  anchor?: 'start' | 'middle' | 'end';
}

/** Its texts are drawn over its paths. */
export interface SceneLayer {
  paths: ScenePath[];
  texts: SceneText[];
}

/** One page in points, back to front. The PDF, the PNG and their preview all draw this. */
export interface PageScene {
  width: number;
  height: number;
  layers: SceneLayer[];
}

/** Pages that are built one at a time, when they are shown or printed. */
export interface PagedDocument {
  title: string;
  /** In points. */
  paperSize: { width: number; height: number };
  pageCount: number;
  buildPage(pageIndex: number): PageScene;
}

const HAIRLINE_WIDTH = 0.5;

export function createRect(left: number, top: number, right: number, bottom: number, fill: PageColorName): ScenePath {
  return { path: buildRoundedRectPath({ left, top, right, bottom }, 0), fill };
}

export function createHairlines(linePaths: string[]): ScenePath {
  return { path: linePaths.join(''), stroke: 'separator', strokeWidth: HAIRLINE_WIDTH };
}

/** Returns the baseline that centres text of `fontSize` on `centerY`. */
export function getTextBaseline(centerY: number, fontSize: number): number {
  return centerY + fontSize * 0.35;
}

/** Returns the SVG presentation attributes of `scenePath`. */
export function getPathPaint(
  { origin, fill, stroke, strokeWidth = 0 }: ScenePath,
  colors: PageColors,
): { transform: string | undefined; fill: string; stroke: string | undefined; strokeWidth: number } {
  return {
    transform: origin && `translate(${origin.x} ${origin.y})`,
    fill: fill === undefined ? 'none' : colors[fill],
    stroke: stroke === undefined || strokeWidth === 0 ? undefined : colors[stroke],
    strokeWidth,
  };
}
