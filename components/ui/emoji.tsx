import type { ReactElement } from "react";
import { Text } from "react-native";

type EmojiProps = { symbol: string; size: number };

/** A decorative emoji: hidden from screen readers, and not scaled with the system text size. */
export function Emoji({ symbol, size }: EmojiProps): ReactElement {
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      style={{ fontSize: size, lineHeight: Math.round(size * 1.25) }}
    >
      {symbol}
    </Text>
  );
}
