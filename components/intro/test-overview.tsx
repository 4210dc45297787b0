import Lightbulb from "lucide-react-native/icons/lightbulb";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Card } from "@/components/ui/card";
import { Divider } from "@/components/ui/divider";
import { EmojiTile } from "@/components/ui/emoji-tile";
import { MediaRow } from "@/components/ui/media-row";
import { TagList } from "@/components/ui/tag-list";
import type { TestDefinition } from "@/lib/domain/definition-schema";
import { formatTestLength } from "@/lib/domain/duration";
import { SPACING, useWindowLayout } from "@/lib/theme/layout";
import { useHueColors } from "@/lib/theme/theme-context";

/** A hint is plainer than a label, so the tags show the hints if all of them are this short. */
const MAX_TAG_LENGTH = 14;

type TestOverviewProps = {
  definition: TestDefinition;
  /** Rendered between the title and the description. */
  children: ReactNode;
};

export function TestOverview({ definition, children }: TestOverviewProps): ReactElement {
  const { isCompact } = useWindowLayout();
  const hueColors = useHueColors(definition.hue);
  const hasShortHints = definition.scales.every(
    ({ hint }) => hint && hint.length <= MAX_TAG_LENGTH,
  );
  const scaleTags = definition.scales.map(({ label, hint = label, emoji, hue }) => ({
    label: hasShortHints ? hint : label,
    emoji,
    hue,
  }));
  return (
    <>
      <View style={styles.hero}>
        <EmojiTile emoji={definition.emoji} hue={definition.hue} size={isCompact ? 56 : 76} />
        <AppText role="heading" variant="title" isCentered style={styles.title}>
          {definition.title}
        </AppText>
        <AppText variant="smallStrong" tone={definition.hue} isCentered>
          {definition.method.name}
        </AppText>
        <AppText tone="secondary" isCentered>
          {formatTestLength(definition.items.length)}
        </AppText>
      </View>
      {children}
      <Card>
        <AppText>{definition.measures}</AppText>
        <TagList tags={scaleTags} />
        <Divider />
        <MediaRow leading={<Lightbulb aria-hidden size={22} color={hueColors.text} />}>
          <AppText tone="secondary">{definition.tip}</AppText>
        </MediaRow>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: "center" },
  title: { marginTop: SPACING.xs },
});
