import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Emoji } from "@/components/ui/emoji";
import type { Profile } from "@/lib/domain/records";
import { SPACING } from "@/lib/theme/layout";

type TestBylineProps = { title: string; profile: Profile; date?: string };

/** The header text that says which test is open and whose it is. */
export function TestByline({ title, profile, date }: TestBylineProps): ReactElement {
  return (
    <View style={styles.container}>
      <AppText role="heading" variant="label" numberOfLines={1}>
        {title}
      </AppText>
      <View style={styles.details}>
        <View style={styles.profile}>
          <Emoji symbol={profile.avatar} size={13} />
          <AppText variant="caption" tone="secondary" numberOfLines={1}>
            {profile.name}
          </AppText>
        </View>
        {date !== undefined && (
          <AppText variant="caption" tone="secondary">
            {date}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  details: { flexDirection: "row", flexWrap: "wrap", columnGap: SPACING.sm },
  profile: { flexDirection: "row", alignItems: "center", gap: SPACING.xxs, maxWidth: "100%" },
});
