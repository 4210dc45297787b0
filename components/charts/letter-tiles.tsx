import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { EntranceView } from "@/components/ui/entrance-view";
import type { Scale } from "@/lib/domain/scale-schema";
import { useThemeColors } from "@/lib/theme/theme-context";

type LetterTilesProps = {
  /** A tentative letter, which the scores do not support clearly, has a dashed border and no fill. */
  tiles: { scale: Scale; isTentative: boolean }[];
  height: number;
};

export function LetterTiles({ tiles, height }: LetterTilesProps): ReactElement {
  const colors = useThemeColors();
  const code = tiles.map(({ scale }) => scale.key).join("");
  const tileSize = { width: height * 0.86, height, borderRadius: height * 0.25 };
  const letterSize = { fontSize: height * 0.55, lineHeight: height * 0.7 };
  return (
    <View accessible role="img" aria-label={`Code ${code}`} style={styles.row}>
      {tiles.map(({ scale, isTentative }) => {
        const { graphic, tint } = colors.hues[scale.hue];
        return (
          <EntranceView
            key={scale.key}
            entrance="chart"
            style={[
              styles.tile,
              tileSize,
              { borderColor: graphic },
              isTentative ? styles.tentative : { backgroundColor: tint },
            ]}
          >
            <AppText variant="title" tone={scale.hue} allowFontScaling={false} style={letterSize}>
              {scale.key}
            </AppText>
          </EntranceView>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", justifyContent: "center", gap: 6 },
  tile: {
    flexShrink: 1,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 1,
    borderCurve: "continuous",
  },
  tentative: { borderStyle: "dashed" },
});
