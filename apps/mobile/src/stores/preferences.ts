import AsyncStorage from "@react-native-async-storage/async-storage";
import type { Locale } from "@remontada/api-client";
import { getLocales } from "expo-localization";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

export type ThemePreference = "system" | "light" | "dark";

interface Preferences {
  language: Locale;
  theme: ThemePreference;
}

function getDeviceLanguage(): Locale {
  const supported = getLocales().find(
    ({ languageCode }) => languageCode === "es" || languageCode === "en",
  );
  return supported?.languageCode === "es" ? "es" : "en";
}

/** Device preferences, which outlive a session. */
export const usePreferencesStore = create<Preferences>()(
  persist((): Preferences => ({ language: getDeviceLanguage(), theme: "system" }), {
    name: "preferences",
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

export function setLanguage(language: Locale): void {
  usePreferencesStore.setState({ language });
}

export function setThemePreference(theme: ThemePreference): void {
  usePreferencesStore.setState({ theme });
}
