import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { EntranceView } from "@/components/ui/entrance-view";
import type { HueName } from "@/lib/domain/identifiers";
import { CORNERS } from "@/lib/theme/layout";
import { useThemeColors } from "@/lib/theme/theme-context";

type ScoreTrackProps = {
  score: number;
  previousScore: number | undefined;
  hue: HueName;
  /** Fills from the right edge. */
  isMirrored?: boolean;
};

export function ScoreTrack({
  score,
  previousScore,
  hue,
  isMirrored,
}: ScoreTrackProps): ReactElement {
  const colors = useThemeColors();
  return (
    <View style={[styles.track, isMirrored && styles.mirrored, { backgroundColor: colors.border }]}>
      <EntranceView
        entrance="bar"
        style={[styles.fill, { width: `${score}%`, backgroundColor: colors.hues[hue].graphic }]}
      />
      {previousScore !== undefined && (
        <View
          style={[
            styles.marker,
            {
              left: `${previousScore}%`,
              backgroundColor: colors.textPrimary,
              borderColor: colors.surface,
            },
          ]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { ...CORNERS.full, height: 8, marginTop: 6 },
  mirrored: { transform: [{ scaleX: -1 }] },
  fill: { ...CORNERS.full, height: "100%", transformOrigin: "left" },
  marker: {
    ...CORNERS.full,
    position: "absolute",
    top: -4,
    width: 5,
    height: 16,
    marginLeft: -2.5,
    borderWidth: 1,
  },
});
