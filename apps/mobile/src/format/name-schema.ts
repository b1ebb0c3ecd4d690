import { z } from "zod";

import { messageKey, type TranslationKey } from "../i18n/translation-key";

/** Validates a name as the server does: trimmed, NFC-normalised and measured in code points. */
export function createNameSchema(
  minLength: number,
  maxLength: number,
  lengthMessageKey: TranslationKey,
): z.ZodString {
  return z
    .string()
    .trim()
    .normalize("NFC")
    .refine((name) => {
      const codePointCount = Array.from(name).length;
      return codePointCount >= minLength && codePointCount <= maxLength;
    }, lengthMessageKey)
    .refine((name) => !/\p{Cc}/u.test(name), messageKey("common.errors.controlCharacters"));
}
