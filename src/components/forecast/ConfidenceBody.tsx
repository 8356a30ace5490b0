import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { MilestoneIndex } from '@/lib/forecast/driving-tasks';
import { describeCertainty } from '@/lib/forecast/duration-ranges';
import { RUN_COUNT } from '@/lib/forecast/simulate-finish';
import type { DurationCertainty } from '@/lib/model/types';
import { useDisplayFormat } from '@/state/hooks';
import { useProject } from '@/state/project-context';
import { spacing } from '@/theme';

import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { LoadingState } from '../common/LoadingState';
import { ScreenScrollView } from '../common/Screen';
import { SectionHeader } from '../common/SectionHeader';
import { Segments } from '../common/Segments';
import { useApplyEdit } from '../feedback/use-apply-edit';
import { goBack } from '../navigation/routes';
import { ConfidenceSummary } from './ConfidenceSummary';
import { CriticalShareList } from './CriticalShareList';
import { useSimulation } from './use-simulation';

const CERTAINTY_OPTIONS: { value: DurationCertainty; label: string }[] = [
  { value: 'firm', label: 'Firm' },
  { value: 'typical', label: 'Typical' },
  { value: 'rough', label: 'Rough' },
];

const ASSUMPTIONS =
  'The plan is scheduled 1,000 times with its links, calendars and fixed dates. Each time, every unfinished task takes a length from its range, most often near the planned one. Tasks tend to run late together, as they do on a real job. Work that is missing from the plan, and clashes over resources, are not counted.';

interface ConfidenceBodyProps {
  milestoneIndex: MilestoneIndex;
  /** The row that chooses `milestoneIndex`. */
  children: ReactNode;
}

export function ConfidenceBody({ milestoneIndex, children }: ConfidenceBodyProps): ReactNode {
  const project = useProject();
  const format = useDisplayFormat();
  const applyEdit = useApplyEdit();
  const { simulation, isRunning, stopRuns, restartRuns } = useSimulation(project, milestoneIndex);
  if (simulation === null) return <LoadingState label="Trying the plan many times" onCancel={goBack} />;

  const runCount = simulation.finishDays.length;
  return (
    <ScreenScrollView>
      <ConfidenceSummary simulation={simulation} milestoneIndex={milestoneIndex} />
      {runCount < RUN_COUNT && (
        <View style={styles.runs}>
          <AppText variant="caption" color="textSecondary" style={styles.fill}>
            {`${isRunning ? 'So far from' : 'Stopped after'} ${format.formatNumber(runCount)} of ${format.formatNumber(RUN_COUNT)} runs`}
          </AppText>
          <Button
            label={isRunning ? 'Stop' : 'Run again'}
            variant="plain"
            onPress={isRunning ? stopRuns : restartRuns}
          />
        </View>
      )}
      {children}
      <SectionHeader title="How sure are the durations?" />
      <View style={styles.block}>
        <Segments
          label="How sure the durations are"
          options={CERTAINTY_OPTIONS}
          value={project.durationCertainty}
          onChange={(durationCertainty) => applyEdit('change certainty', (saved) => ({ ...saved, durationCertainty }))}
        />
        <AppText variant="caption" color="textSecondary">
          {describeCertainty(project)}
        </AppText>
      </View>
      <CriticalShareList simulation={simulation} />
      <SectionHeader title="What this assumes" />
      <AppText variant="caption" color="textSecondary" style={styles.block}>
        {ASSUMPTIONS}
      </AppText>
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  runs: { flexDirection: 'row', alignItems: 'center', paddingLeft: spacing.lg, paddingRight: spacing.xs },
  block: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
