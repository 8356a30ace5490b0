import { useEffect, useState } from 'react';

import type { Project } from '@/lib/model/types';
import { levelProject, type LevelingResult } from '@/lib/leveling/level-project';
import type { LevelingOptions } from '@/lib/leveling/types';
import { useToday } from '@/state/hooks';
import { CANCELLED } from '@/state/run-cancellable-job';
import { useJob } from '@/state/use-job';

export type LevelingPreview =
  | { status: 'running'; progress: number; cancel(): void }
  | { status: 'cancelled' | 'failed'; retry(): void }
  | { status: 'ready'; result: LevelingResult };

interface FinishedRun {
  project: Project;
  options: LevelingOptions;
  outcome: LevelingResult | 'cancelled' | 'failed';
}

/** Levels `project` without applying the result, and again whenever it or `options` changes. */
export function useLevelingPreview(project: Project, options: LevelingOptions): LevelingPreview {
  const { progress, runJob, cancelJob } = useJob();
  const today = useToday();
  const [run, setRun] = useState<FinishedRun | null>(null);
  const outcome = run?.project === project && run.options === options ? run.outcome : null;

  useEffect(() => {
    if (outcome !== null) return undefined;
    runJob(levelProject(project, today, options)).then(
      (result) => {
        if (result !== CANCELLED) setRun({ project, options, outcome: result });
      },
      () => setRun({ project, options, outcome: 'failed' }),
    );
    return cancelJob;
  }, [project, today, options, outcome, runJob, cancelJob]);

  if (outcome === null) {
    return {
      status: 'running',
      progress: progress ?? 0,
      cancel: () => setRun({ project, options, outcome: 'cancelled' }),
    };
  }
  return typeof outcome === 'string'
    ? { status: outcome, retry: () => setRun(null) }
    : { status: 'ready', result: outcome };
}
