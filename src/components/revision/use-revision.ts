import { useEffect, useState } from 'react';

import type { Job } from '@/lib/jobs/job';
import type { Project } from '@/lib/model/types';
import { matchTasks, type TaskMatches } from '@/lib/revision/match-tasks';
import { prepareRevision, type Revision, type RevisionChoices } from '@/lib/revision/revision';
import { CANCELLED, runCancellableJob } from '@/state/run-cancellable-job';

type UserChoices = Omit<RevisionChoices, 'matches'> & { matches: TaskMatches | null };

interface RevisionResult {
  choices: UserChoices;
  matches: TaskMatches;
  revision: Revision;
}

interface RevisionState {
  /** The latest result. It stays while the next one is calculated. */
  result: RevisionResult | null;
  isCalculating: boolean;
  hasFailed: boolean;
  choices: UserChoices;
  changeChoices(changes: Partial<RevisionChoices>): void;
}

function* calculateResult(local: Project, file: Project, choices: UserChoices): Job<RevisionResult> {
  const matches = choices.matches ?? (yield* matchTasks(local, file));
  return { choices, matches, revision: yield* prepareRevision(local, file, { ...choices, matches }) };
}

/** Compares `file` with `local` in the background, and again after each of the user's choices. */
export function useRevision(local: Project, file: Project): RevisionState {
  const [choices, setChoices] = useState<UserChoices>({ matches: null, usesFileProgress: new Map() });
  const [result, setResult] = useState<RevisionResult | null>(null);
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    const job = runCancellableJob(calculateResult(local, file, choices));
    job.result.then(
      (value) => value !== CANCELLED && setResult(value),
      () => setHasFailed(true),
    );
    return job.cancel;
  }, [local, file, choices]);

  return {
    result,
    isCalculating: result?.choices !== choices,
    hasFailed,
    choices,
    changeChoices: (changes) => setChoices({ ...choices, ...changes }),
  };
}
