import type { MatchOptions, MatchView, PlayerSummary, SetScore } from "@remontada/api-client";

import type { LocalResult } from "../../stores/match-queue";
import { findLeagueOption, findPlayerOption } from "../matches/context-players";
import { getSlotPlayers, isScheduled } from "../schedule/scheduled-match";
import type { LogMatchValues } from "./log-match-schema";
import { createSetEntries } from "./score-entry";

type Slots = LogMatchValues["players"];

/** Moves the viewer to slot 0, keeping the teams and turning the score round with them. */
function orientToViewer(
  slots: Slots,
  sets: readonly SetScore[],
  viewerId: string,
): Pick<LogMatchValues, "players" | "sets"> {
  const isViewer = (player: PlayerSummary | null): boolean => player?.id === viewerId;
  const [teamA, teamB] = [slots.slice(0, 2), slots.slice(2)];
  const isFlipped = teamB.some(isViewer);
  const [ownTeam, opponents] = isFlipped ? [teamB, teamA] : [teamA, teamB];
  return {
    players: [
      ...ownTeam.filter(isViewer),
      ...ownTeam.filter((player) => !isViewer(player)),
      ...opponents,
    ],
    sets: createSetEntries(isFlipped ? sets.map(({ a, b }) => ({ a: b, b: a })) : sets),
  };
}

export function getNewResultValues(
  options: MatchOptions,
  viewerId: string,
  leagueId: string | undefined,
): LogMatchValues {
  return {
    leagueId: findLeagueOption(options, leagueId ?? options.lastLeagueId)?.id ?? null,
    players: [findPlayerOption(options, viewerId)?.player ?? null, null, null, null],
    sets: createSetEntries(),
    playedAt: new Date(),
    club: options.clubs.find(({ id }) => id === options.lastClubId) ?? options.clubs[0] ?? null,
  };
}

/** Prefills the form from a result to edit, or from a scheduled match. */
export function getMatchValues(
  options: MatchOptions,
  viewerId: string,
  match: MatchView,
): LogMatchValues {
  const slots = isScheduled(match) ? getSlotPlayers(match) : [...match.teamA, ...match.teamB];
  const startTime = match.playedAt ?? match.scheduledAt;
  return {
    leagueId: findLeagueOption(options, match.league?.id)?.id ?? null,
    ...orientToViewer(slots, match.sets, viewerId),
    // A match that was played ahead of its schedule starts from the current time.
    playedAt:
      startTime === null ? new Date() : new Date(Math.min(Date.parse(startTime), Date.now())),
    club: match.club,
  };
}

export function getDraftValues(options: MatchOptions, result: LocalResult): LogMatchValues {
  return {
    leagueId: findLeagueOption(options, result.league?.id)?.id ?? null,
    players: [...result.teamA, ...result.teamB],
    sets: createSetEntries(result.sets),
    playedAt: new Date(result.playedAt),
    club: result.club,
  };
}
