import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';

import type { ColorName } from '@/theme';

import { useColors } from '../common/theme-context';

interface MilestoneIconProps {
  color: ColorName;
  size?: number;
}

export function MilestoneIcon({ color, size = 24 }: MilestoneIconProps): ReactNode {
  const colors = useColors();
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24">
      <Path d="M12 4l8 8-8 8-8-8z" fill={colors[color]} stroke={colors[color]} strokeLinejoin="round" />
    </Svg>
  );
}
