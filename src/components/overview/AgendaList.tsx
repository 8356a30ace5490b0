import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { filterAgenda, getAgenda, getPeriodLastDay, type AgendaPeriod } from '@/lib/analysis/agenda';
import { toEpochDay } from '@/lib/calendar/epoch-day';
import { findResource } from '@/lib/model/assignment-index';
import { getReferenceDate } from '@/lib/schedule/reference-date';
import { useDisplayFormat, useSettings, useToday } from '@/state/hooks';
import { useProject } from '@/state/project-context';
import { spacing } from '@/theme';

import { useHasMounted } from '../common/DeferredContent';
import { Segments } from '../common/Segments';
import { VirtualList } from '../common/VirtualList';
import { buildAgendaItems } from './agenda-items';
import { AgendaRow } from './AgendaRow';
import { FinishHeading } from './FinishHeading';
import { PinnedNotice } from './PinnedNotice';
import { ResourceFilter } from './ResourceFilter';
import { StatusDateNotice } from './StatusDateNotice';
import { StatusDateTitle } from './StatusDateTitle';
import { SummaryCard } from './SummaryCard';
import { useToggleDone } from './use-toggle-done';
import { WeeklyActions } from './WeeklyActions';

const PERIOD_OPTIONS: { value: AgendaPeriod; label: string }[] = [
  { value: 'today', label: 'Today' },
  { value: 'week', label: 'This week' },
  { value: 'three-weeks', label: '3 weeks' },
];

/** The body of the Overview: the project's figures, then the tasks of a period, late tasks and milestones. */
export function AgendaList(): ReactNode {
  const project = useProject();
  const today = useToday();
  const format = useDisplayFormat();
  const toggleDone = useToggleDone(project.id);
  // The list measures its first rows synchronously, which would lengthen the commit of the figures above them.
  const hasMounted = useHasMounted();
  const [resourceId, setResourceId] = useState<string | null>(null);
  const [isLateExpanded, setIsLateExpanded] = useState(false);
  const [period, setPeriod] = useState<AgendaPeriod>('today');
  const lastDay = getPeriodLastDay(period, toEpochDay(getReferenceDate(project, today)), useSettings().weekStart);
  const resource = resourceId === null ? undefined : findResource(project, resourceId);

  const agenda = useMemo(() => {
    const wholeAgenda = getAgenda(project, today);
    return resource === undefined ? wholeAgenda : filterAgenda(project, wholeAgenda, resource.id);
  }, [project, today, resource]);
  // Without a status date, overdue work stays in the past and the project finish ignores it.
  const todayDay = toEpochDay(today);
  const canReschedule = project.statusDate === null && agenda.lateTasks.some(({ node }) => node.finishDay < todayDay);
  const items = useMemo(
    () => buildAgendaItems(agenda, { resource, period, lastDay, canReschedule, isLateExpanded, format }),
    [agenda, resource, period, lastDay, canReschedule, isLateExpanded, format],
  );

  return (
    <VirtualList
      data={hasMounted ? items : []}
      keyExtractor={({ key }) => key}
      getItemType={({ kind }) => kind}
      renderItem={({ item }) => (
        <AgendaRow item={item} onToggleDone={toggleDone} onExpandLate={() => setIsLateExpanded(true)} />
      )}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <>
          <FinishHeading />
          <SummaryCard />
          <WeeklyActions />
          <StatusDateNotice />
          <PinnedNotice />
          <View style={styles.listHeading}>
            <StatusDateTitle />
            {project.resources.length > 0 && (
              <ResourceFilter resources={project.resources} selectedResource={resource} onSelect={setResourceId} />
            )}
          </View>
          <Segments
            label="Period"
            options={PERIOD_OPTIONS}
            value={period}
            onChange={setPeriod}
            style={styles.periods}
          />
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.xl },
  listHeading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  periods: { marginHorizontal: spacing.lg, marginVertical: spacing.xs },
});
