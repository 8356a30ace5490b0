import { mapInBatches, type Job } from '../../jobs/job';
import { LIMITS } from '../../model/limits';
import { isLinkToFinish } from '../../model/records';
import type { Dependency } from '../../model/types';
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

export function* normalizeDependencies(
  draftDependencies: DraftDependency[],
  { tasks, indexByKey }: NormalizedTasks,
  { repairs, createId }: NormalizationContext,
): Job<NormalizedDependencies> {
  const lagPercents = new Map<string, number>();
  const linkKeys = new Set<string>();

  function dropLink(code: RepairCode, subject: string | undefined): null {
    repairs.warnings.add(code, subject);
    return null;
  }

  const results = yield* mapInBatches(draftDependencies, ({ predecessorKey, successorKey, type, lag }) => {
    const predecessorIndex = indexByKey.get(predecessorKey);
    const successorIndex = indexByKey.get(successorKey);
    if (predecessorIndex === undefined || successorIndex === undefined) {
      const knownIndex = successorIndex ?? predecessorIndex;
      return dropLink('missing-link-target', knownIndex === undefined ? undefined : tasks[knownIndex].name);
    }
    const successor = tasks[successorIndex];
    const linkKey = `${predecessorIndex} ${successorIndex} ${type}`;
    if (predecessorIndex === successorIndex) return dropLink('self-link', successor.name);
    if (successor.type === 'summary' && isLinkToFinish(type)) return dropLink('summary-finish-link', successor.name);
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
