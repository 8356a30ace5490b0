import { readDocument, serializeProject } from '@/lib/formats/gan/gan-document';
import { UnreadableFileError } from '@/lib/formats/shared/unreadable-file-error';
import type { Project } from '@/lib/model/types';
import type { DocumentStore } from '@/services/storage/document-store';

import { runJobInSlices } from './run-cancellable-job';
import { createSaveQueue, type SaveQueue } from './save-queue';

const EXTENSION = '.gan';

/** Projects by ID: unsaved changes first, then the disk. */
export interface ProjectRepository {
  saveQueue: SaveQueue<Project>;
  /** Maps each project's ID to its file's signature, or to null when the file is not its latest version. */
  listSignatures(): Promise<Map<string, string | null>>;
  /** Resolves to null when there is no such project. */
  read(projectId: string): Promise<Project | null>;
  readRawBytes(projectId: string): Promise<Uint8Array | null>;
  save(project: Project): void;
  remove(projectId: string): Promise<void>;
}

/** Returns the sentence that tells the user why `ProjectRepository.read` rejected with `error`. */
export function getReadFailureReason(error: unknown): string {
  return error instanceof UnreadableFileError ? error.reason : 'The phone’s storage could not be read. Try again.';
}

export function createProjectRepository(
  documents: DocumentStore,
  onRecovered: (project: Project) => void,
): ProjectRepository {
  const saveQueue = createSaveQueue<Project>((projectId, project) =>
    documents.save(projectId + EXTENSION, serializeProject(project)),
  );
  const { enqueue, getUnsaved, getUnsavedKeys, discard } = saveQueue.getState();
  // Lets Project List skip parsing the project that was just closed.
  let lastSavedProject: Project | null = null;

  const findInMemory = (projectId: string): Project | null =>
    getUnsaved(projectId) ?? (lastSavedProject?.id === projectId ? lastSavedProject : null);

  function saveProject(project: Project): void {
    lastSavedProject = project;
    enqueue(project.id, project);
  }

  return {
    saveQueue,
    save: saveProject,

    async listSignatures() {
      const signatures = new Map<string, string | null>();
      for (const [name, signature] of await documents.listSignatures()) {
        if (name.endsWith(EXTENSION)) signatures.set(name.slice(0, -EXTENSION.length), signature);
      }
      for (const projectId of getUnsavedKeys()) signatures.set(projectId, null);
      return signatures;
    },

    async read(projectId) {
      const projectInMemory = findInMemory(projectId);
      if (projectInMemory !== null) return projectInMemory;
      const document = await documents.load(
        projectId + EXTENSION,
        (text) => runJobInSlices(readDocument(text)),
        ({ wasMigrated }) => wasMigrated,
      );
      if (document === null) return null;
      // The file name decides the ID, so that a renamed file cannot overwrite another project.
      const stored = document.value.project;
      const project = stored.id === projectId ? stored : { ...stored, id: projectId };
      if (document.wasRecovered) onRecovered(project);
      // A backup can be restored between the slices of the read.
      return findInMemory(projectId) ?? project;
    },

    readRawBytes: (projectId) => documents.readRawBytes(projectId + EXTENSION),

    async remove(projectId) {
      const unsavedProject = getUnsaved(projectId);
      discard(projectId);
      lastSavedProject = null;
      try {
        await documents.remove(projectId + EXTENSION);
      } catch (error) {
        if (unsavedProject !== undefined) saveProject(unsavedProject);
        throw error;
      }
    },
  };
}
