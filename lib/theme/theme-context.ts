import { createContext, use } from "react";
import { useColorScheme } from "react-native";

import type { HueName } from "@/lib/domain/identifiers";
import type { AppSettings } from "@/lib/domain/records";

import { THEME_COLORS, type HueColors, type ThemeColors } from "./colors";

export const ThemeContext = createContext<ThemeColors>(THEME_COLORS.light);

export function useThemeColors(): ThemeColors {
  return use(ThemeContext);
}

/** Defaults to violet, the app's accent. */
export function useHueColors(hue: HueName = "violet"): HueColors {
  return useThemeColors().hues[hue];
}

/** The colors for the `theme` setting. "system" follows the device's color scheme. */
export function useResolvedTheme(theme: AppSettings["theme"]): ThemeColors {
  const systemScheme = useColorScheme() === "dark" ? "dark" : "light";
  return THEME_COLORS[theme === "system" ? systemScheme : theme];
}
