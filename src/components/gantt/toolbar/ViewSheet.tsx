import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { hasConditions } from '@/lib/gantt/row-query';
import { sizes, spacing } from '@/theme';

import type { IconName } from '../../common/Icon';
import { ListRow } from '../../common/ListRow';
import { Segments } from '../../common/Segments';
import { Sheet } from '../../common/Sheet';
import type { Gantt } from '../use-gantt';

/** Each value is a list fraction. */
const PANE_OPTIONS = [
  { value: 1, label: 'List' },
  { value: null, label: 'Both' },
  { value: 0, label: 'Chart' },
];

export interface ViewAction {
  label: string;
  icon: IconName;
  onPress(): void;
}

interface ViewSheetProps {
  gantt: Gantt;
  /** The toolbar's actions that it has no room for. */
  overflowActions: ViewAction[];
  onClose(): void;
}

function listCollapseActions({ project, rows }: Gantt): ViewAction[] {
  const hasSummaries = project.tasks.some(({ type }) => type === 'summary');
  if (rows.query.grouping === 'none' && (!hasSummaries || hasConditions(rows.query))) return [];
  return [
    { label: 'Expand all', icon: 'chevron-expand-outline', onPress: () => rows.setAllExpanded(true) },
    { label: 'Collapse all', icon: 'chevron-collapse-outline', onPress: () => rows.setAllExpanded(false) },
  ];
}

export function ViewSheet({ gantt, overflowActions, onClose }: ViewSheetProps): ReactNode {
  const { listWidth, chartWidth, width, setListFraction } = gantt.panes;
  const actions: ViewAction[] = [
    ...overflowActions,
    ...listCollapseActions(gantt),
    {
      label: 'Select several tasks',
      icon: 'checkmark-circle-outline',
      onPress: () => gantt.selection.setMode({ kind: 'multiple', taskIds: [] }),
    },
  ];

  return (
    <Sheet title="View" contentHeight={(actions.length + 1) * (sizes.row + 1)} onClose={onClose}>
      <Segments
        label="Panes"
        options={PANE_OPTIONS}
        value={listWidth > 0 && chartWidth > 0 ? null : Math.round(listWidth / width)}
        onChange={(listFraction) => {
          onClose();
          setListFraction(listFraction);
        }}
        style={styles.panes}
      />
      {actions.map(({ label, icon, onPress }) => (
        <ListRow
          key={label}
          title={label}
          icon={icon}
          onPress={() => {
            onClose();
            onPress();
          }}
        />
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  panes: { marginHorizontal: spacing.lg, marginBottom: spacing.sm },
});
