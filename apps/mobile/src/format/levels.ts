import type { TranslationKey } from "../i18n/translation-key";

/** The playing scale: 1.0 to 7.0 in steps of 0.5. */
export const LEVELS = Array.from({ length: 13 }, (_, index) => 1 + index / 2);

/** Players write a level with a decimal point in both languages. */
export function formatLevel(level: number): string {
  return level.toFixed(1);
}

export function getLevelNameKey(level: number): Extract<TranslationKey, `common.level.${string}`> {
  if (level <= 2) return "common.level.beginner";
  if (level <= 4) return "common.level.intermediate";
  if (level <= 5) return "common.level.advanced";
  if (level <= 6) return "common.level.competition";
  return "common.level.professional";
}
