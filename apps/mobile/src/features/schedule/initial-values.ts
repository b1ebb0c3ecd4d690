import type { MatchOptions, MatchView } from "@remontada/api-client";

import { getNewResultValues } from "../log-match/initial-values";
import { findLeagueOption, keepEligiblePlayers } from "../matches/context-players";
import { getDefaultStart, getNextWeeklyStart } from "./schedule-dates";
import type { ScheduleValues } from "./schedule-schema";
import { getSlotPlayers, isScheduled, type ScheduledMatch } from "./scheduled-match";

/** Preselects the same context and club as Log match. */
export function getNewMatchValues(
  options: MatchOptions,
  viewerId: string,
  requestedLeagueId: string | undefined,
): ScheduleValues {
  const { leagueId, players, club } = getNewResultValues(options, viewerId, requestedLeagueId);
  return { leagueId, players, club, scheduledAt: getDefaultStart(new Date()) };
}

export function getEditedMatchValues(match: ScheduledMatch): ScheduleValues {
  return {
    leagueId: match.league?.id ?? null,
    players: getSlotPlayers(match),
    scheduledAt: new Date(match.scheduledAt),
    club: match.club,
  };
}

/** Repeats a scheduled or played `match` a week later, with those who can still play in it. */
export function getRepeatedMatchValues(options: MatchOptions, match: MatchView): ScheduleValues {
  const now = new Date();
  const leagueId = findLeagueOption(options, match.league?.id)?.id ?? null;
  const slots = isScheduled(match) ? getSlotPlayers(match) : [...match.teamA, ...match.teamB];
  return {
    leagueId,
    players: keepEligiblePlayers(slots, options, leagueId),
    scheduledAt: getNextWeeklyStart(new Date(match.playedAt ?? match.scheduledAt ?? now), now),
    club: match.club,
  };
}
