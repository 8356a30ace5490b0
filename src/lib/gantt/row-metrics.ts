import type { TaskType } from '../model/types';

/** The sizes of what a row draws, in points from its top. They scale with the row height. */
export interface RowMetrics {
  rowHeight: number;
  centerY: number;
  /** Half the height of the shape, by task type. */
  halfHeights: Record<TaskType, number>;
  cornerRadius: number;
  minBarWidth: number;
  arrowLength: number;
  /** How far a link runs from a bar before it turns. */
  linkStubLength: number;
}

const REFERENCE_ROW_HEIGHT = 44;
/** Rows that are taller to hold large text keep bars of an ordinary size. */
const MAX_SHAPE_SCALE = 1.25;

export function getRowMetrics(rowHeight: number): RowMetrics {
  const scale = Math.min(MAX_SHAPE_SCALE, rowHeight / REFERENCE_ROW_HEIGHT);
  return {
    rowHeight,
    centerY: rowHeight / 2,
    halfHeights: { task: 9 * scale, milestone: 8 * scale, summary: 3 * scale },
    cornerRadius: 4 * scale,
    minBarWidth: 3 * scale,
    arrowLength: Math.max(2.5, 4.5 * scale),
    linkStubLength: Math.max(3, 6 * scale),
  };
}
