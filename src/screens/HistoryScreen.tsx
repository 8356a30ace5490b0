import type { ReactNode } from 'react';

import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { Header } from '@/components/common/Header';
import { Screen } from '@/components/common/Screen';
import { HistoryBody } from '@/components/history/HistoryBody';
import { openProjectScreen } from '@/components/navigation/routes';
import { useProject } from '@/state/project-context';

export function HistoryScreen(): ReactNode {
  const { id, history } = useProject();
  return (
    <Screen header={<Header title="History" />}>
      {history.length === 0 ? (
        <EmptyState
          icon="analytics-outline"
          title="No updates yet"
          message="Each update that you save records the finish, the milestones and the work done, and their trend shows here."
        >
          <Button label="Start an update" onPress={() => openProjectScreen(id, 'update')} />
        </EmptyState>
      ) : (
        <HistoryBody />
      )}
    </Screen>
  );
}
