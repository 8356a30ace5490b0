import { memo, useDeferredValue, useMemo, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, type ComposedGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { scheduleOnRN } from 'react-native-worklets';

import { getProjectFinishVarianceDays } from '@/lib/analysis/baseline-variance';
import { clamp } from '@/lib/clamp';
import { buildOverviewPaths } from '@/lib/gantt/overview';
import { getScheduleSpan } from '@/lib/gantt/viewport';
import { getSchedule } from '@/lib/schedule/calculate-schedule';
import type { Schedule } from '@/lib/schedule/types';
import { formatDays } from '@/lib/text/quantities';
import { useDisplayFormat } from '@/state/hooks';
import { MAX_COMPACT_FONT_SCALE, radii, sizes, spacing, type ColorName } from '@/theme';

import { AppText } from '../common/AppText';
import { createThemedStyles, useColors } from '../common/theme-context';
import { showWorkOnDay } from './chart-navigation';
import type { Gantt } from './use-gantt';
import { useStableCallback } from '../common/use-stable-callback';

const TRACK_HEIGHT = 34;
const TRACK_PADDING = 4;
const FINISH_WIDTH = 104;
const MIN_FRAME_WIDTH = 12;
/** A screen reader's step, as a fraction of the plan's span. */
const STEP_FRACTION = 0.1;

function createTrackGesture(onScrollTo: (x: number) => void): ComposedGesture {
  const pan = Gesture.Pan()
    .withTestId('overview-pan')
    .minDistance(2)
    .onUpdate(({ x }) => {
      'worklet';
      scheduleOnRN(onScrollTo, x);
    });
  const tap = Gesture.Tap()
    .withTestId('overview-tap')
    .onEnd(({ x }, isCompleted) => {
      'worklet';
      if (isCompleted) scheduleOnRN(onScrollTo, x);
    });
  return Gesture.Race(pan, tap);
}

function describeVariance(varianceDays: number | null): { text: string; color: ColorName } {
  if (varianceDays === null) return { text: 'Finish', color: 'textSecondary' };
  if (varianceDays === 0) return { text: 'On baseline', color: 'green' };
  const days = formatDays(Math.abs(varianceDays));
  return varianceDays > 0 ? { text: `${days} late`, color: 'amber' } : { text: `${days} early`, color: 'green' };
}

const PlanDrawing = memo(function PlanDrawing({ schedule, width }: { schedule: Schedule; width: number }): ReactNode {
  const colors = useColors();
  const height = TRACK_HEIGHT - 2 * TRACK_PADDING;
  const { taskPath, criticalPath } = buildOverviewPaths(schedule, width, height);
  return (
    <Svg width={width} height={height}>
      <Path d={taskPath} fill={colors.taskDone} opacity={0.7} />
      <Path d={criticalPath} fill={colors.criticalDone} opacity={0.85} />
    </Svg>
  );
});

/** The whole plan with the status line, the visible dates and the project finish. A drag or tap scrolls the chart. */
export function OverviewStrip({ gantt }: { gantt: Gantt }): ReactNode {
  const styles = useStyles();
  const format = useDisplayFormat();
  const { panes, viewport } = gantt;
  // Its drawing and the variance each read every task, which an edit need not wait for.
  const project = useDeferredValue(gantt.project);
  const { scrollDay, statusLineDay } = viewport;
  const schedule = getSchedule(project);
  const { startDay, endDay } = getScheduleSpan(schedule);
  const finishWidth = FINISH_WIDTH * Math.min(panes.fontScale, MAX_COMPACT_FONT_SCALE);
  const trackWidth = panes.width - spacing.md - finishWidth;
  const planWidth = trackWidth - 2 * TRACK_PADDING;
  const dayWidth = planWidth / (endDay - startDay);
  const visibleDayCount = panes.viewportWidth / viewport.timeWindow.dayWidth;

  const goToDay = (day: number, isAnimated: boolean): void =>
    showWorkOnDay(gantt, clamp(day, startDay, endDay - 1), { isAnimated });
  const goToTrackX = useStableCallback((x: number) => goToDay(startDay + (x - TRACK_PADDING) / dayWidth, false));
  const gesture = useMemo(() => createTrackGesture(goToTrackX), [goToTrackX]);

  const frameWidth = clamp(visibleDayCount * dayWidth, MIN_FRAME_WIDTH, trackWidth);
  const frameStyle = useAnimatedStyle(() => {
    const centerX = TRACK_PADDING + (scrollDay.get() + visibleDayCount / 2 - startDay) * dayWidth;
    return { transform: [{ translateX: clamp(centerX - frameWidth / 2, 0, trackWidth - frameWidth) }] };
  });

  const finishText = format.formatDayWithYear(schedule.finishDay);
  const varianceDays = getProjectFinishVarianceDays(project);
  const variance = describeVariance(varianceDays);

  return (
    <View style={styles.strip}>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          collapsable={false}
          accessibilityRole="adjustable"
          aria-label={`Plan overview, ${format.formatDayWithYear(startDay)} to ${finishText}`}
          accessibilityActions={[
            { name: 'increment', label: 'Go to later work' },
            { name: 'decrement', label: 'Go to earlier work' },
          ]}
          onAccessibilityAction={({ nativeEvent }) => {
            const stepDays = Math.max(visibleDayCount, (endDay - startDay) * STEP_FRACTION);
            const day = scrollDay.get() + visibleDayCount / 3;
            goToDay(day + (nativeEvent.actionName === 'increment' ? stepDays : -stepDays), true);
          }}
          style={[styles.target, { width: trackWidth }]}
        >
          <View style={styles.track}>
            <PlanDrawing schedule={schedule} width={planWidth} />
            {statusLineDay >= startDay && statusLineDay <= endDay && (
              <View style={[styles.statusLine, { left: TRACK_PADDING + (statusLineDay - startDay) * dayWidth }]} />
            )}
            <Animated.View style={[styles.frame, { width: frameWidth }, frameStyle]} />
          </View>
        </View>
      </GestureDetector>
      <Pressable
        role="button"
        aria-label={`Go to the project finish, ${finishText}${varianceDays === null ? '' : `, ${variance.text}`}`}
        onPress={() => goToDay(schedule.finishDay, true)}
        style={({ pressed }) => [styles.finish, pressed && styles.pressed]}
      >
        <AppText variant="captionStrong" numberOfLines={1} adjustsFontSizeToFit isCompact>
          {finishText}
        </AppText>
        <AppText
          variant={varianceDays === null ? 'micro' : 'microStrong'}
          color={variance.color}
          numberOfLines={1}
          adjustsFontSizeToFit
          isCompact
        >
          {variance.text}
        </AppText>
      </Pressable>
    </View>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    strip: {
      flexDirection: 'row',
      paddingLeft: spacing.md,
      borderTopWidth: StyleSheet.hairlineWidth,
      borderColor: colors.separator,
    },
    target: { height: sizes.touchTarget + 2, justifyContent: 'center' },
    track: {
      height: TRACK_HEIGHT,
      padding: TRACK_PADDING,
      borderRadius: radii.sm,
      backgroundColor: colors.surfaceMuted,
      pointerEvents: 'none',
    },
    statusLine: { position: 'absolute', top: 0, bottom: 0, width: 1.5, backgroundColor: colors.accent },
    frame: {
      position: 'absolute',
      top: 0,
      bottom: 0,
      left: 0,
      borderRadius: 6,
      borderWidth: 1.5,
      borderColor: colors.text,
    },
    finish: { flex: 1, alignItems: 'flex-end', justifyContent: 'center', paddingRight: spacing.md },
    pressed: { opacity: 0.6 },
  }),
);
