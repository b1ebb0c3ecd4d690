import type { Locale } from "@remontada/api-client";

import { i18n } from "../i18n";
import { createDateFormatters, type DateFormatters } from "./dates";
import { createNumberFormatters, type NumberFormatters } from "./numbers";

export type Formatters = DateFormatters & NumberFormatters & { languageTag: string };

const LANGUAGE_TAGS: Record<Locale, string> = { en: "en-GB", es: "es-ES" };

const formattersByLocale = new Map<Locale, Formatters>();

export function getFormatters(locale: Locale): Formatters {
  const formatters = formattersByLocale.get(locale) ?? {
    languageTag: LANGUAGE_TAGS[locale],
    ...createDateFormatters(LANGUAGE_TAGS[locale], i18n.getFixedT(locale)),
    ...createNumberFormatters(LANGUAGE_TAGS[locale]),
  };
  formattersByLocale.set(locale, formatters);
  return formatters;
}
