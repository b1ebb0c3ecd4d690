import type {
  ImportName,
  ImportNameChoice,
  ImportOptions,
  ImportPreview,
  PlayerSummary,
} from "@remontada/api-client";
import type { AvatarPerson } from "@remontada/ui";

/** Someone that a name in the file can stand for. */
interface NameTarget {
  person: AvatarPerson;
  kind: "suggested" | "member" | "guest" | "newGuest";
  isSelected: boolean;
  choice: ImportNameChoice;
}

/** A guest that the import would create has no id yet. */
export function buildNewGuest(displayName: string): AvatarPerson {
  return { id: displayName, displayName };
}

/** Returns the player that a would-be guest resembles, until the admin has chosen for that name. */
export function findSimilarPlayer(
  preview: ImportPreview,
  options: ImportOptions,
  { name, guestName, suggestedPlayerIds: [suggestedId] }: ImportName,
): PlayerSummary | undefined {
  const isChosen = options.nameChoices?.some((choice) => choice.name === name);
  if (suggestedId === undefined || guestName === null || isChosen) {
    return undefined;
  }
  return preview.players.find(({ id }) => id === suggestedId);
}

/** Lists the suggested players, the league's other players, then the other names' new guests. */
export function listNameTargets(preview: ImportPreview, importName: ImportName): NameTarget[] {
  const { name, player, guestName, suggestedPlayerIds } = importName;
  const playerTargets = preview.players.map((person): NameTarget => {
    const playerKind = person.kind === "guest" ? "guest" : "member";
    return {
      person,
      kind: suggestedPlayerIds.includes(person.id) ? "suggested" : playerKind,
      isSelected: person.id === player?.id,
      choice: { name, playerId: person.id },
    };
  });
  const otherGuestNames = new Set(
    preview.names.flatMap((other) => (other.name === name ? [] : (other.guestName ?? []))),
  );

  return [
    ...playerTargets.filter(({ kind }) => kind === "suggested"),
    ...playerTargets.filter(({ kind }) => kind !== "suggested"),
    ...[...otherGuestNames].map((otherName): NameTarget => ({
      person: buildNewGuest(otherName),
      kind: "newGuest",
      isSelected: otherName === guestName,
      choice: { name, guestName: otherName },
    })),
  ];
}
