import type { ReactNode } from 'react';

import { GROUPING_LABELS, GROUPINGS, SORT_KEY_LABELS, SORT_KEYS, type SortKey } from '@/lib/gantt/row-query';

import { MenuSheet } from '../../common/MenuSheet';
import { useRowQuery } from '../use-row-query';

const SORT_DESCRIPTIONS: Record<SortKey, string> = {
  wbs: 'The order of the outline',
  start: 'Earliest start first',
  finish: 'Earliest finish first',
  float: 'Least float first',
};

interface OrderSheetProps {
  onClose(): void;
}

export function SortSheet({ onClose }: OrderSheetProps): ReactNode {
  const { query, updateQuery } = useRowQuery();
  const items = SORT_KEYS.map((sortKey) => ({
    label: SORT_KEY_LABELS[sortKey],
    subtitle: SORT_DESCRIPTIONS[sortKey],
    isChecked: sortKey === query.sortKey,
    onPress: () => updateQuery({ sortKey }),
  }));
  return <MenuSheet title="Sort by" items={items} onClose={onClose} />;
}

export function GroupSheet({ onClose }: OrderSheetProps): ReactNode {
  const { query, updateQuery } = useRowQuery();
  const items = GROUPINGS.map((grouping) => ({
    label: GROUPING_LABELS[grouping],
    isChecked: grouping === query.grouping,
    onPress: () => updateQuery({ grouping }),
  }));
  return <MenuSheet title="Group by" items={items} onClose={onClose} />;
}
