import { hasConditions } from '@/lib/gantt/row-query';

import type { MenuItem } from '../../common/MenuSheet';
import type { Gantt } from '../use-gantt';

/** Returns the items of the View sheet that never have a toolbar button. */
export function listViewOptions({ project, panes, rows, selection }: Gantt): MenuItem[] {
  const { query } = rows;
  const hasSummaries = project.tasks.some(({ type }) => type === 'summary');
  const canCollapse = query.grouping !== 'none' || (hasSummaries && !hasConditions(query));
  const collapseItems: MenuItem[] = [
    { label: 'Expand all', icon: 'chevron-expand-outline', onPress: () => rows.setAllExpanded(true) },
    { label: 'Collapse all', icon: 'chevron-collapse-outline', onPress: () => rows.setAllExpanded(false) },
  ];
  const { listWidth, chartWidth, setListFraction } = panes;
  return [
    ...(canCollapse ? collapseItems : []),
    {
      label: 'Select several tasks',
      icon: 'checkmark-circle-outline',
      onPress: () => selection.setMode({ kind: 'multiple', taskIds: [] }),
    },
    {
      label: 'List and chart',
      icon: 'browsers-outline',
      isChecked: listWidth > 0 && chartWidth > 0,
      onPress: () => setListFraction(null),
    },
    { label: 'List only', icon: 'list-outline', isChecked: chartWidth === 0, onPress: () => setListFraction(1) },
    { label: 'Chart only', icon: 'podium-outline', isChecked: listWidth === 0, onPress: () => setListFraction(0) },
  ];
}
