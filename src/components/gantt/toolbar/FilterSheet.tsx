import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';

import { matchTasks } from '@/lib/gantt/match-tasks';
import { hasFilters, TASK_FILTER_LABELS, TASK_FILTERS, type TaskFilter } from '@/lib/gantt/row-query';
import type { Project, Resource } from '@/lib/model/types';
import { formatCount } from '@/lib/text/quantities';
import { toggleItem } from '@/lib/toggle-item';
import { useToday } from '@/state/hooks';
import { sizes } from '@/theme';

import { Button } from '../../common/Button';
import type { IconName } from '../../common/Icon';
import { ListRow } from '../../common/ListRow';
import { SectionHeader } from '../../common/SectionHeader';
import { Sheet } from '../../common/Sheet';
import { useRowQuery } from '../use-row-query';

const SECTION_HEADER_HEIGHT = 46;
const FILTER_ICONS: Record<TaskFilter, IconName> = {
  critical: 'flash-outline',
  late: 'time-outline',
  milestone: 'flag-outline',
  incomplete: 'ellipse-outline',
};

interface FilterSheetProps {
  project: Project;
  onClose(): void;
}

/** Each choice applies at once, and the button counts the tasks that are left. */
export function FilterSheet({ project, onClose }: FilterSheetProps): ReactNode {
  const today = useToday();
  const { query, updateQuery } = useRowQuery();
  const { resources } = project;
  const matchCount = matchTasks(project, query, today).filter(Boolean).length;
  const hasResources = resources.length > 0;

  const filterRows = (
    <>
      {TASK_FILTERS.map((filter) => (
        <ListRow
          key={filter}
          role="checkbox"
          icon={FILTER_ICONS[filter]}
          title={TASK_FILTER_LABELS[filter]}
          isChecked={query.filters.includes(filter)}
          onPress={() => updateQuery({ filters: toggleItem(query.filters, filter) })}
        />
      ))}
      {hasResources && <SectionHeader title="Resource" />}
    </>
  );

  return (
    <Sheet
      title="Filter"
      accessory={
        hasFilters(query) ? (
          <Button label="Reset" variant="plain" onPress={() => updateQuery({ filters: [], resourceIds: [] })} />
        ) : undefined
      }
      contentHeight={
        (TASK_FILTERS.length + resources.length) * (sizes.row + 1) + (hasResources ? SECTION_HEADER_HEIGHT : 0)
      }
      footer={
        <Button
          label={matchCount === 0 ? 'No tasks match' : `Show ${formatCount(matchCount, 'task')}`}
          onPress={onClose}
        />
      }
      hasOwnScroll
      onClose={onClose}
    >
      <BottomSheetFlatList
        data={resources}
        extraData={query.resourceIds}
        keyExtractor={({ id }: Resource) => id}
        ListHeaderComponent={filterRows}
        renderItem={({ item: { id, name } }: { item: Resource }) => (
          <ListRow
            role="checkbox"
            title={name}
            isChecked={query.resourceIds.includes(id)}
            onPress={() => updateQuery({ resourceIds: toggleItem(query.resourceIds, id) })}
          />
        )}
      />
    </Sheet>
  );
}
