import type { AppData } from "./app-data";
import type { Profile } from "./records";

export type ProfileInput = Pick<Profile, "name" | "avatar">;

export function sortProfilesByName(profiles: Profile[]): Profile[] {
  return [...profiles].sort((first, second) => first.name.localeCompare(second.name));
}

export function findProfile(data: AppData, profileId: string | null): Profile | undefined {
  return data.profiles.find((profile) => profile.id === profileId);
}

export function updateProfile(
  data: AppData,
  profileId: string,
  changes: Partial<Omit<Profile, "id" | "createdAt">>,
): AppData {
  const profiles = data.profiles.map((profile) =>
    profile.id === profileId ? { ...profile, ...changes } : profile,
  );
  return { ...data, profiles };
}

/** Removes the profile with its sessions, its results and every invalid line that contains its id. */
export function deleteProfile(data: AppData, profileId: string): AppData {
  const { invalidLines, settings } = data;
  const isUnrelatedLine = (line: string): boolean => !line.includes(profileId);
  return {
    profiles: data.profiles.filter((profile) => profile.id !== profileId),
    results: data.results.filter((result) => result.profileId !== profileId),
    sessions: data.sessions.filter((session) => session.profileId !== profileId),
    settings:
      settings.activeProfileId === profileId ? { ...settings, activeProfileId: null } : settings,
    invalidLines: {
      profiles: invalidLines.profiles.filter(isUnrelatedLine),
      results: invalidLines.results.filter(isUnrelatedLine),
      sessions: invalidLines.sessions.filter(isUnrelatedLine),
    },
  };
}

/** The names that a new profile, or the profile `excludedProfileId`, cannot take. */
export function listOtherNames(profiles: Profile[], excludedProfileId?: string): string[] {
  return profiles.filter(({ id }) => id !== excludedProfileId).map(({ name }) => name);
}
