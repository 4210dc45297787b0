import { useRef, type ReactElement, type ReactNode } from "react";
import { KeyboardAvoidingView, StyleSheet, View, type ScrollView } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { Confirmation, type ConfirmationCallbacks } from "@/components/ui/confirmation";
import { Dialog } from "@/components/ui/dialog";
import { EmojiTile } from "@/components/ui/emoji-tile";
import { FieldGroup } from "@/components/ui/field-group";
import { ScreenBody } from "@/components/ui/screen-body";
import { ScreenContainer } from "@/components/ui/screen-container";
import { ScreenFooter } from "@/components/ui/screen-footer";
import { ScreenHeader } from "@/components/ui/screen-header";
import { TextField } from "@/components/ui/text-field";
import { countCodePoints, MAX_NAME_LENGTH, normalizeProfileName } from "@/lib/domain/profile-name";
import type { ProfileInput } from "@/lib/domain/profiles";
import { SPACING, useWindowLayout } from "@/lib/theme/layout";

import { AvatarGrid } from "./avatar-grid";

type ProfileFormProps = {
  title: string;
  input: ProfileInput;
  errorMessage: string | null;
  /** Set while the user is asked whether to discard unsaved changes. */
  discardPrompt: ConfirmationCallbacks | null;
  onChange: (input: ProfileInput) => void;
  onSubmit: () => void;
  onBack: () => void;
  /** Rendered below the fields. */
  children?: ReactNode;
};

export function ProfileForm({
  title,
  input,
  errorMessage,
  discardPrompt,
  onChange,
  onSubmit,
  onBack,
  children,
}: ProfileFormProps): ReactElement {
  const { isCompact } = useWindowLayout();
  const bodyRef = useRef<ScrollView>(null);
  const nameLength = countCodePoints(normalizeProfileName(input.name));

  function submitForm(): void {
    // The name field, where a validation error appears, may be scrolled out of view.
    bodyRef.current?.scrollTo({ y: 0 });
    onSubmit();
  }

  return (
    <ScreenContainer>
      <ScreenHeader title={title} onBack={onBack} />
      <KeyboardAvoidingView behavior="padding" style={styles.form}>
        <ScreenBody ref={bodyRef} gap={SPACING.lg}>
          {!isCompact && (
            <View style={styles.preview}>
              <EmojiTile emoji={input.avatar} size={104} isRound />
            </View>
          )}
          <TextField
            label="Name"
            value={input.name}
            counterText={`${nameLength}/${MAX_NAME_LENGTH}`}
            errorMessage={errorMessage}
            autoCapitalize="words"
            autoComplete="off"
            onChangeText={(name) => onChange({ ...input, name })}
            onSubmitEditing={submitForm}
          />
          <FieldGroup label="Avatar">
            <AvatarGrid
              value={input.avatar}
              onChange={(avatar) => onChange({ ...input, avatar })}
            />
          </FieldGroup>
          <AppText variant="caption" tone="secondary" isCentered>
            Anyone using this phone can open any profile.
          </AppText>
          {children}
        </ScreenBody>
        <ScreenFooter>
          <Button label="Save" onPress={submitForm} />
        </ScreenFooter>
      </KeyboardAvoidingView>
      {discardPrompt && (
        <Dialog title="Discard your changes?" onClose={discardPrompt.onCancel}>
          <Confirmation
            message="What you entered here isn't saved yet."
            confirmLabel="Discard"
            {...discardPrompt}
          />
        </Dialog>
      )}
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({
  form: { flex: 1 },
  preview: { alignSelf: "center" },
});
