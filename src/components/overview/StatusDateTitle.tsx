import { useState, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { toEpochDay } from '@/lib/calendar/epoch-day';
import { END_OF_DAY, START_OF_DAY } from '@/lib/model/calendars';
import { getReferenceDate } from '@/lib/schedule/reference-date';
import { describeStatusTime } from '@/lib/text/labels';
import { formatCount } from '@/lib/text/quantities';
import { useDisplayFormat, useToday } from '@/state/hooks';
import { useProject } from '@/state/project-context';
import { sizes, spacing } from '@/theme';

import { AppText } from '../common/AppText';
import { DatePicker } from '../common/DatePicker';
import { Icon } from '../common/Icon';
import { MenuSheet, type MenuItem } from '../common/MenuSheet';
import { useSetStatusDate } from './use-set-status-date';

/** An older status date is that of an archived or imported plan, whose age is not relevant. */
const MAX_SHOWN_AGE_DAYS = 90;

/** The reference date, which heads the lists and opens the status date menu. */
export function StatusDateTitle(): ReactNode {
  const project = useProject();
  const today = useToday();
  const { formatLongDay } = useDisplayFormat();
  const setStatusDate = useSetStatusDate();
  const [overlay, setOverlay] = useState<'menu' | 'picker' | null>(null);
  const { statusDate, statusTime } = project;
  const referenceDate = getReferenceDate(project, today);
  const title = formatLongDay(toEpochDay(referenceDate));

  const ageDays = toEpochDay(today) - toEpochDay(referenceDate);
  // The lists below call this date "Today", so the caption gives the difference when it is not.
  const statusText =
    ageDays > 0 && ageDays <= MAX_SHOWN_AGE_DAYS
      ? `${formatCount(ageDays, 'day')} ago`
      : describeStatusTime(statusTime);

  const menuItems: MenuItem[] = [
    {
      label: statusDate === null ? 'Set to today' : 'Move to today',
      icon: 'today-outline',
      isDisabled: statusDate === today,
      onPress: () => setStatusDate(today, START_OF_DAY),
    },
    { label: 'Choose a date', icon: 'calendar-outline', onPress: () => setOverlay('picker') },
  ];
  if (statusDate !== null) {
    menuItems.push(
      {
        label: 'Start of day',
        subtitle: 'This day’s work is still to do',
        icon: 'sunny-outline',
        isChecked: statusTime === START_OF_DAY,
        onPress: () => setStatusDate(statusDate, START_OF_DAY),
      },
      {
        label: 'End of day',
        subtitle: 'This day’s work should be done',
        icon: 'moon-outline',
        isChecked: statusTime === END_OF_DAY,
        onPress: () => setStatusDate(statusDate, END_OF_DAY),
      },
      { label: 'Clear status date', icon: 'close-circle-outline', onPress: () => setStatusDate(null) },
    );
  }

  return (
    <>
      <Pressable
        role="button"
        aria-label={`Change status date, ${statusDate === null ? 'not set' : title}`}
        onPress={() => setOverlay('menu')}
        style={({ pressed }) => [styles.texts, pressed && styles.pressed]}
      >
        <AppText variant="subheading" isCompact>
          {title}
        </AppText>
        <View style={styles.caption}>
          <AppText variant="caption" color="textSecondary" isCompact>
            {statusDate === null ? 'Today · no status date' : `Status date · ${statusText}`}
          </AppText>
          <Icon name="chevron-down" size={14} color="textSecondary" />
        </View>
      </Pressable>
      {overlay === 'menu' && (
        <MenuSheet
          title="Status date"
          subtitle="Progress is measured here, and unfinished work follows it"
          items={menuItems}
          onClose={() => setOverlay(null)}
        />
      )}
      {overlay === 'picker' && (
        <DatePicker
          title="Status date"
          value={referenceDate}
          onSelect={(date) => setStatusDate(date)}
          onClose={() => setOverlay(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  texts: { flexShrink: 1, minHeight: sizes.row, justifyContent: 'center' },
  caption: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  pressed: { opacity: 0.6 },
});
