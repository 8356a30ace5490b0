import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { toEpochDay, toIsoDate } from '@/lib/calendar/epoch-day';
import { describeView } from '@/lib/print/describe-view';
import type { PrintLayout } from '@/lib/print/print-layout';
import { getSchedule } from '@/lib/schedule/calculate-schedule';
import { getReferenceDate } from '@/lib/schedule/reference-date';
import { formatCount } from '@/lib/text/quantities';
import { useOpenProject } from '@/state/hooks';
import { spacing } from '@/theme';

import { Chip } from '../common/Chip';
import { ChoiceRow } from '../common/ChoiceRow';
import { DateRow } from '../common/DateRow';
import { ListRow } from '../common/ListRow';
import { SwitchRow } from '../common/SwitchRow';
import type { ChartExport } from './use-chart-export';

interface ChartOptionRowsProps extends ChartExport {
  layout: PrintLayout;
}

export function ChartOptionRows({ layout, choices, updateChoices }: ChartOptionRowsProps): ReactNode {
  const { project, options, geometry } = layout;
  const { firstDay, lastDay } = choices.range;
  const zoom = useOpenProject((state) => state.view.zoom);
  const { startDay, finishDay } = getSchedule(project);
  const referenceDay = toEpochDay(getReferenceDate(project, options.today));
  const presets = [
    { label: 'Whole plan', range: { firstDay: startDay, lastDay: finishDay } },
    { label: 'Next 3 weeks', range: { firstDay: referenceDay, lastDay: referenceDay + 20 } },
    { label: 'Next 12 weeks', range: { firstDay: referenceDay, lastDay: referenceDay + 83 } },
  ];
  const viewPhrases = [
    ...describeView(project, options.query),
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
      <DateRow
        icon="calendar-outline"
        title="From"
        value={toIsoDate(firstDay)}
        onChange={(date) =>
          updateChoices({ range: { firstDay: toEpochDay(date), lastDay: Math.max(lastDay, toEpochDay(date)) } })
        }
      />
      <DateRow
        icon="flag-outline"
        title="To"
        value={toIsoDate(lastDay)}
        onChange={(date) =>
          updateChoices({ range: { firstDay: Math.min(firstDay, toEpochDay(date)), lastDay: toEpochDay(date) } })
        }
      />
      <SwitchRow
        icon="cut-outline"
        title="Only tasks in these dates"
        subtitle={formatCount(geometry.rows.length, 'row')}
        isOn={choices.isLimitedToRange}
        onChange={(isLimitedToRange) => updateChoices({ isLimitedToRange })}
      />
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

const styles = StyleSheet.create({
  presets: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, paddingHorizontal: spacing.lg },
});
