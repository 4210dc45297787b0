import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppMark } from "@/components/charts/app-mark";
import { AppText } from "@/components/ui/app-text";
import { TagList } from "@/components/ui/tag-list";
import { SPACING, useWindowLayout } from "@/lib/theme/layout";

const FEATURE_LABELS = ["Free", "No account", "Stays on this phone"];

/** The Profile Picker's empty state, which is the first screen of a new install. */
export function WelcomeHero(): ReactElement {
  const { isCompact, isSingleColumn } = useWindowLayout();
  return (
    <>
      <View style={styles.hero}>
        <AppMark size={isCompact ? 150 : 240} />
        <AppText role="heading" variant="display" style={styles.title}>
          Sevenways
        </AppText>
        <AppText
          variant="body"
          tone="secondary"
          isCentered
          style={[styles.tagline, !isSingleColumn && styles.twoLines]}
        >
          Seven short tests to find work that fits you.
        </AppText>
        <TagList isCentered tags={FEATURE_LABELS.map((label) => ({ label, hue: "violet" }))} />
      </View>
      <View>
        <AppText variant="label" isCentered>
          No profiles yet
        </AppText>
        <AppText tone="secondary" isCentered>
          Each person on this phone gets their own.
        </AppText>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  hero: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    paddingVertical: SPACING.xl,
  },
  title: { marginTop: SPACING.xl },
  twoLines: { maxWidth: 220 },
  tagline: { marginTop: SPACING.xs, marginBottom: SPACING.lg },
});
