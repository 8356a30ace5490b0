import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { toEpochDay, type EpochDay } from '@/lib/calendar/epoch-day';
import { getDayOfMonth } from '@/lib/text/display-format';
import { useDisplayFormat, useToday } from '@/state/hooks';
import { spacing } from '@/theme';

import { AppText } from '../common/AppText';
import { createThemedStyles } from '../common/theme-context';

const MIN_LETTER_WIDTH = 12;
const MIN_DATE_WIDTH = 40;

/** The weeks and days over the rows' cells. Each row's label includes its dates, so a screen reader skips this. */
export function DayHeader({ days, cellWidth }: { days: readonly EpochDay[]; cellWidth: number }): ReactNode {
  const styles = useStyles();
  const format = useDisplayFormat();
  const today = toEpochDay(useToday());
  const getDayLabel = (day: EpochDay): string =>
    cellWidth >= MIN_DATE_WIDTH
      ? `${format.formatNarrowWeekday(day)} ${getDayOfMonth(day)}`
      : format.formatNarrowWeekday(day);

  return (
    <View aria-hidden style={styles.header}>
      <View style={styles.row}>
        {days
          .filter((_day, index) => index % 7 === 0)
          .map((day) => (
            <AppText key={day} variant="microStrong" numberOfLines={1} isCompact style={{ width: 7 * cellWidth }}>
              {format.formatDayRangeWithoutYear(day, day)}
            </AppText>
          ))}
      </View>
      {cellWidth >= MIN_LETTER_WIDTH && (
        <View style={styles.row}>
          {days.map((day) => (
            <AppText
              key={day}
              variant={day === today ? 'microStrong' : 'micro'}
              color={day === today ? 'accent' : 'textSecondary'}
              numberOfLines={1}
              ellipsizeMode="clip"
              isCompact
              style={[styles.day, { width: cellWidth }]}
            >
              {getDayLabel(day)}
            </AppText>
          ))}
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    header: {
      gap: spacing.xs,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.sm,
      backgroundColor: colors.surface,
    },
    row: { flexDirection: 'row' },
    day: { textAlign: 'center' },
  }),
);
