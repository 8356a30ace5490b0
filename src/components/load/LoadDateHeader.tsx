import { useState, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { toEpochDay, toIsoDate, type EpochDay } from '@/lib/calendar/epoch-day';
import { getDayOfMonth } from '@/lib/text/display-format';
import { useDisplayFormat } from '@/state/hooks';
import { spacing } from '@/theme';

import { AppText } from '../common/AppText';
import { DatePicker } from '../common/DatePicker';
import { Icon } from '../common/Icon';
import { useColors } from '../common/theme-context';
import { ColumnTrack } from './ColumnTrack';
import { COLUMN_WIDTH, DATE_HEADER_HEIGHT, includesDay, type Column } from './grid-layout';
import type { LoadColumns } from './use-load-columns';

interface LoadDateHeaderProps {
  loadColumns: LoadColumns;
  trackWidth: number;
  referenceDay: EpochDay;
}

/** Names the month of the first visible column, and opens a picker to go to any date. */
function MonthButton({ loadColumns }: Pick<LoadDateHeaderProps, 'loadColumns'>): ReactNode {
  const { scrollColumn, initialColumn, getColumnRange, revealDay } = loadColumns;
  const { formatShortMonth } = useDisplayFormat();
  const [column, setColumn] = useState(initialColumn);
  const [isPicking, setIsPicking] = useState(false);
  useAnimatedReaction(
    () => Math.round(scrollColumn.get()),
    (nextColumn, previousColumn) => {
      if (nextColumn !== previousColumn) scheduleOnRN(setColumn, nextColumn);
    },
  );

  const day = getColumnRange(column).startDay;
  const monthText = `${formatShortMonth(day)} ${toIsoDate(day).slice(0, 4)}`;
  return (
    <>
      <Pressable
        role="button"
        aria-label={`${monthText}, go to date`}
        onPress={() => setIsPicking(true)}
        style={({ pressed }) => [styles.month, pressed && styles.pressed]}
      >
        <AppText variant="captionStrong" color="textSecondary" numberOfLines={1} isCompact>
          {monthText}
        </AppText>
        <Icon name="chevron-down" size={13} color="textSecondary" />
      </Pressable>
      {isPicking && (
        <DatePicker
          title="Go to date"
          value={toIsoDate(day)}
          onSelect={(date) => revealDay(toEpochDay(date))}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}

export function LoadDateHeader({ loadColumns, trackWidth, referenceDay }: LoadDateHeaderProps): ReactNode {
  const { columns, scrollColumn } = loadColumns;
  const colors = useColors();
  const { formatShortWeekday, formatShortMonth } = useDisplayFormat();

  function renderDate(column: Column, index: number): ReactNode {
    const { startDay, finishDay } = column;
    const dayOfMonth = getDayOfMonth(startDay);
    const isMonthStart = index > 0 && dayOfMonth < getDayOfMonth(columns[index - 1].startDay);
    const isCurrent = includesDay(column, referenceDay);
    const color = isCurrent ? 'accent' : 'textSecondary';
    return (
      <View key={startDay} accessible style={styles.date}>
        <AppText
          variant={isCurrent || isMonthStart ? 'microStrong' : 'micro'}
          color={color}
          numberOfLines={1}
          isCompact
        >
          {isMonthStart || finishDay > startDay ? formatShortMonth(startDay) : formatShortWeekday(startDay)}
        </AppText>
        <AppText variant="captionStrong" color={isCurrent ? 'accent' : 'text'} isCompact>
          {dayOfMonth}
        </AppText>
        {isCurrent && <View style={[styles.currentMark, { backgroundColor: colors.accent }]} />}
      </View>
    );
  }

  return (
    <View style={styles.header}>
      <MonthButton loadColumns={loadColumns} />
      <ColumnTrack columns={columns} scrollColumn={scrollColumn} width={trackWidth} renderCell={renderDate} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { height: DATE_HEADER_HEIGHT, flexDirection: 'row', paddingRight: spacing.sm },
  month: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 2, paddingLeft: spacing.lg },
  date: { width: COLUMN_WIDTH, alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center' },
  currentMark: { position: 'absolute', bottom: 2, width: 16, height: 2, borderRadius: 1 },
  pressed: { opacity: 0.6 },
});
