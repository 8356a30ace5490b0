import type { ReactNode } from 'react';

import { unpinTasks } from '@/lib/edits/keep-dates/unpin-tasks';
import { formatCount } from '@/lib/text/quantities';
import { useProject } from '@/state/project-context';

import { Button } from '../common/Button';
import { Notice } from '../common/Notice';
import { useApplyTrackingEdit } from './use-apply-tracking-edit';

/** Offers to unpin a plan that has imported pinned tasks which are still to start. */
export function PinnedNotice(): ReactNode {
  const pinnedTasks = useProject().tasks.filter(({ pinnedDates }) => pinnedDates !== null);
  const applyTrackingEdit = useApplyTrackingEdit();
  if (!pinnedTasks.some(({ externalId, actualStart }) => externalId !== null && actualStart === null)) return null;
  const countText = formatCount(pinnedTasks.length, 'task');
  return (
    <Notice
      tone="neutral"
      icon="pin-outline"
      title={formatCount(pinnedTasks.length, 'task is pinned', 'tasks are pinned')}
      message="A pinned task does not move with its links. Unpinning keeps today’s dates."
    >
      <Button
        label="Unpin all"
        variant="plain"
        onPress={() => applyTrackingEdit('unpin all', unpinTasks, `Unpinned ${countText}`)}
      />
    </Notice>
  );
}
