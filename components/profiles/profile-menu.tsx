import Pencil from "lucide-react-native/icons/pencil";
import Trash from "lucide-react-native/icons/trash";
import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/button";
import { Dialog } from "@/components/ui/dialog";
import { SPACING } from "@/lib/theme/layout";

import { DeleteProfilePrompt } from "./delete-profile-prompt";

type ProfileMenuProps = {
  profileName: string;
  resultCount: number;
  onEdit: () => void;
  onDelete: () => void;
  onClose: () => void;
};

/** The confirmation reuses the menu's dialog, because iOS cannot present a modal while one closes. */
export function ProfileMenu({
  profileName,
  resultCount,
  onEdit,
  onDelete,
  onClose,
}: ProfileMenuProps): ReactElement {
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  return (
    <Dialog title={isConfirmingDelete ? `Delete ${profileName}?` : profileName} onClose={onClose}>
      {isConfirmingDelete ? (
        <DeleteProfilePrompt resultCount={resultCount} onConfirm={onDelete} onCancel={onClose} />
      ) : (
        <View style={styles.actions}>
          <Button label="Edit profile" variant="outlined" icon={Pencil} onPress={onEdit} />
          <Button
            label="Delete profile"
            variant="outlined"
            tone="destructive"
            icon={Trash}
            onPress={() => setIsConfirmingDelete(true)}
          />
          <Button label="Cancel" variant="outlined" onPress={onClose} />
        </View>
      )}
    </Dialog>
  );
}

const styles = StyleSheet.create({ actions: { gap: SPACING.xs } });
