import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { selectColumns } from '@/lib/gantt/columns';
import { getWindowRange } from '@/lib/gantt/date-window';
import { describeView } from '@/lib/print/describe-view';
import type { PrintLayout } from '@/lib/print/print-layout';
import { getSchedule } from '@/lib/schedule/calculate-schedule';
import { formatCount } from '@/lib/text/quantities';
import { useGanttView, useOpenProject } from '@/state/hooks';
import { spacing } from '@/theme';

import { Chip } from '../common/Chip';
import { ChoiceRow } from '../common/ChoiceRow';
import { ListRow } from '../common/ListRow';
import { Notice } from '../common/Notice';
import { SwitchRow } from '../common/SwitchRow';
import { ColumnsSheet } from '../gantt/ColumnsSheet';
import { DayRangeRows } from '../gantt/DayRangeRows';
import type { ChartExport } from './use-chart-export';

interface ChartOptionRowsProps extends ChartExport {
  layout: PrintLayout;
}

export function ChartOptionRows({ layout, choices, updateChoices }: ChartOptionRowsProps): ReactNode {
  const { project, options, geometry, referenceDay } = layout;
  const { firstDay, lastDay } = choices.range;
  const zoom = useOpenProject((state) => state.view.zoom);
  const { startDay, finishDay } = getSchedule(project);
  const { updateDisplay } = useGanttView();
  const [isChoosingColumns, setIsChoosingColumns] = useState(false);
  const columnLabels = selectColumns(project.customFields, options.columnKeys).map(({ label }) => label);
  const presets = [
    { label: 'Whole plan', range: { firstDay: startDay, lastDay: finishDay } },
    { label: 'Next 3 weeks', range: getWindowRange({ weekCount: 3 }, referenceDay) },
    { label: 'Next 12 weeks', range: getWindowRange({ weekCount: 12 }, referenceDay) },
  ];
  const viewPhrases = [
    ...describeView(project, options.query, options.format),
    ...(options.collapsedTaskIds.length > 0 ? ['Some rows collapsed'] : []),
  ];

  return (
    <>
      <View style={styles.presets}>
        {presets.map(({ label, range }) => (
          <Chip
            key={label}
            label={label}
            isSelected={range.firstDay === firstDay && range.lastDay === lastDay}
            onPress={() => updateChoices({ range })}
          />
        ))}
      </View>
      <DayRangeRows range={choices.range} onChange={(range) => updateChoices({ range })} />
      <SwitchRow
        icon="cut-outline"
        title="Only tasks in these dates"
        subtitle={formatCount(geometry.rows.length, 'row')}
        isOn={choices.isLimitedToRange}
        onChange={(isLimitedToRange) => updateChoices({ isLimitedToRange })}
      />
      <ListRow
        icon="grid-outline"
        title="Columns"
        subtitle={['Task', ...columnLabels].join(', ')}
        hasChevron
        onPress={() => setIsChoosingColumns(true)}
      />
      {isChoosingColumns && (
        <ColumnsSheet
          project={project}
          columnKeys={options.columnKeys}
          onChange={(printColumnKeys) => updateDisplay({ printColumnKeys })}
          onClose={() => setIsChoosingColumns(false)}
        />
      )}
      <ChoiceRow
        icon="resize-outline"
        title="Scale"
        choices={[
          { value: true, label: 'Fit to width', subtitle: 'All the dates across one page' },
          { value: false, label: `As the chart (${zoom})`, subtitle: 'The Gantt tab’s zoom, as wide as it needs' },
        ]}
        value={choices.isFitted}
        onChange={(isFitted) => updateChoices({ isFitted })}
      />
      {viewPhrases.length > 0 && (
        <ListRow icon="funnel-outline" title="As shown in the Gantt tab" subtitle={viewPhrases.join(' · ')} />
      )}
    </>
  );
}

export function NoRowsNotice(): ReactNode {
  return (
    <Notice
      tone="amber"
      icon="information-circle"
      title="There are no tasks to show"
      message="Choose other dates, or clear the search and filters in the Gantt tab."
    />
  );
}

const styles = StyleSheet.create({
  presets: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, paddingHorizontal: spacing.lg },
});
