import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Diagnostic } from '@/lib/analysis/diagnostics/types';
import { spacing } from '@/theme';

import { EmptyState } from '../common/EmptyState';
import { SectionHeader } from '../common/SectionHeader';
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

function renderItem({ item }: { item: IssueItem }): ReactElement {
  return item.code === 'heading' ? (
    <SectionHeader title={item.title} detail={String(item.count)} />
  ) : (
    <IssueRow diagnostic={item} />
  );
}

export function IssueList({ diagnostics }: { diagnostics: Diagnostic[] }): ReactNode {
  const items = useMemo(() => buildItems(diagnostics), [diagnostics]);
  if (items.length === 0) {
    return (
      <EmptyState
        icon="checkmark-circle-outline"
        title="No issues found"
        message="There are no loops, date conflicts, overloads or unlinked tasks, and no actual dates in the future."
      />
    );
  }
  return (
    <FlashList
      data={items}
      getItemType={({ code }) => code}
      renderItem={renderItem}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.xl },
});
