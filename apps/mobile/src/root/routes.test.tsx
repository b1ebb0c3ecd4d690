import { screen } from "@testing-library/react-native";

import { advanceTime, renderApp } from "../testing";
import { type RenderOptions, routes } from "../testing/render-app";
import { respondWithSampleData } from "../testing/sample-responses";

interface RouteCase {
  url: string;
  /** Where the screen loads data, this text appears only once the data has arrived. */
  expectedText: string | RegExp;
  options?: RenderOptions;
}

const CASES_BY_ROUTE_FILE: Record<string, RouteCase> = {
  "./+not-found.tsx": { url: "/unknown", expectedText: "We can’t find that" },
  "./auth/return.tsx": {
    url: "/auth/return",
    expectedText: "Remontada",
    options: { playerId: null },
  },
  "./(auth)/sign-in.tsx": {
    url: "/sign-in",
    expectedText: "Remontada",
    options: { playerId: null },
  },
  "./(auth)/profile-setup.tsx": {
    url: "/profile-setup",
    expectedText: "Your profile",
    options: { isProfileComplete: false },
  },
  "./(app)/(tabs)/index.tsx": { url: "/", expectedText: "Thursday Crew" },
  "./(app)/(tabs)/matches.tsx": { url: "/matches", expectedText: /Pádel Norte/ },
  "./(app)/(tabs)/rankings.tsx": { url: "/rankings", expectedText: "Marco Peña" },
  "./(app)/(tabs)/friends.tsx": { url: "/friends", expectedText: "Marco Peña" },
  "./(app)/(tabs)/profile.tsx": { url: "/profile", expectedText: "Lucía Ortega" },
  "./(app)/join/[code].tsx": { url: "/join/K7QM4XPD", expectedText: "Thursday Crew" },
  "./(app)/leagues/browse.tsx": { url: "/leagues/browse", expectedText: "Thursday Crew" },
  "./(app)/leagues/create.tsx": { url: "/leagues/create", expectedText: "New league" },
  "./(app)/leagues/join.tsx": { url: "/leagues/join", expectedText: "Join a league" },
  "./(app)/leagues/[leagueId]/index.tsx": { url: "/leagues/crew", expectedText: "Diego Ríos" },
  "./(app)/leagues/[leagueId]/guests.tsx": { url: "/leagues/crew/guests", expectedText: "Toni" },
  "./(app)/leagues/[leagueId]/import.tsx": {
    url: "/leagues/crew/import",
    expectedText: "results.csv",
  },
  "./(app)/leagues/[leagueId]/invite.tsx": {
    url: "/leagues/crew/invite",
    expectedText: "K7QM 4XPD",
  },
  "./(app)/leagues/[leagueId]/settings.tsx": {
    url: "/leagues/crew/settings",
    expectedText: "Thursday Crew",
  },
  "./(app)/leagues/[leagueId]/seasons/[seasonId].tsx": {
    url: "/leagues/crew/seasons/season-2",
    expectedText: "Marco Peña",
  },
  "./(app)/matches/[matchId].tsx": { url: "/matches/match-1", expectedText: "6-3" },
  "./(app)/matches/log.tsx": { url: "/matches/log", expectedText: "Marco Peña" },
  "./(app)/matches/schedule.tsx": { url: "/matches/schedule", expectedText: "Lucía Ortega" },
  "./(app)/notifications.tsx": { url: "/notifications", expectedText: /Marco Peña invited you/ },
  "./(app)/players/[playerId]/index.tsx": { url: "/players/marco", expectedText: "Marco Peña" },
  "./(app)/players/[playerId]/matches.tsx": {
    url: "/players/marco/matches",
    expectedText: "Sara / Diego",
  },
  "./(app)/profile/edit.tsx": { url: "/profile/edit", expectedText: "3.5" },
  "./(app)/settings/index.tsx": { url: "/settings", expectedText: "Settings" },
  "./(app)/settings/blocked.tsx": { url: "/settings/blocked", expectedText: "Diego Ríos" },
  "./(app)/settings/delete-account.tsx": {
    url: "/settings/delete-account",
    expectedText: /^Type .+ to confirm/,
  },
};

type RenderedNode = string | { type: string; children: RenderedNode[] | null };

/** A browser draws such text, but a phone does not. */
function listTextOutsideText(tree: RenderedNode | RenderedNode[] | null): string[] {
  return [tree ?? []].flat().flatMap((node) => {
    if (typeof node === "string") return [node];
    return node.type === "Text" ? [] : listTextOutsideText(node.children);
  });
}

let consoleErrorSpy: jest.SpyInstance;

beforeEach(() => {
  // React Native reports a nested virtualised list or a missing key only through the console.
  consoleErrorSpy = jest.spyOn(console, "error");
});

afterEach(() => consoleErrorSpy.mockRestore());

it("has a case for every route file", () => {
  const routeFiles = routes.keys().filter((file) => !file.endsWith("/_layout.tsx"));

  expect(Object.keys(CASES_BY_ROUTE_FILE).sort()).toEqual(routeFiles.sort());
});

it.each(Object.entries(CASES_BY_ROUTE_FILE))(
  "renders %s while loading and with its data",
  async (_file, { url, expectedText, options }) => {
    const { realtime } = await renderApp(url, options);
    const strayTextWhileLoading = listTextOutsideText(screen.toJSON());

    respondWithSampleData();
    realtime.emit("resync");
    await advanceTime(1);

    expect(await screen.findAllByText(expectedText)).not.toHaveLength(0);
    expect([...strayTextWhileLoading, ...listTextOutsideText(screen.toJSON())]).toEqual([]);
    expect(consoleErrorSpy).not.toHaveBeenCalled();
  },
);
