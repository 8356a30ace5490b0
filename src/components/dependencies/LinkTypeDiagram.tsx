import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import type { DependencyType } from '@/lib/model/types';

import { useColors } from '../common/theme-context';

const BAR_SIZE = { width: 15, height: 8, rx: 2.5 };
const DIAGRAMS: Record<DependencyType, { predecessorX: number; successorX: number; linkPath: string }> = {
  FS: { predecessorX: 0, successorX: 25, linkPath: 'M15 6H20V22H25' },
  SS: { predecessorX: 16, successorX: 16, linkPath: 'M16 6H10V22H16' },
  FF: { predecessorX: 10, successorX: 10, linkPath: 'M25 6H31V22H25' },
  SF: { predecessorX: 25, successorX: 0, linkPath: 'M25 6H20V22H15' },
};

/** Two small bars joined at the ends that `type` links. */
export function LinkTypeDiagram({ type, isSelected }: { type: DependencyType; isSelected: boolean }): ReactNode {
  const colors = useColors();
  const { predecessorX, successorX, linkPath } = DIAGRAMS[type];
  return (
    <View aria-hidden style={styles.frame}>
      <Svg width={40} height={28}>
        <Path d={linkPath} stroke={colors.link} strokeWidth={1.5} strokeLinejoin="round" fill="none" />
        <Rect x={predecessorX} y={2} {...BAR_SIZE} fill={colors.taskRemaining} />
        <Rect x={successorX} y={18} {...BAR_SIZE} fill={isSelected ? colors.accent : colors.taskDone} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { paddingHorizontal: 10 },
});
