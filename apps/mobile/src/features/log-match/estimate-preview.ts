import type { MatchOptions, MatchPreview, PlayerSummary, RatingScope } from "@remontada/api-client";

import { findLeagueOption, findPlayerOption } from "../matches/context-players";
import type { TeamResult } from "../matches/match-teams";
import { estimateScopeRating, INITIAL_RATING, type RatedPlayer } from "../matches/rating-estimate";

/** Builds what the server's preview would answer, from the ratings cached in `options`. */
export function estimatePreview(
  options: MatchOptions,
  leagueId: string | null,
  result: TeamResult,
): MatchPreview {
  const league = findLeagueOption(options, leagueId);
  const category = league?.category ?? "open";
  const confirmsImmediately = result.teamB.every(({ kind }) => kind === "guest");

  function findRating(scope: RatingScope, playerId: string): number | undefined {
    if (scope === "season")
      return league?.members.find((member) => member.playerId === playerId)?.seasonRating;
    const option = findPlayerOption(options, playerId);
    if (scope === "global") return option?.globalRating;
    return option?.categoryRatings.find((rating) => rating.category === category)?.rating;
  }

  function rateTeam(scope: RatingScope, team: PlayerSummary[]): RatedPlayer[] {
    return team.map(({ id }) => ({ id, rating: findRating(scope, id) ?? INITIAL_RATING }));
  }

  const scopes: RatingScope[] = confirmsImmediately ? [] : ["global", "category"];
  if (league !== undefined) scopes.push("season");
  return {
    category,
    confirmsImmediately,
    ratingScopes: scopes.map((scope) =>
      estimateScopeRating(
        scope,
        rateTeam(scope, result.teamA),
        rateTeam(scope, result.teamB),
        result.sets,
      ),
    ),
  };
}
