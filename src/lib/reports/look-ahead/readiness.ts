import { describeWorkers } from '../../analysis/agenda-text';
import { getSchedule } from '../../schedule/calculate-schedule';
import type { Link, ScheduledTask } from '../../schedule/types';
import { formatDuration } from '../../text/format-duration';
import { formatNameList } from '../../text/quantities';
import { getDistinctName } from '../../text/distinct-name';
import type { LookAhead } from './look-ahead';

export interface Readiness {
  /** True when no link or lag blocks the work. */
  isReady: boolean;
  /** "Ready", "In progress", or what the task waits for and from whom. */
  text: string;
}

interface OpenLink {
  link: Link;
  predecessor: ScheduledTask;
}

function isStarted({ task, percentComplete }: ScheduledTask): boolean {
  return task.actualStart !== null || percentComplete > 0;
}

function getLinkedInstant({ link, predecessor }: OpenLink): number {
  return link.isFromFinish ? predecessor.finishInstant : predecessor.startInstant;
}

/** Returns the unmet links into `node` and its summaries, one for each predecessor, the last to be met first. */
function listOpenLinks({ project }: LookAhead, node: ScheduledTask, isIncluded: (link: Link) => boolean): OpenLink[] {
  const { graph, tasks } = getSchedule(project);
  const openLinks: OpenLink[] = [];
  for (let owner: ScheduledTask | null = node; owner !== null; owner = owner.parent) {
    for (const link of graph.drivingLinks[owner.index]) {
      const predecessor = tasks[link.predecessorIndex];
      const isMet = link.isFromFinish ? predecessor.percentComplete === 100 : isStarted(predecessor);
      if (!isMet && isIncluded(link)) openLinks.push({ link, predecessor });
    }
  }
  openLinks.sort((first, second) => getLinkedInstant(second) - getLinkedInstant(first));
  return [...new Map(openLinks.map((openLink) => [openLink.predecessor, openLink])).values()];
}

function isOwnWork({ worker, isInScope }: LookAhead, { predecessor }: OpenLink): boolean {
  return worker !== null && isInScope(predecessor.task);
}

function describeLinks(lookAhead: LookAhead, openLinks: readonly OpenLink[], maxNameCount: number): string {
  const names = openLinks.map((openLink) => {
    const { task, index } = openLink.predecessor;
    const name = getDistinctName(lookAhead.project, index);
    const prefix = openLink.link.isFromFinish ? '' : 'the start of ';
    if (isOwnWork(lookAhead, openLink)) return `${prefix}your ${name}`;
    const workers = describeWorkers(lookAhead.project, task.id);
    return workers === '' ? prefix + name : `${prefix}${name} (${workers})`;
  });
  return formatNameList(names, maxNameCount);
}

/** Describes a lag, such as curing time, that still blocks `node` after its predecessor is done. */
function describePendingLag({ project, range }: LookAhead, { driver, startDay }: ScheduledTask): string | null {
  if (driver.kind !== 'link' || driver.isToFinish || driver.lagMinutes <= 0 || startDay <= range.firstDay) return null;
  const lagText = formatDuration(project, driver.dependency.lagDays, driver.isElapsed);
  return `Waits ${lagText} after ${driver.isFromFinish ? '' : 'the start of '}${getDistinctName(project, driver.predecessorIndex)}`;
}

/** Names up to `maxNameCount` of the tasks that `node` waits for. */
export function getReadiness(lookAhead: LookAhead, node: ScheduledTask, maxNameCount: number): Readiness {
  if (node.task.spanKind !== null) return { isReady: true, text: 'Runs alongside other work' };
  const isMilestone = node.task.type === 'milestone';
  const hasStarted = isStarted(node);

  const isBoundByLinks = !hasStarted || lookAhead.project.options.retainsLogic;
  const startLinks = isBoundByLinks ? listOpenLinks(lookAhead, node, (link) => isMilestone || !link.isToFinish) : [];
  if (startLinks.length > 0) {
    const verb = startLinks.every((openLink) => isOwnWork(lookAhead, openLink)) ? 'After' : 'Waits for';
    return { isReady: false, text: `${verb} ${describeLinks(lookAhead, startLinks, maxNameCount)}` };
  }

  const lagText = hasStarted ? null : describePendingLag(lookAhead, node);
  if (lagText !== null) return { isReady: false, text: lagText };

  const status = hasStarted ? 'In progress' : 'Ready';
  const finishLinks = listOpenLinks(lookAhead, node, (link) => link.isToFinish);
  if (finishLinks.length === 0) return { isReady: true, text: status };
  return { isReady: true, text: `${status}, finishes after ${describeLinks(lookAhead, finishLinks, maxNameCount)}` };
}
