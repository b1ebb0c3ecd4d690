import type { MatchOptions, MatchPreview } from "@remontada/api-client";

import type { LocalResult } from "../../stores/match-queue";
import { findLeagueOption } from "../matches/context-players";
import { estimatePreview } from "./estimate-preview";
import type { LogMatchValues } from "./log-match-schema";
import { isSetComplete } from "./score-entry";

/** A valid result that the player is about to save. The viewer is the first player of team A. */
export interface ReviewedResult {
  result: Omit<LocalResult, "id">;
  estimate: MatchPreview;
  seasonName: string | undefined;
}

/** `values` must have passed `logMatchSchema`. */
export function buildReviewedResult(options: MatchOptions, values: LogMatchValues): ReviewedResult {
  const league = findLeagueOption(options, values.leagueId);
  const [viewer, partner, firstOpponent, secondOpponent] = values.players;
  if (!viewer || !partner || !firstOpponent || !secondOpponent) {
    throw new Error("values.players must contain four players");
  }
  const teams: Pick<LocalResult, "teamA" | "teamB" | "sets"> = {
    teamA: [viewer, partner],
    teamB: [firstOpponent, secondOpponent],
    sets: values.sets.filter(isSetComplete),
  };
  const estimate = estimatePreview(options, values.leagueId, teams);
  return {
    estimate,
    seasonName: league?.activeSeason.name,
    result: {
      ...teams,
      league: league ? { id: league.id, seasonId: league.activeSeason.id } : null,
      playedAt: values.playedAt.toISOString(),
      club: values.club,
      allowDuplicate: false,
      estimatedDelta: estimate.ratingScopes[0]?.changes[0]?.delta ?? 0,
    },
  };
}
