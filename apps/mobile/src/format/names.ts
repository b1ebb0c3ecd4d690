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
