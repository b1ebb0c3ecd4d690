import type { ScopeRating, SetScore } from "@remontada/api-client";

import { getGameMargin, getWinner } from "./match-score";

export interface RatedPlayer {
  id: string;
  rating: number;
}

export const INITIAL_RATING = 1200;

const K_FACTOR = 32;
const MAX_GAME_MARGIN = 12;

export function getTeamRating(team: readonly RatedPlayer[]): number {
  return team.reduce((total, player) => total + player.rating, 0) / team.length;
}

export function getWinChance(teamRating: number, opponentRating: number): number {
  return 1 / (1 + 10 ** ((opponentRating - teamRating) / 400));
}

/**
 * Mirrors the server's formula for one scope, for display without a connection. The result is
 * never sent: the server computes every stored change.
 */
export function estimateScopeRating(
  scope: ScopeRating["scope"],
  teamA: readonly RatedPlayer[],
  teamB: readonly RatedPlayer[],
  sets: readonly SetScore[],
): ScopeRating {
  const teamARating = getTeamRating(teamA);
  const teamBRating = getTeamRating(teamB);
  const winChanceA = getWinChance(teamARating, teamBRating);
  const gameMargin = getGameMargin(sets);
  const marginMultiplier = 1 + (0.5 * Math.min(gameMargin, MAX_GAME_MARGIN)) / MAX_GAME_MARGIN;
  const hasTeamAWon = getWinner(sets) === "A";
  // Rounding the magnitude rounds half away from zero; `0 - points` avoids negative zero.
  const points = Math.round(
    K_FACTOR * marginMultiplier * (hasTeamAWon ? 1 - winChanceA : winChanceA),
  );
  const buildChanges = (team: readonly RatedPlayer[], hasWon: boolean): ScopeRating["changes"] => {
    const delta = hasWon ? points : 0 - points;
    return team.map(({ id, rating }) => ({
      playerId: id,
      before: rating,
      after: rating + delta,
      delta,
    }));
  };
  return {
    scope,
    teamARating,
    teamBRating,
    winChanceA,
    gameMargin,
    marginMultiplier,
    changes: [...buildChanges(teamA, hasTeamAWon), ...buildChanges(teamB, !hasTeamAWon)],
  };
}
