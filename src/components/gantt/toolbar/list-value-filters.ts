import { toggleItem } from '@/lib/collections';
import { toggleFieldValue, type RowQuery } from '@/lib/gantt/row-query';
import { listFieldValues, listTaskFields } from '@/lib/gantt/task-fields';
import { getWbsCodes } from '@/lib/model/outline';
import type { Project } from '@/lib/model/types';

import type { IconName } from '../../common/Icon';
import type { ChecklistItem } from '../ChecklistSheet';

/** A filter whose values come from the plan, and are chosen from a list. */
export interface ValueFilter {
  key: string;
  title: string;
  icon: IconName;
  role: 'checkbox' | 'radio';
  items: ChecklistItem[];
  checkedIds: readonly string[];
  /** Returns the change of the query that checks or unchecks an item. */
  getToggleChanges(id: string): Partial<RowQuery>;
}

/** Returns the filters for which `project` has values. */
export function listValueFilters(project: Project, query: RowQuery): ValueFilter[] {
  const { tasks, resources } = project;
  const wbsCodes = getWbsCodes(tasks);
  const filters: ValueFilter[] = [
    {
      key: 'phase',
      title: 'Phase',
      icon: 'folder-outline',
      role: 'radio',
      items: tasks.flatMap(({ id, name, type }, index) =>
        type === 'summary' ? { id, name, subtitle: wbsCodes[index] } : [],
      ),
      checkedIds: query.focusTaskId === null ? [] : [query.focusTaskId],
      getToggleChanges: (id) => ({ focusTaskId: id === query.focusTaskId ? null : id }),
    },
    {
      key: 'resource',
      title: 'Resource',
      icon: 'people-outline',
      role: 'checkbox',
      items: resources,
      checkedIds: query.resourceIds,
      getToggleChanges: (id) => ({ resourceIds: toggleItem(query.resourceIds, id) }),
    },
    ...listTaskFields(project).map(({ key, name }): ValueFilter => ({
      key,
      title: name,
      icon: 'pricetag-outline',
      role: 'checkbox',
      items: listFieldValues(tasks, key).map((value) => ({ id: value, name: value })),
      checkedIds: query.fieldValues.filter((fieldValue) => fieldValue.key === key).map(({ value }) => value),
      getToggleChanges: (value) => ({ fieldValues: toggleFieldValue(query, { key, value }) }),
    })),
  ];
  return filters.filter(({ items }) => items.length > 0);
}
