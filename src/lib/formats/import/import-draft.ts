import { findDifferingNodes, keepDates } from '../../edits/keep-dates/keep-dates';
import type { TargetDates } from '../../edits/keep-dates/target-dates';
import type { Job } from '../../jobs/job';
import type { Project } from '../../model/types';
import { findDateRangeViolation, getSchedule } from '../../schedule/calculate-schedule';
import { formatCount } from '../../text/quantities';
import type { FileWarning, ProjectDraft } from '../shared/draft';
import { refuseViolation, translateScheduleError } from '../shared/unreadable-file-error';
import { createWarningCollector, type WarningText } from '../shared/warning-collector';
import { buildDateReport } from './date-report';
import type { ImportOptions, ImportOutcome, ImportResult } from './import-types';
import { listAdjustments } from './list-adjustments';
import { normalizeDraft, type NormalizedDraft } from './normalize-draft';

const SCHEDULE_WARNINGS = {
  'dependency-cycle': {
    getMessage: (count) => `The links form ${formatCount(count, 'loop')}`,
    detail: 'One link of each loop is ignored until you remove it. Diagnostics lists them',
  },
  'status-date-not-applied': {
    getMessage: () => 'Unfinished work lies before the status date',
    detail: 'It stays there until you choose “Reschedule unfinished work” on Overview',
  },
} satisfies Record<string, WarningText>;

export function listScheduleWarnings(project: Project): FileWarning[] {
  const warnings = createWarningCollector(SCHEDULE_WARNINGS);
  for (const { ignoredLink } of getSchedule(project).graph.cycles) {
    warnings.add('dependency-cycle', project.tasks[ignoredLink.successorIndex].name);
  }
  if (!project.isStatusDateApplied) warnings.add('status-date-not-applied');
  return warnings.list();
}

/** Returns `applied` unless its status date moves a task from the stored dates that it shows in `unapplied`. */
function* selectStatusDateUse(applied: Project, unapplied: Project, storedDates: TargetDates[]): Job<Project> {
  yield;
  const appliedNodes = findDifferingNodes(applied, storedDates);
  if (appliedNodes.length === 0) return applied;
  yield;
  const unappliedIndexes = new Set(findDifferingNodes(unapplied, storedDates).map(({ index }) => index));
  return appliedNodes.every(({ index }) => unappliedIndexes.has(index)) ? applied : unapplied;
}

/** Returns the project of each mode. */
function* buildProjects({ project, storedDates }: NormalizedDraft): Job<{ keep: Project; recalculate: Project }> {
  const { statusDate, statusTime } = project;
  const importedStatus = statusDate === null ? null : { statusDate, statusTime };
  const applied = { ...project, isStatusDateApplied: true, importedStatus };
  const keptApplied = yield* keepDates(applied, storedDates, { canPin: true });
  if (statusDate === null || keptApplied === applied) return { keep: keptApplied, recalculate: applied };

  const keptUnapplied = yield* keepDates(project, storedDates, { canPin: true });
  // A plan that agrees without the status date is not adjusted only to apply it.
  if (keptUnapplied === project) return { keep: project, recalculate: project };
  return {
    keep: yield* selectStatusDateUse(keptApplied, keptUnapplied, storedDates),
    recalculate: yield* selectStatusDateUse(applied, project, storedDates),
  };
}

function buildOutcome(draft: ProjectDraft, normalized: NormalizedDraft, project: Project): ImportOutcome {
  const { adjustedIds, warnings } = listAdjustments(normalized.project, project);
  return {
    project,
    dateReport: buildDateReport(project, normalized.storedDates, adjustedIds, draft.tasks),
    warnings: [...normalized.warnings, ...listScheduleWarnings(project), ...warnings],
  };
}

function* buildResult(draft: ProjectDraft, options: ImportOptions): Job<ImportResult> {
  const normalized = yield* normalizeDraft(draft, options);
  yield;
  const projects = yield* buildProjects(normalized);
  yield;
  refuseViolation(findDateRangeViolation(getSchedule(projects.keep)));
  const keep = buildOutcome(draft, normalized, projects.keep);
  yield;

  const canRecalculate = findDateRangeViolation(getSchedule(projects.recalculate)) === null;
  const isChanged =
    listAdjustments(normalized.project, projects.keep).adjustedIds.size > 0 ||
    projects.keep.isStatusDateApplied !== projects.recalculate.isStatusDateApplied;
  const doModesDiffer = canRecalculate && isChanged;
  const recalculate = doModesDiffer ? buildOutcome(draft, normalized, projects.recalculate) : keep;
  return {
    outcomes: { keep, recalculate },
    doModesDiffer,
    table: draft.table,
    projectSelection: draft.projectSelection,
  };
}

/** Converts a reader's draft into a valid project for each date mode. Throws `UnreadableFileError` past a limit. */
export function* importDraft(draft: ProjectDraft, options: ImportOptions): Job<ImportResult> {
  try {
    return yield* buildResult(draft, options);
  } catch (error) {
    throw translateScheduleError(error);
  }
}
