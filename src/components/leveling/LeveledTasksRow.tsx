import type { ReactNode } from 'react';

import { clearLeveling, countLeveledTasks } from '@/lib/edits/leveling';
import { formatCount } from '@/lib/text/quantities';
import { useProject } from '@/state/project-context';

import { Button } from '../common/Button';
import { ListRow } from '../common/ListRow';
import { useApplyEdit } from '../feedback/use-apply-edit';

/** Says how many tasks leveling has delayed, and takes those delays away. It is empty when there are none. */
export function LeveledTasksRow(): ReactNode {
  const applyEdit = useApplyEdit();
  const taskCount = countLeveledTasks(useProject());
  if (taskCount === 0) return null;
  return (
    <ListRow
      title="Leveled"
      subtitle={`${formatCount(taskCount, 'task')} delayed`}
      icon="git-compare-outline"
      trailingControl={
        <Button
          label="Clear leveling"
          variant="plain"
          onPress={() => applyEdit('clear leveling', clearLeveling, { successMessage: 'Cleared leveling' })}
        />
      }
    />
  );
}
