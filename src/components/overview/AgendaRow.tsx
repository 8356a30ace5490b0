import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { describeDaysAhead, describeLateness, describeTiming, describeWorkers } from '@/lib/analysis/agenda-text';
import { describeEntry, listTaskEntries } from '@/lib/analysis/delay-log';
import { toEpochDay } from '@/lib/calendar/epoch-day';
import type { Task } from '@/lib/model/types';
import { getReferenceDate } from '@/lib/schedule/reference-date';
import type { ScheduledTask } from '@/lib/schedule/types';
import { getDistinctName } from '@/lib/text/distinct-name';
import { formatDays } from '@/lib/text/quantities';
import { useDisplayFormat, useToday } from '@/state/hooks';
import { useProject } from '@/state/project-context';
import { sizes, spacing } from '@/theme';

import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { MilestoneIcon } from '../common/Icon';
import { ListRow } from '../common/ListRow';
import { SectionHeader } from '../common/SectionHeader';
import { openProjectScreen } from '../navigation/routes';
import type { AgendaItem } from './agenda-items';
import { DoneCheck } from './DoneCheck';
import { OverviewLinks } from './OverviewLinks';
import { RescheduleNotice } from './RescheduleNotice';

interface AgendaRowProps {
  item: AgendaItem;
  onToggleDone(task: Task): void;
  onExpandLate(): void;
}

function joinParts(parts: (string | false)[], separator: string): string {
  return parts.filter(Boolean).join(separator);
}

export function AgendaRow({ item, onToggleDone, onExpandLate }: AgendaRowProps): ReactNode {
  const project = useProject();
  const format = useDisplayFormat();
  const referenceDay = toEpochDay(getReferenceDate(project, useToday()));
  const openProgress = ({ task }: ScheduledTask): void => openProjectScreen(project.id, `progress/${task.id}`);

  switch (item.kind) {
    case 'heading':
      return <SectionHeader title={item.title} detail={item.detail} />;
    case 'placeholder':
      return (
        <AppText color="textSecondary" style={styles.placeholder}>
          {item.text}
        </AppText>
      );
    case 'reschedule':
      return <RescheduleNotice />;
    case 'links':
      return <OverviewLinks resourceId={item.resourceId} />;
    case 'show-all-late':
      return <ListRow title={item.title} titleColor="accent" icon="chevron-down" onPress={onExpandLate} />;
    case 'task': {
      const { task, isCritical, percentComplete } = item.node;
      const name = getDistinctName(project, item.node.index);
      const isDone = percentComplete === 100;
      const subtitle = joinParts(
        [describeWorkers(project, task.id), describeTiming(item.node, referenceDay, format)],
        ' · ',
      );
      return (
        <ListRow
          title={name}
          titleColor={isDone ? 'textSecondary' : 'text'}
          subtitle={subtitle}
          leadingControl={<DoneCheck taskName={name} isDone={isDone} onPress={() => onToggleDone(task)} />}
          accessory={
            <View style={styles.figures}>
              <AppText
                variant="captionStrong"
                color="textSecondary"
                hasTabularDigits
                isCompact
              >{`${percentComplete}%`}</AppText>
              {isCritical && (
                <AppText variant="caption" color="red" isCompact>
                  Critical
                </AppText>
              )}
            </View>
          }
          accessibilityLabel={joinParts([name, subtitle, `${percentComplete}%`, isCritical && 'critical'], ', ')}
          onPress={() => openProgress(item.node)}
        />
      );
    }
    case 'late': {
      const { node, delayDays } = item.lateTask;
      const name = getDistinctName(project, node.index);
      const explanation = listTaskEntries(project, node.task.id).map(describeEntry).find(Boolean) ?? '';
      const subtitle = joinParts([describeLateness(item.lateTask, format), explanation], ' · ');
      const delayText = delayDays > 0 ? `+${formatDays(delayDays)}` : 'Late';
      return (
        <ListRow
          title={name}
          subtitle={subtitle}
          leadingControl={<DoneCheck taskName={name} isDone={false} onPress={() => onToggleDone(node.task)} />}
          accessory={<Badge label={delayText} tone="red" />}
          accessibilityLabel={[name, subtitle, delayText].join(', ')}
          onPress={() => openProgress(node)}
        />
      );
    }
    case 'milestone': {
      const { index, finishDay, isCritical } = item.node;
      const name = getDistinctName(project, index);
      const subtitle = format.formatDay(finishDay);
      const distanceText = describeDaysAhead(finishDay - referenceDay);
      return (
        <ListRow
          title={name}
          subtitle={subtitle}
          leadingControl={
            <View style={styles.icon}>
              <MilestoneIcon color={isCritical ? 'criticalDone' : 'text'} />
            </View>
          }
          accessory={
            <AppText variant="caption" color="textSecondary" isCompact>
              {distanceText}
            </AppText>
          }
          accessibilityLabel={joinParts([name, subtitle, distanceText, isCritical && 'critical'], ', ')}
          onPress={() => openProgress(item.node)}
        />
      );
    }
  }
}

const styles = StyleSheet.create({
  placeholder: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
  // As wide as the check control, so that every name starts at the same x.
  icon: { width: sizes.touchTarget, alignItems: 'center' },
  figures: { alignItems: 'flex-end' },
});
