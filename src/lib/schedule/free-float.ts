import type { Instant } from '../calendar/instant';
import type { WorkingOffset } from '../calendar/working-time';
import { runBackwardPass } from './backward-pass';
import { getLatestStart, limitRemainingWork, limitStart } from './late-limits';
import type { NodeNetwork, TaskNode } from './network';
import { countWorkingMinutes } from './timing';

/** Each list is by task index. */
export interface FreeFloat {
  /** On the task's `timing.workingTime`, from 0 to its total float. Null where that is null. */
  minutes: (number | null)[];
  /** For unstarted work, the latest start that moves no successor. */
  startOffsets: WorkingOffset[];
}

/** Calculates how far each task can slip with no successor moving. The tasks must have their total float. */
export function calculateFreeFloat(network: NodeNetwork, projectFinishInstant: Instant): FreeFloat {
  const { tasks, options } = network;
  const minutes = new Array<number | null>(tasks.length).fill(null);
  const startOffsets = new Array<WorkingOffset>(tasks.length).fill(0);

  function setFloat(node: TaskNode, offset: WorkingOffset, latestOffset: WorkingOffset): void {
    const freeMinutes = countWorkingMinutes(node.timing, offset, latestOffset);
    minutes[node.index] = Math.max(0, Math.min(freeMinutes, node.totalFloatMinutes!));
  }

  runBackwardPass(network, {
    finishInstant: projectFinishInstant,
    passUnstartedWork(_network, node) {
      const { task, startOffset } = node;
      const freeStart = getLatestStart(node);
      startOffsets[node.index] = freeStart;
      setFloat(node, startOffset, freeStart);
      // An ALAP predecessor can follow this task to where it is about to move.
      const isMoving = task.constraintType === 'ALAP' && options.alapFloat === 'free' && task.pinnedDates === null;
      limitStart(node, isMoving ? Math.max(startOffset, freeStart) : startOffset);
    },
    passStartedWork(_network, node) {
      setFloat(node, node.finishOffset, node.finishLimit);
      limitRemainingWork(network, node, node.timing.axis.toOffset(node.resumeInstant), node.finishOffset);
    },
  });

  // A summary has the least free float of its children.
  for (let index = tasks.length - 1; index > 0; index--) {
    const { parent } = tasks[index];
    const childMinutes = minutes[index];
    if (parent === null || childMinutes === null) continue;
    minutes[parent.index] = Math.min(minutes[parent.index] ?? Infinity, childMinutes);
  }
  return { minutes, startOffsets };
}
