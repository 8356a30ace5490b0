import { useState, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { toIsoDate, type EpochDay } from '@/lib/calendar/epoch-day';
import type { IsoDate } from '@/lib/model/types';
import { useDisplayFormat } from '@/state/hooks';
import { radii, sizes, spacing } from '@/theme';

import { AppText } from '../common/AppText';
import { DatePicker } from '../common/DatePicker';
import { Icon } from '../common/Icon';
import { createThemedStyles } from '../common/theme-context';

interface DateCellProps {
  title: string;
  day: EpochDay;
  timeText?: string;
  /** Absent for a date that other tasks set. */
  onChange?(date: IsoDate): void;
}

/** A start or finish, which opens the date picker. */
export function DateCell({ title, day, timeText, onChange }: DateCellProps): ReactNode {
  const styles = useStyles();
  const { formatDay } = useDisplayFormat();
  const [isPicking, setIsPicking] = useState(false);
  const date = toIsoDate(day);
  return (
    <>
      <Pressable
        role="button"
        aria-label={[title, formatDay(day), timeText].filter(Boolean).join(', ')}
        disabled={onChange === undefined}
        onPress={() => setIsPicking(true)}
        style={({ pressed }) => [styles.cell, pressed && styles.pressed]}
      >
        <View style={styles.heading}>
          <AppText variant="caption" color="textSecondary" style={styles.title}>
            {timeText === undefined ? title : `${title} · ${timeText}`}
          </AppText>
          {onChange !== undefined && <Icon name="chevron-down" size={14} color="accent" />}
        </View>
        <AppText variant="bodyStrong" color={onChange === undefined ? 'text' : 'accent'}>
          {formatDay(day)}
        </AppText>
      </Pressable>
      {isPicking && (
        <DatePicker
          title={title}
          value={date}
          onSelect={(pickedDate) => pickedDate !== date && onChange?.(pickedDate)}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    cell: {
      flex: 1,
      minHeight: sizes.touchTarget,
      paddingHorizontal: 10,
      paddingVertical: spacing.sm,
      borderRadius: radii.sm,
      backgroundColor: colors.surface,
    },
    heading: { flexDirection: 'row', alignItems: 'center' },
    title: { flex: 1 },
    pressed: { opacity: 0.6 },
  }),
);
