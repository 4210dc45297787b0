import type { KeyValueStorage } from "@/lib/persistence/storage";

/** An in-memory AsyncStorage that can reject reads and writes, or hold writes in flight. */
export type FakeStorage = KeyValueStorage & {
  removeItem: (key: string) => Promise<void>;
  values: Map<string, string>;
  /** The contents after each successful write, oldest first. */
  snapshots: Record<string, string>[];
  shouldFailReads: boolean;
  shouldFailWrites: boolean;
  /** While true, each write waits in `suspendedWrites` until its entry there is called. */
  shouldSuspendWrites: boolean;
  suspendedWrites: (() => void)[];
};

export function createFakeStorage(initialValues: Record<string, string> = {}): FakeStorage {
  const values = new Map(Object.entries(initialValues));

  async function runWrite(applyWrite: () => void): Promise<void> {
    if (storage.shouldSuspendWrites) {
      await new Promise<void>((resolve) => storage.suspendedWrites.push(resolve));
    }
    if (storage.shouldFailWrites) {
      throw new Error("Write rejected because shouldFailWrites is true");
    }
    applyWrite();
    storage.snapshots.push(Object.fromEntries(values));
  }

  const storage: FakeStorage = {
    values,
    snapshots: [],
    shouldFailReads: false,
    shouldFailWrites: false,
    shouldSuspendWrites: false,
    suspendedWrites: [],
    getItem: (key) =>
      storage.shouldFailReads
        ? Promise.reject(new Error("Read rejected because shouldFailReads is true"))
        : Promise.resolve(values.get(key) ?? null),
    setItem: (key, value) => runWrite(() => values.set(key, value)),
    removeItem: (key) => storage.multiRemove([key]),
    multiRemove: (keys) => runWrite(() => keys.forEach((key) => values.delete(key))),
  };
  return storage;
}
