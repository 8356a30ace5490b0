import { useState, type ReactNode } from 'react';

import { toggleItem } from '@/lib/collections';
import { matchTasks } from '@/lib/gantt/match-tasks';
import {
  GROUPING_LABELS,
  GROUPINGS,
  hasSheetChoices,
  NO_FILTERS,
  SORT_KEY_LABELS,
  SORT_KEYS,
  TASK_FILTER_LABELS,
  TASK_FILTERS,
} from '@/lib/gantt/row-query';
import type { Project } from '@/lib/model/types';
import { formatCount, formatNameList } from '@/lib/text/quantities';
import { useGanttView, useToday } from '@/state/hooks';
import { sizes } from '@/theme';

import { Button } from '../../common/Button';
import { Chip } from '../../common/Chip';
import { ListRow } from '../../common/ListRow';
import { Sheet } from '../../common/Sheet';
import { ChecklistSheet } from '../ChecklistSheet';
import { CHIP_SECTION_HEIGHT, ChipSection } from './ChipSection';
import { DateWindowSection } from './DateWindowSection';
import { FieldChips } from './FieldChips';
import { listValueFilters, type ValueFilter } from './list-value-filters';

const CHIP_SECTION_COUNT = 4;

function describeChoice({ items, checkedIds }: ValueFilter): string {
  const names = items.filter(({ id }) => checkedIds.includes(id)).map(({ name }) => name);
  return names.length === 0 ? 'Any' : formatNameList(names, 1);
}

interface FilterSheetProps {
  project: Project;
  onClose(): void;
}

/** Filters, sorts and groups the rows. Each choice applies at once, and the button counts the tasks that are left. */
export function FilterSheet({ project, onClose }: FilterSheetProps): ReactNode {
  const today = useToday();
  const { query, updateQuery } = useGanttView();
  const [openFilterKey, setOpenFilterKey] = useState<string | null>(null);
  const valueFilters = listValueFilters(project, query);
  const openFilter = valueFilters.find(({ key }) => key === openFilterKey);
  const matchCount = matchTasks(project, query, today).filter(Boolean).length;
  const resetQuery = (): void => updateQuery({ ...NO_FILTERS, sortKey: 'wbs', grouping: 'none' });

  if (openFilter !== undefined) {
    const { title, role, items, checkedIds, getToggleChanges } = openFilter;
    return (
      <ChecklistSheet
        title={title}
        role={role}
        items={items}
        checkedIds={checkedIds}
        onToggle={(id) => {
          updateQuery(getToggleChanges(id));
          if (role === 'radio') setOpenFilterKey(null);
        }}
        onClose={() => setOpenFilterKey(null)}
      />
    );
  }

  return (
    <Sheet
      title="Filter"
      accessory={hasSheetChoices(query) ? <Button label="Reset" variant="plain" onPress={resetQuery} /> : undefined}
      contentHeight={CHIP_SECTION_COUNT * CHIP_SECTION_HEIGHT + (valueFilters.length + 1) * (sizes.row + 1)}
      footer={
        <Button
          label={matchCount === 0 ? 'No tasks match' : `Show ${formatCount(matchCount, 'task')}`}
          onPress={onClose}
        />
      }
      onClose={onClose}
    >
      <ChipSection title="Only">
        {TASK_FILTERS.map((filter) => (
          <Chip
            key={filter}
            label={TASK_FILTER_LABELS[filter]}
            isSelected={query.filters.includes(filter)}
            onPress={() => updateQuery({ filters: toggleItem(query.filters, filter) })}
          />
        ))}
      </ChipSection>
      <DateWindowSection project={project} />
      <ChipSection title="Sort by">
        {SORT_KEYS.map((sortKey) => (
          <Chip
            key={sortKey}
            label={SORT_KEY_LABELS[sortKey]}
            accessibilityLabel={`Sort by ${SORT_KEY_LABELS[sortKey]}`}
            isSelected={sortKey === query.sortKey}
            onPress={() => updateQuery({ sortKey })}
          />
        ))}
      </ChipSection>
      <ChipSection title="Group by">
        {GROUPINGS.map((grouping) => (
          <Chip
            key={grouping}
            label={GROUPING_LABELS[grouping]}
            accessibilityLabel={`Group by ${GROUPING_LABELS[grouping]}`}
            isSelected={grouping === query.grouping}
            onPress={() => updateQuery({ grouping })}
          />
        ))}
        <FieldChips
          project={project}
          labelPrefix="Group by"
          selectedKey={query.grouping}
          onSelect={(grouping) => updateQuery({ grouping })}
        />
      </ChipSection>
      {valueFilters.map((filter) => (
        <ListRow
          key={filter.key}
          icon={filter.icon}
          title={filter.title}
          value={describeChoice(filter)}
          hasChevron
          onPress={() => setOpenFilterKey(filter.key)}
        />
      ))}
    </Sheet>
  );
}
