import { FlashList } from '@shopify/flash-list';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { filterAgenda, getAgenda } from '@/lib/analysis/agenda';
import { toEpochDay } from '@/lib/calendar/epoch-day';
import { findResource } from '@/lib/model/assignment-index';
import { useDisplayFormat, useToday } from '@/state/hooks';
import { useProject } from '@/state/project-context';
import { spacing } from '@/theme';

import { SectionHeader } from '../common/SectionHeader';
import { buildAgendaItems } from './agenda-items';
import { AgendaRow } from './AgendaRow';
import { PinnedNotice } from './PinnedNotice';
import { ResourceFilter } from './ResourceFilter';
import { StatusDateNotice } from './StatusDateNotice';
import { StatusDateTitle } from './StatusDateTitle';
import { SummaryCard } from './SummaryCard';
import { useToggleDone } from './use-toggle-done';

/** The body of the Overview: the project's figures, then today's tasks, late tasks and milestones. */
export function AgendaList(): ReactNode {
  const project = useProject();
  const today = useToday();
  const format = useDisplayFormat();
  const toggleDone = useToggleDone(project.id);
  const [resourceId, setResourceId] = useState<string | null>(null);
  const [isLateExpanded, setIsLateExpanded] = useState(false);
  const resource = resourceId === null ? undefined : findResource(project, resourceId);

  const agenda = useMemo(() => {
    const wholeAgenda = getAgenda(project, today);
    return resource === undefined ? wholeAgenda : filterAgenda(project, wholeAgenda, resource.id);
  }, [project, today, resource]);
  // Without a status date, overdue work stays in the past and the project finish ignores it.
  const todayDay = toEpochDay(today);
  const canReschedule = project.statusDate === null && agenda.lateTasks.some(({ node }) => node.finishDay < todayDay);
  const items = useMemo(
    () => buildAgendaItems(agenda, { resourceName: resource?.name, canReschedule, isLateExpanded, format }),
    [agenda, resource, canReschedule, isLateExpanded, format],
  );

  return (
    <FlashList
      data={items}
      keyExtractor={({ key }) => key}
      getItemType={({ kind }) => kind}
      renderItem={({ item }) => (
        <AgendaRow item={item} onToggleDone={toggleDone} onExpandLate={() => setIsLateExpanded(true)} />
      )}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <>
          <StatusDateTitle />
          <StatusDateNotice />
          <SummaryCard />
          <PinnedNotice />
          <View style={styles.todayHeading}>
            <SectionHeader title="Today" detail={format.formatNumber(agenda.activeNodes.length)} />
            {project.resources.length > 0 && (
              <View style={styles.filter}>
                <ResourceFilter resources={project.resources} selectedResource={resource} onSelect={setResourceId} />
              </View>
            )}
          </View>
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.xl },
  todayHeading: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingRight: spacing.lg,
  },
  filter: { flexShrink: 1, flexDirection: 'row', paddingTop: spacing.md },
});
