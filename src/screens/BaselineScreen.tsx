import type { ReactNode } from 'react';

import { BaselineReport } from '@/components/baseline/BaselineReport';
import { StatusDateRow } from '@/components/baseline/StatusDateRow';
import { useBaselineActions } from '@/components/baseline/use-baseline-actions';
import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { Header } from '@/components/common/Header';
import { Screen } from '@/components/common/Screen';
import { useShowProjectTab } from '@/components/navigation/routes';
import { getEarnedValue } from '@/lib/analysis/earned-value';
import { getActiveBaseline } from '@/lib/model/records';
import { useToday } from '@/state/hooks';
import { useProject } from '@/state/project-context';

const TITLE = 'Baseline and earned value';

export function BaselineScreen(): ReactNode {
  const project = useProject();
  const report = getEarnedValue(project, useToday());
  const showProjectTab = useShowProjectTab();
  const { saveBaseline } = useBaselineActions();
  const baseline = getActiveBaseline(project);

  if (baseline !== null && report !== null) {
    return (
      <Screen header={<Header title={TITLE} />}>
        <BaselineReport baseline={baseline} report={report} />
      </Screen>
    );
  }
  return (
    <Screen header={<Header title={TITLE} />}>
      <StatusDateRow />
      <EmptyState
        icon="bookmark-outline"
        title="Save a baseline to see earned value"
        message="A baseline keeps the plan’s dates and costs as they are now, so that you can measure progress against them."
      >
        {project.tasks.length > 0 ? (
          <Button label="Save baseline" icon="bookmark" onPress={() => saveBaseline()} />
        ) : (
          <Button label="Add tasks first" icon="add" onPress={() => showProjectTab(project.id, 'gantt')} />
        )}
      </EmptyState>
    </Screen>
  );
}
