import AsyncStorage from "@react-native-async-storage/async-storage";
import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import type { Query } from "@tanstack/react-query";
import type {
  PersistedClient,
  PersistQueryClientOptions,
} from "@tanstack/react-query-persist-client";
import Constants from "expo-constants";
import { z } from "zod";

import { getSession } from "../stores/session";
import { isNotFoundError } from "./api-error";
import { CACHE_LIFETIME_MS } from "./query-client";
import { parseQueryKey, type QueryOperationId } from "./query-key";

type PersistedQuery = PersistedClient["clientState"]["queries"][number];

/** Android reads at most 2 MB per AsyncStorage key, and a UTF-16 unit takes up to 3 bytes. */
export const MAX_CACHE_LENGTH = 650_000;

/** In order of priority: the last entries are dropped first when the cache is full. */
const PERSISTED_QUERIES: QueryOperationId[] = [
  "getOwnPlayer",
  "getHome",
  "getMatchFormOptions",
  "listReminders",
  "listScheduledMatches",
  "listOwnMatches",
  "listFriends",
  "listFriendRequests",
  "listNotifications",
  "getRatingHistory",
  "listRankings",
  "getLeague",
  "listSeasons",
  "getStandings",
  "getPlayer",
  "getPlayerStatistics",
  "listMembers",
  "listSeasonMatches",
  "listPlayerMatches",
  "getMatch",
];

const infiniteDataSchema = z.object({
  pages: z.array(z.unknown()),
  pageParams: z.array(z.unknown()),
});

function getStorageKey(playerId: string): string {
  return `query-cache:${playerId}`;
}

/** Returns -1 for a query that is not persisted. */
function getPriorityIndex(query: Query | PersistedQuery): number {
  const request = parseQueryKey(query.queryKey);
  return PERSISTED_QUERIES.findIndex((operationId) => operationId === request?._id);
}

/** TanStack's default drops a query whose last refetch failed, which is when its data is needed. */
function shouldPersistQuery(query: Query): boolean {
  return (
    query.state.data !== undefined &&
    !isNotFoundError(query.state.error) &&
    getPriorityIndex(query) >= 0
  );
}

function keepFirstPage(data: unknown): unknown {
  const infiniteData = infiniteDataSchema.safeParse(data).data;
  return infiniteData
    ? { pages: infiniteData.pages.slice(0, 1), pageParams: infiniteData.pageParams.slice(0, 1) }
    : data;
}

function trimQuery(query: PersistedQuery): PersistedQuery {
  return {
    ...query,
    state: {
      ...query.state,
      data: keepFirstPage(query.state.data),
      status: "success",
      fetchStatus: "idle",
      // An axios error holds the request's Authorization header.
      error: null,
      fetchFailureReason: null,
      // Events sent while the app is closed are lost, so restored data is refetched once.
      isInvalidated: true,
    },
  };
}

export function serializeCache(client: PersistedClient): string {
  const candidates = client.clientState.queries
    .map((query) => ({ query: trimQuery(query), priorityIndex: getPriorityIndex(query) }))
    .sort(
      (a, b) =>
        a.priorityIndex - b.priorityIndex ||
        b.query.state.dataUpdatedAt - a.query.state.dataUpdatedAt,
    );

  const queries: PersistedQuery[] = [];
  let totalLength = 0;
  for (const { query } of candidates) {
    const length = JSON.stringify(query).length;
    if (totalLength + length <= MAX_CACHE_LENGTH) {
      queries.push(query);
      totalLength += length;
    }
  }
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}

export function createPersistOptions(
  playerId: string,
): Omit<PersistQueryClientOptions, "queryClient"> {
  async function writeCache(key: string, value: string): Promise<void> {
    // A throttled write can fire after sign-out has deleted the cache.
    if (getSession()?.playerId === playerId) {
      await AsyncStorage.setItem(key, value);
    }
  }

  return {
    persister: createAsyncStoragePersister({
      key: getStorageKey(playerId),
      storage: {
        getItem: AsyncStorage.getItem,
        removeItem: AsyncStorage.removeItem,
        setItem: writeCache,
      },
      serialize: serializeCache,
    }),
    maxAge: CACHE_LIFETIME_MS,
    // Another app version may expect other response shapes.
    buster: Constants.expoConfig?.version,
    dehydrateOptions: { shouldDehydrateQuery: shouldPersistQuery },
  };
}

export function deletePersistedCache(playerId: string): Promise<void> {
  return AsyncStorage.removeItem(getStorageKey(playerId));
}
