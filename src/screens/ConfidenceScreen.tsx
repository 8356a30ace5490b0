import { useState, type ReactNode } from 'react';

import { Header } from '@/components/common/Header';
import { Screen } from '@/components/common/Screen';
import { ConfidenceBody } from '@/components/forecast/ConfidenceBody';
import { MilestoneChoiceRow } from '@/components/forecast/MilestoneChoiceRow';
import { NothingToForecast } from '@/components/forecast/NothingToForecast';
import { findOpenMilestoneIndex, hasUnfinishedWork } from '@/lib/forecast/target-dates';
import { useProject } from '@/state/project-context';

export function ConfidenceScreen(): ReactNode {
  const project = useProject();
  const [milestoneId, setMilestoneId] = useState<string | null>(null);
  const milestoneIndex = findOpenMilestoneIndex(project, milestoneId);
  return (
    <Screen header={<Header title="Finish confidence" />}>
      {hasUnfinishedWork(project) ? (
        // A simulation refers to tasks by index, so it restarts when the indexes may have changed.
        <ConfidenceBody key={`${milestoneIndex} ${project.tasks.length}`} milestoneIndex={milestoneIndex}>
          <MilestoneChoiceRow milestoneId={milestoneIndex === null ? null : milestoneId} onChange={setMilestoneId} />
        </ConfidenceBody>
      ) : (
        <NothingToForecast />
      )}
    </Screen>
  );
}
