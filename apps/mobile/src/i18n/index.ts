// Hermes has no Intl.PluralRules, which i18next requires.
import "intl-pluralrules";
import { createInstance } from "i18next";
import { initReactI18next } from "react-i18next";

import * as english from "./en";
import * as spanish from "./es";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof english };
  }
}

const translations: Record<"en" | "es", typeof english> = { en: english, es: spanish };

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: {
    en: { translation: { ...translations.en } },
    es: { translation: { ...translations.es } },
  },
  lng: "en",
  fallbackLng: "en",
  initAsync: false,
  // React Native renders strings as text, so HTML escaping would show entities in names.
  interpolation: { escapeValue: false },
});
