import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { HueName } from "@/lib/domain/identifiers";
import { SPACING } from "@/lib/theme/layout";

import { AppText } from "./app-text";

type BulletListProps = { entries: string[]; hue: HueName };

export function BulletList({ entries, hue }: BulletListProps): ReactElement {
  return (
    <View style={styles.list}>
      {entries.map((entry) => (
        <View key={entry} style={styles.row}>
          <AppText aria-hidden tone={hue} style={styles.bullet}>
            •
          </AppText>
          <AppText>{entry}</AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.xxs },
  row: { flexDirection: "row", gap: SPACING.xs },
  bullet: { flexShrink: 0 },
});
