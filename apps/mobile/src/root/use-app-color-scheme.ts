import type { ColorScheme } from "@remontada/ui";
import { useColorScheme } from "react-native";

import { usePreferencesStore } from "../stores/preferences";

export function useAppColorScheme(): ColorScheme {
  const preference = usePreferencesStore((state) => state.theme);
  const systemScheme = useColorScheme() === "dark" ? "dark" : "light";
  return preference === "system" ? systemScheme : preference;
}
