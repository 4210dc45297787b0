import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppMark } from "@/components/charts/app-mark";
import { AppText } from "@/components/ui/app-text";
import { SPACING } from "@/lib/theme/layout";

type AboutHeroProps = { version: string };

export function AboutHero({ version }: AboutHeroProps): ReactElement {
  return (
    <View style={styles.hero}>
      <AppMark size={104} />
      <AppText variant="title">Sevenways</AppText>
      <AppText variant="counter" tone="secondary">
        Version {version}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: "center", gap: SPACING.xxs, paddingBottom: SPACING.xs },
});
