import { getSchedule } from '../../schedule/calculate-schedule';
import { formatCount, formatDays } from '../../text/quantities';
import { getSlipDays } from '../baseline-variance';
import type { EditImpact, TaskMove } from './edit-impact';

export type FinishOutcome = 'later' | 'earlier' | 'unchanged';

export function describeShift(delayDays: number): string {
  return `${formatDays(Math.abs(delayDays))} ${delayDays > 0 ? 'later' : 'earlier'}`;
}

export function getFinishOutcome({ finishDelayDays }: EditImpact): FinishOutcome {
  if (finishDelayDays === 0) return 'unchanged';
  return finishDelayDays > 0 ? 'later' : 'earlier';
}

/** Returns "Project finishes 2 days later" or "Project finish stays the same". */
export function describeFinish({ finishDelayDays }: EditImpact): string {
  return finishDelayDays === 0 ? 'Project finish stays the same' : `Project finishes ${describeShift(finishDelayDays)}`;
}

/** Returns "4 tasks move" or "no tasks move". */
export function describeMoves({ moves }: EditImpact): string {
  return moves.length === 0 ? 'no tasks move' : formatCount(moves.length, 'task moves', 'tasks move');
}

/** Returns "Project finishes 2 days later · 4 tasks move", for a toast or a question. Null when nothing moves. */
export function summarizeMoves(impact: EditImpact): string | null {
  if (impact.moves.length > 0) return `${describeFinish(impact)} · ${describeMoves(impact)}`;
  return impact.finishDelayDays === 0 ? null : describeFinish(impact);
}

/** Returns "2 days later": the shift of the task's finish or, when that stays, of its start. */
export function describeTaskMove(impact: EditImpact, { before, after }: TaskMove): string {
  const { workingTime } = getSchedule(impact.before);
  return before.finishDay === after.finishDay
    ? `Starts ${describeShift(getSlipDays(workingTime, before.startDay, after.startDay))}`
    : describeShift(getSlipDays(workingTime, before.finishDay, after.finishDay));
}
