import type { StoredDate } from '../model/types';

/**
 * What the user has entered in a progress form; an absent field is untouched. The task's fields are derived from the
 * whole draft, so the order of the entries cannot matter.
 */
export interface ProgressDraft {
  percentComplete?: number;
  actualStart?: StoredDate | null;
  actualFinish?: StoredDate | null;
  /** NaN for unreadable text. */
  daysLeft?: number;
  stoppedUntil?: StoredDate | null;
  /**
   * Several fields imply whether the task is finished, and the latest entry decides. Entries that disagree are ignored but
   * kept, so that an intermediate "0" while typing "0.5" days left does not discard a percent.
   */
  isFinished?: boolean;
}

export type ProgressEntry =
  | { kind: 'percent'; percentComplete: number }
  | { kind: 'actual-start' | 'actual-finish' | 'stopped-until'; date: StoredDate | null }
  | { kind: 'days-left'; daysLeft: number }
  | { kind: 'done' };

export function addProgressEntry(draft: ProgressDraft, entry: ProgressEntry): ProgressDraft {
  switch (entry.kind) {
    case 'percent':
      return { ...draft, percentComplete: entry.percentComplete, isFinished: entry.percentComplete === 100 };
    case 'actual-start':
      return entry.date === null
        ? { ...draft, actualStart: null, percentComplete: 0, actualFinish: null, isFinished: false }
        : { ...draft, actualStart: entry.date };
    case 'actual-finish':
      return { ...draft, actualFinish: entry.date, isFinished: entry.date !== null };
    case 'days-left':
      return { ...draft, daysLeft: entry.daysLeft, isFinished: entry.daysLeft === 0 };
    case 'stopped-until':
      return { ...draft, stoppedUntil: entry.date };
    case 'done':
      return { ...draft, isFinished: true };
  }
}
