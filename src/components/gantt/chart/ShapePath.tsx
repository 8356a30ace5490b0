import { memo, type ReactNode } from 'react';
import { Path } from 'react-native-svg';

import type { Shape } from '@/lib/gantt/chart-geometry';
import { SHAPE_PAINTS } from '@/lib/gantt/shape-paints';

import { useColors } from '../../common/theme-context';

export const ShapePath = memo(function ShapePath({ kind, path }: Shape): ReactNode {
  const colors = useColors();
  const { fill, stroke, strokeWidth } = SHAPE_PAINTS[kind];
  return (
    <Path
      testID={`shape-${kind}`}
      d={path}
      fill={colors[fill]}
      stroke={strokeWidth === 0 ? 'none' : colors[stroke]}
      strokeWidth={strokeWidth}
      strokeLinecap="square"
      strokeLinejoin="round"
    />
  );
});
