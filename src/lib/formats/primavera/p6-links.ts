import { groupBy } from '../../collections';
import { isLinkFromFinish } from '../../model/records';
import type { StoredDate } from '../../model/types';
import type { DraftDependency } from '../shared/draft';
import { getStoredDates } from './p6-dates';
import { parseDependencyType } from './p6-keywords';
import type { P6Plan } from './p6-projects';
import { indexById, type P6Activity, type P6File, type P6Record } from './p6-records';
import type { P6Warnings } from './p6-warnings';

type Relationship = P6Record<'relationships'>;

/** What other projects impose on an activity. */
export interface ExternalBounds {
  earlyStart?: StoredDate;
  lateFinish?: StoredDate;
}

export interface PlanLinks {
  dependencies: DraftDependency[];
  /** Also reports the activity's links to other projects. */
  readExternalBounds(activity: P6Activity): ExternalBounds;
}

interface LinkOptions {
  hoursPerDay: number;
  ignoresExternalLinks: boolean;
  warnings: P6Warnings;
}

const NO_BOUNDS: ExternalBounds = {};

function sortDates(dates: (StoredDate | undefined)[]): StoredDate[] {
  return dates.filter((date) => date !== undefined).sort();
}

/** Returns the start that `link` allows its successor, or undefined when the file does not give it. */
function findLinkStart(link: Relationship, predecessor: P6Activity | undefined): StoredDate | undefined {
  if (link.earlyStart !== undefined || predecessor === undefined || link.lagHours) return link.earlyStart;
  const type = parseDependencyType(link.type);
  const { start, finish } = getStoredDates(predecessor);
  return type === 'FS' ? finish : type === 'SS' ? start : undefined;
}

/** Splits the relationships of `plan` into its own links, and dates that represent those to other projects. */
export function readLinks(file: P6File, plan: P6Plan, options: LinkOptions): PlanLinks {
  const { hoursPerDay, ignoresExternalLinks, warnings } = options;
  const activities = indexById(file.activities);
  const isInPlan = (activityId: string | undefined, projectId: string | undefined): boolean =>
    (activities.get(activityId)?.projectId ?? projectId ?? plan.project.id) === plan.project.id;
  const groups = groupBy(file.relationships, (link) => {
    const isFromPlan = isInPlan(link.predecessorId, link.predecessorProjectId);
    if (isInPlan(link.successorId, link.successorProjectId)) return isFromPlan ? 'internal' : 'incoming';
    return isFromPlan ? 'outgoing' : 'unrelated';
  });
  const incomingLinks = groupBy(groups.get('incoming') ?? [], ({ successorId }) => successorId);
  const outgoingLinks = groupBy(groups.get('outgoing') ?? [], ({ predecessorId }) => predecessorId);

  function readEarlyStart(activity: P6Activity, links: Relationship[]): StoredDate | undefined {
    // The stored start is an upper limit, because P6 calculated it with these links, and the fallback for an unknown one.
    const storedStart = activity.earlyStart ?? activity.plannedStart;
    const starts = links.map(
      (link) => findLinkStart(link, activities.get(link.predecessorId)) ?? activity.externalEarlyStart ?? storedStart,
    );
    const latestStart = sortDates([...starts, activity.externalEarlyStart]).at(-1);
    return sortDates([latestStart, storedStart])[0];
  }

  function readExternalBounds(activity: P6Activity): ExternalBounds {
    const { id, name, externalEarlyStart, externalLateFinish } = activity;
    const hasPredecessor = incomingLinks.has(id) || externalEarlyStart !== undefined;
    const hasSuccessor = outgoingLinks.has(id) || externalLateFinish !== undefined;
    if (!hasPredecessor && !hasSuccessor) return NO_BOUNDS;
    if (ignoresExternalLinks) {
      warnings.add('ignored-external-link', name);
      return NO_BOUNDS;
    }
    if (hasPredecessor) warnings.add('external-predecessor', name);
    if (hasSuccessor) warnings.add('external-successor', name);
    const lateFinishes = (outgoingLinks.get(id) ?? [])
      .filter(({ type }) => isLinkFromFinish(parseDependencyType(type) ?? 'FS'))
      .map(({ lateFinish }) => lateFinish);
    return {
      earlyStart: hasPredecessor ? readEarlyStart(activity, incomingLinks.get(id) ?? []) : undefined,
      lateFinish: sortDates([...lateFinishes, externalLateFinish])[0],
    };
  }

  const dependencies = (groups.get('internal') ?? []).map(
    ({ predecessorId = '', successorId = '', type, lagHours }): DraftDependency => ({
      predecessorKey: predecessorId,
      successorKey: successorId,
      type: parseDependencyType(type) ?? 'FS',
      lag: lagHours ? { unit: 'days', value: lagHours / hoursPerDay } : undefined,
    }),
  );
  return { dependencies, readExternalBounds };
}
