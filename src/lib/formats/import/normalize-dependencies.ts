import { mapInBatches, type Job } from '../../jobs/job';
import { LIMITS } from '../../model/limits';
import { isLinkToFinish } from '../../model/records';
import type { Dependency } from '../../model/types';
import type { DraftDependency, DraftLag } from '../shared/draft';
import type { NormalizationContext, NormalizedTasks } from './normalize-tasks';
import type { RepairCode } from '../shared/repair-warnings';
import type { NumberRange } from './value-repairs';

export const LAG_RANGE: NumberRange = { min: -LIMITS.lagDays, max: LIMITS.lagDays, code: 'lag-out-of-range' };

export interface NormalizedDependencies {
  dependencies: Dependency[];
  /** By dependency ID: the percent and elapsed lags, whose working days depend on the predecessor's dates. */
  relativeLags: Map<string, DraftLag>;
}

export function* normalizeDependencies(
  draftDependencies: DraftDependency[],
  { tasks, indexByKey }: NormalizedTasks,
  { repairs, createId }: NormalizationContext,
): Job<NormalizedDependencies> {
  const relativeLags = new Map<string, DraftLag>();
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
    if (lag?.value && lag.unit !== 'days') relativeLags.set(id, lag);
    const lagDays = lag?.unit === 'days' ? repairs.repairNumber(lag.value, LAG_RANGE, successor.name) : 0;
    return { id, predecessorId: tasks[predecessorIndex].id, successorId: successor.id, type, lagDays };
  });
  return { dependencies: results.filter((dependency) => dependency !== null), relativeLags };
}
