import { createStore, type StoreApi } from 'zustand/vanilla';

import { createSerialExecutor } from '@/services/serial-executor';

/** A write blocks the JavaScript thread, so it waits until the edit has painted. Later edits do not extend the wait. */
export const SAVE_DELAY_MS = 150;

export interface SaveQueueState<Value> {
  /** The keys whose last write failed. Their values stay in the queue. */
  failedKeys: string[];
  /** Replaces any unsaved value of `key`, and schedules a write of everything unsaved. */
  enqueue(key: string, value: Value): void;
  getUnsaved(key: string): Value | undefined;
  getUnsavedKeys(): string[];
  discard(key: string): void;
  /** Writes everything unsaved now. It never rejects: failures appear in `failedKeys`. */
  flush(): Promise<void>;
}

export type SaveQueue<Value> = StoreApi<SaveQueueState<Value>>;

export function createSaveQueue<Value>(write: (key: string, value: Value) => Promise<void>): SaveQueue<Value> {
  const unsavedValues = new Map<string, Value>();
  const runExclusively = createSerialExecutor();
  let timer: ReturnType<typeof setTimeout> | undefined;

  return createStore<SaveQueueState<Value>>((set, get) => {
    function setFailed(key: string, hasFailed: boolean): void {
      const { failedKeys } = get();
      if (!hasFailed && !failedKeys.includes(key)) return;
      // A repeated failure notifies too, because subscribers show the unsaved value, which may have changed.
      set({ failedKeys: hasFailed ? [...new Set([...failedKeys, key])] : failedKeys.filter((other) => other !== key) });
    }

    async function writeUnsavedValues(): Promise<void> {
      for (const [key, value] of unsavedValues) {
        try {
          await write(key, value);
          // A value enqueued during the write still has to be saved.
          if (unsavedValues.get(key) === value) unsavedValues.delete(key);
          setFailed(key, false);
        } catch {
          setFailed(key, unsavedValues.has(key));
        }
      }
    }

    function flushQueue(): Promise<void> {
      clearTimeout(timer);
      timer = undefined;
      return runExclusively(writeUnsavedValues);
    }

    return {
      failedKeys: [],
      enqueue(key, value) {
        unsavedValues.set(key, value);
        timer ??= setTimeout(flushQueue, SAVE_DELAY_MS);
      },
      getUnsaved: (key) => unsavedValues.get(key),
      getUnsavedKeys: () => [...unsavedValues.keys()],
      discard(key) {
        unsavedValues.delete(key);
        setFailed(key, false);
      },
      flush: flushQueue,
    };
  });
}
