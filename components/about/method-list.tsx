import type { ReactElement } from "react";

import { AppText } from "@/components/ui/app-text";
import { EmojiTile } from "@/components/ui/emoji-tile";
import { ListCard } from "@/components/ui/list-card";
import { MediaRow } from "@/components/ui/media-row";
import type { TestDefinition } from "@/lib/domain/definition-schema";

type MethodListProps = { definitions: TestDefinition[] };

export function MethodList({ definitions }: MethodListProps): ReactElement {
  return (
    <ListCard>
      {definitions.map(({ id, title, emoji, hue, method }) => (
        <MediaRow key={id} isTopAligned leading={<EmojiTile emoji={emoji} hue={hue} size={40} />}>
          <AppText variant="label">{title}</AppText>
          <AppText variant="captionStrong" tone={hue}>
            {method.name}
          </AppText>
          <AppText tone="secondary">{method.approach}</AppText>
        </MediaRow>
      ))}
    </ListCard>
  );
}
