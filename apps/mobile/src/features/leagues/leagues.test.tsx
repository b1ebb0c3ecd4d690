import { act, fireEvent, screen } from "@testing-library/react-native";
import { FlatList } from "react-native";

import {
  advanceTime,
  apiMock,
  buildPage,
  DIEGO,
  getCurrentUrl,
  LUCIA,
  MARCO,
  pressButton,
  renderApp,
  SARA,
} from "../../testing";
import {
  buildLeague,
  buildMember,
  buildOthersLeague,
  buildSeason,
  buildStandings,
} from "../../testing/league-fixtures";
import { buildHome } from "../../testing/people-fixtures";

beforeEach(() => {
  apiMock.respond("getLeague", buildLeague());
  apiMock.respond("getStandings", buildStandings([MARCO, LUCIA, SARA, DIEGO]));
});

describe("creating a league", () => {
  test("a short name is refused beside the field", async () => {
    await renderApp("/leagues/create");

    fireEvent.changeText(await screen.findByLabelText("League name"), " ab ");
    await pressButton("Create league");

    expect(screen.getByText("Use between 3 and 40 characters.")).toBeOnTheScreen();
    expect(apiMock.getRequests("createLeague")).toEqual([]);
  });

  test("a saved league opens its invite", async () => {
    apiMock.respond("createLeague", buildLeague());
    await renderApp("/leagues/create");

    fireEvent.changeText(await screen.findByLabelText("League name"), "Thursday Crew");
    await pressButton("Create league");

    expect(await screen.findByText("Thursday Crew is ready")).toBeOnTheScreen();
  });

  test("approval is not sent for a league that was switched back to private", async () => {
    await renderApp("/leagues/create");

    fireEvent.changeText(await screen.findByLabelText("League name"), "Thursday Crew");
    fireEvent.press(screen.getByRole("radio", { name: /^Public/ }));
    fireEvent(screen.getByLabelText("Approve new members"), "valueChange", true);
    fireEvent.press(screen.getByRole("radio", { name: /^Private/ }));
    await pressButton("Create league");

    expect(apiMock.getRequests("createLeague")[0]?.body).toMatchObject({
      visibility: "private",
      requiresApproval: false,
    });
  });
});

describe("standings", () => {
  const viewerRowName =
    "Number 2, Lucía Ortega, rating 1290, played 2, won 1. Recent form: loss, win";

  test("a row speaks its rank, record and form", async () => {
    await renderApp("/leagues/crew");

    expect(await screen.findByRole("button", { name: viewerRowName })).toBeOnTheScreen();
  });

  test("the viewer's row is pinned while it is off screen", async () => {
    await renderApp("/leagues/crew");
    await screen.findByRole("button", { name: viewerRowName });

    fireEvent(screen.UNSAFE_getByType(FlatList), "viewableItemsChanged", {
      viewableItems: [{ key: DIEGO.id }],
    });

    expect(screen.getAllByRole("button", { name: viewerRowName })).toHaveLength(2);
  });

  test("a table of 1,000 members renders only its first rows", async () => {
    const players = Array.from({ length: 1000 }, (_, index) => ({
      ...SARA,
      id: `player-${index}`,
    }));
    apiMock.respond("getStandings", buildStandings(players));
    await renderApp("/leagues/crew");

    const rows = await screen.findAllByLabelText(/^Number \d+/);

    expect(rows.length).toBeLessThan(30);
  });

  test("climbing to rank 1 is celebrated", async () => {
    const gateways = await renderApp("/leagues/crew");
    await screen.findByRole("button", { name: viewerRowName });

    apiMock.respond("getStandings", buildStandings([LUCIA, MARCO]));
    act(() => void gateways.realtime.emit("match.confirmed", { seasonId: "season-2" }));

    expect(await screen.findByText("You’re number 1!")).toBeOnTheScreen();
  });

  test("already holding rank 1 is not celebrated", async () => {
    apiMock.respond("getStandings", buildStandings([LUCIA, MARCO]));
    await renderApp("/leagues/crew");
    await screen.findByLabelText(/^Number 1, Lucía/);

    expect(screen.queryByText("You’re number 1!")).toBeNull();
  });

  test("choosing a past season loads its standings", async () => {
    const pastSeason = buildSeason({
      id: "season-1",
      name: "Autumn 2026",
      status: "closed",
      champion: SARA,
    });
    apiMock.respond("listSeasons", buildPage([buildSeason(), pastSeason]));
    await renderApp("/leagues/crew");

    await pressButton("Season: Winter 2027");
    fireEvent.press(screen.getByRole("radio", { name: /Champion: Sara Núñez/ }));
    await advanceTime(500);

    expect(apiMock.getRequests("getStandings").at(-1)?.path).toBe("/seasons/season-1/standings");
  });

  test("a league that fails to load keeps the name that Home showed", async () => {
    apiMock.respond("getHome", buildHome({ leagues: [buildLeague()] }));
    apiMock.disconnect("getLeague");
    await renderApp("/");

    await pressButton(/Thursday Crew/);
    await advanceTime(2000);

    expect(screen.getByText("We couldn’t load this league")).toBeOnTheScreen();
    expect(screen.getByRole("heading", { name: "Thursday Crew" })).toBeOnTheScreen();
  });

  test("a league that the viewer may not see has a not-found screen", async () => {
    apiMock.fail("getLeague", { status: 404, code: "league_not_found" });
    await renderApp("/leagues/crew");

    expect(await screen.findByText("We can’t find this league")).toBeOnTheScreen();
  });
});

