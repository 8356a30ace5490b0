import type { ReactNode } from 'react';

import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { Header } from '@/components/common/Header';
import { Screen } from '@/components/common/Screen';
import { BaselineComparison } from '@/components/compare/BaselineComparison';
import { openProjectScreen } from '@/components/navigation/routes';
import { getActiveBaseline } from '@/lib/model/records';
import { useProject } from '@/state/project-context';

export function ChangesScreen(): ReactNode {
  const project = useProject();
  const baseline = getActiveBaseline(project);
  if (baseline !== null) return <BaselineComparison initialBaseline={baseline} />;
  return (
    <Screen header={<Header title="What changed" />}>
      <EmptyState
        icon="git-compare-outline"
        title="Nothing to compare with yet"
        message="Save a baseline now to see later what moved, and why. Or compare this plan with a new revision of its file."
      >
        <Button
          label="Go to baselines"
          icon="bookmark-outline"
          onPress={() => openProjectScreen(project.id, 'baseline')}
        />
        <Button
          label="Compare with a file"
          variant="secondary"
          onPress={() => openProjectScreen(project.id, 'revision')}
        />
      </EmptyState>
    </Screen>
  );
}
