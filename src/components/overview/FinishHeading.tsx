import { useState, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { describeFinishVariance, getProjectFinishVarianceDays } from '@/lib/analysis/baseline-variance';
import { getHealth } from '@/lib/analysis/health';
import { toEpochDay } from '@/lib/calendar/epoch-day';
import { getSchedule } from '@/lib/schedule/calculate-schedule';
import { useDisplayFormat, useToday } from '@/state/hooks';
import { useProject } from '@/state/project-context';
import { spacing, type ColorName } from '@/theme';

import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { MenuSheet } from '../common/MenuSheet';
import { createScreenItems, FORECAST_SCREENS, type ScreenLink } from '../navigation/screen-links';
import { HealthBadge } from './HealthBadge';

const DESTINATIONS: ScreenLink[] = [
  ...FORECAST_SCREENS,
  { label: 'History', subtitle: 'How the finish has moved', icon: 'analytics-outline', path: 'history' },
  {
    label: 'Baseline',
    subtitle: 'The plan that it is measured against',
    icon: 'trending-up-outline',
    path: 'baseline',
  },
];

function getVarianceColor(varianceDays: number | null): ColorName {
  if (varianceDays === null) return 'textSecondary';
  return varianceDays > 0 ? 'amber' : 'green';
}

/** The project finish with its variance and health. It opens a menu of the screens that analyze it. */
export function FinishHeading(): ReactNode {
  const project = useProject();
  const { formatDay } = useDisplayFormat();
  const { level, isFinished } = getHealth(project, useToday());
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const varianceDays = getProjectFinishVarianceDays(project);
  const verb = isFinished ? 'Ended' : 'Finishes';
  const finishText = formatDay(getSchedule(project).finishDay);
  const varianceText = varianceDays === null ? 'No baseline' : describeFinishVariance(varianceDays);
  const dueText = project.finishBy === null ? '' : ` · due ${formatDay(toEpochDay(project.finishBy))}`;

  return (
    <View style={styles.heading}>
      <View style={styles.topRow}>
        <AppText variant="caption" color="textSecondary" aria-hidden>
          {verb}
        </AppText>
        <HealthBadge level={level} isFinished={isFinished} />
      </View>
      <Pressable
        role="button"
        aria-label={`${verb} ${finishText}, ${varianceText}${dueText}`}
        accessibilityHint="Offers ways to look into the finish"
        onPress={() => setIsMenuOpen(true)}
        style={({ pressed }) => pressed && styles.pressed}
      >
        <AppText variant="title" isCompact>
          {finishText}
        </AppText>
        <View style={styles.variance}>
          <AppText variant="caption" color="textSecondary" style={styles.varianceText}>
            <AppText variant="captionStrong" color={getVarianceColor(varianceDays)}>
              {varianceText}
            </AppText>
            {dueText}
          </AppText>
          <Icon name="chevron-down" size={14} color="textSecondary" />
        </View>
      </Pressable>
      {isMenuOpen && (
        <MenuSheet
          title={`${verb} ${finishText}`}
          subtitle={varianceText + dueText}
          items={createScreenItems(project.id, DESTINATIONS)}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: spacing.lg },
  topRow: { flexDirection: 'row', alignItems: 'flex-end', justifyContent: 'space-between' },
  variance: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  varianceText: { flexShrink: 1 },
  pressed: { opacity: 0.6 },
});
