import { FlashList } from '@shopify/flash-list';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { EarnedValueReport } from '@/lib/analysis/earned-value';
import { getOutline } from '@/lib/model/outline';
import type { Task } from '@/lib/model/types';
import { useProject } from '@/state/project-context';
import { spacing } from '@/theme';

import { BaselineRows } from './BaselineRows';
import { StatusDateRow } from './StatusDateRow';
import { ValueDetailSheet } from './ValueDetailSheet';
import { ValueSummary } from './ValueSummary';
import { ValueTableHeader, ValueTableRow, type ValueRow } from './ValueTableRow';

const COLUMN_HEADER = 'column-header';
const STICKY_INDEXES = [0];

function buildRows(tasks: Task[], report: EarnedValueReport): (ValueRow | typeof COLUMN_HEADER)[] {
  const { levels } = getOutline(tasks);
  const summaryRows = report.summaries.map(({ taskIndex, earnedValue }) => ({
    name: tasks[taskIndex].name,
    level: levels[taskIndex],
    earnedValue,
  }));
  return [COLUMN_HEADER, { name: 'Project', level: 0, earnedValue: report.project }, ...summaryRows];
}

interface EarnedValueListProps {
  report: EarnedValueReport;
  baselineSavedAt: string;
}

/** The body of the screen while there is a baseline: its settings, the chart, and a table row for each summary. */
export function EarnedValueList({ report, baselineSavedAt }: EarnedValueListProps): ReactNode {
  const { tasks, currency } = useProject();
  const rows = useMemo(() => buildRows(tasks, report), [tasks, report]);
  const [detailRow, setDetailRow] = useState<ValueRow | null>(null);
  return (
    <>
      <FlashList
        data={rows}
        stickyHeaderIndices={STICKY_INDEXES}
        getItemType={(item) => (item === COLUMN_HEADER ? item : 'row')}
        renderItem={({ item }) =>
          item === COLUMN_HEADER ? (
            <ValueTableHeader currency={currency} />
          ) : (
            <ValueTableRow row={item} currency={currency} onPress={() => setDetailRow(item)} />
          )
        }
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <>
            <StatusDateRow />
            <BaselineRows savedAt={baselineSavedAt} bac={report.project.bac} />
            <ValueSummary earnedValue={report.project} />
          </>
        }
      />
      {detailRow !== null && (
        <ValueDetailSheet row={detailRow} currency={currency} onClose={() => setDetailRow(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.xl },
});
