import type { ReactElement } from "react";

import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { EmojiTile } from "@/components/ui/emoji-tile";
import { MediaRow } from "@/components/ui/media-row";
import { Section } from "@/components/ui/section";
import { formatTestLength } from "@/lib/domain/duration";
import type { TestId } from "@/lib/domain/identifiers";
import type { NextTest } from "@/lib/domain/next-test";

type NextTestSectionProps = NextTest & { onOpenTest: (testId: TestId) => void };

export function NextTestSection({
  definition,
  reason,
  onOpenTest,
}: NextTestSectionProps): ReactElement {
  const { id, title, emoji, hue, items } = definition;
  return (
    <Section title="Your next test">
      <Card highlightHue={hue}>
        <MediaRow leading={<EmojiTile emoji={emoji} hue={hue} />}>
          <AppText variant="label">{title}</AppText>
          <AppText variant="caption" tone="secondary">
            {formatTestLength(items.length)}
          </AppText>
        </MediaRow>
        <AppText>{reason}</AppText>
        <Button
          label={`Open ${title}`}
          variant="outlined"
          tone={hue}
          onPress={() => onOpenTest(id)}
        />
      </Card>
    </Section>
  );
}
