import { createStore, type StoreApi } from 'zustand/vanilla';

import { UnreadableFileError } from '@/lib/formats/shared/unreadable-file-error';
import type { Project } from '@/lib/model/types';
import { summarizeProject, type ProjectSummary } from '@/lib/project-list/project-summary';
import { getCopyName } from '@/lib/text/copy-name';
import { createSerialExecutor } from '@/services/serial-executor';
import type { Services } from '@/services/types';

import { MISSING_PROJECT_REASON, type OpenProjectState } from './open-project-store';
import type { ProjectIndex } from './project-index';
import { getReadFailureReason, type ProjectRepository } from './project-repository';
import { yieldToUi } from './yield-to-ui';

export type ProjectEntry =
  | { kind: 'loading'; id: string }
  | { kind: 'ready'; id: string; summary: ProjectSummary }
  | { kind: 'unreadable'; id: string; lastKnownName: string | null; reason: string };

export function getEntryName(entry: ProjectEntry): string {
  if (entry.kind === 'ready') return entry.summary.name;
  return entry.kind === 'loading' ? 'Project' : (entry.lastKnownName ?? 'Unnamed project');
}

export interface ProjectListState {
  status: 'loading' | 'ready' | 'failed';
  /** The most recently changed project comes first. */
  entries: ProjectEntry[];
  /** The IDs of the `entries` that are archived. */
  archivedIds: string[];
  /** Lists the files, then recalculates stale summaries one at a time. It never rejects. */
  refresh(): Promise<void>;
  /** `project.id` must be new. When the write fails, the project stays in memory and the save queue reports it. */
  addProject(project: Project): Promise<void>;
  /** As `addProject`, but overwrites any project with that ID. */
  restoreProject(project: Project, isArchived: boolean): Promise<void>;
  setArchived(projectId: string, isArchived: boolean): void;
  /** Resolves to the copy. */
  duplicateProject(projectId: string): Promise<Project>;
  deleteProject(projectId: string): Promise<void>;
  /** Includes unsaved changes. Rejects with `UnreadableFileError` when the project is missing or damaged. */
  readProject(projectId: string): Promise<Project>;
  /** Returns the stored file as it is, so that an unreadable one can be shared. */
  readRawBytes(projectId: string): Promise<Uint8Array | null>;
}

interface Dependencies {
  services: Services;
  repository: ProjectRepository;
  index: ProjectIndex;
  openProject: StoreApi<OpenProjectState>;
}

function sortEntries(entries: ProjectEntry[]): ProjectEntry[] {
  const getSortKey = (entry: ProjectEntry): string =>
    `${entry.kind === 'ready' ? entry.summary.updatedAt : ''} ${entry.id}`;
  return entries.sort((first, second) => (getSortKey(first) < getSortKey(second) ? 1 : -1));
}

export function createProjectListStore(dependencies: Dependencies): StoreApi<ProjectListState> {
  const { services, repository, index, openProject } = dependencies;
  const { clock, createId } = services;
  const runExclusively = createSerialExecutor();
  // A refresh that is in progress must not list these again.
  const deletedIds = new Set<string>();

  return createStore<ProjectListState>((set, get) => {
    const getOtherEntries = (id: string): ProjectEntry[] => get().entries.filter((entry) => entry.id !== id);
    const putEntry = (entry: ProjectEntry): void =>
      set({ entries: sortEntries([...getOtherEntries(entry.id), entry]) });

    function putSummary(project: Project, cacheKey?: string): void {
      const summary = summarizeProject(project, clock.getToday());
      index.update(project.id, { summary, cacheKey });
      putEntry({ kind: 'ready', id: project.id, summary });
    }

    function setArchived(projectId: string, isArchived: boolean): void {
      index.update(projectId, { isArchived });
      const otherIds = get().archivedIds.filter((id) => id !== projectId);
      set({ archivedIds: isArchived ? [...otherIds, projectId] : otherIds });
    }

    function removeEntry(id: string): void {
      index.remove(id);
      set({ entries: getOtherEntries(id), archivedIds: get().archivedIds.filter((otherId) => otherId !== id) });
    }

    async function refreshEntry(id: string, cacheKey: string | undefined): Promise<void> {
      try {
        const project = await repository.read(id);
        if (project === null || deletedIds.has(id)) removeEntry(id);
        else putSummary(project, cacheKey);
      } catch (error) {
        const lastKnownName = index.get(id).summary?.name ?? null;
        if (!deletedIds.has(id))
          putEntry({ kind: 'unreadable', id, lastKnownName, reason: getReadFailureReason(error) });
      }
    }

    function addIndexedEntries(ids: string[]): void {
      const { entries } = get();
      const listedIds = new Set(entries.map(({ id }) => id));
      const newEntries = ids
        .filter((id) => !listedIds.has(id) && !deletedIds.has(id))
        .map((id): ProjectEntry => {
          const { summary } = index.get(id);
          return summary === undefined ? { kind: 'loading', id } : { kind: 'ready', id, summary };
        });
      set({
        status: 'ready',
        archivedIds: ids.filter((id) => index.get(id).isArchived),
        entries: newEntries.length === 0 ? entries : sortEntries([...entries, ...newEntries]),
      });
    }

    async function refreshEntries(): Promise<void> {
      await index.loaded;
      const signatures = await repository.listSignatures();
      addIndexedEntries([...signatures.keys()]);
      for (const { id, kind } of get().entries) {
        const signature = signatures.get(id) ?? null;
        // Health depends on the date, so a summary expires at midnight.
        const cacheKey = signature === null ? undefined : `${signature}:${clock.getToday()}`;
        if (kind === 'ready' && cacheKey !== undefined && cacheKey === index.get(id).cacheKey) continue;
        await yieldToUi();
        await refreshEntry(id, cacheKey);
      }
    }

    async function addProject(project: Project): Promise<void> {
      repository.save(project);
      putSummary(project);
      await repository.saveQueue.getState().flush();
    }

    async function readProject(projectId: string): Promise<Project> {
      const project = await repository.read(projectId);
      if (project === null) throw new UnreadableFileError(MISSING_PROJECT_REASON);
      return project;
    }

    return {
      status: 'loading',
      entries: [],
      archivedIds: [],
      refresh: () => runExclusively(refreshEntries).catch(() => set({ status: 'failed' })),
      addProject,
      setArchived,
      readProject,
      readRawBytes: repository.readRawBytes,

      async restoreProject(project, isArchived) {
        // An open session would save its own version over the restored one.
        if (openProject.getState().projectId === project.id) openProject.getState().close();
        deletedIds.delete(project.id);
        setArchived(project.id, isArchived);
        await addProject(project);
      },

      async duplicateProject(projectId) {
        const original = await readProject(projectId);
        const names = get().entries.map(getEntryName);
        const name = getCopyName(original.name, names);
        const timestamp = clock.getTimestamp();
        const copy = { ...original, id: createId(), name, createdAt: timestamp, updatedAt: timestamp };
        await addProject(copy);
        return copy;
      },

      async deleteProject(projectId) {
        const removal = repository.remove(projectId);
        if (openProject.getState().projectId === projectId) openProject.getState().close();
        await removal;
        deletedIds.add(projectId);
        removeEntry(projectId);
      },
    };
  });
}
