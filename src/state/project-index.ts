import { z } from 'zod';

import { parseJsonDocument } from '@/lib/formats/shared/json-document';
import { chartDisplaySchema } from '@/lib/gantt/chart-display';
import { storedQuerySchema } from '@/lib/gantt/row-query';
import { ZOOM_LEVELS } from '@/lib/model/settings';
import { projectSummarySchema } from '@/lib/project-list/project-summary';
import { updateDraftSchema } from '@/lib/update/update-draft';
import type { DocumentStore } from '@/services/storage/document-store';

import { createSaveQueue } from './save-queue';

const FILE_NAME = 'index.json';

const projectViewSchema = z.object({
  zoom: z.enum(ZOOM_LEVELS),
  collapsedTaskIds: z.array(z.string()),
  query: storedQuerySchema.optional().catch(undefined),
  display: chartDisplaySchema.optional().catch(undefined),
  updateDraft: updateDraftSchema.optional().catch(undefined),
  isPinnedNoticeDismissed: z.boolean().optional(),
});
const indexRecordSchema = z.object({
  // A summary in another release's shape is dropped and rebuilt; the view is kept.
  summary: projectSummarySchema.optional().catch(undefined),
  /** The file signature and the date for which `summary` was calculated. Absent when it is known to be stale. */
  cacheKey: z.string().optional(),
  view: projectViewSchema.optional(),
  isArchived: z.boolean().optional(),
});
const indexSchema = z.record(z.string(), indexRecordSchema);

/** The view state of a project. It is not part of the plan, and is not undone. */
export type ProjectView = z.infer<typeof projectViewSchema>;
type IndexRecord = z.infer<typeof indexRecordSchema>;

/** A cache beside the project files. Losing it costs only the views, unsaved updates and archive flags. */
export interface ProjectIndex {
  loaded: Promise<void>;
  get(projectId: string): IndexRecord;
  update(projectId: string, changes: IndexRecord): void;
  remove(projectId: string): void;
  flush(): Promise<void>;
}

export function createProjectIndex(documents: DocumentStore): ProjectIndex {
  type Records = Record<string, IndexRecord>;
  const { enqueue, flush } = createSaveQueue<Records>((name, value) =>
    documents.save(name, JSON.stringify(value)),
  ).getState();
  let records: Records = {};

  function setRecords(newRecords: Records): void {
    records = newRecords;
    enqueue(FILE_NAME, records);
  }

  async function loadRecords(): Promise<void> {
    const document = await documents.load(FILE_NAME, (text) => parseJsonDocument(text, indexSchema)).catch(() => null);
    records = { ...document?.value, ...records };
  }

  return {
    loaded: loadRecords(),
    get: (projectId) => records[projectId] ?? {},
    update: (projectId, changes) => setRecords({ ...records, [projectId]: { ...records[projectId], ...changes } }),
    remove: (projectId) => setRecords(Object.fromEntries(Object.entries(records).filter(([id]) => id !== projectId))),
    flush,
  };
}
