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
import { ColumnTrack } from './ColumnTrack';
import { COLUMN_WIDTH, DATE_HEADER_HEIGHT, type Column } from './grid-layout';
import type { LoadColumns } from './use-load-columns';

interface LoadDateHeaderProps {
  loadColumns: LoadColumns;
  trackWidth: number;
  referenceDay: EpochDay;
}

/** Names the month of the first visible column, and opens a picker to go to any date. */
function MonthButton({ loadColumns }: Pick<LoadDateHeaderProps, 'loadColumns'>): ReactNode {
  const { scrollColumn, initialColumn, getColumnDay, revealDay } = loadColumns;
  const { formatShortMonth } = useDisplayFormat();
  const [column, setColumn] = useState(initialColumn);
  const [isPicking, setIsPicking] = useState(false);
  useAnimatedReaction(
    () => Math.round(scrollColumn.get()),
    (nextColumn, previousColumn) => {
      if (nextColumn !== previousColumn) scheduleOnRN(setColumn, nextColumn);
    },
  );

  const day = getColumnDay(column);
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
  const { formatNarrowWeekday, formatShortMonth } = useDisplayFormat();

  function renderDate({ day }: Column, index: number): ReactNode {
    const dayOfMonth = getDayOfMonth(day);
    const isMonthStart = index > 0 && dayOfMonth < getDayOfMonth(columns[index - 1].day);
    const isReferenceDay = day === referenceDay;
    return (
      <AppText
        key={day}
        variant={isReferenceDay || isMonthStart ? 'captionStrong' : 'caption'}
        color={isReferenceDay ? 'accent' : 'textSecondary'}
        numberOfLines={1}
        adjustsFontSizeToFit
        isCompact
        style={styles.date}
      >
        {`${isMonthStart ? formatShortMonth(day) : formatNarrowWeekday(day)} ${dayOfMonth}`}
      </AppText>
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
  date: { width: COLUMN_WIDTH, textAlign: 'center' },
  pressed: { opacity: 0.6 },
});
