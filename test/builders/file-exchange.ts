import { removeTime, toIsoDate } from '@/lib/calendar/epoch-day';
import { importFile } from '@/lib/formats/import/import-file';
import type { ImportOptions } from '@/lib/formats/import/import-types';
import type { ProjectWriter } from '@/lib/formats/shared/format-types';
import { encodeUtf8 } from '@/lib/formats/shared/text-codec';
import { runJobSync } from '@/lib/jobs/job';
import { createCalendar } from '@/lib/model/calendars';
import { getOutline } from '@/lib/model/outline';
import type { Project } from '@/lib/model/types';
import { getSchedule } from '@/lib/schedule/calculate-schedule';

import { createSequentialIds } from './build-project';

export function createImportOptions(fields: Partial<ImportOptions> = {}): ImportOptions {
  return {
    createId: createSequentialIds('imported'),
    today: '2027-01-04',
    timestamp: '2027-01-04T09:00:00.000Z',
    defaultCurrency: 'USD',
    defaultCalendar: createCalendar(),
    ...fields,
  };
}

export function importContent(content: string | Uint8Array, options: Partial<ImportOptions> = {}, name = 'Plan') {
  const bytes = typeof content === 'string' ? encodeUtf8(content) : content;
  return runJobSync(importFile({ name, bytes }, createImportOptions(options)));
}

/** Exports `project` and imports the file again, keeping its dates. */
export function reimportProject(project: Project, writer: ProjectWriter) {
  return importContent(runJobSync(writer.write(project))).outcomes.keep;
}

/** Returns the outline and the dates, without IDs. */
export function listTaskRows(project: Project) {
  const { levels } = getOutline(project.tasks);
  return getSchedule(project).tasks.map(({ task, index, startDay, finishDay }) => ({
    name: task.name,
    level: levels[index],
    start: toIsoDate(startDay),
    finish: toIsoDate(finishDay),
  }));
}

const DATE_TIME = /^(\d{4}-\d\d-\d\d)T[\d:.Z]+$/;

/**
 * Returns the values of a project in a form that two copies share: each ID is replaced by the name of its record,
 * because an import generates new ones, and external IDs and the times that a file adds to dates are left out.
 */
export function describeProject(project: Project) {
  const { tasks, dependencies, resources, assignments, calendars, customFields, baselines } = project;
  const names = new Map([...tasks, ...resources, ...calendars, ...customFields].map(({ id, name }) => [id, name]));
  function describeValue(key: string, value: unknown): unknown {
    if (typeof value === 'string') return /^id$|Id$/.test(key) ? names.get(value) : value.replace(DATE_TIME, '$1');
    if (key === 'exceptions') return describeRecords(value as object[]);
    if (Array.isArray(value)) return value.map((item) => describeValue('', item));
    if (typeof value !== 'object' || value === null) return value;
    const entries = Object.entries(value).filter(([name]) => name !== 'externalId');
    return Object.fromEntries(
      entries.map(([name, item]) => [names.get(name) ?? name, describeValue(name, item)]).sort(),
    );
  }
  function describeRecords(records: object[]): string[] {
    return records.map((record) => JSON.stringify(describeValue('', record))).sort();
  }
  const { name, start, statusDate, currency, hoursPerDay } = project;
  const lists = [tasks, dependencies, resources, assignments, baselines.flatMap((baseline) => baseline.tasks)];
  return {
    name,
    start: removeTime(start),
    statusDate,
    currency,
    hoursPerDay,
    calendars: describeRecords(calendars),
    lists: lists.map(describeRecords),
  };
}

/** Matches an `UnreadableFileError` by the cause that the user reads. */
export function matchReason(pattern: RegExp) {
  return expect.objectContaining({ message: 'This file could not be read', reason: expect.stringMatching(pattern) });
}
