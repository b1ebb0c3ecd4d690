import type { ClubSummary, PlayerSummary } from "@remontada/api-client";
import { z } from "zod";

import { messageKey } from "../../i18n/translation-key";
import { findScoreError, type SetEntry } from "./score-entry";

export const MAX_RESULT_AGE_MS = 90 * 24 * 60 * 60_000;
export const MAX_RESULT_LEAD_MS = 10 * 60_000;

export const logMatchSchema = z.object({
  /** Null is a friendly. */
  leagueId: z.string().nullable(),
  /** Four slots: the viewer, their partner and the two opponents. */
  players: z
    .custom<(PlayerSummary | null)[]>()
    .refine((players) => !players.includes(null), messageKey("logMatch.errors.players")),
  // The score field words the error, because its message names the set and the games.
  sets: z.custom<SetEntry[]>().refine((entries) => findScoreError(entries) === null),
  playedAt: z
    .date()
    .refine(
      (date) => date.getTime() <= Date.now() + MAX_RESULT_LEAD_MS,
      messageKey("logMatch.errors.playedAtFuture"),
    )
    .refine(
      (date) => date.getTime() >= Date.now() - MAX_RESULT_AGE_MS,
      messageKey("logMatch.errors.playedAtTooOld"),
    ),
  club: z.custom<ClubSummary>().nullable(),
});

export type LogMatchValues = z.infer<typeof logMatchSchema>;
