import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Animated from "react-native-reanimated";

import { AppPressable } from "@/components/ui/app-pressable";
import { AppText } from "@/components/ui/app-text";
import { MediaRow } from "@/components/ui/media-row";
import { Tick } from "@/components/ui/tick";
import { CORNERS, MIN_TOUCH_SIZE, SPACING } from "@/lib/theme/layout";
import { useTransitionStyle } from "@/lib/theme/motion";
import { useThemeColors } from "@/lib/theme/theme-context";

type SwitchRowProps = {
  label: string;
  description: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
};

/** The whole row is the switch, which gives it a full-size touch target. */
export function SwitchRow({ label, description, isOn, onChange }: SwitchRowProps): ReactElement {
  const colors = useThemeColors();
  const transition = useTransitionStyle("change");
  const trackColor = isOn ? colors.hues.violet.text : colors.outline;
  const track = (
    <View style={[styles.track, { backgroundColor: trackColor }]}>
      <Animated.View
        style={[
          styles.thumb,
          isOn && styles.thumbOn,
          transition,
          { backgroundColor: colors.surface },
        ]}
      >
        {isOn && <Tick color={trackColor} />}
      </Animated.View>
    </View>
  );
  return (
    <AppPressable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      accessibilityHint={description}
      onPress={() => onChange(!isOn)}
      style={styles.row}
    >
      <MediaRow trailing={track}>
        <AppText variant="smallStrong">{label}</AppText>
        <AppText variant="caption" tone="secondary">
          {description}
        </AppText>
      </MediaRow>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: "center", minHeight: MIN_TOUCH_SIZE },
  track: { ...CORNERS.full, width: 52, padding: SPACING.xxs },
  thumb: { ...CORNERS.full, width: 24, height: 24, alignItems: "center", justifyContent: "center" },
  thumbOn: { transform: [{ translateX: 20 }] },
});
