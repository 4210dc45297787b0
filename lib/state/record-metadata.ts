// Hermes has no global `crypto`, and record ids are not secrets.
import { nanoid } from "nanoid/non-secure";

import type { RecordMetadata } from "@/lib/domain/sessions";

export function createTimestamp(): string {
  return new Date().toISOString();
}

export function createRecordMetadata(): RecordMetadata {
  return { id: nanoid(), timestamp: createTimestamp() };
}
