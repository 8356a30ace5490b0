import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, type ListRenderItemInfo } from 'react-native';

import type { Project } from '@/lib/model/types';
import { toDays } from '@/lib/calendar/durations';
import { listCalendarSentences } from '@/lib/explain/calendar-sentences';
import { getDriverChain, type DriverStep } from '@/lib/explain/driver-chain';
import { describeDriverStep } from '@/lib/explain/driver-sentences';
import { explainFloat } from '@/lib/explain/float-sentences';
import { getFreeFloatMinutes } from '@/lib/schedule/calculate-schedule';
import { formatLength } from '@/lib/text/format-duration';
import { useDisplayFormat } from '@/state/hooks';
import { sizes, spacing } from '@/theme';

import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { MetricRow } from '../common/MetricRow';
import { Sheet } from '../common/Sheet';
import { SwitchRow } from '../common/SwitchRow';
import { DriverStepRow } from './DriverStepRow';

const FLOAT_CARD_HEIGHT = 136;
const STEP_HEIGHT = 70;

interface WhySheetProps {
  /** The editor passes the project that its unsaved fields would give. */
  project: Project;
  taskId: string;
  /** Given where a chart is behind the sheet. */
  chainSwitch?: { isOn: boolean; onChange(isOn: boolean): void };
  onSelectTask(taskId: string): void;
  onClose(): void;
}

/** Explains a task's dates: its float, then each driver back to the root cause. */
export function WhySheet({ project, taskId, chainSwitch, onSelectTask, onClose }: WhySheetProps): ReactNode {
  const format = useDisplayFormat();
  const steps = useMemo(() => getDriverChain(project, taskId), [project, taskId]);
  const { node } = steps[0];
  const formatFloat = (minutes: number | null): string =>
    minutes === null ? '—' : formatLength(project, toDays(project, minutes));

  const header = (
    <>
      <Card style={styles.floatCard}>
        <MetricRow
          metrics={[
            {
              label: 'Total float',
              value: formatFloat(node.totalFloatMinutes),
              color: node.isCritical ? 'red' : 'text',
            },
            { label: 'Free float', value: formatFloat(getFreeFloatMinutes(project)[node.index]) },
          ]}
        />
        <AppText variant="caption" color="textSecondary">
          {explainFloat(project, node)}
        </AppText>
      </Card>
      {chainSwitch && <SwitchRow title="Show only this chain" icon="git-commit-outline" {...chainSwitch} />}
    </>
  );

  function renderStep({ item: step, index }: ListRenderItemInfo<DriverStep>): ReactElement {
    const { id, name } = step.node.task;
    // A leveled task has two steps, and its calendars are named in the first.
    const isRepeated = steps[index - 1]?.node === step.node;
    const calendarSentences = isRepeated ? [] : listCalendarSentences(project, step.node, format);
    return (
      <DriverStepRow
        name={name}
        sentence={[describeDriverStep(project, step, format), ...calendarSentences].join('. ')}
        isCritical={step.node.isCritical}
        isFirst={index === 0}
        isLast={index === steps.length - 1}
        onPress={() => {
          onClose();
          if (id !== taskId) onSelectTask(id);
        }}
      />
    );
  }

  return (
    <Sheet
      title="Why these dates?"
      subtitle={`${format.formatDayRange(node.startDay, node.finishDay)} · ${node.task.name}`}
      contentHeight={FLOAT_CARD_HEIGHT + (chainSwitch ? sizes.row : 0) + steps.length * STEP_HEIGHT}
      hasOwnScroll
      onClose={onClose}
    >
      <BottomSheetFlatList data={steps} renderItem={renderStep} ListHeaderComponent={header} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  floatCard: { marginHorizontal: spacing.lg, marginVertical: spacing.sm },
});
