import { usePreventRemove } from "expo-router/react-navigation";
import { useEffect, useState } from "react";

import { validateProfileName } from "@/lib/domain/profile-name";
import type { ProfileInput } from "@/lib/domain/profiles";
import { returnToProfilePicker } from "@/lib/navigation";

type ProfileFormOptions = {
  initialInput: ProfileInput;
  otherNames: string[];
  onSave: (input: ProfileInput) => void;
};

type ProfileFormState = {
  formProps: {
    input: ProfileInput;
    errorMessage: string | null;
    discardPrompt: { onConfirm: () => void; onCancel: () => void } | null;
    onChange: (input: ProfileInput) => void;
    onSubmit: () => void;
    onBack: () => void;
  };
  /** Returns to the Profile Picker without asking about unsaved changes. */
  closeForm: () => void;
};

export function useProfileForm({
  initialInput,
  otherNames,
  onSave,
}: ProfileFormOptions): ProfileFormState {
  const [input, setInput] = useState(initialInput);
  const [status, setStatus] = useState<"editing" | "confirmingDiscard" | "closing">("editing");
  const [hasFailedSubmit, setHasFailedSubmit] = useState(false);
  const isClosing = status === "closing";
  const isDirty = input.name !== initialInput.name || input.avatar !== initialInput.avatar;
  const nameError = validateProfileName(input.name, otherNames);

  usePreventRemove(isDirty && !isClosing, () => setStatus("confirmingDiscard"));

  // Navigates from an effect, because the removal guard above is lifted only after a render.
  useEffect(() => {
    if (isClosing) {
      returnToProfilePicker();
    }
  }, [isClosing]);

  function closeForm(): void {
    setStatus("closing");
  }

  function submitForm(): void {
    if (nameError) {
      setHasFailedSubmit(true);
    } else {
      onSave(input);
      closeForm();
    }
  }

  return {
    formProps: {
      input,
      errorMessage: hasFailedSubmit && !isClosing ? nameError : null,
      discardPrompt:
        status === "confirmingDiscard"
          ? { onConfirm: closeForm, onCancel: () => setStatus("editing") }
          : null,
      onChange: setInput,
      onSubmit: submitForm,
      onBack: returnToProfilePicker,
    },
    closeForm,
  };
}
