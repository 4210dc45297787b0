import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { formatScoreChange } from "@/lib/domain/text-format";

type ScoreMeterProps = {
  label: string;
  score: number;
  previousScore: number | undefined;
  children: ReactNode;
};

/** Presents `children` to screen readers as one labelled value from 0 to 100. */
export function ScoreMeter({
  label,
  score,
  previousScore,
  children,
}: ScoreMeterProps): ReactElement {
  const changeText =
    previousScore === undefined ? "" : `, ${formatScoreChange(score, previousScore)}`;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={score}
      aria-valuetext={`${score} out of 100${changeText}`}
    >
      {children}
    </View>
  );
}
