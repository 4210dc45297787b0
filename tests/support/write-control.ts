/** The fake storage uses only microtasks, so every write that is not suspended ends before this. */
export function waitForWrites() {
  return new Promise((resolve) => setImmediate(resolve));
}

/** Lets the write in flight finish. The next write is suspended again. */
export async function resumeNextWrite(storage) {
  storage.suspendedWrites.shift()?.();
  await waitForWrites();
}

/** Makes the write in flight reject. */
export async function rejectNextWrite(storage) {
  storage.shouldFailWrites = true;
  await resumeNextWrite(storage);
  storage.shouldFailWrites = false;
}

export async function resumeAllWrites(storage) {
  while (storage.suspendedWrites.length > 0) {
    await resumeNextWrite(storage);
  }
}
