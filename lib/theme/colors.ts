import type { HueName } from "@/lib/domain/identifiers";

const TINT_ALPHA = 0.14;

export type ColorScheme = "light" | "dark";

export type HueColors = {
  /** For bars and charts. */
  graphic: string;
  /** For text and filled buttons. */
  text: string;
  /** A translucent background. */
  tint: string;
};

export type ThemeColors = {
  scheme: ColorScheme;
  background: string;
  surface: string;
  surfaceRaised: string;
  /** For card borders, dividers and bar tracks. */
  border: string;
  /** For radio rings and input borders. */
  outline: string;
  textPrimary: string;
  textSecondary: string;
  /** For text on a filled button. */
  textInverse: string;
  destructive: string;
  scrim: string;
  hues: Record<HueName, HueColors>;
};

/** Appends `alpha` (0 to 1) to a six-digit `hexColor`. */
export function applyAlpha(hexColor: string, alpha: number): string {
  const alphaByte = Math.round(alpha * 255);
  return hexColor + alphaByte.toString(16).padStart(2, "0");
}

function createHue(graphic: string, text: string = graphic): HueColors {
  return { graphic, text, tint: applyAlpha(graphic, TINT_ALPHA) };
}

export const THEME_COLORS: Record<ColorScheme, ThemeColors> = {
  dark: {
    scheme: "dark",
    background: "#0B0B14",
    surface: "#161626",
    surfaceRaised: "#212137",
    border: applyAlpha("#FFFFFF", 0.08),
    outline: "#737192",
    textPrimary: "#F5F4FA",
    textSecondary: "#ABA9C2",
    textInverse: "#0B0B14",
    destructive: "#FF8A8A",
    scrim: applyAlpha("#000000", 0.7),
    hues: {
      violet: createHue("#A596FF"),
      blue: createHue("#6FB1FF"),
      cyan: createHue("#45D3EB"),
      green: createHue("#4FDBA0"),
      amber: createHue("#FFC94D"),
      orange: createHue("#FF9D5C"),
      pink: createHue("#FF86B3"),
      magenta: createHue("#DE92FF"),
      lime: createHue("#B2DC5A"),
    },
  },
  light: {
    scheme: "light",
    background: "#F6F5FB",
    surface: "#FFFFFF",
    surfaceRaised: "#ECEAF6",
    border: applyAlpha("#17152B", 0.08),
    outline: "#858299",
    textPrimary: "#17152B",
    textSecondary: "#585573",
    textInverse: "#FFFFFF",
    destructive: "#B92535",
    scrim: applyAlpha("#17152B", 0.5),
    hues: {
      violet: createHue("#7662F0", "#5740D0"),
      blue: createHue("#3585EE", "#175BB8"),
      cyan: createHue("#0C9DB8", "#07687B"),
      green: createHue("#14A468", "#0A6E45"),
      amber: createHue("#C98500", "#835600"),
      orange: createHue("#EC7124", "#A3440A"),
      pink: createHue("#EA4C89", "#A3177A"),
      magenta: createHue("#B750E3", "#8A26B5"),
      lime: createHue("#6F9F14", "#4A6B08"),
    },
  },
};
