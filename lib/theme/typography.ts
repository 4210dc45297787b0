export const FONT_FAMILIES = {
  heading: "Outfit_600SemiBold",
  regular: "Figtree_400Regular",
  strong: "Figtree_600SemiBold",
  mono: "JetBrainsMono_500Medium",
} as const;

const { heading, regular, strong, mono } = FONT_FAMILIES;

export const TEXT_STYLES = {
  display: { fontFamily: heading, fontSize: 40, lineHeight: 48 },
  title: { fontFamily: heading, fontSize: 28, lineHeight: 34 },
  heading: { fontFamily: heading, fontSize: 22, lineHeight: 28 },
  label: { fontFamily: strong, fontSize: 17, lineHeight: 22 },
  body: { fontFamily: regular, fontSize: 17, lineHeight: 24 },
  small: { fontFamily: regular, fontSize: 15, lineHeight: 21 },
  smallStrong: { fontFamily: strong, fontSize: 15, lineHeight: 21 },
  caption: { fontFamily: regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: strong, fontSize: 13, lineHeight: 18 },
  score: { fontFamily: mono, fontSize: 15, lineHeight: 21 },
  counter: { fontFamily: mono, fontSize: 13, lineHeight: 18 },
} as const;

export type TextVariant = keyof typeof TEXT_STYLES;

/** Body text scales to 200%. Headings scale less, as system text does, so that long words still fit. */
export function getMaxFontScale(fontSize: number): number {
  if (fontSize >= TEXT_STYLES.title.fontSize) {
    return 1.4;
  }
  return fontSize >= TEXT_STYLES.heading.fontSize ? 1.6 : 2;
}
