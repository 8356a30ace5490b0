import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { shallow } from 'zustand/vanilla/shallow';

import { getRowShapes } from '@/lib/gantt/chart-geometry';
import { getRowName } from '@/lib/gantt/rows';
import { getShapePaint, type Shape } from '@/lib/gantt/shape-paints';
import { getWindowWidth } from '@/lib/gantt/time-scale';

import { useColors } from '../../common/theme-context';
import { useChart, useChartGeometry } from './chart-context';

interface ShapeListProps {
  shapes: readonly Shape[];
  testID: string;
  top: number;
  width: number;
  height: number;
}

function hasEqualShapes(
  { shapes, ...frame }: ShapeListProps,
  { shapes: nextShapes, ...nextFrame }: ShapeListProps,
): boolean {
  return (
    shallow(frame, nextFrame) &&
    shapes.length === nextShapes.length &&
    shapes.every((shape, index) => shallow(shape, nextShapes[index]))
  );
}

// Any update repaints the whole bitmap on Android, so an edit must reach only the rows whose shapes it changes.
const ShapeList = memo(function ShapeList({ shapes, top, ...svgProps }: ShapeListProps): ReactNode {
  const colors = useColors();
  return (
    <Svg {...svgProps} style={[styles.drawing, { top }]}>
      {shapes.map(({ kind, path, series }) => {
        const { fill, stroke, strokeWidth } = getShapePaint(kind, series);
        return (
          <Path
            key={`${kind}:${series}`}
            testID={`shape-${kind}`}
            d={path}
            fill={fill === null ? 'none' : colors[fill]}
            stroke={strokeWidth === 0 ? 'none' : colors[stroke]}
            strokeWidth={strokeWidth}
            strokeLinecap="square"
            strokeLinejoin="round"
          />
        );
      })}
    </Svg>
  );
}, hasEqualShapes);

interface RowDrawingProps {
  rowIndex: number;
  /** The parts of the selected task's links that cross this row. */
  selectedLinkPath: string;
}

/** One row's links and bar. A row with nothing in the time window has no native view. */
export const RowDrawing = memo(function RowDrawing({ rowIndex, selectedLinkPath }: RowDrawingProps): ReactNode {
  const geometry = useChartGeometry();
  const { timeWindow } = useChart();
  const { rowHeight } = geometry.metrics;
  const shapes = getRowShapes(geometry, rowIndex, timeWindow, selectedLinkPath);
  if (shapes.length === 0) return null;
  return (
    <ShapeList
      shapes={shapes}
      testID={`row-drawing-${getRowName(geometry.rows[rowIndex])}`}
      top={rowIndex * rowHeight}
      width={getWindowWidth(timeWindow)}
      height={rowHeight}
    />
  );
});

const styles = StyleSheet.create({
  drawing: { position: 'absolute', left: 0 },
});
