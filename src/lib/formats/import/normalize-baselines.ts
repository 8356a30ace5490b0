import { toDays } from '../../calendar/durations';
import { removeTime } from '../../calendar/epoch-day';
import { getCalendarTime } from '../../calendar/project-calendars';
import { mapInBatches, mapJobs, type Job } from '../../jobs/job';
import { LIMITS } from '../../model/limits';
import { isReversed } from '../../model/records';
import type { Baseline, BaselineTask, Task } from '../../model/types';
import type { DraftBaseline, DraftBaselineEntry, ProjectDraft } from '../shared/draft';
import { countSpanMinutes } from './draft-dates';
import { DAY_COUNT_RANGE, type NormalizationContext } from './normalize-tasks';
import { subtractDescendantTotals } from './prices';
import { toShortText } from './value-repairs';

function normalizeEntry(
  entry: DraftBaselineEntry,
  ownCost: number | undefined,
  task: Task,
  { repairs, calendars }: NormalizationContext,
): BaselineTask | null {
  const { name } = task;
  const statedCost = repairs.repairSignedMoney(ownCost, name);
  // A summary that costs less than its tasks, with no credit of its own, was saved before some of them.
  const cost = task.type === 'summary' && task.fixedCost >= 0 ? Math.max(0, statedCost) : statedCost;
  if (task.type === 'summary' && cost === 0 && task.pinnedDates === null) return null;
  const start = repairs.repairDate(entry.start, name);
  const finish = repairs.repairFinishDate(entry.finish, name, start);
  if (start === undefined || finish === undefined) return null;
  if (isReversed(start, finish)) {
    repairs.warnings.add('invalid-date', name);
    return null;
  }
  const isPoint = task.type === 'milestone' && start === finish;
  const spanMinutes = isPoint ? 0 : countSpanMinutes(getCalendarTime(calendars, task.calendarId), start, finish);
  const durationDays = repairs.repairNumber(
    entry.durationDays ?? toDays(calendars, spanMinutes),
    DAY_COUNT_RANGE,
    name,
  );
  return { taskId: task.id, start, finish, durationDays, cost };
}

function* normalizeEntries(
  draft: ProjectDraft,
  { key }: DraftBaseline,
  tasks: Task[],
  context: NormalizationContext,
): Job<BaselineTask[]> {
  const entries = draft.tasks.map((task) => task.baselineEntries?.find(({ baselineKey }) => baselineKey === key));
  if (entries.every((entry) => entry === undefined)) return [];
  const ownCosts = subtractDescendantTotals(
    tasks,
    entries.map((entry) => entry?.cost),
  );
  const results = yield* mapInBatches(entries, (entry, index) =>
    entry === undefined ? null : normalizeEntry(entry, ownCosts[index], tasks[index], context),
  );
  return results.filter((entry) => entry !== null);
}

/** Leaves out the baselines that have no entry. One with no date of its own is dated `timestamp`. */
export function* normalizeBaselines(
  draft: ProjectDraft,
  tasks: Task[],
  timestamp: string,
  context: NormalizationContext,
): Job<Baseline[]> {
  const { repairs, createId } = context;
  const baselines: Baseline[] = [];
  yield* mapJobs(draft.baselines ?? [], function* (baseline) {
    const entries = yield* normalizeEntries(draft, baseline, tasks, context);
    if (entries.length === 0) return;
    const name = toShortText(baseline.name) ?? 'Baseline';
    if (baselines.length === LIMITS.baselineCount) {
      repairs.warnings.add('extra-baseline', name);
      return;
    }
    const savedDate = repairs.repairDate(baseline.savedAt, name);
    // Noon UTC is on the same date in nearly every time zone.
    const savedAt = savedDate === undefined ? timestamp : `${removeTime(savedDate)}T12:00:00.000Z`;
    baselines.push({ id: createId(), name, savedAt, tasks: entries, externalId: toShortText(baseline.externalId) });
  });
  return baselines;
}
