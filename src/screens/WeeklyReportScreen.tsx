import type { ReactNode } from 'react';

import { Header } from '@/components/common/Header';
import { Screen } from '@/components/common/Screen';
import { NoTasksState } from '@/components/overview/NoTasksState';
import { ReportComposer } from '@/components/reports/ReportComposer';
import { useProject } from '@/state/project-context';

export function WeeklyReportScreen(): ReactNode {
  const { tasks } = useProject();
  return (
    <Screen header={<Header title="Weekly report" />}>
      {tasks.length > 0 ? (
        <ReportComposer />
      ) : (
        <NoTasksState
          icon="document-text-outline"
          message="Once the plan has tasks, this is a page or two that tells your client how the job stands."
        />
      )}
    </Screen>
  );
}
