import type { ParseKeys } from "i18next";

import { i18n } from "./index";

export type TranslationKey = ParseKeys;

/** Type-checks a translation key where a library takes any string, such as a zod message. */
export function messageKey(key: TranslationKey): TranslationKey {
  return key;
}

function isTranslationKey(message: string): message is TranslationKey {
  return i18n.exists(message);
}

/** Translates a validation message key. A server message is already translated and is returned as is. */
export function translateMessage(message: string | undefined): string | undefined {
  return message !== undefined && isTranslationKey(message) ? i18n.t(message) : message;
}
