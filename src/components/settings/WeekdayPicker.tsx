import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { describeWorkingDays, getSampleDay, listWeekdays } from '@/lib/settings/working-week';
import { useDisplayFormat, useSettings } from '@/state/hooks';
import { radii, sizes, spacing } from '@/theme';

import { AppText } from '../common/AppText';
import { FieldError } from '../common/FieldError';
import { Icon } from '../common/Icon';
import { createThemedStyles } from '../common/theme-context';

interface WeekdayPickerProps {
  workingDays: number[];
  error?: string;
  onChange(workingDays: number[]): void;
}

/** The "Working days" row, with a toggle for each weekday. */
export function WeekdayPicker({ workingDays, error, onChange }: WeekdayPickerProps): ReactNode {
  const styles = useStyles();
  const format = useDisplayFormat();
  const { weekStart } = useSettings();

  function renderToggle(weekday: number): ReactNode {
    const isWorking = workingDays.includes(weekday);
    const otherDays = workingDays.filter((other) => other !== weekday);
    return (
      <Pressable
        key={weekday}
        role="checkbox"
        aria-label={format.formatLongWeekday(getSampleDay(weekday))}
        aria-checked={isWorking}
        onPress={() => onChange(isWorking ? otherDays : [...otherDays, weekday].sort())}
        style={({ pressed }) => [styles.toggle, pressed && styles.pressed]}
      >
        <View style={[styles.circle, isWorking && styles.selected]}>
          <AppText variant="captionStrong" color={isWorking ? 'onAccent' : 'textSecondary'} isCompact>
            {format.formatNarrowWeekday(getSampleDay(weekday))}
          </AppText>
        </View>
      </Pressable>
    );
  }

  return (
    <View>
      <View accessible style={styles.heading}>
        <Icon name="calendar-outline" size={21} color="textSecondary" />
        <AppText variant="label" style={styles.title}>
          Working days
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {describeWorkingDays(workingDays, format)}
        </AppText>
      </View>
      <View style={styles.toggles}>{listWeekdays(weekStart).map(renderToggle)}</View>
      <FieldError message={error} style={styles.error} />
      <View style={styles.separator} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    heading: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      columnGap: spacing.md,
      padding: spacing.lg,
      paddingBottom: spacing.sm,
    },
    title: { flexGrow: 1 },
    toggles: { flexDirection: 'row', paddingHorizontal: 6, paddingBottom: spacing.md },
    toggle: { flex: 1, height: sizes.touchTarget, alignItems: 'center', justifyContent: 'center' },
    circle: {
      width: 38,
      height: 38,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.full,
      borderWidth: 1,
      borderColor: colors.separator,
    },
    selected: { backgroundColor: colors.accent, borderColor: colors.accent },
    pressed: { opacity: 0.6 },
    error: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
    separator: { height: StyleSheet.hairlineWidth, marginLeft: spacing.lg, backgroundColor: colors.separator },
  }),
);
