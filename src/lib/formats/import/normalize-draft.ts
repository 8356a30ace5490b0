import { getWorkingTime } from '../../calendar/working-time';
import { scaleProgress, type Job } from '../../jobs/job';
import { getMinorDigits, toMajorUnits } from '../../model/money';
import { findCountViolation, findLimitViolation } from '../../model/project-limits';
import { currencySchema } from '../../model/record-schemas';
import { createProject } from '../../model/records';
import type { Project } from '../../model/types';
import type { FileWarning, ProjectDraft } from '../shared/draft';
import { refuseViolation } from '../shared/unreadable-file-error';
import { createWarningCollector, describeCount } from '../shared/warning-collector';
import type { ImportOptions } from './import-types';
import { normalizeCalendar } from './normalize-calendar';
import { normalizeDependencies } from './normalize-dependencies';
import { normalizeResources, type NormalizedResources } from './normalize-resources';
import { normalizeTasks } from './normalize-tasks';
import { findProjectStart } from './project-start';
import { REPAIR_WARNINGS } from '../shared/repair-warnings';
import { resolveCalculatedValues } from './resolve-calculated-values';
import type { StoredDates } from './stored-dates';
import { createValueRepairs, UNTITLED_NAME } from './value-repairs';

export interface NormalizedDraft {
  /** Valid, with the file's own durations, links and constraints. Its status date is not applied. */
  project: Project;
  /** By task index. */
  storedDates: StoredDates[];
  warnings: FileWarning[];
}

function listSummaryCostWarnings({ summaryCosts }: NormalizedResources, currency: string): FileWarning[] {
  const totalCost = summaryCosts.reduce((total, { cost }) => total + cost, 0);
  const amount = `${toMajorUnits(totalCost, currency).toFixed(getMinorDigits(currency))} ${currency}`;
  const detail = `A summary takes its cost from its tasks, so ${amount} of cost was left out`;
  const warnings = createWarningCollector({
    'summary-assignment': describeCount('assignment', 'on a summary', detail),
  });
  for (const { name } of summaryCosts) warnings.add('summary-assignment', name);
  return warnings.list();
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
  const { createId, timestamp, defaultCalendar, defaultCurrency } = options;
  const warnings = createWarningCollector(REPAIR_WARNINGS);
  const currencyResult = currencySchema.safeParse(draft.currency?.trim().toUpperCase() || defaultCurrency);
  if (!currencyResult.success) warnings.add('invalid-currency');
  const currency = currencyResult.data ?? defaultCurrency;
  const repairs = createValueRepairs(warnings, currency);
  const calendar = normalizeCalendar(draft.calendar ?? defaultCalendar, defaultCalendar, repairs);
  const context = { repairs, workingTime: getWorkingTime(calendar), createId };

  const normalizedTasks = yield* scaleProgress(normalizeTasks(draft.tasks, context), 0, 0.4);
  const { tasks, storedDates, baselineTasks } = normalizedTasks;
  const dependencyJob = normalizeDependencies(draft.dependencies, normalizedTasks, context);
  const { dependencies, relativeLags } = yield* scaleProgress(dependencyJob, 0.4, 0.6);
  const normalizedResources = yield* scaleProgress(normalizeResources(draft, normalizedTasks, context), 0.6, 0.8);

  const name = repairs.repairName(draft.name?.trim() || UNTITLED_NAME);
  const unresolvedProject = createProject({
    id: createId(),
    name,
    start: findProjectStart(repairs.repairDate(draft.start, name), normalizedTasks, context) ?? options.today,
    statusDate: repairs.repairDate(draft.statusDate, name) ?? null,
    isStatusDateApplied: false,
    currency,
    createdAt: timestamp,
    calendar,
    tasks,
    dependencies,
    resources: normalizedResources.resources,
    assignments: normalizedResources.assignments,
    baseline: baselineTasks.length > 0 ? { savedAt: timestamp, tasks: baselineTasks } : null,
  });
  refuseViolation(findLimitViolation(unresolvedProject));
  const resolveJob = resolveCalculatedValues(unresolvedProject, relativeLags, storedDates, repairs);
  return {
    project: yield* scaleProgress(resolveJob, 0.8, 1),
    storedDates,
    warnings: [...draft.warnings, ...warnings.list(), ...listSummaryCostWarnings(normalizedResources, currency)],
  };
}
