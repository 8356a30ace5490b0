import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { describeSchemaIssue, parseJsonDocument } from '@/lib/formats/shared/json-document';
import { getCurrentVersion, migrateContent, type Migration } from '@/lib/formats/shared/migrations';
import { UnreadableFileError } from '@/lib/formats/shared/unreadable-file-error';
import { createDefaultSettings, settingsSchema, type Settings } from '@/lib/model/settings';
import type { DocumentStore } from '@/services/storage/document-store';
import type { Services } from '@/services/types';

import { createSaveQueue, type SaveQueue } from './save-queue';

const FILE_NAME = 'settings.json';
const MIGRATIONS: Migration[] = [];
const envelopeSchema = z.object({ formatVersion: z.unknown(), settings: z.unknown() });

function parseSettings(text: string): Settings {
  const { formatVersion, settings } = parseJsonDocument(text, envelopeSchema);
  const result = settingsSchema.safeParse(migrateContent(settings, formatVersion, MIGRATIONS));
  if (!result.success) throw new UnreadableFileError(describeSchemaIssue(result.error));
  return result.data;
}

export interface SettingsState {
  isLoaded: boolean;
  settings: Settings;
  /** Throws when `changes` is invalid; a form validates with `settingsSchema` first. */
  update(changes: Partial<Settings>): void;
}

interface SettingsStoreParts {
  store: StoreApi<SettingsState>;
  saveQueue: SaveQueue<Settings>;
  loaded: Promise<void>;
}

export function createSettingsStore({ locale, appearance }: Services, documents: DocumentStore): SettingsStoreParts {
  const saveQueue = createSaveQueue<Settings>((name, settings) =>
    documents.save(name, JSON.stringify({ formatVersion: getCurrentVersion(MIGRATIONS), settings })),
  );
  let changesBeforeLoad: Partial<Settings> | null = null;

  const store = createStore<SettingsState>((set, get) => ({
    isLoaded: false,
    settings: createDefaultSettings(locale),
    update(changes) {
      const settings = settingsSchema.parse({ ...get().settings, ...changes });
      set({ settings });
      if (changes.appearance !== undefined) appearance.setPreference(changes.appearance);
      if (get().isLoaded) saveQueue.getState().enqueue(FILE_NAME, settings);
      else changesBeforeLoad = { ...changesBeforeLoad, ...changes };
    },
  }));

  async function loadSettings(): Promise<void> {
    // Unreadable settings must not block startup, so the defaults apply.
    const document = await documents.load(FILE_NAME, parseSettings).catch(() => null);
    const settings = { ...store.getState().settings, ...document?.value, ...changesBeforeLoad };
    appearance.setPreference(settings.appearance);
    store.setState({ isLoaded: true, settings });
    if (changesBeforeLoad !== null) saveQueue.getState().enqueue(FILE_NAME, settings);
  }

  return { store, saveQueue, loaded: loadSettings() };
}
