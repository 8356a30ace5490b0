import type { TargetDates } from '../../edits/keep-dates/target-dates';
import { mapInBatches, type Job } from '../../jobs/job';
import { LIMITS } from '../../model/limits';
import { getOutline, NO_PARENT } from '../../model/outline';
import { isLinkToFinish } from '../../model/records';
import type { Dependency, Task } from '../../model/types';
import type { DraftDependency } from '../shared/draft';
import type { RepairCode } from '../shared/repair-warnings';
import type { NormalizationContext, NormalizedTasks } from './normalize-tasks';
import type { NumberRange } from './value-repairs';

export const LAG_RANGE: NumberRange = { min: -LIMITS.lagDays, max: LIMITS.lagDays, code: 'lag-out-of-range' };

export interface NormalizedDependencies {
  dependencies: Dependency[];
  /** By dependency ID: the lags that are a percentage of the predecessor's duration. */
  lagPercents: Map<string, number>;
}

/**
 * Returns, by task index, the index of the task or milestone in its subtree with the latest stored finish. On a tie or
 * with no stored finish, that is the last one in the outline.
 */
function listFinishingIndexes(tasks: Task[], storedDates: TargetDates[]): number[] {
  const { parentIndexes } = getOutline(tasks);
  const getFinish = (index: number): string => storedDates[index].finish ?? '';
  const finishingIndexes: number[] = new Array(tasks.length);
  for (let index = tasks.length - 1; index >= 0; index--) {
    const finishingIndex = (finishingIndexes[index] ??= index);
    const parentIndex = parentIndexes[index];
    if (parentIndex === NO_PARENT) continue;
    const previousIndex = finishingIndexes[parentIndex];
    if (previousIndex === undefined || getFinish(finishingIndex) > getFinish(previousIndex)) {
      finishingIndexes[parentIndex] = finishingIndex;
    }
  }
  return finishingIndexes;
}

export function* normalizeDependencies(
  draftDependencies: DraftDependency[],
  { tasks, storedDates, indexByKey }: NormalizedTasks,
  { repairs, createId }: NormalizationContext,
): Job<NormalizedDependencies> {
  const lagPercents = new Map<string, number>();
  const linkKeys = new Set<string>();
  const finishingIndexes = listFinishingIndexes(tasks, storedDates);

  function dropLink(code: RepairCode, subject: string | undefined): null {
    repairs.warnings.add(code, subject);
    return null;
  }

  const results = yield* mapInBatches(draftDependencies, ({ predecessorKey, successorKey, type, lag }) => {
    const predecessorIndex = indexByKey.get(predecessorKey);
    const statedIndex = indexByKey.get(successorKey);
    if (predecessorIndex === undefined || statedIndex === undefined) {
      const knownIndex = statedIndex ?? predecessorIndex;
      return dropLink('missing-link-target', knownIndex === undefined ? undefined : tasks[knownIndex].name);
    }
    // No link can drive the finish of a summary, so it drives the task that sets that finish.
    const successorIndex =
      isLinkToFinish(type) && statedIndex !== predecessorIndex ? finishingIndexes[statedIndex] : statedIndex;
    if (successorIndex !== statedIndex) repairs.warnings.add('summary-finish-link', tasks[statedIndex].name);
    const successor = tasks[successorIndex];
    const linkKey = `${predecessorIndex} ${successorIndex} ${type}`;
    if (predecessorIndex === successorIndex) return dropLink('self-link', successor.name);
    if (linkKeys.has(linkKey)) return dropLink('duplicate-link', successor.name);
    linkKeys.add(linkKey);

    const id = createId();
    if (lag?.value && lag.unit === 'percent') lagPercents.set(id, lag.value);
    const lagDays = lag?.unit === 'percent' ? 0 : repairs.repairNumber(lag?.value ?? 0, LAG_RANGE, successor.name);
    const isElapsed = lag?.unit === 'elapsed-days' && lagDays !== 0;
    return { id, predecessorId: tasks[predecessorIndex].id, successorId: successor.id, type, lagDays, isElapsed };
  });
  return { dependencies: results.filter((dependency) => dependency !== null), lagPercents };
}
