import type { z } from "zod";

import type { AppData } from "@/lib/domain/app-data";

import type { StorageKey } from "./storage";

/**
 * On iOS, AsyncStorage deletes a value's file before it rewrites a value that shrank to 1,024
 * characters or fewer. Padding keeps every list in the atomic write path.
 */
const MIN_LIST_LENGTH = 1025;

/** The stored line of each loaded record. Records are immutable, so a write can reuse it. */
const lineCache = new WeakMap<object, string>();

export type DecodedList<Item> = { records: Item[]; invalidLines: string[] };

/** `settings` is one JSON object. Every other key holds one JSON record per line. */
export function encodeValue(data: AppData, key: StorageKey): string {
  if (key === "settings") {
    return JSON.stringify(data.settings);
  }
  const lines = data[key].map((record) => lineCache.get(record) ?? JSON.stringify(record));
  return [...lines, ...data.invalidLines[key]].join("\n").padEnd(MIN_LIST_LENGTH, "\n");
}

export function decodeList<Item extends object>(
  text: string,
  schema: z.ZodType<Item>,
): DecodedList<Item> {
  const decoded: DecodedList<Item> = { records: [], invalidLines: [] };
  const lines = text.split("\n").filter((line) => line.trim() !== "");
  for (const line of lines) {
    const record = decodeRecord(line, schema);
    if (record === undefined) {
      decoded.invalidLines.push(line);
    } else {
      decoded.records.push(record);
      lineCache.set(record, line);
    }
  }
  return decoded;
}

/** Returns `undefined` if `text` is not JSON or does not match `schema`. */
export function decodeRecord<Item>(text: string, schema: z.ZodType<Item>): Item | undefined {
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
}
