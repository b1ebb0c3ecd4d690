import type { ApiFailure } from "../../api/api-error";
import type { QueuedEntry, QueueEntry, Refusal } from "../../stores/match-queue";

const FIRST_BACKOFF_MS = 2_000;
const MAX_BACKOFF_MS = 5 * 60_000;

// A 401 keeps the entry for this player's next sign-in; the API client does the signing out.
const RETRYABLE_CLIENT_STATUSES = [401, 408, 429];

/** Returns the server's reason when `failure` is final, or null when the request can be repeated. */
export function findRefusal({
  status,
  code,
  message,
  fieldMessages,
  details,
}: ApiFailure): Refusal | null {
  const isClientError = status !== null && status >= 400 && status < 500;
  // Without a code the body is not the API's JSON: a proxy or a captive portal answered.
  if (code === null || !isClientError || RETRYABLE_CLIENT_STATUSES.includes(status)) return null;
  return {
    code,
    message: Object.values(fieldMessages)[0] ?? message,
    duplicateMatchId:
      code === "match_duplicate" && typeof details.matchId === "string" ? details.matchId : null,
  };
}

/** Returns what becomes of `entry` after an attempt failed at `now`, in epoch milliseconds. */
export function getEntryAfterFailure(
  entry: QueuedEntry,
  failure: ApiFailure,
  now: number,
): QueueEntry {
  const refusal = findRefusal(failure);
  if (refusal !== null) return { status: "draft", result: entry.result, refusal };
  return {
    ...entry,
    attemptCount: entry.attemptCount + 1,
    backoffUntil: now + Math.min(FIRST_BACKOFF_MS * 2 ** entry.attemptCount, MAX_BACKOFF_MS),
    rateLimitedUntil:
      failure.retryAfterSeconds === null ? 0 : now + failure.retryAfterSeconds * 1000,
  };
}

export function getDueTime(entry: QueuedEntry): number {
  return Math.max(entry.backoffUntil, entry.rateLimitedUntil);
}

/** Returns the entry that is due first, so that one failing entry does not hold up the others. */
export function findNextEntry(entries: readonly QueueEntry[]): QueuedEntry | undefined {
  return entries
    .filter((entry) => entry.status === "queued")
    .sort((first, second) => getDueTime(first) - getDueTime(second))[0];
}
