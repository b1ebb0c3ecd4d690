import type { MatchDetail, PlayerSummary, ScopeRating, SetScore } from "@remontada/api-client";
import type { TFunction } from "i18next";

import { joinNames } from "../../format/names";
import { formatSets, getWinner, type TeamSide } from "./match-score";

/** What a stored match and a result that is still on the phone have in common. */
export interface TeamResult {
  teamA: PlayerSummary[];
  teamB: PlayerSummary[];
  sets: SetScore[];
}

export function getTeam(result: TeamResult, side: TeamSide): PlayerSummary[] {
  return side === "A" ? result.teamA : result.teamB;
}

export function getOppositeSide(side: TeamSide): TeamSide {
  return side === "A" ? "B" : "A";
}

export function findPlayerSide(result: TeamResult, playerId: string | undefined): TeamSide | null {
  if (result.teamA.some(({ id }) => id === playerId)) return "A";
  return result.teamB.some(({ id }) => id === playerId) ? "B" : null;
}

export function findGlobalRating(match: MatchDetail): ScopeRating | undefined {
  return match.ratingScopes.find(({ scope }) => scope === "global");
}

export function findRatingChange(
  rating: ScopeRating,
  playerId: string,
): ScopeRating["changes"][number] | undefined {
  return rating.changes.find((change) => change.playerId === playerId);
}

export function getSideWinChance(rating: ScopeRating, side: TeamSide): number {
  return side === "A" ? rating.winChanceA : 1 - rating.winChanceA;
}

/** Returns the sentence that screen readers get: "Lucía and Marco beat Sara and Diego, 6-3 6-4". */
export function formatResultSummary(t: TFunction, result: TeamResult): string {
  const winner = getWinner(result.sets) ?? "A";
  const formatTeam = (side: TeamSide): string => {
    const names = getTeam(result, side).map((player) => player.displayName);
    return joinNames(t, names, "and");
  };
  return t("matches.summary", {
    winners: formatTeam(winner),
    losers: formatTeam(getOppositeSide(winner)),
    score: formatSets(result.sets, winner),
  });
}
