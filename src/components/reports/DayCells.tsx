import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';

import { getPathPaint } from '@/lib/print/page-scene';
import { buildCellPaths } from '@/lib/reports/look-ahead/day-cells';
import type { DayKind } from '@/lib/reports/look-ahead/look-ahead';

import { useColors } from '../common/theme-context';

const CELL_HEIGHT = 14;

interface DayCellsProps {
  kinds: readonly DayKind[];
  isCritical: boolean;
  cellWidth: number;
}

export function DayCells({ kinds, isCritical, cellWidth }: DayCellsProps): ReactNode {
  const colors = useColors();
  return (
    <Svg width={kinds.length * cellWidth} height={CELL_HEIGHT}>
      {buildCellPaths(kinds, isCritical, { width: cellWidth, height: CELL_HEIGHT }).map((scenePath, index) => (
        <Path key={index} d={scenePath.path} {...getPathPaint(scenePath, colors)} />
      ))}
    </Svg>
  );
}
