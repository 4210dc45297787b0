import { NavigationBar } from "expo-navigation-bar";
import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { useEffect, type ReactElement, type ReactNode } from "react";

import type { AppSettings } from "@/lib/domain/records";
import { ThemeContext, useResolvedTheme } from "@/lib/theme/theme-context";

type ThemeProviderProps = { theme: AppSettings["theme"]; children: ReactNode };

/** Provides the colors of `theme`, and applies them to the system bars and the root view. */
export function ThemeProvider({ theme, children }: ThemeProviderProps): ReactElement {
  const colors = useResolvedTheme(theme);
  const iconStyle = colors.scheme === "dark" ? "light" : "dark";

  useEffect(() => {
    void setBackgroundColorAsync(colors.background);
  }, [colors.background]);

  return (
    <ThemeContext value={colors}>
      <StatusBar style={iconStyle} />
      <NavigationBar style={iconStyle} />
      {children}
    </ThemeContext>
  );
}
