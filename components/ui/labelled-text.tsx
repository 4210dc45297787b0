import type { ReactElement } from "react";

import { AppText, type TextTone } from "./app-text";
import { FieldGroup } from "./field-group";

type LabelledTextProps = { label: string; text: string; tone?: TextTone };

export function LabelledText({ label, text, tone }: LabelledTextProps): ReactElement {
  return (
    <FieldGroup label={label} tone={tone} isDense>
      <AppText>{text}</AppText>
    </FieldGroup>
  );
}
