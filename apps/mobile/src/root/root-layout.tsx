import { useColors } from "@remontada/ui";
import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { type ReactElement, useEffect, useMemo } from "react";

import { useGateways } from "../gateways";
import { usePreferencesStore } from "../stores/preferences";
import { useAppColorScheme } from "./use-app-color-scheme";

export function RootLayout(): ReactElement {
  const { background } = useColors();
  const isDark = useAppColorScheme() === "dark";
  const { appearance } = useGateways();
  const themePreference = usePreferencesStore((state) => state.theme);

  useEffect(() => appearance.setTheme(themePreference), [appearance, themePreference]);

  // Both backgrounds show between two screens during a transition.
  const navigationTheme = useMemo(() => {
    const theme = isDark ? DarkTheme : DefaultTheme;
    return { ...theme, colors: { ...theme.colors, background } };
  }, [isDark, background]);
  useEffect(() => void setBackgroundColorAsync(background), [background]);

  return (
    <ThemeProvider value={navigationTheme}>
      <StatusBar style={isDark ? "light" : "dark"} />
      <Stack screenOptions={{ headerShown: false, animation: "fade" }} />
    </ThemeProvider>
  );
}
