import type { ReactNode } from 'react';

import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { Screen } from '@/components/common/Screen';
import { goToProjectList } from '@/components/navigation/routes';

export function NotFoundScreen(): ReactNode {
  return (
    <Screen>
      <EmptyState
        icon="compass-outline"
        tone="neutral"
        title="There is nothing here"
        message="This link does not lead to a screen of Ganttfold."
      >
        <Button label="Back to projects" variant="secondary" onPress={goToProjectList} />
      </EmptyState>
    </Screen>
  );
}
