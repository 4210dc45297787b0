import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { HueName } from "@/lib/domain/identifiers";
import { useHueColors } from "@/lib/theme/theme-context";

import { Emoji } from "./emoji";

type EmojiTileProps = { emoji: string; hue?: HueName; size?: number; isRound?: boolean };

export function EmojiTile({ emoji, hue, size = 48, isRound }: EmojiTileProps): ReactElement {
  const { tint } = useHueColors(hue);
  const borderRadius = size * (isRound ? 0.5 : 0.3);
  return (
    <View style={[styles.tile, { width: size, height: size, borderRadius, backgroundColor: tint }]}>
      <Emoji symbol={emoji} size={Math.round(size * 0.54)} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: "center", justifyContent: "center", borderCurve: "continuous" },
});