describe("members", () => {
  beforeEach(() => {
    apiMock.respondWith("listMembers", ({ query }) =>
      buildPage(
        query.status === "pending"
          ? [buildMember(DIEGO, { status: "pending" })]
          : [buildMember(LUCIA, { isAdmin: true }), buildMember(SARA)],
      ),
    );
  });

  test("the admin approves a join request", async () => {
    apiMock.respond("getLeague", buildLeague({ joinRequestCount: 1 }));
    await renderApp("/leagues/crew?tab=members");

    await pressButton("Approve Diego Ríos");

    expect(apiMock.getRequests("approveMember")).toMatchObject([
      { path: "/leagues/crew/members/diego/approve" },
    ]);
  });

  test("removing a member asks first", async () => {
    await renderApp("/leagues/crew?tab=members");

    await pressButton("Manage Sara Núñez");
    await pressButton("Remove from the league");
    expect(apiMock.getRequests("removeMember")).toEqual([]);
    await pressButton("Remove");

    expect(apiMock.getRequests("removeMember")).toMatchObject([
      { path: "/leagues/crew/members/sara" },
    ]);
  });

  test("a member cannot manage other members", async () => {
    apiMock.respond("getLeague", buildOthersLeague());
    await renderApp("/leagues/crew?tab=members");
    await screen.findByText("Sara Núñez");

    expect(screen.queryByLabelText("Manage Sara Núñez")).toBeNull();
  });
});

describe("a public league of other players", () => {
  const league = buildOthersLeague({
    visibility: "public",
    viewerRole: "none",
    viewerNeedsApproval: true,
  });

  beforeEach(() => apiMock.respond("getLeague", league));

  test("the browser opens it", async () => {
    apiMock.respond("browseLeagues", buildPage([league]));
    await renderApp("/leagues/browse");

    await pressButton(/Thursday Crew/);

    expect(getCurrentUrl()).toBe("/leagues/crew");
  });

  test("its schedule is hidden, also from a link", async () => {
    await renderApp("/leagues/crew?tab=schedule");

    expect(await screen.findByRole("tab", { name: "Standings" })).toBeSelected();
    expect(screen.queryByRole("tab", { name: "Schedule" })).toBeNull();
  });

  test("asking to join leaves a request that can be withdrawn", async () => {
    await renderApp("/leagues/crew");
    await screen.findByRole("button", { name: "Ask to join" });
    apiMock.respond("joinPublicLeague", { ...league, viewerRole: "pending" });
    apiMock.respond("getLeague", { ...league, viewerRole: "pending" });

    await pressButton("Ask to join");

    expect(screen.getByRole("button", { name: "Withdraw request" })).toBeOnTheScreen();
  });
});
