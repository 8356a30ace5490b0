import type { StoreApi } from 'zustand/vanilla';

import type { Settings } from '@/lib/model/settings';
import type { Project } from '@/lib/model/types';
import { setQuantityLocale } from '@/lib/text/quantities';
import { createDocumentStore } from '@/services/storage/document-store';
import type { Services } from '@/services/types';

import { createComposerStore, type ComposerState } from './composer-store';
import { createGanttViewStore, type GanttViewState } from './gantt-view-store';
import { createOpenProjectStore, type OpenProjectState } from './open-project-store';
import { createProjectIndex } from './project-index';
import { createProjectListStore, type ProjectListState } from './project-list-store';
import { createProjectRepository } from './project-repository';
import { createRecoveryStore, type RecoveryState } from './recovery-store';
import type { SaveQueue } from './save-queue';
import { createSettingsStore, type SettingsState } from './settings-store';
import { createTodayStore, type TodayState } from './today-store';
import { createUnsavedEditorsStore, type UnsavedEditorsState } from './unsaved-editors-store';

export interface Stores {
  settings: StoreApi<SettingsState>;
  today: StoreApi<TodayState>;
  projectList: StoreApi<ProjectListState>;
  openProject: StoreApi<OpenProjectState>;
  ganttView: StoreApi<GanttViewState>;
  composer: StoreApi<ComposerState>;
  recovery: StoreApi<RecoveryState>;
  unsavedEditors: StoreApi<UnsavedEditorsState>;
  projectSaves: SaveQueue<Project>;
  settingsSaves: SaveQueue<Settings>;
  /** Writes every unsaved change now. It never rejects. */
  flushSaves(): Promise<void>;
}

/** Creates the app's state, and starts loading the settings and the project list. */
export function createStores(services: Services): Stores {
  setQuantityLocale(services.locale);
  const documents = createDocumentStore(services.storage);
  const settings = createSettingsStore(services, documents);
  const recovery = createRecoveryStore();
  const repository = createProjectRepository(documents, ({ name }) => recovery.getState().reportRecovery(name));
  const index = createProjectIndex(documents);
  const openProject = createOpenProjectStore({
    repository,
    index,
    clock: services.clock,
    getDefaultZoom: () => settings.loaded.then(() => settings.store.getState().settings.defaultZoom),
  });
  const projectList = createProjectListStore({ services, repository, index, openProject });

  async function flushSaves(): Promise<void> {
    await Promise.all([repository.saveQueue.getState().flush(), settings.saveQueue.getState().flush(), index.flush()]);
  }

  // The system can kill a background app; on returning to the foreground, a failed save is retried.
  services.foreground.subscribe(() => void flushSaves());
  void projectList.getState().refresh();

  return {
    settings: settings.store,
    today: createTodayStore(services),
    projectList,
    openProject,
    ganttView: createGanttViewStore(openProject),
    composer: createComposerStore(),
    recovery,
    unsavedEditors: createUnsavedEditorsStore(),
    projectSaves: repository.saveQueue,
    settingsSaves: settings.saveQueue,
    flushSaves,
  };
}
