import type { ClubSummary, PlayerSummary } from "@remontada/api-client";
import { z } from "zod";

import { messageKey } from "../../i18n/translation-key";
import { getLatestStart } from "./schedule-dates";

const MIN_PLAYER_COUNT = 2;

export interface ScheduleValues {
  /** Null is a friendly. */
  leagueId: string | null;
  /** Four slots: team A, then team B. Null is an open slot. */
  players: (PlayerSummary | null)[];
  scheduledAt: Date;
  club: ClubSummary | null;
}

/** An edited match may keep its `storedStart` after that time has passed. */
export function createScheduleSchema(
  storedStart: Date | null,
): z.ZodType<ScheduleValues, ScheduleValues> {
  return z.object({
    leagueId: z.string().nullable(),
    players: z
      .custom<ScheduleValues["players"]>()
      .refine(
        (slots) => slots.filter((player) => player !== null).length >= MIN_PLAYER_COUNT,
        messageKey("schedule.errors.tooFewPlayers"),
      ),
    scheduledAt: z
      .date()
      .refine(
        (date) => date > new Date() || date.getTime() === storedStart?.getTime(),
        messageKey("schedule.errors.inPast"),
      )
      .refine((date) => date <= getLatestStart(new Date()), messageKey("schedule.errors.tooFar")),
    club: z.custom<ClubSummary>().nullable(),
  });
}
