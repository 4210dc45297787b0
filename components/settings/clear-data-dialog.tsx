import { useState, type ReactElement } from "react";

import { Confirmation, type ConfirmationCallbacks } from "@/components/ui/confirmation";
import { Dialog } from "@/components/ui/dialog";
import { TextField } from "@/components/ui/text-field";

const CONFIRMATION_WORD = "DELETE";

type ClearDataDialogProps = ConfirmationCallbacks & {
  /** What will be removed, such as "3 profiles and 12 results". */
  dataDescription: string;
};

export function ClearDataDialog({
  dataDescription,
  onConfirm,
  onCancel,
}: ClearDataDialogProps): ReactElement {
  const [inputText, setInputText] = useState("");
  return (
    <Dialog title="Clear all data?" onClose={onCancel}>
      <Confirmation
        message={`This removes ${dataDescription} from this phone. It can't be undone.`}
        confirmLabel="Clear all"
        isConfirmDisabled={inputText.trim().toUpperCase() !== CONFIRMATION_WORD}
        onConfirm={onConfirm}
        onCancel={onCancel}
      >
        <TextField
          label={`Type ${CONFIRMATION_WORD} to confirm`}
          value={inputText}
          autoCapitalize="characters"
          autoComplete="off"
          onChangeText={setInputText}
        />
      </Confirmation>
    </Dialog>
  );
}
