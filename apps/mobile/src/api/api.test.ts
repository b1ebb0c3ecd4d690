import {
  getHomeQueryKey,
  getMatchQueryKey,
  getStandingsInfiniteQueryKey,
  listClubsQueryKey,
} from "@remontada/api-client";
import { dehydrate, QueryClient, type QueryKey } from "@tanstack/react-query";

import { type ChangeEvent, invalidateForEvent } from "./invalidation";
import { createPersistOptions, MAX_CACHE_LENGTH, serializeCache } from "./query-persistence";

const getMatchKey = (matchId: string) => getMatchQueryKey({ path: { matchId } });
const getStandingsKey = (seasonId: string) => getStandingsInfiniteQueryKey({ path: { seasonId } });

function createClientWith(entries: [QueryKey, unknown][]) {
  const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  for (const [queryKey, data] of entries) {
    queryClient.setQueryData(queryKey, data);
  }
  return queryClient;
}

describe("invalidateForEvent", () => {
  const confirmation: ChangeEvent = {
    type: "match.confirmed",
    matchId: "match-1",
    seasonId: "season-1",
  };

  it.each<[string, ChangeEvent, QueryKey, boolean]>([
    ["the event's match", confirmation, getMatchKey("match-1"), true],
    ["another match", confirmation, getMatchKey("match-2"), false],
    ["the event's standings", confirmation, getStandingsKey("season-1"), true],
    ["another season's standings", confirmation, getStandingsKey("season-2"), false],
    [
      "standings, for a friendly",
      { type: "match.confirmed", seasonId: null },
      getStandingsKey("season-1"),
      false,
    ],
    ["Home", confirmation, getHomeQueryKey(), true],
    ["an unrelated operation", confirmation, listClubsQueryKey(), false],
    [
      "standings, for a pending result",
      { type: "match.pending" },
      getStandingsKey("season-1"),
      false,
    ],
    ["any query, for a resync", { type: "resync" }, listClubsQueryKey(), true],
  ])("decides whether to invalidate %s", async (_subject, event, queryKey, expected) => {
    const queryClient = createClientWith([[queryKey, {}]]);

    await invalidateForEvent(queryClient, event);

    expect(queryClient.getQueryState(queryKey)?.isInvalidated).toBe(expected);
  });
});

describe("the persisted cache", () => {
  function serialize(entries: [QueryKey, unknown][]) {
    const clientState = dehydrate(
      createClientWith(entries),
      createPersistOptions("player").dehydrateOptions,
    );
    return serializeCache({ timestamp: 0, buster: "", clientState });
  }

  it("omits an operation that is not in the allowlist", () => {
    expect(serialize([[listClubsQueryKey(), "club data"]])).not.toContain("club data");
  });

  it("keeps only the first page of a list", () => {
    const cache = serialize([
      [
        getStandingsKey("season"),
        { pages: ["first page", "second page"], pageParams: [{}, "cursor"] },
      ],
    ]);

    expect(cache).toContain("first page");
    expect(cache).not.toContain("second page");
  });

  it("drops the lowest priority when it is full", () => {
    const padding = "x".repeat(MAX_CACHE_LENGTH * 0.6);

    const cache = serialize([
      [getMatchKey("match"), `match data ${padding}`],
      [getHomeQueryKey(), `home data ${padding}`],
    ]);

    expect([cache.includes("home data"), cache.includes("match data")]).toEqual([true, false]);
  });
});
