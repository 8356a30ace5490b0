import type { ReactNode } from 'react';

import { EarnedValueList } from '@/components/baseline/EarnedValueList';
import { StatusDateRow } from '@/components/baseline/StatusDateRow';
import { useBaselineActions } from '@/components/baseline/use-baseline-actions';
import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { Header } from '@/components/common/Header';
import { IconButton } from '@/components/common/IconButton';
import { Screen } from '@/components/common/Screen';
import { useShowProjectTab } from '@/components/navigation/project-routes';
import { getEarnedValue } from '@/lib/analysis/earned-value';
import { useToday } from '@/state/hooks';
import { useProject } from '@/state/project-context';

const TITLE = 'Baseline and earned value';

export function BaselineScreen(): ReactNode {
  const project = useProject();
  const report = getEarnedValue(project, useToday());
  const showProjectTab = useShowProjectTab();
  const { save, clear } = useBaselineActions();

  if (project.baseline !== null && report !== null) {
    const header = (
      <Header title={TITLE}>
        <IconButton icon="trash-outline" label="Clear baseline" color="textSecondary" onPress={clear} />
      </Header>
    );
    return (
      <Screen header={header}>
        <EarnedValueList report={report} baselineSavedAt={project.baseline.savedAt} />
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
          <Button label="Save baseline" icon="bookmark" onPress={save} />
        ) : (
          <Button label="Add tasks first" icon="add" onPress={() => showProjectTab(project.id, 'gantt')} />
        )}
      </EmptyState>
    </Screen>
  );
}
