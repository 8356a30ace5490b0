import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { describeWorkers } from '@/lib/analysis/agenda-text';
import { getWbsCodes } from '@/lib/model/outline';
import type { ScheduledTask } from '@/lib/schedule/types';
import { useDisplayFormat } from '@/state/hooks';
import { useProject } from '@/state/project-context';
import { spacing } from '@/theme';

import { AppText } from '../common/AppText';

export function ProgressHeading({ node }: { node: ScheduledTask }): ReactNode {
  const project = useProject();
  const { formatDayRange } = useDisplayFormat();
  const { task, index, parent, startDay, finishDay } = node;
  const wbsCode = getWbsCodes(project.tasks)[index];
  return (
    <View style={styles.heading}>
      <AppText variant="caption" color="textSecondary" numberOfLines={1} ellipsizeMode="middle">
        {parent === null ? `Task ${wbsCode}` : `${parent.task.name} · ${wbsCode}`}
      </AppText>
      <AppText role="heading" variant="heading" numberOfLines={3} isCompact>
        {task.name}
      </AppText>
      <AppText variant="caption" color="textSecondary" numberOfLines={2}>
        {[formatDayRange(startDay, finishDay), describeWorkers(project, task.id)].filter(Boolean).join(' · ')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xl },
});
