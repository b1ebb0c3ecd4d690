import type { TFunction } from "i18next";

interface NamedPlayer {
  displayName: string;
  kind?: string;
}

function getFirstName(displayName: string): string {
  return displayName.split(" ")[0] ?? displayName;
}

/** Returns the first name, or the whole "Former player" label. */
export function getShortName(player: NamedPlayer): string {
  return player.kind === "former" ? player.displayName : getFirstName(player.displayName);
}

/** "Lucía / Marco" */
export function formatTeamName(players: readonly NamedPlayer[]): string {
  return players.map(getShortName).join(" / ");
}

// Spanish writes "y" as "e" before the vowel /i/ (Inés, Hilario, but not Iago), and "o" as "u"
// before /o/. Hermes has no Intl.ListFormat.
const CONJUNCTION_VARIANTS = {
  and: { namePattern: /^h?[ií](?![aeoáéó])/i, key: "andBeforeI" },
  or: { namePattern: /^h?[oó]/i, key: "orBeforeO" },
} as const;

/** Joins the one or two names of a team: "Lucía e Inés", "Marco u Óscar". */
export function joinNames(
  t: TFunction,
  [first = "", second]: readonly string[],
  conjunction: "and" | "or",
): string {
  if (second === undefined) {
    return first;
  }
  const variant = CONJUNCTION_VARIANTS[conjunction];
  const key = variant.namePattern.test(second) ? variant.key : conjunction;
  return `${first} ${t(`common.conjunctions.${key}`)} ${second}`;
}
