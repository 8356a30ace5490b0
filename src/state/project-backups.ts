import { isEqualValue } from '@/lib/edits/changed-fields';
import type { BackedUpProject, BackupInput } from '@/lib/formats/gan/backup-file';
import type { IdGenerator, Project } from '@/lib/model/types';
import { getCopyName } from '@/lib/text/copy-name';

import { getEntryName, type ProjectListState } from './project-list-store';
import type { Stores } from './stores';
import { yieldToUi } from './yield-to-ui';

type ProjectList = Stores['projectList'];

export type ConflictResolution = 'keep-both' | 'replace' | 'skip';

export interface RestoreItem extends BackedUpProject {
  /** How the project compares with the stored one of the same ID. */
  status: 'new' | 'identical' | 'conflict';
  /** Null when no project has that ID, or when it is unreadable. */
  storedProject: Pick<Project, 'name' | 'updatedAt'> | null;
}

/** Rejects when the files cannot be listed, because the entries may then be incomplete. */
async function getRefreshedState(projectList: ProjectList): Promise<ProjectListState> {
  await projectList.getState().refresh();
  const state = projectList.getState();
  if (state.status !== 'ready') throw new Error(`Expected projectList status "ready", received "${state.status}"`);
  return state;
}

/** Reads every project, including archived ones and unsaved changes. */
export async function collectProjects(projectList: ProjectList): Promise<Omit<BackupInput, 'date'>> {
  const { entries, archivedIds, readProject } = await getRefreshedState(projectList);
  const projects: BackedUpProject[] = [];
  const omittedNames: string[] = [];
  for (const entry of entries) {
    await yieldToUi();
    const project = await readProject(entry.id).catch(() => null);
    if (project === null) omittedNames.push(getEntryName(entry));
    // Schedules are cached by project identity; a shallow copy lets them be garbage-collected.
    else projects.push({ project: { ...project }, isArchived: archivedIds.includes(entry.id) });
  }
  return { projects, omittedNames };
}

export async function listRestoreItems(projectList: ProjectList, projects: BackedUpProject[]): Promise<RestoreItem[]> {
  const { entries, readProject } = await getRefreshedState(projectList);
  const items: RestoreItem[] = [];
  for (const item of projects) {
    if (entries.some(({ id }) => id === item.project.id)) {
      await yieldToUi();
      const stored = await readProject(item.project.id).catch(() => null);
      const storedProject = stored && { name: stored.name, updatedAt: stored.updatedAt };
      items.push({ ...item, status: isEqualValue(stored, item.project) ? 'identical' : 'conflict', storedProject });
    } else {
      items.push({ ...item, status: 'new', storedProject: null });
    }
  }
  return items;
}

/** Stores `item` under its own ID, except that a conflict resolved as `keep-both` gets a new ID and an unused name. */
export async function restoreItem(
  projectList: ProjectList,
  { project, isArchived, status }: RestoreItem,
  resolution: ConflictResolution,
  createId: IdGenerator,
): Promise<void> {
  const { entries, restoreProject } = projectList.getState();
  if (status === 'new' || resolution === 'replace') {
    await restoreProject(project, isArchived);
  } else if (resolution === 'keep-both') {
    const names = entries.map(getEntryName);
    const name = names.includes(project.name) ? getCopyName(project.name, names) : project.name;
    await restoreProject({ ...project, id: createId(), name }, isArchived);
  }
}
