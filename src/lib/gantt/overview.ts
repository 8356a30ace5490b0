import { clamp } from '../clamp';
import type { Schedule } from '../schedule/types';
import { buildRoundedRectPath } from './svg-path';
import { getScheduleSpan } from './viewport';

/** Tasks share this many lanes, in outline order, which bounds the size of the paths in a plan of any length. */
const MAX_LANE_COUNT = 14;
const MAX_LANE_HEIGHT = 4;

/** A scaled-down drawing of the whole plan. */
interface OverviewPaths {
  taskPath: string;
  criticalPath: string;
}

/** Returns a rectangle for each run of filled cells. A cell is one point wide. */
function buildLanesPath(lanes: readonly Uint8Array[], height: number): string {
  const laneHeight = Math.min(MAX_LANE_HEIGHT, height / lanes.length);
  const firstTop = (height - lanes.length * laneHeight) / 2;
  const subpaths: string[] = [];
  lanes.forEach((cells, laneIndex) => {
    const top = firstTop + laneIndex * laneHeight;
    let left = cells.indexOf(1);
    while (left !== -1) {
      // The last cell of a lane is always empty.
      const right = cells.indexOf(0, left);
      subpaths.push(buildRoundedRectPath({ left, right, top, bottom: top + laneHeight * 0.8 }, 1));
      left = cells.indexOf(1, right);
    }
  });
  return subpaths.join('');
}

/** Draws the span of `schedule` in `width` × `height` points. */
export function buildOverviewPaths(schedule: Schedule, width: number, height: number): OverviewPaths {
  const nodes = schedule.tasks.filter(({ isSummary, isActive }) => !isSummary && isActive);
  const { startDay, endDay } = getScheduleSpan(schedule);
  const cellCount = Math.max(1, Math.floor(width));
  const dayWidth = cellCount / (endDay - startDay);
  const laneCount = Math.min(MAX_LANE_COUNT, nodes.length);
  const createLanes = (): Uint8Array[] => Array.from({ length: laneCount }, () => new Uint8Array(cellCount + 1));
  const [taskLanes, criticalLanes] = [createLanes(), createLanes()];

  nodes.forEach((node, index) => {
    const cells = (node.isCritical ? criticalLanes : taskLanes)[Math.floor((index * laneCount) / nodes.length)];
    // A task that spans its links can lie outside the span of the schedule.
    const right = clamp(Math.ceil((node.finishDay + 1 - startDay) * dayWidth), 0, cellCount);
    cells.fill(1, Math.max(0, Math.floor((node.startDay - startDay) * dayWidth)), right);
  });
  return { taskPath: buildLanesPath(taskLanes, height), criticalPath: buildLanesPath(criticalLanes, height) };
}
