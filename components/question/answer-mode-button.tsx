import Smile from "lucide-react-native/icons/face-slightly-smiling";
import Type from "lucide-react-native/icons/type";
import type { ReactElement } from "react";

import { HeaderButton } from "@/components/ui/header-button";
import type { AnswerMode } from "@/lib/domain/records";

type AnswerModeButtonProps = { answerMode: AnswerMode; onChange: (answerMode: AnswerMode) => void };

export function AnswerModeButton({ answerMode, onChange }: AnswerModeButtonProps): ReactElement {
  return answerMode === "text" ? (
    <HeaderButton
      isIconOnly
      icon={Smile}
      label="Answer with emoji"
      onPress={() => onChange("emoji")}
    />
  ) : (
    <HeaderButton
      isIconOnly
      icon={Type}
      label="Answer with text"
      onPress={() => onChange("text")}
    />
  );
}
