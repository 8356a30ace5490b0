import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg from 'react-native-svg';

import { getBarShapes, getLinkShapes, type Shape } from '@/lib/gantt/chart-geometry';
import { getWindowWidth } from '@/lib/gantt/time-scale';

import { useChart, useChartGeometry } from './chart-context';
import { ShapePath } from './ShapePath';

interface RowDrawingProps {
  rowIndex: number;
  /** The parts of the selected task's links that cross this row. */
  selectedLinkPath: string;
}

/** One row's links and bar. It always has the same paths, so a recycled row mounts no native view. */
export function RowDrawing({ rowIndex, selectedLinkPath }: RowDrawingProps): ReactNode {
  const geometry = useChartGeometry();
  const { timeWindow } = useChart();
  const row = geometry.rows[rowIndex];
  const shapes: Shape[] = [
    ...getLinkShapes(geometry, rowIndex, timeWindow),
    { kind: 'selectedLink', path: selectedLinkPath },
    ...(row.kind === 'task' ? getBarShapes(geometry, row.node, timeWindow) : []),
  ];
  return (
    <Svg
      testID="row-drawing"
      aria-hidden
      width={getWindowWidth(timeWindow)}
      height={geometry.metrics.rowHeight}
      style={styles.drawing}
    >
      {shapes.map(({ kind, path }, index) => (
        <ShapePath key={index} kind={kind} path={path} />
      ))}
    </Svg>
  );
}

const styles = StyleSheet.create({
  drawing: { pointerEvents: 'none' },
});
