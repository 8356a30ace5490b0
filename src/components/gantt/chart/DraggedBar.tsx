import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import { clamp } from '@/lib/clamp';
import { clipExtent, getBarExtent } from '@/lib/gantt/bar-paths';
import { getTaskSpan } from '@/lib/gantt/bar-spans';
import type { DragImpact } from '@/lib/gantt/drag-impact';
import { getTaskIndex } from '@/lib/model/outline';
import { getSchedule } from '@/lib/schedule/calculate-schedule';
import { radii, spacing } from '@/theme';

import { AppText } from '../../common/AppText';
import { createThemedStyles } from '../../common/theme-context';
import { getDraggedDays, type ActiveDrag, type BarDragControls } from '../gestures/use-bar-drag';
import { useChart, useChartGeometry } from './chart-context';
import { SplitPanes } from './SplitPanes';
import { TimeLayer } from './TimeLayer';

const TOOLTIP_HEIGHT = 28;
const MIN_BAR_WIDTH = 8;

interface DraggedBarProps extends Pick<BarDragControls, 'pointer'> {
  drag: ActiveDrag;
  impact: DragImpact;
}

/** Over the rows during a drag: the bar at the pointer, an outline where it would be dropped, and its new date. */
export function DraggedBar({ drag, pointer, impact }: DraggedBarProps): ReactNode {
  const styles = useStyles();
  const geometry = useChartGeometry();
  const { timeWindow, scrollDay, panes } = useChart();
  const { project, metrics } = geometry;
  const { dayWidth } = timeWindow;
  const { listWidth, chartWidth, width } = panes;
  const schedule = getSchedule(project);
  const node = schedule.tasks[getTaskIndex(project, drag.taskId)];
  const { type } = node.task;
  const { startDay, endDay } = getTaskSpan(schedule, node.index);
  const isMove = drag.kind === 'move';
  const overhang = type === 'milestone' ? metrics.halfHeights.milestone : 0;

  const barStyle = useAnimatedStyle(() => {
    const shift = getDraggedDays(pointer.get(), scrollDay.get(), dayWidth) - scrollDay.get();
    const left = (isMove ? startDay + shift : startDay - scrollDay.get()) * dayWidth - overhang;
    const right = Math.max(left + MIN_BAR_WIDTH, (endDay + shift) * dayWidth + overhang);
    // A bar of several years would be too wide a view.
    const cutLeft = clamp(left, -chartWidth, chartWidth);
    return { width: clamp(right, cutLeft, 2 * chartWidth) - cutLeft, transform: [{ translateX: cutLeft }] };
  });

  const tooltipWidth = useSharedValue(0);
  const tooltipStyle = useAnimatedStyle(() => {
    const day = (isMove ? startDay : endDay) + getDraggedDays(pointer.get(), scrollDay.get(), dayWidth);
    const left = listWidth + (day - scrollDay.get()) * dayWidth - tooltipWidth.get() / (isMove ? 4 : 2);
    const translateX = clamp(left, listWidth / 2, width - tooltipWidth.get() - spacing.xs);
    return { opacity: tooltipWidth.get() > 0 ? 1 : 0, transform: [{ translateX }] };
  });

  const dropExtent = clipExtent(getBarExtent(type, impact.span, timeWindow, metrics), timeWindow);
  const frame = { top: drag.rowTop + metrics.centerY - metrics.halfHeights.task, height: 2 * metrics.halfHeights.task };
  const isTooltipAbove = drag.rowTop >= TOOLTIP_HEIGHT;
  const tooltipTop = isTooltipAbove ? drag.rowTop - TOOLTIP_HEIGHT + spacing.xs : drag.rowTop + metrics.rowHeight;

  return (
    <View style={styles.overlay}>
      <SplitPanes
        chart={
          <>
            <TimeLayer>
              <View
                style={[
                  styles.dropOutline,
                  frame,
                  { left: dropExtent.left, width: dropExtent.right - dropExtent.left },
                ]}
              />
            </TimeLayer>
            <Animated.View
              style={[
                styles.bar,
                node.isCritical && styles.criticalBar,
                impact.outcome === 'blocked' && styles.blockedBar,
                frame,
                barStyle,
              ]}
            />
          </>
        }
      />
      <Animated.View
        onLayout={({ nativeEvent }) => tooltipWidth.set(nativeEvent.layout.width)}
        style={[styles.tooltip, { top: tooltipTop }, tooltipStyle]}
      >
        <AppText variant="captionStrong" color="onInverse" numberOfLines={1} isCompact>
          {impact.barLabel}
        </AppText>
      </Animated.View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    overlay: { position: 'absolute', inset: 0, pointerEvents: 'none' },
    dropOutline: {
      position: 'absolute',
      borderRadius: 4,
      borderWidth: 1.5,
      borderStyle: 'dashed',
      borderColor: colors.text,
    },
    bar: {
      position: 'absolute',
      left: 0,
      borderRadius: 5,
      borderWidth: 1.5,
      borderColor: colors.text,
      backgroundColor: colors.taskDone,
    },
    criticalBar: { backgroundColor: colors.criticalDone },
    blockedBar: { opacity: 0.35 },
    tooltip: {
      position: 'absolute',
      left: 0,
      height: TOOLTIP_HEIGHT,
      justifyContent: 'center',
      paddingHorizontal: 10,
      borderRadius: radii.sm,
      backgroundColor: colors.inverseSurface,
    },
  }),
);
