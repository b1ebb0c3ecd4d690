import type {
  InvitationResponse,
  MatchDetail,
  PlayerSummary,
  ReminderView,
} from "@remontada/api-client";

import type { ScheduledMatch } from "../features/schedule/scheduled-match";
import { CLUB, DIEGO, LUCIA, MARCO, SARA, VIEWER_ID } from "./fixtures";
import { buildMatch } from "./match-fixtures";

const HOUR_MS = 60 * 60_000;

export interface ScheduledMatchOptions extends Partial<Pick<MatchDetail, "id" | "actions">> {
  scheduledAt?: string;
  /** In slot order. The first player is the organiser. */
  lineup?: [PlayerSummary, ...PlayerSummary[]];
  /** Keyed by player id. The default is "accepted". */
  responses?: Record<string, InvitationResponse>;
}

/** A league match tomorrow that Lucía organises, and that Marco, Sara and Diego have accepted. */
export function buildScheduledMatch({
  id = "match-1",
  actions = ["reschedule", "cancel", "convert"],
  scheduledAt = new Date(Date.now() + 24 * HOUR_MS).toISOString(),
  lineup = [LUCIA, MARCO, SARA, DIEGO],
  responses = {},
}: ScheduledMatchOptions = {}): MatchDetail & ScheduledMatch {
  const participants = lineup.map((player, slot) => ({
    player,
    slot,
    response: responses[player.id] ?? "accepted",
  }));
  return {
    ...buildMatch({
      id,
      actions,
      status: "scheduled",
      season: null,
      sets: [],
      winner: null,
      playedAt: null,
      loggedBy: null,
      autoConfirmsAt: null,
      ratingScopes: [],
    }),
    scheduledAt,
    schedule: {
      organiser: lineup[0],
      participants,
      openSlotCount: 4 - participants.filter(({ response }) => response !== "declined").length,
      viewerResponse: participants.find(({ player }) => player.id === VIEWER_ID)?.response ?? null,
    },
  };
}

/** The reminder of a match at `scheduledAt`, with the default lead time. */
export function buildReminder(
  scheduledAt: string,
  overrides: Partial<ReminderView> = {},
): ReminderView {
  return {
    matchId: "match-1",
    scheduledAt,
    fireAt: new Date(Date.parse(scheduledAt) - HOUR_MS).toISOString(),
    clubName: CLUB.name,
    leagueName: "Thursday Crew",
    isAcknowledged: false,
    ...overrides,
  };
}
