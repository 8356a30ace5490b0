import { createStore, type StoreApi } from 'zustand/vanilla';

import { EditError } from '@/lib/edits/edit-error';
import { tryEdit, type Edit, type EditResult } from '@/lib/edits/try-edit';
import { createAuthorId, stampChanges } from '@/lib/model/change-stamps';
import type { ZoomLevel } from '@/lib/model/settings';
import type { Project } from '@/lib/model/types';
import type { Clock } from '@/services/types';

import type { ProjectIndex, ProjectView } from './project-index';
import { getReadFailureReason, type ProjectRepository } from './project-repository';

const MAX_UNDO_STEPS = 100;
export const MISSING_PROJECT_REASON = 'It is no longer on this phone.';

export interface OpenProjectState {
  projectId: string | null;
  status: 'closed' | 'loading' | 'ready' | 'failed';
  /** A sentence for the user while `status` is `failed`. */
  failureReason: string | null;
  project: Project | null;
  undoLabel: string | null;
  redoLabel: string | null;
  view: ProjectView;
  /** Does nothing when the project is already open. It never rejects. */
  open(projectId: string): Promise<void>;
  close(): void;
  /** Applies `edit` as one undo step and saves it. `label` completes "Undo …", as in "move Plasterboard". */
  applyEdit(label: string, edit: Edit): EditResult;
  undo(): void;
  redo(): void;
  updateView(changes: Partial<ProjectView>): void;
}

interface HistoryStep {
  label: string;
  project: Project;
}

interface Dependencies {
  repository: ProjectRepository;
  index: ProjectIndex;
  clock: Clock;
  getDefaultZoom(): Promise<ZoomLevel>;
}

const CLOSED_STATE = {
  projectId: null,
  status: 'closed',
  failureReason: null,
  project: null,
  undoLabel: null,
  redoLabel: null,
} as const;

function createHistoryStep(label: string, project: Project): HistoryStep {
  // Schedules and analyses are cached by project identity; a shallow copy lets them be garbage-collected.
  return { label, project: { ...project } };
}

export function createOpenProjectStore(dependencies: Dependencies): StoreApi<OpenProjectState> {
  const { repository, index, clock, getDefaultZoom } = dependencies;
  const launchedAt = clock.getTimestamp();
  let undoSteps: HistoryStep[] = [];
  let redoSteps: HistoryStep[] = [];
  // Changes on each open and close, so that a load that finishes late is ignored.
  let sessionNumber = 0;

  return createStore<OpenProjectState>((set, get) => {
    function startSession(state: Partial<OpenProjectState>): number {
      undoSteps = [];
      redoSteps = [];
      void repository.saveQueue.getState().flush();
      set({ ...CLOSED_STATE, ...state });
      return ++sessionNumber;
    }

    async function loadState(projectId: string): Promise<Partial<OpenProjectState>> {
      try {
        const [project, zoom] = await Promise.all([repository.read(projectId), getDefaultZoom(), index.loaded]);
        if (project === null) return { status: 'failed', failureReason: MISSING_PROJECT_REASON };
        return { status: 'ready', project, view: index.get(projectId).view ?? { zoom, collapsedTaskIds: [] } };
      } catch (error) {
        return { status: 'failed', failureReason: getReadFailureReason(error) };
      }
    }

    function commitProject(project: Project): void {
      repository.save(project);
      if (index.get(project.id).cacheKey !== undefined) index.update(project.id, { cacheKey: undefined });
      set({ project, undoLabel: undoSteps.at(-1)?.label ?? null, redoLabel: redoSteps.at(-1)?.label ?? null });
    }

    function restoreStep(sourceSteps: HistoryStep[], targetSteps: HistoryStep[]): void {
      const { project } = get();
      const step = sourceSteps.pop();
      if (project === null || step === undefined) return;
      targetSteps.push(createHistoryStep(step.label, project));
      commitProject(step.project);
    }

    return {
      ...CLOSED_STATE,
      view: { zoom: 'week', collapsedTaskIds: [] },

      async open(projectId) {
        if (get().projectId === projectId && get().status === 'ready') return;
        const loadingSessionNumber = startSession({ projectId, status: 'loading' });
        const state = await loadState(projectId);
        if (sessionNumber === loadingSessionNumber) set(state);
      },

      close() {
        startSession({});
      },

      applyEdit(label, edit) {
        const { project } = get();
        if (project === null) return { ok: false, error: new EditError('This project is no longer open') };
        const result = tryEdit(project, (original) => {
          const edited = edit(original);
          if (edited === original) return original;
          const authorId = createAuthorId(original.id, launchedAt);
          return stampChanges(original, { ...edited, updatedAt: clock.getTimestamp() }, authorId);
        });
        if (result.ok && result.project !== project) {
          undoSteps = [...undoSteps, createHistoryStep(label, project)].slice(-MAX_UNDO_STEPS);
          redoSteps = [];
          commitProject(result.project);
        }
        return result;
      },

      undo: () => restoreStep(undoSteps, redoSteps),
      redo: () => restoreStep(redoSteps, undoSteps),

      updateView(changes) {
        const { project } = get();
        if (project === null) return;
        const view = { ...get().view, ...changes };
        index.update(project.id, { view });
        set({ view });
      },
    };
  });
}
