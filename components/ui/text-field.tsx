import { useEffect, useState, type ReactElement } from "react";
import { AccessibilityInfo, StyleSheet, TextInput, View, type TextInputProps } from "react-native";

import { CORNERS, SPACING } from "@/lib/theme/layout";
import { useThemeColors } from "@/lib/theme/theme-context";
import { getMaxFontScale, TEXT_STYLES } from "@/lib/theme/typography";

import { AppText } from "./app-text";
import { FieldGroup } from "./field-group";

const { fontFamily, fontSize } = TEXT_STYLES.body;

type TextFieldProps = Omit<TextInputProps, "style" | "onFocus" | "onBlur"> & {
  label: string;
  counterText?: string;
  errorMessage?: string | null;
};

export function TextField({
  label,
  counterText,
  errorMessage,
  ...inputProps
}: TextFieldProps): ReactElement {
  const colors = useThemeColors();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? colors.hues.violet.text : colors.outline;
  const borderColor = errorMessage ? colors.destructive : validBorderColor;

  useEffect(() => {
    if (errorMessage) {
      AccessibilityInfo.announceForAccessibility(errorMessage);
    }
  }, [errorMessage]);

  return (
    <FieldGroup label={label}>
      <View style={[styles.frame, { backgroundColor: colors.surface, borderColor }]}>
        <TextInput
          aria-label={label}
          autoCorrect={false}
          returnKeyType="done"
          keyboardAppearance={colors.scheme}
          cursorColor={colors.hues.violet.text}
          maxFontSizeMultiplier={getMaxFontScale(fontSize)}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[styles.input, { color: colors.textPrimary }]}
          {...inputProps}
        />
        {counterText !== undefined && (
          <AppText variant="counter" tone="secondary">
            {counterText}
          </AppText>
        )}
      </View>
      {errorMessage ? (
        <AppText role="alert" variant="caption" tone="destructive">
          {errorMessage}
        </AppText>
      ) : null}
    </FieldGroup>
  );
}

const styles = StyleSheet.create({
  frame: {
    ...CORNERS.control,
    flexDirection: "row",
    alignItems: "center",
    paddingRight: SPACING.md,
    borderWidth: 1,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 54,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.xs,
    fontFamily,
    fontSize,
    // The frame's border is the focus indicator.
    outlineStyle: "solid",
    outlineWidth: 0,
  },
});
