import { memo, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue } from 'react-native-reanimated';

import type { EpochDay } from '@/lib/calendar/epoch-day';
import { avoidMarker, getHeaderTicks } from '@/lib/gantt/header-ticks';
import { estimateTextWidth } from '@/lib/gantt/text-width';
import { getX } from '@/lib/gantt/time-scale';
import { getDayOfMonth } from '@/lib/text/display-format';
import { useDisplayFormat, useSettings } from '@/state/hooks';
import { MAX_COMPACT_FONT_SCALE, radii, typography } from '@/theme';

import { AppText } from '../../common/AppText';
import { createThemedStyles } from '../../common/theme-context';
import { useChart } from './chart-context';
import { MajorTickLabel, MinorTickLabel } from './TickLabel';
import { TimeLayer } from './TimeLayer';

const PILL_PADDING = 10;
/** Keeps the pill from overlapping the divider's grip. */
const PILL_MARGIN = 4;

interface TimelineHeaderProps {
  referenceDay: EpochDay;
  statusLineDay: number;
  hasStatusDate: boolean;
  onScrollByPage(direction: 1 | -1): void;
}

/** The dates over the chart, with the label of the status line. */
export const TimelineHeader = memo(function TimelineHeader(props: TimelineHeaderProps): ReactNode {
  const { referenceDay, statusLineDay, hasStatusDate, onScrollByPage } = props;
  const styles = useStyles();
  const format = useDisplayFormat();
  const { weekStart } = useSettings();
  const { timeWindow, scrollDay } = useChart();
  const fontSize = typography.micro.fontSize * Math.min(useWindowDimensions().fontScale, MAX_COMPACT_FONT_SCALE);
  const ticks = getHeaderTicks(timeWindow, { weekStart, format, fontSize });

  // Where each day has a column, the pill replaces that day's label. Otherwise it is the head of the status line.
  const pillDay = ticks.isMinorCentered ? referenceDay + 0.5 : statusLineDay;
  const pillText = hasStatusDate || ticks.isMinorCentered ? `${getDayOfMonth(referenceDay)}` : 'Today';
  const pillWidth = estimateTextWidth(pillText.padEnd(2, '0'), fontSize) + PILL_PADDING;
  const pillLeft = getX(timeWindow, pillDay) - pillWidth / 2;
  const minorTicks = avoidMarker(ticks, { left: pillLeft, right: pillLeft + pillWidth }, timeWindow.dayWidth);

  // At the left edge the pill stays whole, and leaves with its line.
  const { dayWidth } = timeWindow;
  const pillShift = useDerivedValue(() => {
    const centerX = (pillDay - scrollDay.get()) * dayWidth;
    return centerX < 0 ? null : Math.max(0, pillWidth / 2 + PILL_MARGIN - centerX);
  });
  const pillStyle = useAnimatedStyle(() => ({
    opacity: pillShift.get() === null ? 0 : 1,
    transform: [{ translateX: pillShift.get() ?? 0 }],
  }));

  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={`Timeline, ${hasStatusDate ? 'status date' : 'today is'} ${format.formatLongDay(referenceDay)}`}
      accessibilityActions={[
        { name: 'increment', label: 'Show later dates' },
        { name: 'decrement', label: 'Show earlier dates' },
      ]}
      onAccessibilityAction={({ nativeEvent }) => onScrollByPage(nativeEvent.actionName === 'increment' ? 1 : -1)}
      style={styles.header}
    >
      <TimeLayer>
        {ticks.major.map((tick) => (
          <MajorTickLabel key={tick.startDay} {...tick} />
        ))}
        {minorTicks.map((tick) => (
          <MinorTickLabel key={tick.startDay} {...tick} isCentered={ticks.isMinorCentered} />
        ))}
        <Animated.View style={[styles.pillFrame, { left: pillLeft, width: pillWidth }, pillStyle]}>
          <View style={styles.pill}>
            <AppText variant="microStrong" color="onAccent" numberOfLines={1} isCompact>
              {pillText}
            </AppText>
          </View>
        </Animated.View>
      </TimeLayer>
    </View>
  );
});

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    header: { flex: 1 },
    pillFrame: { position: 'absolute', bottom: 2.5 },
    pill: { alignItems: 'center', paddingVertical: 1.5, borderRadius: radii.full, backgroundColor: colors.accent },
  }),
);
