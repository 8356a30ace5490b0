import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { toggleItem } from '@/lib/collections';
import { describeDateWindow } from '@/lib/gantt/date-window';
import {
  DEFAULT_ROW_QUERY,
  describeFieldValue,
  getGroupingLabel,
  removeStaleConditions,
  SORT_KEY_LABELS,
  TASK_FILTER_LABELS,
  toggleFieldValue,
  type RowQuery,
} from '@/lib/gantt/row-query';
import { getResource } from '@/lib/model/assignment-index';
import { getTask } from '@/lib/model/outline';
import type { Project } from '@/lib/model/types';
import type { DisplayFormat } from '@/lib/text/display-format';
import { useDisplayFormat, useGanttView } from '@/state/hooks';
import { spacing } from '@/theme';

import { Button } from '../../common/Button';
import { Chip } from '../../common/Chip';

interface QueryChip {
  label: string;
  /** The change that takes this part out of the query. */
  removal: Partial<RowQuery>;
}

function listChips(project: Project, query: RowQuery, format: DisplayFormat): QueryChip[] {
  const { searchText, filters, resourceIds, dateWindow, focusTaskId, chainTaskId, sortKey, grouping } = query;
  const chips: QueryChip[] = [];
  if (searchText.trim() !== '') chips.push({ label: `“${searchText.trim()}”`, removal: { searchText: '' } });
  if (chainTaskId !== null) {
    chips.push({ label: `Chain of ${getTask(project, chainTaskId).name}`, removal: { chainTaskId: null } });
  }
  if (focusTaskId !== null) chips.push({ label: getTask(project, focusTaskId).name, removal: { focusTaskId: null } });
  if (dateWindow !== null) chips.push({ label: describeDateWindow(dateWindow, format), removal: { dateWindow: null } });
  for (const filter of filters) {
    chips.push({ label: TASK_FILTER_LABELS[filter], removal: { filters: toggleItem(filters, filter) } });
  }
  for (const id of resourceIds) {
    chips.push({ label: getResource(project, id).name, removal: { resourceIds: toggleItem(resourceIds, id) } });
  }
  for (const fieldValue of query.fieldValues) {
    const removal = { fieldValues: toggleFieldValue(query, fieldValue) };
    chips.push({ label: describeFieldValue(project, fieldValue), removal });
  }
  if (sortKey !== 'wbs') chips.push({ label: `Sort: ${SORT_KEY_LABELS[sortKey]}`, removal: { sortKey: 'wbs' } });
  if (grouping !== 'none')
    chips.push({ label: `Group: ${getGroupingLabel(project, grouping)}`, removal: { grouping: 'none' } });
  return chips;
}

interface QueryChipsProps {
  project: Project;
  /** The search text has no chip while its field is on screen. */
  isSearchOpen: boolean;
}

/** Shows each part of the query that is in effect. A tap removes it. */
export function QueryChips({ project, isSearchOpen }: QueryChipsProps): ReactNode {
  const { query, updateQuery } = useGanttView();
  const format = useDisplayFormat();
  const chipQuery = removeStaleConditions(isSearchOpen ? { ...query, searchText: '' } : query, project);
  const chips = listChips(project, chipQuery, format);
  if (chips.length === 0) return null;
  return (
    <View style={styles.row}>
      <ScrollView
        horizontal
        scrollsToTop={false}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.chips}
      >
        {chips.map(({ label, removal }, index) => (
          <Chip
            key={index}
            label={label}
            accessibilityLabel={`Remove ${label}`}
            trailingIcon="close"
            isSelected
            onPress={() => updateQuery(removal)}
          />
        ))}
      </ScrollView>
      {chips.length > 1 && (
        <Button label="Clear" variant="plain" isCompact onPress={() => updateQuery(DEFAULT_ROW_QUERY)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginTop: -spacing.xs, paddingRight: spacing.xs },
  chips: { gap: 6, paddingHorizontal: 10 },
});
