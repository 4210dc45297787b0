import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { SPACING } from "@/lib/theme/layout";

import { AppText } from "./app-text";
import { Button } from "./button";
import { ButtonRow } from "./button-row";

export type ConfirmationCallbacks = { onConfirm: () => void; onCancel: () => void };

type ConfirmationProps = ConfirmationCallbacks & {
  message: string;
  confirmLabel: string;
  isConfirmDisabled?: boolean;
  children?: ReactNode;
};

/** The content of a `Dialog` that confirms a destructive action. */
export function Confirmation({
  message,
  confirmLabel,
  isConfirmDisabled,
  onConfirm,
  onCancel,
  children,
}: ConfirmationProps): ReactElement {
  return (
    <View style={styles.content}>
      <AppText tone="secondary">{message}</AppText>
      {children}
      <ButtonRow>
        <Button label="Cancel" variant="outlined" flexGrow={1} onPress={onCancel} />
        <Button
          label={confirmLabel}
          tone="destructive"
          flexGrow={1}
          isDisabled={isConfirmDisabled}
          onPress={onConfirm}
        />
      </ButtonRow>
    </View>
  );
}

const styles = StyleSheet.create({ content: { gap: SPACING.md } });
