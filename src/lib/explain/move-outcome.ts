import { toEpochDay } from '../calendar/epoch-day';
import { getTaskIndex } from '../model/outline';
import type { Project } from '../model/types';
import type { DisplayFormat } from '../text/display-format';
import { getSchedule } from '../schedule/calculate-schedule';
import { createDriverStep } from './driver-chain';
import { describeDriverStep } from './driver-sentences';

/**
 * Takes the result of `moveTaskToDate`, and returns a sentence on what keeps the task from starting on the chosen
 * date (or the next working day). Returns null when the move took full effect.
 */
export function findMoveBlocker(movedProject: Project, taskId: string, format: DisplayFormat): string | null {
  const movedNode = getSchedule(movedProject).tasks[getTaskIndex(movedProject, taskId)];
  const { task, timing, driver, startDay } = movedNode;
  const targetDay = toEpochDay(task.pinnedDates?.start ?? task.constraintDate!);
  const isOwnDate = (driver.kind === 'constraint' || driver.kind === 'pinned') && driver.owner === movedNode;
  if (isOwnDate || startDay === targetDay || startDay === timing.workingTime.roundDayUp(targetDay)) return null;

  let node = movedNode;
  while (node.driver.kind === 'child') node = node.driver.child;
  const sentence = describeDriverStep(movedProject, createDriverStep(node, false), format);
  return node === movedNode ? sentence : `${node.task.name}: ${sentence}`;
}
