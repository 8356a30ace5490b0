import { FlashList } from '@shopify/flash-list';
import { useMemo, useState, type ReactNode } from 'react';

import { applyUpdates } from '@/lib/edits/apply-updates';
import { tryEdit } from '@/lib/edits/try-edit';
import { listStructuralDifferences } from '@/lib/merge/structural-differences';
import { listUpdates, type Update } from '@/lib/merge/updates';
import type { Project } from '@/lib/model/types';
import { getSchedule } from '@/lib/schedule/calculate-schedule';
import { formatCount } from '@/lib/text/quantities';
import { useProject } from '@/state/project-context';

import { Button } from '../common/Button';
import { ListRow } from '../common/ListRow';
import { Screen } from '../common/Screen';
import { SectionHeader } from '../common/SectionHeader';
import { useApplyEdit } from '../feedback/use-apply-edit';
import { FileHeading } from '../import/FileHeading';
import { WarningList } from '../import/WarningList';
import { goBack } from '../navigation/go-back';
import { useDiscardGuard } from '../navigation/use-discard-guard';
import { FinishEffect } from './FinishEffect';
import { UpdateRow } from './UpdateRow';

interface MergeReviewProps {
  header: ReactNode;
  fileName: string;
  returnedProject: Project;
}

export function MergeReview({ header, fileName, returnedProject }: MergeReviewProps): ReactNode {
  // The review stays as it was while the screen slides away after the merge.
  const [project] = useState(useProject());
  const applyEdit = useApplyEdit();
  const closeScreen = useDiscardGuard(false);
  const updates = useMemo(() => listUpdates(project, returnedProject), [project, returnedProject]);
  const differences = useMemo(() => listStructuralDifferences(project, returnedProject), [project, returnedProject]);
  const [tickedUpdates, setTickedUpdates] = useState(() => new Set(updates.filter(({ isSafe }) => isSafe)));
  const preview = useMemo(
    () => tryEdit(project, () => applyUpdates(project, [...tickedUpdates])),
    [project, tickedUpdates],
  );
  const countText = formatCount(tickedUpdates.size, 'update');

  function toggleUpdate(update: Update): void {
    const nextUpdates = new Set(tickedUpdates);
    if (!nextUpdates.delete(update)) nextUpdates.add(update);
    setTickedUpdates(nextUpdates);
  }

  function mergeUpdates(): void {
    closeScreen(() => {
      applyEdit('merge updates', (current) => applyUpdates(current, [...tickedUpdates]), {
        successMessage: `Merged ${countText}`,
      });
      goBack();
    });
  }

  const footer =
    updates.length === 0 ? (
      <Button label="Done" variant="secondary" onPress={goBack} />
    ) : (
      <Button
        label={`Apply ${countText}`}
        isDisabled={tickedUpdates.size === 0 || !preview.ok}
        onPress={mergeUpdates}
      />
    );
  return (
    <Screen header={header} footer={footer}>
      <FlashList
        data={updates}
        extraData={tickedUpdates}
        keyExtractor={({ key }) => key}
        renderItem={({ item }) => (
          <UpdateRow project={project} update={item} isTicked={tickedUpdates.has(item)} onToggle={toggleUpdate} />
        )}
        ListHeaderComponent={
          <>
            <FileHeading title={returnedProject.name} caption={fileName} />
            {updates.length > 0 && (
              <>
                {preview.ok && <FinishEffect before={getSchedule(project)} after={preview.schedule} />}
                <SectionHeader title="Updates" detail="on this phone → in the file" />
              </>
            )}
          </>
        }
        ListEmptyComponent={
          <ListRow
            icon="checkmark-circle"
            iconColor="green"
            title="Nothing to merge"
            subtitle="Progress, actual costs and notes are the same in both"
          />
        }
        ListFooterComponent={<WarningList title="Not merged" warnings={differences} />}
      />
    </Screen>
  );
}
