import { useId, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Defs, RadialGradient, Rect, Stop, Svg } from "react-native-svg";

import type { HueName } from "@/lib/domain/identifiers";
import { useHueColors } from "@/lib/theme/theme-context";

type BackgroundGlowProps = { hue?: HueName };

export function BackgroundGlow({ hue }: BackgroundGlowProps): ReactElement {
  const { graphic } = useHueColors(hue);
  const gradientId = useId();
  return (
    <View aria-hidden style={styles.container}>
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
        <Defs>
          <RadialGradient id={gradientId} gradientUnits="userSpaceOnUse" cx={50} cy={22} r={78}>
            <Stop offset={0} stopColor={graphic} stopOpacity={0.17} />
            <Stop offset={0.5} stopColor={graphic} stopOpacity={0.07} />
            <Stop offset={1} stopColor={graphic} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect width={100} height={100} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: "absolute",
    top: 0,
    left: 0,
    right: 0,
    height: 460,
    pointerEvents: "none",
  },
});
