import { toIsoDate } from '@/lib/calendar/epoch-day';
import { importFile } from '@/lib/formats/import/import-file';
import type { ImportOptions } from '@/lib/formats/import/import-types';
import type { ProjectWriter } from '@/lib/formats/shared/project-writer';
import { encodeUtf8 } from '@/lib/formats/shared/text-codec';
import { runJobSync } from '@/lib/jobs/job';
import { getOutline } from '@/lib/model/outline';
import { createCalendar } from '@/lib/model/records';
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

/** Replaces each ID by the name of its record, because an import generates new ones. */
export function describeProject({ tasks, dependencies, resources, assignments, baseline, ...project }: Project) {
  const names = new Map([...tasks, ...resources].map(({ id, name }) => [id, name]));
  const replaceIds = (records: object[]) =>
    records
      .map((record) =>
        Object.entries(record)
          .sort()
          .map(([key, value]) => `${key} ${/^id$|Id$/.test(key) ? names.get(value) : value}`)
          .join(', '),
      )
      .sort();
  const { name, start, statusDate, currency, calendar } = project;
  const lists = [tasks, dependencies, resources, assignments, baseline?.tasks ?? []].map(replaceIds);
  return { name, start, statusDate, currency, calendar, lists };
}

/** Matches an `UnreadableFileError` by the cause that the user reads. */
export function matchReason(pattern: RegExp) {
  return expect.objectContaining({ message: 'This file could not be read', reason: expect.stringMatching(pattern) });
}
