import {
  getMatchFormOptionsQueryKey,
  logMatch,
  type MatchDetail,
  type MatchResultInput,
} from "@remontada/api-client";
import type { QueryClient } from "@tanstack/react-query";

import { parseApiError } from "../../api/api-error";
import { invalidateForEvent } from "../../api/invalidation";
import {
  type LocalResult,
  type QueuedEntry,
  type QueueEntry,
  removeQueueEntry,
  replaceQueueEntry,
} from "../../stores/match-queue";
import { getSession } from "../../stores/session";
import { getMatchEvent } from "../matches/match-event";
import { cacheMatch } from "../matches/use-match-actions";
import { getEntryAfterFailure } from "./response-table";

export type SendOutcome = QueueEntry | { status: "sent"; match: MatchDetail };

const inFlightIds = new Set<string>();

/** Returns the request fields that logging, previewing and resubmitting a result share. */
export function buildResultBody(result: Omit<LocalResult, "id">): MatchResultInput {
  return {
    seasonId: result.league?.seasonId ?? null,
    teamA: [result.teamA[0].id, result.teamA[1].id],
    teamB: [result.teamB[0].id, result.teamB[1].id],
    sets: result.sets,
    playedAt: result.playedAt,
    clubId: result.club?.id ?? null,
    allowDuplicate: result.allowDuplicate,
  };
}

async function postEntry(entry: QueuedEntry, token: string): Promise<SendOutcome> {
  const { id } = entry.result;
  try {
    const { data: match } = await logMatch({
      body: { id, ...buildResultBody(entry.result) },
      // The explicit token binds the request to the queue's owner if the session changes meanwhile.
      headers: { Authorization: `Bearer ${token}` },
      throwOnError: true,
    });
    if (match.id !== id) {
      // A captive portal answers 200 with its own page.
      throw new Error(`The response to POST /matches does not contain match id ${id}`);
    }
    return { status: "sent", match };
  } catch (error) {
    return getEntryAfterFailure(entry, parseApiError(error), Date.now());
  }
}

/**
 * Makes one attempt to send `entry` and persists the outcome. Returns `entry` unchanged when
 * `playerId` is not the signed-in player, or when an attempt for it is already in flight.
 */
export async function sendEntry(
  queryClient: QueryClient,
  playerId: string,
  entry: QueuedEntry,
): Promise<SendOutcome> {
  const session = getSession();
  const { id } = entry.result;
  if (session?.playerId !== playerId || inFlightIds.has(id)) return entry;

  inFlightIds.add(id);
  try {
    const outcome = await postEntry(entry, session.token);
    if (outcome.status === "sent") {
      await removeQueueEntry(playerId, id);
      cacheMatch(queryClient, outcome.match);
      void invalidateForEvent(queryClient, getMatchEvent(outcome.match));
      // The next form preselects this result's context and club.
      void queryClient.invalidateQueries({ queryKey: getMatchFormOptionsQueryKey() });
    } else {
      await replaceQueueEntry(playerId, entry, outcome);
    }
    if (outcome.status === "draft") {
      // A refusal often means that the cached season or members are out of date.
      void invalidateForEvent(queryClient, {
        type: "league.changed",
        leagueId: entry.result.league?.id,
      });
    }
    return outcome;
  } finally {
    inFlightIds.delete(id);
  }
}
