import Ionicons from '@expo/vector-icons/Ionicons';
import type { ComponentProps, ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';

import type { ResourceType } from '@/lib/model/types';
import type { ColorName } from '@/theme';

import { useColors } from './theme-context';

export type IconName = ComponentProps<typeof Ionicons>['name'];

export const RESOURCE_TYPE_ICONS: Record<ResourceType, IconName> = {
  work: 'person-outline',
  material: 'cube-outline',
  cost: 'cash-outline',
};

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control that holds it carries the label. */
export function Icon({ name, size = 22, color = 'text' }: IconProps): ReactNode {
  const colors = useColors();
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />;
}

/** Three stepped bars; Ionicons has no Gantt symbol. */
export function GanttIcon({ size, color }: { size: number; color: ColorName }): ReactNode {
  const colors = useColors();
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24">
      <Path d="M4.5 6h7M8.5 12h8M13.5 18h6" stroke={colors[color]} strokeWidth={4} strokeLinecap="round" />
    </Svg>
  );
}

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
