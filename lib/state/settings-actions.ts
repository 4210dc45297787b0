import { updateProfile } from "@/lib/domain/profiles";
import type { AnswerMode, AppSettings } from "@/lib/domain/records";

import type { ActionContext } from "./app-state";
import { requireActiveProfile } from "./selectors";

type Preferences = Pick<AppSettings, "theme" | "defaultAnswerMode" | "autoAdvance">;

export type SettingsActions = {
  updateSettings: (changes: Partial<Preferences>) => void;
  /** Sets the active profile's override. `null` selects the default answer mode. */
  setAnswerModeOverride: (answerMode: AnswerMode | null) => void;
  /** Sets the active profile's override, or clears it if `answerMode` equals the default. */
  switchAnswerMode: (answerMode: AnswerMode) => void;
};

export function createSettingsActions({ getState, commitChanges }: ActionContext): SettingsActions {
  function setAnswerModeOverride(answerMode: AnswerMode | null): void {
    const state = getState();
    commitChanges({
      data: updateProfile(state.data, requireActiveProfile(state).id, { answerMode }),
    });
  }

  return {
    updateSettings(changes) {
      const { data } = getState();
      commitChanges({ data: { ...data, settings: { ...data.settings, ...changes } } });
    },

    setAnswerModeOverride,

    switchAnswerMode(answerMode) {
      const { defaultAnswerMode } = getState().data.settings;
      setAnswerModeOverride(answerMode === defaultAnswerMode ? null : answerMode);
    },
  };
}
