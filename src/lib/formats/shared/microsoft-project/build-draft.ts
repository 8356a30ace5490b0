import type { Job } from '../../../jobs/job';
import { findCurrency } from '../../../model/money';
import type { CustomField } from '../../../model/types';
import type { DraftBaseline, DraftTask, ProjectDraft } from '../draft';
import { createWarningCollector } from '../warning-collector';
import { buildCalendars } from './build-calendars';
import { buildResources } from './build-resources';
import { buildTasks, isProjectRow } from './build-tasks';
import { resolveLastMinute, resolveMinutesPerDay } from './codes';
import { findTaskField } from './custom-fields';
import type { ProjectRecords } from './records';
import { MICROSOFT_PROJECT_WARNINGS } from './warnings';

const DEFAULT_NAME = /^(?:project|projekt|projet|projeto|proyecto|progetto|проект|项目)\d*$/i;

function selectProjectName({ title, name }: ProjectRecords): string | undefined {
  // A default project name is less informative than the file name.
  return [title, name?.replace(/\.(xml|mpp)$/i, '')].find((text) => text?.trim() && !DEFAULT_NAME.test(text));
}

/** Lists the task fields that the author named or that hold a value. */
function listCustomFields({ customFields }: ProjectRecords, tasks: DraftTask[]): CustomField[] {
  const definitionById = new Map(customFields.map((definition) => [String(definition.fieldId), definition]));
  const usedIds = new Set(tasks.flatMap(({ customValues }) => Object.keys(customValues ?? {})));
  const definedIds = customFields
    .filter(({ fieldId, alias }) => usedIds.has(String(fieldId)) || (alias && findTaskField(fieldId) !== undefined))
    .map(({ fieldId }) => String(fieldId));
  return [...new Set([...definedIds, ...usedIds])].map((id) => {
    const definition = definitionById.get(id);
    const name = definition?.alias ?? definition?.name ?? findTaskField(Number(id))?.name ?? `Field ${id}`;
    return { id, name, externalId: id };
  });
}

function listBaselines(tasks: DraftTask[]): DraftBaseline[] {
  const keys = new Set<string>();
  for (const { baselineEntries = [] } of tasks) for (const { baselineKey } of baselineEntries) keys.add(baselineKey);
  return [...keys]
    .sort((first, second) => Number(first) - Number(second))
    .map((key) => ({ key, name: key === '0' ? 'Baseline' : `Baseline ${key}`, externalId: key }));
}

/** Interprets the records of a Microsoft Project file as a draft. Throws `UnreadableFileError` past a limit. */
export function* buildDraft(records: ProjectRecords): Job<ProjectDraft> {
  const minutesPerDay = resolveMinutesPerDay(records.minutesPerDay);
  const warnings = createWarningCollector(MICROSOFT_PROJECT_WARNINGS);
  if (records.isScheduledFromStart === false) warnings.add('scheduled-from-finish');
  const calendars = yield* buildCalendars(records, minutesPerDay / 60);
  const context = { minutesPerDay, calendars, warnings };
  const { tasks, dependencies } = yield* buildTasks(records, context);
  const { resources, assignments } = yield* buildResources(records, context);
  return {
    name: selectProjectName(records),
    start: records.start,
    statusDate: resolveLastMinute(records.statusDate),
    currency: records.currencyCode ?? findCurrency(records.currencySymbol),
    fixedCost: records.tasks.find(isProjectRow)?.fixedCost,
    hoursPerDay: minutesPerDay / 60,
    calendars: calendars.calendars,
    calendarId: calendars.calendarId,
    customFields: listCustomFields(records, tasks),
    baselines: listBaselines(tasks),
    tasks,
    dependencies,
    resources,
    assignments,
    warnings: warnings.list(),
  };
}
