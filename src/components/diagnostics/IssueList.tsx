import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Diagnostic } from '@/lib/analysis/diagnostics/types';
import { useDisplayFormat } from '@/state/hooks';
import { useProject } from '@/state/project-context';
import { spacing } from '@/theme';

import { EmptyState } from '../common/EmptyState';
import { SectionHeader } from '../common/SectionHeader';
import { VirtualList } from '../common/VirtualList';
import type { CellAddress } from '../load/grid-layout';
import { LoadCellSheet } from '../load/LoadCellSheet';
import { openProjectScreen } from '../navigation/routes';
import { IssueRow } from './IssueRow';

type IssueItem = Diagnostic | { code: 'heading'; title: string; count: number };

function buildSection(title: string, diagnostics: Diagnostic[]): IssueItem[] {
  return diagnostics.length === 0 ? [] : [{ code: 'heading', title, count: diagnostics.length }, ...diagnostics];
}

function buildItems(diagnostics: Diagnostic[]): IssueItem[] {
  const errors = diagnostics.filter(({ severity }) => severity === 'error');
  const warnings = diagnostics.filter(({ severity }) => severity === 'warning');
  return buildSection('Errors', errors).concat(buildSection('Warnings', warnings));
}

export function IssueList({ diagnostics }: { diagnostics: Diagnostic[] }): ReactNode {
  const project = useProject();
  const { formatNumber } = useDisplayFormat();
  const items = useMemo(() => buildItems(diagnostics), [diagnostics]);
  const [openCell, setOpenCell] = useState<CellAddress | null>(null);

  /** An overload has several tasks, so it opens the sheet that lists them. */
  function openDiagnostic(diagnostic: Diagnostic): void {
    if (diagnostic.code === 'resource-overload') {
      setOpenCell({ resourceId: diagnostic.overload.resource.id, day: diagnostic.overload.startDay });
    } else {
      openProjectScreen(project.id, `task/${diagnostic.node.task.id}`);
    }
  }

  function renderItem({ item }: { item: IssueItem }): ReactElement {
    if (item.code === 'heading') return <SectionHeader title={item.title} detail={formatNumber(item.count)} />;
    return <IssueRow diagnostic={item} onPress={() => openDiagnostic(item)} />;
  }

  return (
    <>
      {items.length === 0 ? (
        <EmptyState
          icon="checkmark-circle-outline"
          title="No issues found"
          message="There are no loops, date conflicts, overloads or unlinked tasks, and no actual dates in the future."
        />
      ) : (
        <VirtualList
          data={items}
          getItemType={({ code }) => code}
          renderItem={renderItem}
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={styles.content}
        />
      )}
      {openCell !== null && <LoadCellSheet cell={openCell} onClose={() => setOpenCell(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.xl },
});
