import AsyncStorage from "@react-native-async-storage/async-storage";
import { z } from "zod";
import { create } from "zustand";

// The persisted format is declared here and not taken from the API's types, because entries
// outlive an app update. A change to these schemas needs a new version and a migration.
const FORMAT_VERSION = 1;

const playerSchema = z.object({
  id: z.string(),
  displayName: z.string(),
  photoUrl: z.string().nullable(),
  kind: z.enum(["account", "guest", "former"]),
});

const resultSchema = z.object({
  id: z.string(),
  league: z.object({ id: z.string(), seasonId: z.string() }).nullable(),
  teamA: z.tuple([playerSchema, playerSchema]),
  teamB: z.tuple([playerSchema, playerSchema]),
  sets: z.array(z.object({ a: z.number(), b: z.number() })),
  playedAt: z.string(),
  club: z
    .object({ id: z.string(), name: z.string(), city: z.string(), country: z.string() })
    .nullable(),
  allowDuplicate: z.boolean(),
  estimatedDelta: z.number(),
});

const queuedEntrySchema = z.object({
  status: z.literal("queued"),
  result: resultSchema,
  /** Epoch milliseconds. */
  queuedAt: z.number(),
  attemptCount: z.number(),
  /** Epoch milliseconds. Reset when the connection returns. */
  backoffUntil: z.number(),
  /** Epoch milliseconds, from the server's Retry-After header. Never reset. */
  rateLimitedUntil: z.number(),
});

const draftEntrySchema = z.object({
  status: z.literal("draft"),
  result: resultSchema,
  refusal: z.object({
    code: z.string(),
    message: z.string(),
    duplicateMatchId: z.string().nullable(),
  }),
});

const queueSchema = z.object({
  version: z.literal(FORMAT_VERSION),
  entries: z.array(z.discriminatedUnion("status", [queuedEntrySchema, draftEntrySchema])),
});

export type LocalResult = z.infer<typeof resultSchema>;
export type QueuedEntry = z.infer<typeof queuedEntrySchema>;
export type DraftEntry = z.infer<typeof draftEntrySchema>;
export type Refusal = DraftEntry["refusal"];
export type QueueEntry = QueuedEntry | DraftEntry;

interface MatchQueueState {
  /** A player's entries are undefined until they have been read from storage. */
  entriesByPlayerId: Record<string, QueueEntry[] | undefined>;
}

/** Mirrors storage: an entry appears here only after it has been written. */
export const useMatchQueueStore = create<MatchQueueState>(() => ({ entriesByPlayerId: {} }));

let lastOperation: Promise<unknown> = Promise.resolve();

function getStorageKey(playerId: string): string {
  return `match-queue:${playerId}`;
}

async function readEntries(playerId: string): Promise<QueueEntry[]> {
  const json = await AsyncStorage.getItem(getStorageKey(playerId));
  return json === null ? [] : queueSchema.parse(JSON.parse(json)).entries;
}

/** Runs storage operations one at a time, so that two updates cannot overwrite each other. */
function runOperation(playerId: string, operation: () => Promise<QueueEntry[]>): Promise<void> {
  const completion = lastOperation.then(async () => {
    const entries = await operation();
    useMatchQueueStore.setState(({ entriesByPlayerId }) => ({
      entriesByPlayerId: { ...entriesByPlayerId, [playerId]: entries },
    }));
  });
  lastOperation = Promise.allSettled([completion]);
  return completion;
}

function updateEntries(
  playerId: string,
  update: (entries: QueueEntry[]) => QueueEntry[],
): Promise<void> {
  return runOperation(playerId, async () => {
    const entries = update(await readEntries(playerId));
    const key = getStorageKey(playerId);
    if (entries.length === 0) await AsyncStorage.removeItem(key);
    else await AsyncStorage.setItem(key, JSON.stringify({ version: FORMAT_VERSION, entries }));
    return entries;
  });
}

/** Reads the queue of `playerId` from storage and makes every entry that is backing off due. */
export function resumeMatchQueue(playerId: string): Promise<void> {
  return updateEntries(playerId, (entries) =>
    entries.map((entry) => (entry.status === "queued" ? { ...entry, backoffUntil: 0 } : entry)),
  );
}

/** Persists `result`. The same write removes the draft `replacedId`, so a crash loses neither. */
export async function enqueueResult(
  playerId: string,
  result: LocalResult,
  replacedId: string = result.id,
): Promise<QueuedEntry> {
  const entry: QueuedEntry = {
    status: "queued",
    result,
    queuedAt: Date.now(),
    attemptCount: 0,
    backoffUntil: 0,
    rateLimitedUntil: 0,
  };
  await updateEntries(playerId, (entries) => [
    ...entries.filter(({ result: { id } }) => id !== replacedId && id !== result.id),
    entry,
  ]);
  return entry;
}

/** Does nothing when `previous` has since been removed, or its result edited and queued again. */
export function replaceQueueEntry(
  playerId: string,
  previous: QueuedEntry,
  replacement: QueueEntry,
): Promise<void> {
  const isPrevious = (entry: QueueEntry): boolean =>
    entry.status === "queued" &&
    entry.result.id === previous.result.id &&
    entry.queuedAt === previous.queuedAt;
  return updateEntries(playerId, (entries) =>
    entries.map((entry) => (isPrevious(entry) ? replacement : entry)),
  );
}

export function removeQueueEntry(playerId: string, resultId: string): Promise<void> {
  return updateEntries(playerId, (entries) =>
    entries.filter(({ result }) => result.id !== resultId),
  );
}

export function clearMatchQueue(playerId: string): Promise<void> {
  return updateEntries(playerId, () => []);
}
