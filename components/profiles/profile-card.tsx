import EllipsisVertical from "lucide-react-native/icons/ellipsis-vertical";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppPressable } from "@/components/ui/app-pressable";
import { AppText } from "@/components/ui/app-text";
import { Card } from "@/components/ui/card";
import { EmojiTile } from "@/components/ui/emoji-tile";
import { IconButton } from "@/components/ui/icon-button";
import { MediaRow } from "@/components/ui/media-row";
import { SelectionBadge } from "@/components/ui/selection-badge";
import type { TestDefinition } from "@/lib/domain/definition-schema";
import type { TestId } from "@/lib/domain/identifiers";
import type { Profile } from "@/lib/domain/records";
import { CORNERS, SPACING } from "@/lib/theme/layout";
import { useThemeColors } from "@/lib/theme/theme-context";

type ProfileCardProps = {
  profile: Profile;
  definitions: TestDefinition[];
  completedTestIds: Set<TestId>;
  isLastUsed: boolean;
  onPress: () => void;
  onOpenMenu: () => void;
};

export function ProfileCard({
  profile,
  definitions,
  completedTestIds,
  isLastUsed,
  onPress,
  onOpenMenu,
}: ProfileCardProps): ReactElement {
  const colors = useThemeColors();
  const progressText = `${completedTestIds.size} of ${definitions.length} tests completed`;
  const avatar = (
    <View>
      <EmojiTile emoji={profile.avatar} size={56} isRound />
      {isLastUsed && <SelectionBadge hue="violet" isOverlay />}
    </View>
  );
  return (
    <Card highlightHue={isLastUsed ? "violet" : undefined} style={styles.card}>
      <AppPressable
        aria-label={`${profile.name}, ${progressText}${isLastUsed ? ", last used" : ""}`}
        onPress={onPress}
        onLongPress={onOpenMenu}
        style={styles.content}
      >
        <MediaRow leading={avatar}>
          <AppText variant="label">{profile.name}</AppText>
          <AppText variant="caption" tone="secondary">
            {progressText}
          </AppText>
          <View style={styles.segments}>
            {definitions.map(({ id, hue }) => {
              const backgroundColor = completedTestIds.has(id)
                ? colors.hues[hue].graphic
                : colors.border;
              return <View key={id} style={[styles.segment, { backgroundColor }]} />;
            })}
          </View>
        </MediaRow>
      </AppPressable>
      <IconButton
        icon={EllipsisVertical}
        label={`Options for ${profile.name}`}
        onPress={onOpenMenu}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", gap: 0, padding: 0 },
  content: { flex: 1, paddingVertical: SPACING.md, paddingLeft: SPACING.md },
  segments: { flexDirection: "row", gap: SPACING.xxs, marginTop: 6 },
  segment: { ...CORNERS.full, flex: 1, height: 6 },
});
