import type { Locale } from "@remontada/api-client";
import { Card, Field, type Option, SegmentedTabs } from "@remontada/ui";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import {
  setLanguage,
  setThemePreference,
  type ThemePreference,
  usePreferencesStore,
} from "../../stores/preferences";

/** Each language is named in itself, so that a player can find theirs from the other. */
const LANGUAGE_OPTIONS: Option<Locale>[] = [
  { value: "es", label: "Español" },
  { value: "en", label: "English" },
];
const THEMES: ThemePreference[] = ["system", "light", "dark"];

export function AppearanceSettings(): ReactElement {
  const { t } = useTranslation();
  const { language, theme } = usePreferencesStore();
  const themeOptions = THEMES.map((value) => ({ value, label: t(`settings.themes.${value}`) }));

  return (
    <Card gap={14}>
      <Field label={t("settings.language")}>
        <SegmentedTabs
          label={t("settings.language")}
          options={LANGUAGE_OPTIONS}
          value={language}
          onChange={setLanguage}
        />
      </Field>
      <Field label={t("settings.theme")}>
        <SegmentedTabs
          label={t("settings.theme")}
          options={themeOptions}
          value={theme}
          onChange={setThemePreference}
        />
      </Field>
    </Card>
  );
}
