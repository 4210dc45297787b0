import type { z } from "zod";

import { getTestDefinition } from "@/lib/catalog";
import { EMPTY_APP_DATA, type AppData, type RecordListKey } from "@/lib/domain/app-data";
import {
  profileSchema,
  resultSchema,
  sessionSchema,
  settingsSchema,
  type AppSettings,
} from "@/lib/domain/records";
import { isSessionValid } from "@/lib/domain/sessions";

import { decodeList, decodeRecord, type DecodedList } from "./encoding";
import type { KeyValueStorage } from "./storage";

const validSessionSchema = sessionSchema.refine((session) =>
  isSessionValid(session, getTestDefinition(session.testId)),
);

/** Reads every key and skips invalid records. Rejects if a read rejects. */
export async function loadAppData(storage: KeyValueStorage): Promise<AppData> {
  const [profiles, results, sessions, settings] = await Promise.all([
    loadList(storage, "profiles", profileSchema),
    loadList(storage, "results", resultSchema),
    loadList(storage, "sessions", validSessionSchema),
    loadSettings(storage),
  ]);
  return {
    profiles: profiles.records,
    results: results.records,
    sessions: sessions.records,
    settings,
    invalidLines: {
      profiles: profiles.invalidLines,
      results: results.invalidLines,
      sessions: sessions.invalidLines,
    },
  };
}

async function loadList<Item extends object>(
  storage: KeyValueStorage,
  key: RecordListKey,
  schema: z.ZodType<Item>,
): Promise<DecodedList<Item>> {
  const decoded = decodeList((await storage.getItem(key)) ?? "", schema);
  if (decoded.invalidLines.length > 0) {
    // The lines hold personal data, so only their count is logged.
    console.warn(
      `Skipped ${decoded.invalidLines.length} invalid record(s) in storage key "${key}"`,
    );
  }
  return decoded;
}

async function loadSettings(storage: KeyValueStorage): Promise<AppSettings> {
  const settings = decodeRecord((await storage.getItem("settings")) ?? "{}", settingsSchema);
  if (!settings) {
    console.warn('Invalid value in storage key "settings"; using the default settings');
  }
  return settings ?? EMPTY_APP_DATA.settings;
}
