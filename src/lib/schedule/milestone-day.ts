import type { EpochDay } from '../calendar/epoch-day';
import type { WorkingOffset, WorkingTime } from '../calendar/working-time';
import { isFinishConstraint } from '../model/records';
import type { Driver } from './types';

/** Returns the day to show for a milestone that `driver` puts at `offset`. Drivers differ only on a day boundary. */
export function getMilestoneDay(workingTime: WorkingTime, offset: WorkingOffset, driver: Driver): EpochDay {
  if (driver.kind === 'link' && driver.isFromFinish) {
    // The predecessor's own day keeps a milestone from showing before a start-of-day milestone that it follows.
    return driver.lagMinutes === 0 ? driver.predecessor.finishDay : workingTime.getFinishDay(offset);
  }
  const isFinishDriven = driver.kind === 'constraint' && isFinishConstraint(driver.owner.task.constraintType);
  return isFinishDriven ? workingTime.getFinishDay(offset) : workingTime.getStartDay(offset);
}
