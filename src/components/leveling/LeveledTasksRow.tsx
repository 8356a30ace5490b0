import type { ReactNode } from 'react';

import { countLeveledTasks } from '@/lib/edits/leveling';
import { formatCount } from '@/lib/text/quantities';
import { useProject } from '@/state/project-context';

import { Button } from '../common/Button';
import { ListRow } from '../common/ListRow';
import { useClearLeveling } from './use-clear-leveling';

/**
 * Shows the count of tasks that leveling has delayed, and offers to clear those delays. It is empty when there are
 * none.
 */
export function LeveledTasksRow(): ReactNode {
  const clearLeveling = useClearLeveling();
  const taskCount = countLeveledTasks(useProject());
  if (taskCount === 0) return null;
  return (
    <ListRow
      title="Leveled"
      subtitle={`${formatCount(taskCount, 'task')} delayed`}
      icon="git-compare-outline"
      trailingControl={<Button label="Clear leveling" variant="plain" onPress={clearLeveling} />}
    />
  );
}
