import type { SelectionOption } from "@/components/ui/selection-props";
import type { AnswerMode } from "@/lib/domain/records";

export const ANSWER_MODE_OPTIONS: SelectionOption<AnswerMode>[] = [
  { value: "text", label: "Text" },
  { value: "emoji", label: "Emoji" },
];
