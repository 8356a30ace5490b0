import type { Schedule } from '../schedule/types';
import { formatDays } from '../text/quantities';
import { getSlipDays } from './baseline-variance';

export interface FinishChange {
  outcome: 'later' | 'earlier' | 'unchanged';
  title: string;
}

/** Says what an edit does to the project finish, in working days. */
export function describeFinishChange(before: Schedule, after: Schedule): FinishChange {
  const delayDays = getSlipDays(before.workingTime, before.finishDay, after.finishDay);
  if (delayDays === 0) return { outcome: 'unchanged', title: 'Project finish stays the same' };
  const outcome = delayDays > 0 ? 'later' : 'earlier';
  return { outcome, title: `Project finishes ${formatDays(Math.abs(delayDays))} ${outcome}` };
}
