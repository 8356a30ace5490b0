import Ionicons from '@expo/vector-icons/Ionicons';
import { useState } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';

import { fromDayjs, getWeekday, toDayjs, toEpochDay, toIsoDate } from '@/lib/calendar/epoch-day';
import type { DatePickerProps } from '@/services/types';

import { BrowserDialogFrame } from './BrowserDialogFrame';

const WEEKDAY_INITIALS = ['M', 'T', 'W', 'T', 'F', 'S', 'S'];
const CELL_COUNT = 42;

/** A month grid. Each day's label is its ISO date, so browser tests can tap one in any locale. */
export function BrowserDatePicker({ title, value, colors, onSelect, onDismiss }: DatePickerProps) {
  const [month, setMonth] = useState(() => toDayjs(toEpochDay(value)).startOf('month'));
  const firstDay = fromDayjs(month);
  const gridStartDay = firstDay - ((getWeekday(firstDay) + 6) % 7);

  const renderMonthButton = (label: string, icon: 'chevron-back' | 'chevron-forward', monthCount: number) => (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => setMonth(month.add(monthCount, 'month'))}
      style={styles.cell}
    >
      <Ionicons name={icon} size={20} color={colors.accent} />
    </Pressable>
  );

  function renderDay(day: number) {
    const dayOfMonth = day - firstDay + 1;
    if (dayOfMonth < 1 || dayOfMonth > month.daysInMonth()) return <View key={day} style={styles.cell} />;
    const date = toIsoDate(day);
    const isSelected = date === value;
    return (
      <Pressable key={day} role="button" aria-label={date} onPress={() => onSelect(date)} style={styles.cell}>
        <View style={[styles.dayCircle, isSelected && { backgroundColor: colors.accent }]}>
          <Text style={[styles.day, { color: isSelected ? colors.surface : colors.text }]}>{dayOfMonth}</Text>
        </View>
      </Pressable>
    );
  }

  const buttons = [{ label: 'Cancel', color: colors.accent, onPress: onDismiss }];
  return (
    <BrowserDialogFrame title={title} colors={colors} buttons={buttons} onDismiss={onDismiss}>
      <View style={styles.grid}>
        {renderMonthButton('Previous month', 'chevron-back', -1)}
        <Text style={[styles.month, { color: colors.text }]}>{month.format('MMMM YYYY')}</Text>
        {renderMonthButton('Next month', 'chevron-forward', 1)}
        {WEEKDAY_INITIALS.map((initial, index) => (
          <Text key={index} style={[styles.weekday, { color: colors.textSecondary }]}>
            {initial}
          </Text>
        ))}
        {Array.from({ length: CELL_COUNT }, (_, index) => renderDay(gridStartDay + index))}
      </View>
    </BrowserDialogFrame>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', padding: 10 },
  month: { width: '71.4%', fontSize: 16, fontWeight: '600', textAlign: 'center' },
  weekday: { width: '14.28%', paddingVertical: 4, fontSize: 13, textAlign: 'center' },
  cell: { width: '14.28%', height: 44, alignItems: 'center', justifyContent: 'center', outlineWidth: 0 },
  dayCircle: { width: 38, height: 38, borderRadius: 19, alignItems: 'center', justifyContent: 'center' },
  day: { fontSize: 16, fontVariant: ['tabular-nums'] },
});
