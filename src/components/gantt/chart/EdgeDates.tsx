import { memo, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { getTaskSpan } from '@/lib/gantt/bar-spans';
import { abbreviateYears } from '@/lib/gantt/row-text';
import type { DaySpan } from '@/lib/gantt/time-scale';
import { getSchedule } from '@/lib/schedule/calculate-schedule';
import { useDisplayFormat } from '@/state/hooks';
import { sizes, spacing, typography } from '@/theme';

import { AppText } from '../../common/AppText';
import { useColors } from '../../common/theme-context';
import { useChart, useChartGeometry } from './chart-context';

/** A bar that shows fewer points than this counts as out of view. */
const MIN_VISIBLE_WIDTH = 3;

interface EdgeDateProps extends DaySpan {
  testID: string;
  text: string;
  side: 'left' | 'right';
  rowIndex: number;
  isHighlighted: boolean;
  onPress(span: DaySpan): void;
}

const EdgeDate = memo(function EdgeDate(props: EdgeDateProps): ReactNode {
  const { testID, text, side, rowIndex, isHighlighted, startDay, endDay, onPress } = props;
  const colors = useColors();
  const { rowHeight, centerY, fontScale } = useChart().panes;
  const paddingTop = centerY - (typography.micro.lineHeight * fontScale) / 2;
  return (
    <Pressable
      testID={testID}
      accessible={false}
      tabIndex={-1}
      onPress={() => onPress({ startDay, endDay })}
      style={({ pressed }) => [
        styles.target,
        styles[side],
        { top: rowIndex * rowHeight, height: rowHeight, paddingTop },
        pressed && styles.pressed,
      ]}
    >
      <AppText
        variant="micro"
        color="textSecondary"
        numberOfLines={1}
        style={[styles.text, { backgroundColor: isHighlighted ? colors.accentTint : colors.surface }]}
      >
        {text}
      </AppText>
    </Pressable>
  );
});

interface EdgeDatesProps {
  rowIndexes: readonly number[];
  highlightedRowIndexes: readonly number[];
  /** The debounced day at the chart's left edge. */
  scrollDay: number;
  isMoving: boolean;
  onPress(span: DaySpan): void;
}

/**
 * The date of each bar that is out of view, at the edge nearest to it. They are hidden while the chart moves.
 * Screen readers skip them, because a row reads its dates and selecting it shows its bar.
 */
export function EdgeDates({
  rowIndexes,
  highlightedRowIndexes,
  scrollDay,
  isMoving,
  onPress,
}: EdgeDatesProps): ReactNode {
  const format = useDisplayFormat();
  const { project, rows } = useChartGeometry();
  const { panes, timeWindow } = useChart();
  const { dayWidth } = timeWindow;
  const schedule = getSchedule(project);

  function renderDate(rowIndex: number): ReactNode {
    const row = rows[rowIndex];
    if (row.kind === 'group') return null;
    const { node } = row;
    const span = getTaskSpan(schedule, node.index);
    const isBefore = span.endDay < scrollDay;
    const isAfter = (span.startDay - scrollDay) * dayWidth > panes.chartWidth - MIN_VISIBLE_WIDTH;
    if (!isBefore && !isAfter) return null;
    const date = abbreviateYears(format.formatShortDay(isBefore ? node.finishDay : node.startDay));
    return (
      <EdgeDate
        key={row.key}
        testID={`edge-date-${node.task.name}`}
        text={isBefore ? `‹ ${date}` : `${date} ›`}
        side={isBefore ? 'left' : 'right'}
        rowIndex={rowIndex}
        isHighlighted={highlightedRowIndexes.includes(rowIndex)}
        onPress={onPress}
        {...span}
      />
    );
  }

  return (
    <View aria-hidden style={[styles.layer, { left: panes.listWidth }, isMoving && styles.hidden]}>
      {rowIndexes.map(renderDate)}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', top: 0, bottom: 0, right: 0, pointerEvents: 'box-none' },
  hidden: { opacity: 0, pointerEvents: 'none' },
  target: { position: 'absolute', minWidth: sizes.touchTarget, paddingHorizontal: spacing.xs },
  left: { left: 0, alignItems: 'flex-start' },
  right: { right: 0, alignItems: 'flex-end' },
  text: { paddingHorizontal: spacing.xs },
  pressed: { opacity: 0.5 },
});
