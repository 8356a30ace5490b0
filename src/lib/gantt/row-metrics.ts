import type { TaskType } from '../model/types';

/** Where a row draws its bar, in points from its top. */
export interface RowFrame {
  rowHeight: number;
  centerY: number;
  barHeight: number;
}

/** The sizes of what a row draws. They scale with the bar height. */
export interface RowMetrics extends RowFrame {
  /** Half the height of the shape, by task type. */
  halfHeights: Record<TaskType, number>;
  cornerRadius: number;
  minBarWidth: number;
  arrowLength: number;
  /** How far a link runs from a bar before it turns. */
  linkStubLength: number;
}

const REFERENCE_BAR_HEIGHT = 18;

export function getRowMetrics({ rowHeight, centerY, barHeight }: RowFrame): RowMetrics {
  const scale = barHeight / REFERENCE_BAR_HEIGHT;
  return {
    rowHeight,
    centerY,
    barHeight,
    halfHeights: { task: 9 * scale, milestone: 9 * scale, summary: 2 * scale },
    cornerRadius: 5 * scale,
    minBarWidth: 4 * scale,
    arrowLength: Math.max(2.5, 4.5 * scale),
    linkStubLength: Math.max(2.5, 5 * scale),
  };
}
