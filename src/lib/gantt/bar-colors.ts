import type { IsoDate, Project } from '../model/types';
import { getSchedule } from '../schedule/calculate-schedule';
import type { ColorMode } from './chart-display';
import { groupTasks, REMAINDER_ID } from './group-tasks';
import { SERIES_NAMES, type SeriesName } from './shape-paints';
import { findTaskField, isFieldKey } from './task-fields';

const OTHER_SERIES = 'grey';
const MAX_NAMED_SERIES_COUNT = SERIES_NAMES.length - 1;

export interface LegendEntry {
  label: string;
  series: SeriesName;
}

export interface BarColors {
  /** By task index. It has no entry for a summary, a milestone or an inactive task. */
  taskSeries: (SeriesName | undefined)[];
  legend: LegendEntry[];
}

/**
 * Gives the values with the most tasks a colour each, and the others one shared grey, so that no colour has two
 * meanings. A task with several values takes the first. Returns null for the colours of the critical path,
 * which are also the fallback for a deleted field.
 */
export function getBarColors(project: Project, colorMode: ColorMode, today: IsoDate): BarColors | null {
  if (colorMode === 'critical' || (isFieldKey(colorMode) && findTaskField(project, colorMode) === undefined))
    return null;
  const nodes = getSchedule(project).tasks.filter(({ task, isActive }) => task.type === 'task' && isActive);
  const groups = groupTasks(project, nodes, colorMode, today);
  const largestGroups = groups
    .filter(({ id }) => id !== REMAINDER_ID)
    .sort((first, second) => second.nodes.length - first.nodes.length)
    .slice(0, MAX_NAMED_SERIES_COUNT);

  const taskSeries = new Array<SeriesName | undefined>(project.tasks.length);
  const legend: LegendEntry[] = [];
  for (const group of groups.filter((candidate) => largestGroups.includes(candidate))) {
    const uncoloredNodes = group.nodes.filter(({ index }) => taskSeries[index] === undefined);
    if (uncoloredNodes.length === 0) continue;
    const series = SERIES_NAMES[legend.length];
    for (const { index } of uncoloredNodes) taskSeries[index] = series;
    legend.push({ label: group.title, series });
  }

  const otherGroups = groups.filter((group) => group.nodes.some(({ index }) => taskSeries[index] === undefined));
  if (otherGroups.length > 0) {
    legend.push({ label: otherGroups.length === 1 ? otherGroups[0].title : 'Other', series: OTHER_SERIES });
  }
  for (const { index } of nodes) taskSeries[index] ??= OTHER_SERIES;
  return { taskSeries, legend };
}
