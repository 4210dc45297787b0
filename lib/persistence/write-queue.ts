import { EMPTY_APP_DATA, type AppData } from "@/lib/domain/app-data";

import { encodeValue } from "./encoding";
import { STORAGE_KEYS, type KeyValueStorage, type StorageKey } from "./storage";

export type WriteQueue = {
  /** Writes the keys whose value differs by identity between `previousData` and `data`. */
  saveChanges: (previousData: AppData, data: AppData) => void;
  /** Discards every pending write and removes all keys. */
  clearStorage: () => void;
  /** Resumes after a failure. Does nothing if no write is pending. */
  retryWrites: () => void;
};

type WriteQueueOptions = {
  storage: KeyValueStorage;
  onFlushSuccess: () => void;
  onFlushFailure: () => void;
};

type WriteOperation = () => Promise<void>;

/**
 * Writes one consistent snapshot at a time, key by key. A failed snapshot is finished before the
 * next is taken, so storage never mixes more than two consecutive snapshots.
 */
export function createWriteQueue({
  storage,
  onFlushSuccess,
  onFlushFailure,
}: WriteQueueOptions): WriteQueue {
  const changedKeys = new Set<StorageKey>();
  let latestData = EMPTY_APP_DATA;
  let pendingOperations: WriteOperation[] = [];
  let isFlushing = false;

  function getNextOperation(): WriteOperation | undefined {
    if (pendingOperations.length === 0) {
      const snapshot = latestData;
      // `multiSet` is not used, because on iOS it continues with the next key after an error.
      pendingOperations = STORAGE_KEYS.filter((key) => changedKeys.has(key)).map(
        (key) => () => storage.setItem(key, encodeValue(snapshot, key)),
      );
      changedKeys.clear();
    }
    return pendingOperations[0];
  }

  async function flushWrites(): Promise<void> {
    if (isFlushing) {
      return;
    }
    isFlushing = true;
    for (let operation = getNextOperation(); operation; operation = getNextOperation()) {
      try {
        await operation();
      } catch {
        // An operation that `clearStorage` discarded while it ran must not block the removal.
        if (pendingOperations.includes(operation)) {
          isFlushing = false;
          onFlushFailure();
          return;
        }
      }
      pendingOperations = pendingOperations.filter((pending) => pending !== operation);
    }
    isFlushing = false;
    onFlushSuccess();
  }

  return {
    saveChanges(previousData, data) {
      latestData = data;
      for (const key of STORAGE_KEYS) {
        if (data[key] !== previousData[key]) {
          changedKeys.add(key);
        }
      }
      void flushWrites();
    },
    clearStorage() {
      changedKeys.clear();
      pendingOperations = [() => storage.multiRemove(STORAGE_KEYS)];
      void flushWrites();
    },
    retryWrites() {
      void flushWrites();
    },
  };
}
