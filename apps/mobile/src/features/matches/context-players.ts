import type {
  LeagueOption,
  MatchOptions,
  PlayerOption,
  PlayerSummary,
} from "@remontada/api-client";

/** Returns undefined for a friendly, and for a league that the viewer has left. */
export function findLeagueOption(
  options: MatchOptions,
  leagueId: string | null | undefined,
): LeagueOption | undefined {
  return options.leagues.find(({ id }) => id === leagueId);
}

/** Returns who may play in the league `leagueId`, or in a friendly when it is null. Includes the viewer. */
export function listContextPlayers(options: MatchOptions, leagueId: string | null): PlayerOption[] {
  const memberIds = findLeagueOption(options, leagueId)?.members.map(({ playerId }) => playerId);
  const playerIds = new Set(memberIds ?? options.friendlyPlayerIds);
  return options.players.filter(({ player }) => playerIds.has(player.id));
}

export function findPlayerOption(
  options: MatchOptions,
  playerId: string,
): PlayerOption | undefined {
  return options.players.find(({ player }) => player.id === playerId);
}

/** Empties the slots of players who may not play in the context `leagueId`. */
export function keepEligiblePlayers(
  slots: readonly (PlayerSummary | null)[],
  options: MatchOptions,
  leagueId: string | null,
): (PlayerSummary | null)[] {
  const eligibleIds = new Set(listContextPlayers(options, leagueId).map(({ player }) => player.id));
  return slots.map((player) => (player !== null && eligibleIds.has(player.id) ? player : null));
}
