import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { MediaRow } from "@/components/ui/media-row";
import { ProgressBar } from "@/components/ui/progress-bar";
import type { HueName } from "@/lib/domain/identifiers";
import { CONTENT_COLUMN } from "@/lib/theme/layout";

type QuestionProgressProps = { itemNumber: number; itemCount: number; hue: HueName };

export function QuestionProgress({
  itemNumber,
  itemCount,
  hue,
}: QuestionProgressProps): ReactElement {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={`Question ${itemNumber} of ${itemCount}`}
      aria-valuemin={0}
      aria-valuemax={itemCount}
      aria-valuenow={itemNumber}
      style={styles.column}
    >
      <MediaRow trailing={<AppText variant="counter">{`${itemNumber} / ${itemCount}`}</AppText>}>
        <ProgressBar ratio={itemNumber / itemCount} hue={hue} />
      </MediaRow>
    </View>
  );
}

const styles = StyleSheet.create({ column: CONTENT_COLUMN });
