import { removeTime } from '../../calendar/epoch-day';
import { toStartInstant } from '../../calendar/instant';
import type { TargetDates } from '../../edits/keep-dates/target-dates';
import type { Job } from '../../jobs/job';
import { LIMITS } from '../../model/limits';
import { findCountViolation, findLimitViolation } from '../../model/project-limits';
import { currencySchema } from '../../model/value-schemas';
import { createProject, DEFAULT_SCHEDULE_OPTIONS } from '../../model/records';
import type { CustomField, IdGenerator, Project, StoredDate } from '../../model/types';
import type { FileWarning, ProjectDraft } from '../shared/draft';
import { REPAIR_WARNINGS } from '../shared/repair-warnings';
import { refuseViolation } from '../shared/unreadable-file-error';
import { createWarningCollector } from '../shared/warning-collector';
import { backdateProgress } from './backdate-progress';
import type { ImportOptions } from './import-types';
import { normalizeBaselines } from './normalize-baselines';
import { normalizeCalendars } from './normalize-calendars';
import { normalizeDependencies } from './normalize-dependencies';
import { normalizeResources } from './normalize-resources';
import { normalizeTasks } from './normalize-tasks';
import { priceProjectCost, priceUnexplainedCosts } from './prices';
import { findProjectStart } from './project-start';
import { resolveCalculatedValues } from './resolve-calculated-values';
import { createValueRepairs, toShortText, UNTITLED_NAME, type ValueRepairs } from './value-repairs';

export interface NormalizedDraft {
  /** Valid, with the file's own durations, links and constraints. Its status date is not applied. */
  project: Project;
  /** By task index. */
  storedDates: TargetDates[];
  warnings: FileWarning[];
}

/** Returns the fields by the `id` that the draft gives them. */
function normalizeCustomFields(
  draftFields: CustomField[],
  repairs: ValueRepairs,
  createId: IdGenerator,
): Map<string, CustomField> {
  const fieldByKey = new Map<string, CustomField>();
  for (const { id: key, name: draftName, externalId } of draftFields) {
    const name = repairs.repairName(draftName);
    if (fieldByKey.size === LIMITS.customFieldCount) repairs.warnings.add('extra-custom-field', name);
    else if (!fieldByKey.has(key)) fieldByKey.set(key, { id: createId(), name, externalId: toShortText(externalId) });
  }
  return fieldByKey;
}

function splitStatusDate(date: StoredDate | undefined): Partial<Pick<Project, 'statusDate' | 'statusTime'>> {
  if (date === undefined) return {};
  const statusDate = removeTime(date);
  return { statusDate, statusTime: toStartInstant(date) - toStartInstant(statusDate) };
}

/** Builds a valid project from `draft`, and reports each repair. Throws `UnreadableFileError` past a limit. */
export function* normalizeDraft(draft: ProjectDraft, options: ImportOptions): Job<NormalizedDraft> {
  refuseViolation(
    findCountViolation({
      taskCount: draft.tasks.length,
      dependencyCount: draft.dependencies.length,
      resourceCount: draft.resources.length,
    }),
  );
  const { createId, timestamp, defaultCurrency } = options;
  const warnings = createWarningCollector(REPAIR_WARNINGS);
  const currencyResult = currencySchema.safeParse(draft.currency?.trim().toUpperCase() || defaultCurrency);
  if (!currencyResult.success) warnings.add('invalid-currency');
  const currency = currencyResult.data ?? defaultCurrency;
  const repairs = createValueRepairs(warnings, currency);
  const name = repairs.repairName(draft.name?.trim() || UNTITLED_NAME);
  const calendars = normalizeCalendars(draft, options, repairs);
  const customFieldByKey = normalizeCustomFields(draft.customFields ?? [], repairs, createId);
  const emptyProject = createProject({
    id: createId(),
    name,
    start: options.today,
    finishBy: repairs.repairFinishDate(draft.finishBy, name) ?? null,
    ...splitStatusDate(repairs.repairDate(draft.statusDate, name)),
    isStatusDateApplied: false,
    currency,
    createdAt: timestamp,
    hoursPerDay: calendars.hoursPerDay,
    calendarId: calendars.calendarId,
    calendars: calendars.calendars,
    options: { ...DEFAULT_SCHEDULE_OPTIONS, ...draft.options },
    customFields: [...customFieldByKey.values()],
  });
  // The calendars must be within their limits before any time is converted on them.
  refuseViolation(findLimitViolation(emptyProject));

  const customFieldIdByKey = new Map([...customFieldByKey].map(([key, { id }]) => [key, id]));
  const context = { repairs, calendars, customFieldIdByKey, createId };
  const normalizedTasks = yield* normalizeTasks(draft.tasks, context);
  const { dependencies, lagPercents } = yield* normalizeDependencies(draft.dependencies, normalizedTasks, context);
  const { tasks, resources, assignments } = yield* normalizeResources(draft, normalizedTasks, context);
  const baselines = yield* normalizeBaselines(draft, tasks, timestamp, context);
  const start = findProjectStart(repairs.repairDate(draft.start, name), normalizedTasks, context);
  const unresolvedProject: Project = {
    ...emptyProject,
    start: start ?? options.today,
    tasks,
    dependencies,
    resources,
    assignments,
    baselines,
    activeBaselineId: baselines[0]?.id ?? null,
  };
  refuseViolation(findLimitViolation(unresolvedProject));
  const { storedDates } = normalizedTasks;
  const elapsedDelays = draft.tasks.map((task) => task.elapsedLevelingDelayMinutes ?? 0);
  const resolvedProject = yield* resolveCalculatedValues(
    unresolvedProject,
    { lagPercents, elapsedDelays, storedDates },
    repairs,
  );
  const backdatedProject = backdateProgress(resolvedProject, tasks, options.today, start === undefined);
  const pricedProject = priceUnexplainedCosts(backdatedProject, draft.tasks, repairs);
  return {
    project: priceProjectCost(pricedProject, draft.fixedCost, repairs),
    storedDates,
    warnings: [...draft.warnings, ...warnings.list()],
  };
}
