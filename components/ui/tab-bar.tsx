import Compass from "lucide-react-native/icons/compass";
import History from "lucide-react-native/icons/rotate-ccw-clock";
import Settings from "lucide-react-native/icons/settings";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { CONTENT_COLUMN, CORNERS, SPACING } from "@/lib/theme/layout";
import { useThemeColors } from "@/lib/theme/theme-context";

import { AppPressable } from "./app-pressable";
import { AppText } from "./app-text";
import { Divider } from "./divider";

const TABS = [
  { routeName: "index", label: "Tests", Icon: Compass },
  { routeName: "history", label: "History", Icon: History },
  { routeName: "settings", label: "Settings", Icon: Settings },
];

type TabBarProps = { activeRouteName: string | undefined; onSelect: (routeName: string) => void };

export function TabBar({ activeRouteName, onSelect }: TabBarProps): ReactElement {
  const colors = useThemeColors();
  const insets = useSafeAreaInsets();
  const accent = colors.hues.violet;
  return (
    <View style={{ backgroundColor: colors.surface, paddingBottom: insets.bottom }}>
      <Divider />
      <View role="tablist" style={styles.row}>
        {TABS.map(({ routeName, label, Icon }) => {
          const isSelected = routeName === activeRouteName;
          return (
            <AppPressable
              key={routeName}
              role="tab"
              aria-selected={isSelected}
              onPress={() => onSelect(routeName)}
              style={styles.tab}
            >
              <View
                style={[
                  styles.indicator,
                  { backgroundColor: isSelected ? accent.tint : colors.surface },
                ]}
              >
                <Icon
                  aria-hidden
                  size={22}
                  color={isSelected ? accent.text : colors.textSecondary}
                />
              </View>
              <AppText variant="captionStrong" tone={isSelected ? "primary" : "secondary"}>
                {label}
              </AppText>
            </AppPressable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { ...CONTENT_COLUMN, flexDirection: "row", paddingHorizontal: 0 },
  tab: { flex: 1, alignItems: "center", gap: 2, paddingVertical: SPACING.xs },
  indicator: {
    ...CORNERS.full,
    width: 64,
    height: 32,
    alignItems: "center",
    justifyContent: "center",
  },
});
