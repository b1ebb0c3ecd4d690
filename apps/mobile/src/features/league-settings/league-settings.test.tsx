import { fireEvent, screen } from "@testing-library/react-native";
import { Switch } from "react-native";

import {
  advanceTime,
  apiMock,
  buildPage,
  DIEGO,
  getCurrentPath,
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
  buildSeasonSummary,
  buildStandings,
} from "../../testing/league-fixtures";
import { buildMatch } from "../../testing/match-fixtures";

const SETTINGS_URL = "/leagues/crew/settings";

/** Reads the `Switch` component: its host view names the value differently on each platform. */
function getSwitchValue(label: string) {
  return screen.UNSAFE_getAllByType(Switch).find(({ props }) => props.accessibilityLabel === label)
    ?.props.value;
}

async function setSwitch(label: string, value: boolean) {
  fireEvent(await screen.findByLabelText(label), "valueChange", value);
  await advanceTime(500);
}

beforeEach(() => apiMock.respond("getLeague", buildLeague()));

test("a refused rename keeps the typed name and shows the reason", async () => {
  apiMock.fail("updateLeague", {
    status: 422,
    code: "invalid_request",
    details: { fields: { name: "Use another name." } },
  });
  await renderApp(SETTINGS_URL);

  await pressButton(/^Name/);
  fireEvent.changeText(screen.getByLabelText("League name"), "Friday Crew");
  await pressButton("Save");

  expect(screen.getByText("Use another name.")).toBeOnTheScreen();
  expect(screen.getByLabelText("League name")).toHaveDisplayValue("Friday Crew");
});

test("making a league public asks first", async () => {
  await renderApp(SETTINGS_URL);

  await setSwitch("Public league", true);
  expect(apiMock.getRequests("updateLeague")).toEqual([]);
  await pressButton("Make public");

  expect(apiMock.getRequests("updateLeague")).toMatchObject([{ body: { visibility: "public" } }]);
});

test("a switch returns to the stored value when saving fails", async () => {
  apiMock.respond("getLeague", buildLeague({ visibility: "public" }));
  apiMock.disconnect("updateLeague");
  await renderApp(SETTINGS_URL);

  await setSwitch("Approve new members", true);

  expect(getSwitchValue("Approve new members")).toBe(false);
});

test("a regenerated code replaces the old one", async () => {
  await renderApp(SETTINGS_URL);
  await pressButton("Change the invite code");
  apiMock.respond("regenerateInviteCode", buildLeague({ inviteCode: "ABCD2345" }));
  apiMock.respond("getLeague", buildLeague({ inviteCode: "ABCD2345" }));

  await pressButton("Change code");

  expect(screen.getByText("ABCD 2345")).toBeOnTheScreen();
});

test("turning the standings page off asks first", async () => {
  apiMock.respond(
    "getLeague",
    buildLeague({ publicStandingsUrl: "https://remontada.example/standings/token" }),
  );
  await renderApp(SETTINGS_URL);

  await setSwitch("Standings page", false);
  expect(apiMock.getRequests("disablePublicStandings")).toEqual([]);
  await pressButton("Turn off");

  expect(apiMock.getRequests("disablePublicStandings")).toHaveLength(1);
});

test("the admin role goes to the chosen member", async () => {
  apiMock.respond(
    "listMembers",
    buildPage([buildMember(LUCIA, { isAdmin: true }), buildMember(SARA)]),
  );
  await renderApp(SETTINGS_URL);

  await pressButton(/^Transfer the admin role/);
  await pressButton(/Sara Núñez/);
  await pressButton("Make admin");

  expect(apiMock.getRequests("transferAdmin")).toMatchObject([{ body: { playerId: SARA.id } }]);
});

test("deleting the league returns to Home", async () => {
  apiMock.respond("deleteLeague", undefined);
  await renderApp(SETTINGS_URL);

  await pressButton("Delete league");
  await pressButton("Delete");

  expect(getCurrentPath()).toBe("/");
});

test("a member can leave, and has no admin tools", async () => {
  apiMock.respond("getLeague", buildOthersLeague());
  await renderApp(SETTINGS_URL);

  expect(await screen.findByRole("button", { name: "Leave league" })).toBeOnTheScreen();
  expect(screen.queryByText("Delete league")).toBeNull();
});

describe("ending the season", () => {
  test("unresolved matches are listed first", async () => {
    apiMock.respond("listSeasonMatches", buildPage([buildMatch({ status: "pending" })]));
    await renderApp(SETTINGS_URL);

    await pressButton(/^End the season/);

    expect(await screen.findByText("Lucía / Marco")).toBeOnTheScreen();
  });

  test("the request names the ending season and the next one", async () => {
    await renderApp(SETTINGS_URL);

    await pressButton(/^End the season/);
    await pressButton("End season");

    expect(apiMock.getRequests("startSeason")).toMatchObject([
      { body: { name: "Season 3", endingSeasonId: "season-2" } },
    ]);
  });

  test("a retry after a lost response opens the summary", async () => {
    apiMock.fail("startSeason", { status: 409, code: "season_already_ended" });
    await renderApp(SETTINGS_URL);

    await pressButton(/^End the season/);
    await pressButton("End season");

    expect(getCurrentPath()).toBe("/leagues/crew/seasons/season-2");
  });

  test("the ended season's summary opens", async () => {
    apiMock.respond("startSeason", buildSeason({ id: "season-3", name: "Season 3", number: 3 }));
    apiMock.respond("getSeasonSummary", buildSeasonSummary());
    await renderApp(SETTINGS_URL);

    await pressButton(/^End the season/);
    await pressButton("End season");

    expect(await screen.findByText("Winter 2027 champion")).toBeOnTheScreen();
    expect(getCurrentPath()).toBe("/leagues/crew/seasons/season-2");
  });

  test("the summary shows the rank of a viewer who missed the podium", async () => {
    const standings = buildStandings([MARCO, SARA, DIEGO, LUCIA]);
    apiMock.respond("getStandings", standings);
    apiMock.respond("getSeasonSummary", {
      ...buildSeasonSummary(),
      podium: standings.items.slice(0, 3),
    });

    await renderApp("/leagues/crew/seasons/season-2");

    expect(await screen.findByText("Lucía Ortega")).toBeOnTheScreen();
  });
});
