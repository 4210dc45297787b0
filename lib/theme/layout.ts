import { useWindowDimensions, type ViewStyle } from "react-native";

export const SPACING = { xxs: 4, xs: 8, sm: 12, md: 16, lg: 20, xl: 24, xxl: 32 } as const;

export const CORNERS = {
  small: { borderRadius: 10, borderCurve: "continuous" },
  control: { borderRadius: 14, borderCurve: "continuous" },
  card: { borderRadius: 20, borderCurve: "continuous" },
  dialog: { borderRadius: 28, borderCurve: "continuous" },
  full: { borderRadius: 999 },
} as const;

export const MIN_TOUCH_SIZE = 48;
export const BUTTON_HEIGHT = 52;
const MAX_COLUMN_WIDTH = 560 + 2 * SPACING.md;

/** A centered column with the screen gutter. */
export const CONTENT_COLUMN: ViewStyle = {
  alignSelf: "center",
  width: "100%",
  maxWidth: MAX_COLUMN_WIDTH,
  paddingHorizontal: SPACING.md,
};

const COMPACT_MAX_HEIGHT = 720;
const NARROW_MAX_WIDTH = 340;
const SINGLE_COLUMN_MAX_WIDTH = 320;

type WindowLayout = {
  /** The window is short, or the text is large relative to its height. */
  isCompact: boolean;
  /** The window is narrow, or the text is large relative to its width. */
  isNarrow: boolean;
  /** The text is too large for columns side by side. */
  isSingleColumn: boolean;
  /** The window is wider than the content column. */
  isWide: boolean;
};

export function useWindowLayout(): WindowLayout {
  const { width, height, fontScale } = useWindowDimensions();
  return {
    isCompact: height / fontScale < COMPACT_MAX_HEIGHT,
    isNarrow: width / fontScale < NARROW_MAX_WIDTH,
    isSingleColumn: width / fontScale < SINGLE_COLUMN_MAX_WIDTH,
    isWide: width > MAX_COLUMN_WIDTH,
  };
}
