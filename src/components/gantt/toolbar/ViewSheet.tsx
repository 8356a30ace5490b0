import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { toEpochDay, toIsoDate } from '@/lib/calendar/epoch-day';
import { COLOR_MODE_LABELS, COLOR_MODES, LINK_MODE_LABELS, LINK_MODES } from '@/lib/gantt/chart-display';
import { listOutlineLevels } from '@/lib/gantt/outline-levels';
import { hasConditions } from '@/lib/gantt/row-query';
import { formatCount } from '@/lib/text/quantities';
import { useGanttView } from '@/state/hooks';
import { sizes, spacing } from '@/theme';

import { Chip } from '../../common/Chip';
import { DatePicker } from '../../common/DatePicker';
import { ListRow, type ListRowProps } from '../../common/ListRow';
import { MenuSheet } from '../../common/MenuSheet';
import { Segments } from '../../common/Segments';
import { Sheet } from '../../common/Sheet';
import { showWorkOnDay } from '../chart-navigation';
import { ColumnsSheet } from '../ColumnsSheet';
import type { Gantt } from '../use-gantt';
import { CHIP_SECTION_HEIGHT, ChipSection } from './ChipSection';
import { FieldChips } from './FieldChips';

/** Each value is a list fraction. */
const PANE_OPTIONS = [
  { value: 1, label: 'List' },
  { value: null, label: 'Split' },
  { value: 0, label: 'Chart' },
];
const CHIP_SECTION_COUNT = 2;

interface ViewSheetProps {
  gantt: Gantt;
  onClose(): void;
}

/** How the chart is drawn. A row that needs a further choice replaces this sheet with its own. */
export function ViewSheet({ gantt, onClose }: ViewSheetProps): ReactNode {
  const { project, panes, rows, selection, viewport } = gantt;
  const { listWidth, chartWidth, width, setListFraction } = panes;
  const { query, display, updateDisplay } = useGanttView();
  const [page, setPage] = useState<'main' | 'columns' | 'levels' | 'date'>('main');

  if (page === 'levels') return <LevelSheet gantt={gantt} onClose={onClose} />;
  if (page === 'date') {
    return (
      <DatePicker
        title="Go to date"
        value={toIsoDate(viewport.referenceDay)}
        onSelect={(date) => showWorkOnDay(gantt, toEpochDay(date))}
        onClose={onClose}
      />
    );
  }
  if (page === 'columns') {
    return (
      <ColumnsSheet
        project={project}
        columnKeys={display.columnKeys}
        hiddenColumnKeys={display.columnKeys.filter((key) => panes.columns.every((column) => column.key !== key))}
        onChange={(columnKeys) => updateDisplay({ columnKeys })}
        onClose={onClose}
      />
    );
  }

  function closeAndRun(action: () => void): () => void {
    return () => {
      onClose();
      action();
    };
  }

  function chooseColumns(): void {
    // The choice would otherwise change nothing on screen.
    if (panes.columns.length === 0) setListFraction(1);
    setPage('columns');
  }

  function listCollapseRows(): ListRowProps[] {
    if (query.grouping !== 'none') {
      return [
        {
          title: 'Expand all',
          icon: 'chevron-expand-outline',
          onPress: closeAndRun(() => rows.setGroupsExpanded(true)),
        },
        {
          title: 'Collapse all',
          icon: 'chevron-collapse-outline',
          onPress: closeAndRun(() => rows.setGroupsExpanded(false)),
        },
      ];
    }
    if (hasConditions(query) || listOutlineLevels(project.tasks).length < 2) return [];
    return [
      { title: 'Show to level', icon: 'chevron-collapse-outline', hasChevron: true, onPress: () => setPage('levels') },
    ];
  }

  const actionRows: ListRowProps[] = [
    { title: 'Columns', icon: 'grid-outline', hasChevron: true, onPress: chooseColumns },
    ...listCollapseRows(),
    { title: 'Fit the project', icon: 'scan-outline', onPress: closeAndRun(viewport.fitProject) },
    { title: 'Go to date', icon: 'calendar-outline', onPress: () => setPage('date') },
    {
      title: 'Select several tasks',
      icon: 'checkmark-circle-outline',
      onPress: closeAndRun(() => selection.setMode({ kind: 'multiple', taskIds: [] })),
    },
  ];

  return (
    <Sheet
      title="View"
      contentHeight={CHIP_SECTION_COUNT * CHIP_SECTION_HEIGHT + (actionRows.length + 1) * (sizes.row + 1)}
      onClose={onClose}
    >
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
      <ChipSection title="Colour by">
        {COLOR_MODES.map((colorMode) => (
          <Chip
            key={colorMode}
            label={COLOR_MODE_LABELS[colorMode]}
            accessibilityLabel={`Colour by ${COLOR_MODE_LABELS[colorMode]}`}
            isSelected={colorMode === display.colorMode}
            onPress={() => updateDisplay({ colorMode })}
          />
        ))}
        <FieldChips
          project={project}
          labelPrefix="Colour by"
          selectedKey={display.colorMode}
          onSelect={(colorMode) => updateDisplay({ colorMode })}
        />
      </ChipSection>
      <ChipSection title="Links">
        {LINK_MODES.map((linkMode) => (
          <Chip
            key={linkMode}
            label={LINK_MODE_LABELS[linkMode]}
            accessibilityLabel={`Links: ${LINK_MODE_LABELS[linkMode]}`}
            isSelected={linkMode === display.linkMode}
            onPress={() => updateDisplay({ linkMode })}
          />
        ))}
      </ChipSection>
      {actionRows.map((rowProps) => (
        <ListRow key={rowProps.title} {...rowProps} />
      ))}
    </Sheet>
  );
}

/** Collapses the outline below a chosen level. */
function LevelSheet({ gantt: { project, rows }, onClose }: { gantt: Gantt; onClose(): void }): ReactNode {
  const levels = listOutlineLevels(project.tasks);
  const items = levels.map(({ level, rowCount }, index) => ({
    label: index === levels.length - 1 ? 'All levels' : `Level ${level}`,
    subtitle: formatCount(rowCount, 'row'),
    onPress: () => rows.showToLevel(level),
  }));
  return <MenuSheet title="Show to level" items={items} onClose={onClose} />;
}

const styles = StyleSheet.create({
  panes: { marginHorizontal: spacing.lg, marginBottom: spacing.sm },
});
