import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { compareWithBaseline } from '@/lib/compare/comparison';
import type { Baseline } from '@/lib/model/types';
import { useProject } from '@/state/project-context';
import { spacing } from '@/theme';

import { AppText } from '../common/AppText';
import { ChoiceRow } from '../common/ChoiceRow';
import { Header } from '../common/Header';
import { Screen } from '../common/Screen';
import { ComparisonList } from './ComparisonList';
import { ShareComparisonButton } from './ShareComparisonButton';

/** Compares the open project with `initialBaseline`, or another that the user chooses, and activates neither. */
export function BaselineComparison({ initialBaseline }: { initialBaseline: Baseline }): ReactNode {
  const project = useProject();
  const [baselineId, setBaselineId] = useState(initialBaseline.id);
  const baseline = project.baselines.find(({ id }) => id === baselineId) ?? initialBaseline;
  const comparison = useMemo(() => compareWithBaseline(project, baseline), [project, baseline]);
  const caption = `Compared with “${baseline.name}”`;
  const header = (
    <Header title="What changed">
      <ShareComparisonButton comparison={comparison} caption={caption} />
    </Header>
  );
  const footer = (
    <AppText variant="caption" color="textSecondary" style={styles.note}>
      A baseline keeps dates and durations, so changes to names, links and constraints are not listed.
    </AppText>
  );
  return (
    <Screen header={header}>
      <ComparisonList comparison={comparison} caption={caption} footer={footer}>
        {project.baselines.length > 1 && (
          <ChoiceRow
            title="Compare with"
            value={baseline.id}
            choices={project.baselines.map(({ id, name }) => ({ value: id, label: name }))}
            onChange={setBaselineId}
          />
        )}
      </ComparisonList>
    </Screen>
  );
}

const styles = StyleSheet.create({
  note: { padding: spacing.lg },
});
