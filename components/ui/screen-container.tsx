import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import type { HueName } from "@/lib/domain/identifiers";
import { useThemeColors } from "@/lib/theme/theme-context";

import { BackgroundGlow } from "./background-glow";

type ScreenContainerProps = {
  hue?: HueName;
  /** The tab bar covers the bottom inset. */
  hasTabBar?: boolean;
  children?: ReactNode;
};

export function ScreenContainer({ hue, hasTabBar, children }: ScreenContainerProps): ReactElement {
  const colors = useThemeColors();
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.screen,
        {
          backgroundColor: colors.background,
          paddingTop: insets.top,
          paddingRight: insets.right,
          paddingBottom: hasTabBar ? 0 : insets.bottom,
          paddingLeft: insets.left,
        },
      ]}
    >
      <BackgroundGlow hue={hue} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1, overflow: "hidden" } });
