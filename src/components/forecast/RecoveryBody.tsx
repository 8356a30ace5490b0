import { useState, type ReactNode } from 'react';

import type { EpochDay } from '@/lib/calendar/epoch-day';
import type { MilestoneIndex } from '@/lib/forecast/driving-tasks';
import type { DurationCut } from '@/lib/forecast/duration-cuts';
import { getFinishDay, listTargetDates } from '@/lib/forecast/target-dates';
import type { Project } from '@/lib/model/types';
import { useProject } from '@/state/project-context';

import { LoadingState } from '../common/LoadingState';
import { ScreenScrollView } from '../common/Screen';
import { RecoveryCard } from './RecoveryCard';
import { RecoveryList } from './RecoveryList';
import { RecoveryTargetRow } from './RecoveryTargetRow';
import { useRecovery } from './use-recovery';

interface RecoveryBodyProps {
  milestoneIndex: MilestoneIndex;
  cuts: readonly DurationCut[];
  /** The open project with `cuts` applied. */
  cutProject: Project;
  onChangeCuts(cuts: DurationCut[]): void;
  /** The row that chooses `milestoneIndex`. */
  children: ReactNode;
}

/** Returns `cuts` with `cut` in place of the task's earlier one. */
function replaceCut(cuts: readonly DurationCut[], cut: DurationCut): DurationCut[] {
  const hasTask = cuts.some(({ taskId }) => taskId === cut.taskId);
  const allCuts = hasTask ? cuts.map((other) => (other.taskId === cut.taskId ? cut : other)) : [...cuts, cut];
  return allCuts.filter(({ days }) => days > 0);
}

export function RecoveryBody({
  milestoneIndex,
  cuts,
  cutProject,
  onChangeCuts,
  children,
}: RecoveryBodyProps): ReactNode {
  const project = useProject();
  const [chosenDay, setChosenDay] = useState<EpochDay | null>(null);
  const [suggestionCount, setSuggestionCount] = useState(0);
  const recovery = useRecovery(milestoneIndex, cuts, (suggestedCuts) => {
    onChangeCuts(suggestedCuts);
    setSuggestionCount((count) => count + 1);
  });
  const uncutDay = getFinishDay(project, milestoneIndex);
  const targets = listTargetDates(project, milestoneIndex);
  const targetDay = chosenDay ?? (targets.find(({ day }) => day < uncutDay) ?? targets.at(0))?.day ?? null;

  return (
    <ScreenScrollView>
      <RecoveryCard
        title={milestoneIndex === null ? 'Project finish' : project.tasks[milestoneIndex].name}
        uncutDay={uncutDay}
        finishDay={getFinishDay(cutProject, milestoneIndex)}
        targetDay={targetDay}
        isSuggesting={recovery.isSuggesting}
        onSuggest={() => recovery.requestSuggestion(targetDay!)}
      />
      {children}
      <RecoveryTargetRow
        targets={targets}
        targetDay={targetDay}
        finishDay={uncutDay}
        isMilestone={milestoneIndex !== null}
        onChange={setChosenDay}
      />
      {recovery.options === null ? (
        <LoadingState label="Looking for time to gain" />
      ) : (
        <RecoveryList
          // A new list puts the suggested cuts at its top.
          key={suggestionCount}
          cuts={cuts}
          options={recovery.options}
          onChangeCut={(cut) => onChangeCuts(replaceCut(cuts, cut))}
          onShowMore={recovery.showMoreOptions}
        />
      )}
    </ScreenScrollView>
  );
}
