import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { describeFinding } from '@/lib/analysis/quality/describe-finding';
import type { QualityResult } from '@/lib/analysis/quality/types';
import { getWbsCodes } from '@/lib/model/outline';
import type { ScheduledTask } from '@/lib/schedule/types';
import { useDisplayFormat } from '@/state/hooks';
import { useProject } from '@/state/project-context';
import { spacing } from '@/theme';

import { AppText } from '../common/AppText';
import { EmptyState } from '../common/EmptyState';
import { ListRow } from '../common/ListRow';
import { SectionHeader } from '../common/SectionHeader';
import { createThemedStyles } from '../common/theme-context';
import { VirtualList } from '../common/VirtualList';
import { openProjectScreen } from '../navigation/routes';
import { QualityCheckRow } from './QualityCheckRow';

type QualityItem = { key: string } & (
  | { kind: 'heading'; title: string; count: number }
  | { kind: 'check'; result: QualityResult }
  | { kind: 'task'; checkId: string; node: ScheduledTask }
);

const SECTIONS: { status: QualityResult['status']; title: string }[] = [
  { status: 'failed', title: 'Outside the limit' },
  { status: 'passed', title: 'Passed' },
  { status: 'not-applicable', title: 'Not applicable' },
];

function buildItems(results: QualityResult[], expandedCheckId: string | null): QualityItem[] {
  const items: QualityItem[] = [];
  for (const { status, title } of SECTIONS) {
    const sectionResults = results.filter((result) => result.status === status);
    if (sectionResults.length > 0) items.push({ key: status, kind: 'heading', title, count: sectionResults.length });
    for (const result of sectionResults) {
      items.push({ key: result.check.id, kind: 'check', result });
      if (result.check.id !== expandedCheckId || result.status === 'not-applicable') continue;
      for (const node of result.nodes)
        items.push({ key: `${result.check.id}-${node.task.id}`, kind: 'task', checkId: result.check.id, node });
    }
  }
  return items;
}

export function QualityList({ results }: { results: QualityResult[] }): ReactNode {
  const styles = useStyles();
  const project = useProject();
  const format = useDisplayFormat();
  const [expandedCheckId, setExpandedCheckId] = useState<string | null>(null);
  const items = useMemo(() => buildItems(results, expandedCheckId), [results, expandedCheckId]);

  function renderItem({ item }: { item: QualityItem }): ReactElement {
    if (item.kind === 'heading') return <SectionHeader title={item.title} detail={String(item.count)} />;
    if (item.kind === 'check') {
      const { id } = item.result.check;
      const isExpanded = id === expandedCheckId;
      return (
        <QualityCheckRow
          result={item.result}
          isExpanded={isExpanded}
          onToggle={() => setExpandedCheckId(isExpanded ? null : id)}
        />
      );
    }
    const { task, index } = item.node;
    return (
      <View style={styles.task}>
        <ListRow
          title={task.name}
          subtitle={`${getWbsCodes(project.tasks)[index]} · ${describeFinding(project, item.checkId, item.node, format)}`}
          hasChevron
          onPress={() => openProjectScreen(project.id, `task/${task.id}`)}
        />
      </View>
    );
  }

  if (results.length === 0) {
    return (
      <EmptyState
        icon="checkmark-done-outline"
        title="All work is done"
        message="These checks look at unfinished tasks, and this plan has none left."
      />
    );
  }
  return (
    <VirtualList
      data={items}
      keyExtractor={({ key }) => key}
      getItemType={({ kind }) => kind}
      renderItem={renderItem}
      maintainVisibleContentPosition={{ disabled: true }}
      ListFooterComponent={
        <AppText variant="caption" color="textSecondary" style={styles.note}>
          These are the DCMA 14-point checks, which planners use to judge whether a schedule can be relied on.
        </AppText>
      }
    />
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    task: { paddingLeft: spacing.xxl, backgroundColor: colors.surfaceMuted },
    note: { padding: spacing.lg, paddingBottom: spacing.xl },
  }),
);
