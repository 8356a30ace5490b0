import { useMemo, useState, type ReactNode } from 'react';

import { tryEdit } from '@/lib/edits/try-edit';
import { mergeCopy } from '@/lib/merge/apply-updates';
import { listStructuralDifferences } from '@/lib/merge/structural-differences';
import { listUpdates, type Update } from '@/lib/merge/updates';
import type { Project } from '@/lib/model/types';
import { formatCount } from '@/lib/text/quantities';
import { useProject } from '@/state/project-context';

import { Button } from '../common/Button';
import { Screen } from '../common/Screen';
import { useApplyEdit } from '../feedback/use-apply-edit';
import { FileHeading } from '../import/FileHeading';
import { WarningList } from '../import/WarningList';
import { goBack } from '../navigation/routes';
import { useDiscardGuard } from '../navigation/use-discard-guard';
import { MergeEffect } from './MergeEffect';
import { UpdateList } from './UpdateList';

interface MergeReviewProps {
  header: ReactNode;
  fileName: string;
  returnedProject: Project;
}

export function MergeReview({ header, fileName, returnedProject }: MergeReviewProps): ReactNode {
  // The review uses a snapshot, so it does not change during the exit animation.
  const [project] = useState(useProject());
  const applyEdit = useApplyEdit();
  const closeScreen = useDiscardGuard(false);
  const updates = useMemo(() => listUpdates(project, returnedProject), [project, returnedProject]);
  const differences = useMemo(() => listStructuralDifferences(project, returnedProject), [project, returnedProject]);
  const [selectedUpdates, setSelectedUpdates] = useState(() => new Set(updates.filter(({ isSafe }) => isSafe)));
  const preview = useMemo(
    () => tryEdit(project, () => mergeCopy(project, returnedProject, [...selectedUpdates])),
    [project, returnedProject, selectedUpdates],
  );
  const countText = formatCount(selectedUpdates.size, 'update');
  // Merging none records that these updates were seen, so that the next copy does not offer them again.
  const isDeclined = selectedUpdates.size === 0;

  function changeSelection(changedUpdates: Update[], isSelected: boolean): void {
    const nextUpdates = new Set(selectedUpdates);
    for (const update of changedUpdates) {
      if (isSelected) nextUpdates.add(update);
      else nextUpdates.delete(update);
    }
    setSelectedUpdates(nextUpdates);
  }

  function mergeUpdates(): void {
    closeScreen(() => {
      applyEdit('merge updates', (current) => mergeCopy(current, returnedProject, [...selectedUpdates]), {
        successMessage: isDeclined ? 'Kept your values' : `Merged ${countText}`,
      });
      goBack();
    });
  }

  const footer =
    updates.length === 0 ? (
      <Button label="Done" variant="secondary" onPress={goBack} />
    ) : (
      <Button
        label={isDeclined ? 'Keep my values' : `Apply ${countText}`}
        variant={isDeclined ? 'secondary' : 'primary'}
        isDisabled={!preview.ok}
        onPress={mergeUpdates}
      />
    );
  return (
    <Screen header={header} footer={footer}>
      <UpdateList
        project={project}
        updates={updates}
        selectedUpdates={selectedUpdates}
        header={
          <>
            <FileHeading title={returnedProject.name} caption={fileName} />
            {updates.length > 0 && <MergeEffect project={project} preview={preview} />}
          </>
        }
        footer={<WarningList title="Not merged" warnings={differences} />}
        onSelectionChange={changeSelection}
      />
    </Screen>
  );
}
