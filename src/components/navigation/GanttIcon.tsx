import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';

import type { ColorName } from '@/theme';

import { useColors } from '../common/theme-context';

/** Three stepped bars; Ionicons has no Gantt symbol. */
export function GanttIcon({ size, color }: { size: number; color: ColorName }): ReactNode {
  const colors = useColors();
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24">
      <Path d="M4.5 6h7M8.5 12h8M13.5 18h6" stroke={colors[color]} strokeWidth={4} strokeLinecap="round" />
    </Svg>
  );
}
