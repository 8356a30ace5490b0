import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import type { Simulation } from '@/lib/forecast/simulate-finish';
import { formatProbability, listCriticalShares } from '@/lib/forecast/simulation-summary';
import { getTaskIndex } from '@/lib/model/outline';
import type { Task } from '@/lib/model/types';
import { getDistinctName } from '@/lib/text/distinct-name';
import { formatLength } from '@/lib/text/format-duration';
import { useProject } from '@/state/project-context';
import { sizes, spacing } from '@/theme';

import { AppText } from '../common/AppText';
import { PagedRows } from '../common/PagedRows';
import { ProgressBar } from '../common/ProgressBar';
import { SectionHeader } from '../common/SectionHeader';
import { createThemedStyles } from '../common/theme-context';
import { openProjectScreen } from '../navigation/routes';

function CriticalShareRow({ task, share }: { task: Task; share: number }): ReactNode {
  const styles = useStyles();
  const project = useProject();
  const { id, durationRange } = task;
  const name = getDistinctName(project, getTaskIndex(project, id));
  const shareText = `critical in ${formatProbability(share)} of runs`;
  return (
    <Pressable
      role="button"
      aria-label={`${name}, ${shareText}`}
      accessibilityHint="Opens the task, where it can have its own best and worst case"
      onPress={() => openProjectScreen(project.id, `task/${id}`)}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      <View style={styles.texts}>
        <AppText variant="label" numberOfLines={2} style={styles.name}>
          {name}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {shareText}
        </AppText>
      </View>
      {durationRange !== null && (
        <AppText variant="caption" color="textSecondary">
          {`Its own range: ${formatLength(project, durationRange.bestDays, task.isElapsed)} to ${formatLength(project, durationRange.worstDays, task.isElapsed)}`}
        </AppText>
      )}
      <ProgressBar label={shareText} percent={100 * share} />
    </Pressable>
  );
}

export function CriticalShareList({ simulation }: { simulation: Simulation }): ReactNode {
  const { tasks } = useProject();
  const shares = listCriticalShares(simulation, tasks);
  if (shares.length === 0) return null;
  return (
    <>
      <SectionHeader title="What decides the finish" />
      <PagedRows
        items={shares}
        initialRowCount={5}
        renderRow={({ task, share }) => <CriticalShareRow key={task.id} task={task} share={share} />}
      />
    </>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    row: { minHeight: sizes.row, gap: spacing.xs, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
    pressed: { backgroundColor: colors.pressed },
    texts: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.sm },
    name: { flexGrow: 1, flexShrink: 1, flexBasis: 140 },
  }),
);
