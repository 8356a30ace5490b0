import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getHealthLabel } from '@/lib/analysis/health';
import { describeSummary } from '@/lib/project-list/project-summary';
import { formatDays } from '@/lib/text/quantities';
import { useDisplayFormat } from '@/state/hooks';
import { getEntryName, type ProjectEntry } from '@/state/project-list-store';
import { radii, spacing } from '@/theme';

import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { Icon } from '../common/Icon';
import { ProgressBar } from '../common/ProgressBar';
import { createThemedStyles } from '../common/theme-context';
import { openProjectScreen } from '../navigation/routes';
import { HealthBadge } from '../overview/HealthBadge';
import { useHasSaveFailed } from '../storage/use-save-failures';
import { EntryCard } from './EntryCard';
import { PlanThumbnail, THUMBNAIL_SIZE } from './PlanThumbnail';

const UNSAVED_LABEL = 'Not saved';

interface ProjectCardProps {
  entry: ProjectEntry;
  onOpenMenu(projectId: string): void;
}

export function ProjectCard({ entry, onOpenMenu }: ProjectCardProps): ReactNode {
  const styles = useStyles();
  const format = useDisplayFormat();
  const hasSaveFailed = useHasSaveFailed(entry.id);
  const openMenu = (): void => onOpenMenu(entry.id);
  const cardProps = {
    title: getEntryName(entry),
    onPress: () => openProjectScreen(entry.id, 'overview'),
    onOpenMenu: openMenu,
  };

  if (entry.kind === 'loading') {
    return <EntryCard {...cardProps} caption="Reading the plan…" thumbnail={<PlanThumbnail bars={[]} />} />;
  }
  if (entry.kind === 'unreadable') {
    const thumbnail = (
      <View style={styles.warning}>
        <Icon name="alert-circle-outline" size={26} color="red" />
      </View>
    );
    return (
      <EntryCard {...cardProps} caption={`Can’t be opened. ${entry.reason}`} thumbnail={thumbnail} onPress={openMenu} />
    );
  }

  const { percentComplete, health, lateDays, nextMilestone, thumbnailBars } = entry.summary;
  const isFinished = percentComplete === 100;
  const lateText = lateDays > 0 ? `${formatDays(lateDays)} late` : null;
  const accessibilityDetails = [
    `${percentComplete}% complete`,
    hasSaveFailed ? UNSAVED_LABEL : getHealthLabel(health, isFinished),
    lateText,
    nextMilestone && `next milestone ${nextMilestone.name}, ${format.formatShortDay(nextMilestone.day)}`,
  ];
  return (
    <EntryCard
      {...cardProps}
      caption={describeSummary(entry.summary, format)}
      thumbnail={<PlanThumbnail bars={thumbnailBars} />}
      accessibilityDetail={accessibilityDetails.filter(Boolean).join(', ')}
    >
      <View style={styles.status}>
        <View style={styles.progress}>
          <ProgressBar label="Complete" percent={percentComplete} />
        </View>
        <AppText variant="captionStrong" color="textSecondary" hasTabularDigits isCompact style={styles.percent}>
          {`${percentComplete}%`}
        </AppText>
        <View style={styles.health}>
          {hasSaveFailed ? (
            <Badge label={UNSAVED_LABEL} tone="red" icon="warning" />
          ) : (
            <HealthBadge level={health} isFinished={isFinished} />
          )}
        </View>
      </View>
      {(nextMilestone !== null || lateText !== null) && (
        <View style={styles.outlook}>
          {nextMilestone !== null && (
            <View style={styles.milestone}>
              <View style={styles.diamond} />
              <AppText variant="caption" numberOfLines={1} isCompact style={styles.milestoneName}>
                {nextMilestone.name}
              </AppText>
              <AppText variant="caption" color="textSecondary" isCompact style={styles.milestoneDay}>
                {format.formatShortDay(nextMilestone.day)}
              </AppText>
            </View>
          )}
          {lateText !== null && (
            <AppText variant="captionStrong" color={health === 'red' ? 'red' : 'amber'} isCompact>
              {lateText}
            </AppText>
          )}
        </View>
      )}
    </EntryCard>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    status: { flexDirection: 'row', alignItems: 'center' },
    progress: { flex: 1, marginRight: spacing.md },
    // The minimum widths give the bars of all cards one length.
    percent: { minWidth: 40 },
    health: { minWidth: 100, alignItems: 'flex-end' },
    outlook: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end', gap: spacing.md },
    milestone: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
    milestoneName: { flexShrink: 1 },
    milestoneDay: { flexShrink: 0 },
    diamond: { width: 8, height: 8, marginLeft: 2, backgroundColor: colors.text, transform: [{ rotate: '45deg' }] },
    warning: {
      ...THUMBNAIL_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.sm,
      backgroundColor: colors.redTint,
    },
  }),
);
