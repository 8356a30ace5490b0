import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { describeLookAhead } from '@/lib/reports/look-ahead/describe-look-ahead';
import { WEEK_COUNTS, type LookAhead } from '@/lib/reports/look-ahead/look-ahead';
import { formatCount } from '@/lib/text/quantities';
import { useDisplayFormat } from '@/state/hooks';
import { sizes, spacing } from '@/theme';

import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Segments } from '../common/Segments';

const WEEK_OPTIONS = WEEK_COUNTS.map((weekCount) => ({ value: weekCount, label: formatCount(weekCount, 'week') }));

interface LookAheadHeadingProps {
  lookAhead: LookAhead;
  weekCount: number;
  onChangeWeekCount(weekCount: number): void;
  onPressScope(): void;
}

export function LookAheadHeading({
  lookAhead,
  weekCount,
  onChangeWeekCount,
  onPressScope,
}: LookAheadHeadingProps): ReactNode {
  const format = useDisplayFormat();
  return (
    <View style={styles.heading}>
      <Pressable
        role="button"
        aria-label={`Look ahead for ${lookAhead.name}`}
        accessibilityHint="Chooses a resource or the value of a field"
        onPress={onPressScope}
        style={({ pressed }) => [styles.scope, pressed && styles.pressed]}
      >
        <AppText variant="title" numberOfLines={2} isCompact style={styles.name}>
          {lookAhead.name}
        </AppText>
        <Icon name="chevron-down" size={20} color="textSecondary" />
      </Pressable>
      <AppText variant="caption" color="textSecondary">
        {describeLookAhead(lookAhead, format)}
      </AppText>
      <Segments<number>
        label="Weeks"
        options={WEEK_OPTIONS}
        value={weekCount}
        onChange={onChangeWeekCount}
        style={styles.weeks}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
  scope: { minHeight: sizes.touchTarget, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  name: { flexShrink: 1 },
  pressed: { opacity: 0.6 },
  weeks: { marginTop: spacing.md },
});
