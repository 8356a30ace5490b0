import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Comparison } from '@/lib/compare/comparison';
import {
  listComparisonSections,
  type ComparisonRow,
  type ComparisonSection,
  type ComparisonView,
} from '@/lib/compare/comparison-sections';
import { useDisplayFormat } from '@/state/hooks';
import { spacing } from '@/theme';

import { Chip } from '../common/Chip';
import { ListRow } from '../common/ListRow';
import { PageTitle } from '../common/PageTitle';
import { SectionHeader } from '../common/SectionHeader';
import { VirtualList } from '../common/VirtualList';
import { ChangeRow } from './ChangeRow';
import { FinishCard } from './FinishCard';

const VIEW_TEXTS: Record<ComparisonView, { label: string; emptyTitle: string }> = {
  changes: { label: 'Changes', emptyTitle: 'No changes to the plan' },
  moves: { label: 'Moved', emptyTitle: 'No tasks moved' },
  milestones: { label: 'Milestones', emptyTitle: 'No milestones moved' },
};

interface Item {
  section: ComparisonSection;
  /** Null for the section's header. */
  rowIndex: number | null;
}

interface ComparisonListProps {
  comparison: Comparison;
  caption: string;
  /** Rows between the finish and the lists. */
  children?: ReactNode;
  footer?: ReactElement;
  renderRow?(row: ComparisonRow): ReactElement;
}

function listItems(sections: ComparisonSection[]): Item[] {
  return sections.flatMap((section) => [
    { section, rowIndex: null },
    ...Array.from({ length: section.rowCount }, (_, rowIndex) => ({ section, rowIndex })),
  ]);
}

function renderPlainRow(row: ComparisonRow): ReactElement {
  return <ChangeRow row={row} />;
}

export function ComparisonList({
  comparison,
  caption,
  children,
  footer,
  renderRow = renderPlainRow,
}: ComparisonListProps): ReactNode {
  const format = useDisplayFormat();
  const [selectedView, setSelectedView] = useState<ComparisonView>(
    comparison.changes.length === 0 && comparison.moves.length > 0 ? 'moves' : 'changes',
  );
  const sectionsByView = useMemo(() => listComparisonSections(comparison, format), [comparison, format]);
  const items = useMemo(() => listItems(sectionsByView[selectedView]), [sectionsByView, selectedView]);
  const hasDifferences = Object.values(sectionsByView).some((sections) => sections.length > 0);

  function renderChip(view: ComparisonView): ReactNode {
    const count = view === 'changes' ? comparison.changes.length : (sectionsByView[view].at(0)?.rowCount ?? 0);
    return (
      <Chip
        key={view}
        label={`${VIEW_TEXTS[view].label} ${format.formatNumber(count)}`}
        isSelected={view === selectedView}
        onPress={() => setSelectedView(view)}
      />
    );
  }

  return (
    <VirtualList
      data={items}
      keyExtractor={({ section, rowIndex }) => `${section.title} ${rowIndex}`}
      getItemType={({ rowIndex }) => (rowIndex === null ? 'header' : 'row')}
      maintainVisibleContentPosition={{ disabled: true }}
      renderItem={({ item: { section, rowIndex } }) =>
        rowIndex === null ? (
          <SectionHeader title={section.title} detail={format.formatNumber(section.rowCount)} />
        ) : (
          renderRow(section.getRow(rowIndex))
        )
      }
      ListHeaderComponent={
        <>
          <PageTitle title={comparison.after.name} caption={caption} />
          <FinishCard comparison={comparison} />
          {children}
          {hasDifferences && (
            <View style={styles.chips}>{(Object.keys(VIEW_TEXTS) as ComparisonView[]).map(renderChip)}</View>
          )}
        </>
      }
      ListEmptyComponent={
        <ListRow icon="checkmark-circle" iconColor="green" title={VIEW_TEXTS[selectedView].emptyTitle} />
      }
      ListFooterComponent={footer}
    />
  );
}

const styles = StyleSheet.create({
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
  },
});
