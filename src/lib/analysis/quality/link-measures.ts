import type { Link, Schedule, ScheduledTask } from '../../schedule/types';
import type { Measurement, NotApplicable, QualityScope } from './types';

const NO_LINKS: NotApplicable = { reason: 'No unfinished task has a predecessor' };

function listSuccessors({ tasks }: Schedule, links: Link[]): ScheduledTask[] {
  return [...new Set(links.map(({ successorIndex }) => tasks[successorIndex]))];
}

export function measureLeads({ schedule, openLinks }: QualityScope): Measurement | NotApplicable {
  if (openLinks.length === 0) return NO_LINKS;
  const links = openLinks.filter(({ lagMinutes }) => lagMinutes < 0);
  return { value: links.length, nodes: listSuccessors(schedule, links) };
}

export function measureLags({ schedule, openLinks }: QualityScope): Measurement | NotApplicable {
  if (openLinks.length === 0) return NO_LINKS;
  const links = openLinks.filter(({ lagMinutes }) => lagMinutes > 0);
  return { value: (links.length * 100) / openLinks.length, nodes: listSuccessors(schedule, links) };
}

export function measureFinishToStartLinks({ schedule, openLinks }: QualityScope): Measurement | NotApplicable {
  if (openLinks.length === 0) return NO_LINKS;
  const otherLinks = openLinks.filter(({ dependency }) => dependency.type !== 'FS');
  return {
    value: ((openLinks.length - otherLinks.length) * 100) / openLinks.length,
    nodes: listSuccessors(schedule, otherLinks),
  };
}
