import { formatSignedNumber } from "@remontada/ui";

import { i18n } from "../i18n";
import { getFormatters } from "./formatters";
import { getLevelNameKey } from "./levels";
import { createNameSchema } from "./name-schema";
import { formatTeamName, joinNames } from "./names";

const english = getFormatters("en");
const spanish = getFormatters("es");
const NOW = new Date(2027, 0, 7, 23, 30);
const HOUR_MS = 60 * 60 * 1000;

beforeEach(() => jest.useFakeTimers({ now: NOW }));

it.each([
  [new Date(2027, 0, 7, 19, 30), "Today, 19:30"],
  [new Date(2027, 0, 8, 0, 5), "Tomorrow, 00:05"],
  [new Date(2027, 0, 6, 23, 59), "Yesterday, 23:59"],
  [new Date(2027, 0, 14, 19, 30), "Thu 14 Jan, 19:30"],
  [new Date(2026, 11, 31, 19, 30), "Thu 31 Dec 2026, 19:30"],
])("formats the date %s as %s", (date, expected) => {
  expect(english.formatDateTime(date)).toBe(expected);
});

it.each([
  [0, "ahora mismo"],
  [-0.5, "hace 30 min"],
  [-2, "hace 2 h"],
  [24, "en 1 día"],
  [25, "en 2 días"],
  [71.9, "en 3 días"],
])("formats an offset of %d hours as %s", (hourCount, expected) => {
  expect(spanish.formatRelativeTime(NOW.getTime() + hourCount * HOUR_MS)).toBe(expected);
});

it("uses a decimal comma in Spanish", () => {
  expect(spanish.formatDecimal(1.208, 2)).toBe("1,21");
});

it.each([
  [19, "+19"],
  [-19, "−19"],
  [-0, "0"],
])("formats the delta %d as %s", (delta, expected) => {
  expect(formatSignedNumber(delta)).toBe(expected);
});

it("does not shorten a former player's label", () => {
  const team = [{ displayName: "Lucía Ortega" }, { displayName: "Former player", kind: "former" }];

  expect(formatTeamName(team)).toBe("Lucía / Former player");
});

it.each([
  [2, "beginner"],
  [2.5, "intermediate"],
  [4.5, "advanced"],
  [5.5, "competition"],
  [6.5, "professional"],
])("names level %d %s", (level, expected) => {
  expect(getLevelNameKey(level)).toBe(`common.level.${expected}`);
});

it.each([
  ["30 emoji", "🎾".repeat(30), true],
  ["30 decomposed accents", "e\u0301".repeat(30), true],
  ["31 letters", "a".repeat(31), false],
  ["one letter between spaces", " a ", false],
  ["a control character", "Lu\u0000cía", false],
])("validates a name of %s", (_description, name, expected) => {
  expect(createNameSchema(2, 30, "profileForm.nameLength").safeParse(name).success).toBe(expected);
});

it.each([
  ["es", "and", "Marco", "Ana y Marco"],
  ["es", "and", "Inés", "Ana e Inés"],
  ["es", "and", "Íñigo", "Ana e Íñigo"],
  ["es", "and", "Hilario", "Ana e Hilario"],
  ["es", "and", "Iago", "Ana y Iago"],
  ["es", "or", "Inés", "Ana o Inés"],
  ["es", "or", "Óscar", "Ana u Óscar"],
  ["es", "or", "Horacio", "Ana u Horacio"],
  ["en", "and", "Inés", "Ana and Inés"],
  ["en", "or", "Óscar", "Ana or Óscar"],
] as const)("chooses the %s form of '%s' before %s", (locale, conjunction, name, expected) => {
  expect(joinNames(i18n.getFixedT(locale), ["Ana", name], conjunction)).toBe(expected);
});

it("joins a single name without a conjunction", () => {
  expect(joinNames(i18n.getFixedT("es"), ["Ana"], "or")).toBe("Ana");
});
