import { findProfile } from "@/lib/domain/profiles";
import type { AnswerMode, Profile } from "@/lib/domain/records";
import { requireValue } from "@/lib/domain/require-value";

import type { AppState } from "./app-state";

export function selectActiveProfile({ data, isProfileConfirmed }: AppState): Profile | undefined {
  return isProfileConfirmed ? findProfile(data, data.settings.activeProfileId) : undefined;
}

/** For the routes and actions that are reachable only while a profile is active. */
export function requireActiveProfile(state: AppState): Profile {
  return requireValue(selectActiveProfile(state), "the active profile");
}

export function selectAnswerMode(state: AppState): AnswerMode {
  return selectActiveProfile(state)?.answerMode ?? state.data.settings.defaultAnswerMode;
}
