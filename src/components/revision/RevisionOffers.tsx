import { useEffect, useState, type ReactNode } from 'react';

import type { Project } from '@/lib/model/types';
import { haveSimilarSize, isLikelyRevision } from '@/lib/revision/resemblance';
import { useProjectList } from '@/state/hooks';
import { useStores } from '@/state/stores-context';
import { yieldToUi } from '@/state/yield-to-ui';

import { Button } from '../common/Button';
import { Notice } from '../common/Notice';
import { useImportFile, type ImportedPlan } from '../import/ImportFileProvider';
import { switchToProject } from '../navigation/routes';

type Offer = Pick<Project, 'id' | 'name'>;

/** Returns the stored projects that `file` resembles, once each has been read. */
function useSimilarProjects(file: Project): Offer[] {
  const { projectList } = useStores();
  const entries = useProjectList((state) => state.entries);
  const [result, setResult] = useState<{ file: Project; offers: Offer[] } | null>(null);

  useEffect(() => {
    let isCurrent = true;
    async function findSimilarProjects(): Promise<void> {
      const offers: Offer[] = [];
      for (const entry of entries) {
        if (entry.kind !== 'ready' || entry.id === file.id) continue;
        if (entry.summary.originId !== file.originId && !haveSimilarSize(entry.summary.taskCount, file.tasks.length))
          continue;
        await yieldToUi();
        if (!isCurrent) return;
        // Project List reports a project that cannot be read.
        const local = await projectList
          .getState()
          .readProject(entry.id)
          .catch(() => null);
        if (local !== null && isLikelyRevision(local, file)) offers.push({ id: local.id, name: local.name });
      }
      if (isCurrent) setResult({ file, offers });
    }
    void findSimilarProjects();
    return () => {
      isCurrent = false;
    };
  }, [entries, file, projectList]);

  return result?.file === file ? result.offers : [];
}

/** Offers the imported plan as a revision of each stored project that it resembles. */
export function RevisionOffers({ fileName, project }: ImportedPlan): ReactNode {
  const { setRevisionPlan } = useImportFile();
  const offers = useSimilarProjects(project);
  if (offers.length === 0) return null;

  function openRevision(projectId: string): void {
    setRevisionPlan({ fileName, project });
    switchToProject(projectId, 'revision', { source: 'import' });
  }

  const isSingle = offers.length === 1;
  return (
    <Notice
      tone="green"
      icon="documents-outline"
      title={isSingle ? `A new revision of “${offers[0].name}”?` : 'A new revision of one of your projects?'}
      message="See what changed, then take its plan and keep your progress."
    >
      {offers.map(({ id, name }) => (
        <Button
          key={id}
          label={isSingle ? 'Compare as a revision' : `Compare with ${name}`}
          variant="plain"
          onPress={() => openRevision(id)}
        />
      ))}
    </Notice>
  );
}
