import { useState, type ReactNode } from 'react';

import { applyRevision, type Revision } from '@/lib/revision/revision';
import { useServices } from '@/services/services-context';
import { useProject } from '@/state/project-context';

import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { Header } from '../common/Header';
import { LoadingState } from '../common/LoadingState';
import { Screen } from '../common/Screen';
import { useApplyEdit } from '../feedback/use-apply-edit';
import type { ImportedPlan } from '../import/ImportFileProvider';
import { goBack } from '../navigation/routes';
import { useDiscardGuard } from '../navigation/use-discard-guard';
import { ConflictPage } from './ConflictPage';
import { MatchChoicePage, MatchListPage, type MatchSubject } from './MatchPages';
import { RevisionPage } from './RevisionPage';
import { useRevision } from './use-revision';

/** The pages of New revision, and the choices that they share. */
export function RevisionReview({ fileName, project: file }: ImportedPlan): ReactNode {
  const project = useProject();
  // The review uses a snapshot, so it does not change during the exit animation.
  const [usedLocal, setUsedLocal] = useState<typeof project | null>(null);
  const local = usedLocal ?? project;
  const { clock, createId } = useServices();
  const applyEdit = useApplyEdit();
  const { result, isCalculating, hasFailed, choices, changeChoices } = useRevision(local, file);
  const closeScreen = useDiscardGuard(choices.matches !== null || choices.usesFileProgress.size > 0);
  const [page, setPage] = useState<'matches' | 'conflicts' | null>(null);
  const [subject, setSubject] = useState<MatchSubject | null>(null);

  function takeRevision(revision: Revision): void {
    if (usedLocal !== null) return;
    const baseline = { id: createId(), savedAt: clock.getTimestamp(), fileName };
    const { ok } = applyEdit('use revision', () => applyRevision(revision, baseline), {
      successMessage: 'The plan is revised',
      successDetail: 'Its previous dates are saved as a baseline.',
    });
    if (!ok) return;
    setUsedLocal(local);
    closeScreen();
  }

  if (result === null || hasFailed || result.revision.comparison.before !== local) {
    return (
      <Screen header={<Header title="New revision" leaveButton="close" />}>
        {hasFailed ? (
          <EmptyState
            icon="alert-circle-outline"
            tone="red"
            title="These plans could not be compared"
            subject={fileName}
            message="Your project is unchanged. You can still import the file as a new project."
          >
            <Button label="Back to the project" variant="secondary" onPress={() => closeScreen()} />
          </EmptyState>
        ) : (
          <LoadingState label="Comparing the plans" onCancel={goBack} />
        )}
      </Screen>
    );
  }

  const { revision } = result;
  const plans = { local, file, matches: choices.matches ?? result.matches };
  if (subject !== null) {
    return (
      <MatchChoicePage
        {...plans}
        subject={subject}
        onChange={(matches) => {
          changeChoices({ matches });
          setSubject(null);
        }}
        onBack={() => setSubject(null)}
      />
    );
  }
  if (page === 'matches') return <MatchListPage {...plans} onChoose={setSubject} onBack={() => setPage(null)} />;
  if (page === 'conflicts') {
    return (
      <ConflictPage
        local={local}
        conflicts={revision.conflicts}
        answers={choices.usesFileProgress}
        onChange={(usesFileProgress) => changeChoices({ usesFileProgress })}
        onBack={() => setPage(null)}
      />
    );
  }
  return (
    <RevisionPage
      fileName={fileName}
      file={file}
      revision={revision}
      matchCount={plans.matches.size}
      isCalculating={isCalculating}
      onOpenPage={setPage}
      onChooseMatch={setSubject}
      onUse={() => takeRevision(revision)}
    />
  );
}
