import type { ChangeEvent } from "../../api/invalidation";

/** The `getEvent` of a mutation whose path names the league that it changes. */
export function getLeagueEvent(
  _response: unknown,
  request: { path: { leagueId: string } },
): ChangeEvent {
  return { type: "league.changed", leagueId: request.path.leagueId };
}
