import type { AppData } from "@/lib/domain/app-data";
import { closeSession } from "@/lib/domain/sessions";

/** Finishes a flush that was interrupted between two keys. Unaffected lists keep their identity. */
export function repairAppData(data: AppData): AppData {
  return closeScoredSessions({
    ...data,
    results: removeOrphanRecords(data.results, data),
    sessions: removeOrphanRecords(data.sessions, data),
  });
}

/** The records of a profile whose line is invalid are kept, because that profile was not deleted. */
function removeOrphanRecords<Item extends { profileId: string }>(
  records: Item[],
  data: AppData,
): Item[] {
  const profileIds = new Set(data.profiles.map((profile) => profile.id));
  const retainedRecords = records.filter(
    ({ profileId }) =>
      profileIds.has(profileId) ||
      data.invalidLines.profiles.some((line) => line.includes(profileId)),
  );
  return retainedRecords.length === records.length ? records : retainedRecords;
}

function closeScoredSessions(data: AppData): AppData {
  let { sessions } = data;
  for (const session of data.sessions.filter(({ status }) => status === "in_progress")) {
    const result = data.results.find(({ sessionId }) => sessionId === session.id);
    if (result) {
      sessions = closeSession(sessions, session, "completed", result.completedAt);
    }
  }
  return { ...data, sessions };
}
