import { useEffect, useState } from 'react';

import type { EpochDay } from '@/lib/calendar/epoch-day';
import type { MilestoneIndex } from '@/lib/forecast/driving-tasks';
import type { DurationCut } from '@/lib/forecast/duration-cuts';
import { listRecoveryOptions, OPTION_PAGE_SIZE, type RecoveryOptions } from '@/lib/forecast/recovery-options';
import { suggestCuts } from '@/lib/forecast/suggest-cuts';
import { useToday } from '@/state/hooks';
import { useProject } from '@/state/project-context';
import { CANCELLED } from '@/state/run-cancellable-job';
import { useJob } from '@/state/use-job';

import { useToast } from '../feedback/ToastProvider';

interface Recovery {
  /** Null until the first result. */
  options: RecoveryOptions | null;
  isSuggesting: boolean;
  showMoreOptions(): void;
  requestSuggestion(targetDay: EpochDay): void;
}

/** Keeps the options for `cuts` up to date, and passes a suggestion to `onSuggest`. */
export function useRecovery(
  milestoneIndex: MilestoneIndex,
  cuts: readonly DurationCut[],
  onSuggest: (cuts: DurationCut[]) => void,
): Recovery {
  const project = useProject();
  const today = useToday();
  const showToast = useToast();
  const { runJob: runListJob } = useJob();
  const { runJob: runSuggestionJob, progress: suggestionProgress } = useJob();
  const [options, setOptions] = useState<RecoveryOptions | null>(null);
  const [maxOptionCount, setMaxOptionCount] = useState(OPTION_PAGE_SIZE);

  useEffect(() => {
    void runListJob(listRecoveryOptions(project, { milestoneIndex, cuts, today, maxOptionCount })).then((result) => {
      if (result !== CANCELLED) setOptions(result);
    });
  }, [project, milestoneIndex, cuts, today, maxOptionCount, runListJob]);

  return {
    options,
    isSuggesting: suggestionProgress !== null,
    showMoreOptions: () => setMaxOptionCount(maxOptionCount + OPTION_PAGE_SIZE),
    requestSuggestion(targetDay) {
      void runSuggestionJob(suggestCuts(project, milestoneIndex, targetDay, today)).then((suggestedCuts) => {
        if (suggestedCuts === CANCELLED) return;
        if (suggestedCuts.length > 0) onSuggest(suggestedCuts);
        else showToast({ message: 'No small cut gains time', detail: 'Suggest takes at most 30% off a task' });
      });
    },
  };
}
