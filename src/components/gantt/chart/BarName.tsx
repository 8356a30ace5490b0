import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import type { DaySpan } from '@/lib/gantt/time-scale';
import type { Task } from '@/lib/model/types';
import { spacing } from '@/theme';

import { AppText } from '../../common/AppText';
import { createThemedStyles } from '../../common/theme-context';
import { useChart } from './chart-context';

const BAR_GAP = 12;
const EDGE_ARROW_WIDTH = 30;

interface BarNameProps {
  task: Task;
  span: DaySpan;
  isSelected: boolean;
}

/** Names a bar while the list is hidden. It stays in view: after the bar, else before it, else over it. */
export function BarName({ task, span: { startDay, endDay }, isSelected }: BarNameProps): ReactNode {
  const styles = useStyles();
  const { scrollDay, timeWindow, panes } = useChart();
  const { dayWidth } = timeWindow;
  const { chartWidth } = panes;
  const nameWidth = useSharedValue(0);

  const positionStyle = useAnimatedStyle(() => {
    const barLeft = (startDay - scrollDay.get()) * dayWidth;
    const afterX = (endDay - scrollDay.get()) * dayWidth + BAR_GAP;
    const beforeX = Math.min(barLeft - BAR_GAP, chartWidth - EDGE_ARROW_WIDTH) - nameWidth.get();
    let translateX = Math.max(barLeft, 0) + BAR_GAP;
    if (afterX + nameWidth.get() <= chartWidth) translateX = Math.max(afterX, EDGE_ARROW_WIDTH);
    else if (beforeX >= 0) translateX = beforeX;
    return { transform: [{ translateX }] };
  });

  return (
    <Animated.View
      testID="bar-name"
      onLayout={({ nativeEvent }) => nameWidth.set(nativeEvent.layout.width)}
      style={[styles.frame, positionStyle]}
    >
      <AppText
        variant={task.type === 'summary' ? 'captionStrong' : 'caption'}
        numberOfLines={1}
        style={[styles.name, isSelected && styles.selectedName]}
      >
        {task.name}
      </AppText>
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    frame: {
      position: 'absolute',
      top: 0,
      bottom: 0,
      left: 0,
      maxWidth: '60%',
      justifyContent: 'center',
      pointerEvents: 'none',
    },
    name: { paddingHorizontal: spacing.xs, borderRadius: spacing.xs, backgroundColor: colors.surface },
    selectedName: { backgroundColor: colors.accentTint },
  }),
);
