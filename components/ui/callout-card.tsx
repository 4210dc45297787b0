import type { ReactElement } from "react";

import type { HueName } from "@/lib/domain/identifiers";

import { AppText } from "./app-text";
import { Card } from "./card";
import { MediaRow } from "./media-row";

type CalloutCardProps = { title: string; message: string; hue: HueName };

export function CalloutCard({ title, message, hue }: CalloutCardProps): ReactElement {
  return (
    <Card highlightHue={hue}>
      <MediaRow>
        <AppText variant="smallStrong" tone={hue}>
          {title}
        </AppText>
        <AppText>{message}</AppText>
      </MediaRow>
    </Card>
  );
}
