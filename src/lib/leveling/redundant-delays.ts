import { setLevelingDelays } from '../edits/leveling';
import type { Job } from '../jobs/job';
import { isUnstartedAlap } from '../model/records';
import type { Project } from '../model/types';
import { createCandidate, selectBetterCandidate, type Candidate, type LevelingGoal } from './leveling-goal';

/** Divided by the task count, the number of single delays that are tested for removal. */
const REMOVAL_BUDGET = 20_000;

/**
 * Removes each delay added since `base` whose removal does not make `start` worse, those of ALAP tasks first. It
 * reschedules the plan for each trial, so it finds the delays that the search added because it overestimated a load.
 */
export function* removeRedundantDelays(goal: LevelingGoal, base: Project, start: Candidate): Job<Candidate> {
  const delayedIndexes = base.tasks
    .map((_, index) => index)
    .filter((index) => start.project.tasks[index].levelingDelayDays > base.tasks[index].levelingDelayDays);
  const alapIndexes = delayedIndexes.filter((index) => isUnstartedAlap(base.tasks[index]));
  const otherIndexes = delayedIndexes.filter((index) => !isUnstartedAlap(base.tasks[index]));
  const singleIndexes = [...alapIndexes, ...otherIndexes].slice(0, REMOVAL_BUDGET / base.tasks.length);
  const trials = [alapIndexes, ...singleIndexes.map((index) => [index])].filter(({ length }) => length > 0);

  let best = start;
  for (const taskIndexes of trials) {
    yield;
    const delayDays = best.project.tasks.map(({ levelingDelayDays }) => levelingDelayDays);
    for (const index of taskIndexes) delayDays[index] = base.tasks[index].levelingDelayDays;
    const trial = createCandidate(goal, setLevelingDelays(best.project, delayDays));
    if (trial.worsenedResources.length <= best.worsenedResources.length) best = selectBetterCandidate(trial, best);
  }
  return best;
}
