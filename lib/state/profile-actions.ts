import { isProfileLimitReached } from "@/lib/domain/limits";
import { normalizeProfileName, validateProfileName } from "@/lib/domain/profile-name";
import {
  deleteProfile,
  listOtherNames,
  updateProfile,
  type ProfileInput,
} from "@/lib/domain/profiles";
import type { Profile } from "@/lib/domain/records";

import type { ActionContext } from "./app-state";
import { createRecordMetadata } from "./record-metadata";

export type ProfileActions = {
  /** Does nothing if the name is invalid or the profile limit is reached. */
  createProfile: (input: ProfileInput) => void;
  /** Does nothing if the name is invalid. */
  editProfile: (profileId: string, input: ProfileInput) => void;
  deleteProfile: (profileId: string) => void;
  activateProfile: (profileId: string) => void;
};

export function createProfileActions({ getState, commitChanges }: ActionContext): ProfileActions {
  return {
    createProfile({ name, avatar }) {
      const { data } = getState();
      const nameError = validateProfileName(name, listOtherNames(data.profiles));
      if (nameError || isProfileLimitReached(data)) {
        return;
      }
      const { id, timestamp } = createRecordMetadata();
      const profile: Profile = {
        id,
        name: normalizeProfileName(name),
        avatar,
        answerMode: null,
        createdAt: timestamp,
      };
      commitChanges({ data: { ...data, profiles: [...data.profiles, profile] } });
    },

    editProfile(profileId, { name, avatar }) {
      const { data } = getState();
      const nameError = validateProfileName(name, listOtherNames(data.profiles, profileId));
      if (nameError) {
        return;
      }
      commitChanges({
        data: updateProfile(data, profileId, { name: normalizeProfileName(name), avatar }),
      });
    },

    deleteProfile(profileId) {
      commitChanges({ data: deleteProfile(getState().data, profileId), deletedResult: null });
    },

    activateProfile(profileId) {
      const { data } = getState();
      commitChanges({
        data: { ...data, settings: { ...data.settings, activeProfileId: profileId } },
        isProfileConfirmed: true,
        deletedResult: null,
      });
    },
  };
}
