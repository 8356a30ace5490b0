import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { unpinTasks } from '@/lib/edits/keep-dates/unpin-tasks';
import { formatCount } from '@/lib/text/quantities';
import { useOpenProject } from '@/state/hooks';
import { useProject } from '@/state/project-context';
import { useStores } from '@/state/stores-context';
import { spacing } from '@/theme';

import { Button } from '../common/Button';
import { Notice } from '../common/Notice';
import { useApplyTrackingEdit } from './use-apply-tracking-edit';

/** Offers to unpin a plan that has imported pinned tasks which are still to start. */
export function PinnedNotice(): ReactNode {
  const pinnedTasks = useProject().tasks.filter(({ pinnedDates }) => pinnedDates !== null);
  const applyTrackingEdit = useApplyTrackingEdit();
  const { openProject } = useStores();
  const isDismissed = useOpenProject((state) => state.view.isPinnedNoticeDismissed);
  if (isDismissed) return null;
  if (!pinnedTasks.some(({ externalId, actualStart }) => externalId !== null && actualStart === null)) return null;
  const countText = formatCount(pinnedTasks.length, 'task');
  return (
    <View style={styles.notice}>
      <Notice
        tone="neutral"
        icon="pin-outline"
        title={formatCount(pinnedTasks.length, 'task is pinned', 'tasks are pinned')}
        message="Links do not move pinned work. Unpinning keeps its dates."
      >
        <Button
          label="Unpin all"
          variant="plain"
          onPress={() => applyTrackingEdit('unpin all', unpinTasks, `Unpinned ${countText}`)}
        />
        <Button
          label="Keep pinned"
          variant="plain"
          onPress={() => openProject.getState().updateView({ isPinnedNoticeDismissed: true })}
        />
      </Notice>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { marginTop: spacing.sm },
});
