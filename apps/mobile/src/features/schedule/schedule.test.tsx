import { act, screen } from "@testing-library/react-native";
import { router } from "expo-router";

import type { Gateways } from "../../gateways";
import {
  advanceTime,
  apiMock,
  buildPage,
  CLUB,
  createTestGateways,
  DIEGO,
  getCurrentUrl,
  LUCIA,
  MARCO,
  pickPlayers,
  pressButton,
  renderApp,
  SARA,
  setOnline,
} from "../../testing";
import { buildMatch, buildMatchOptions, buildPlayerOption } from "../../testing/match-fixtures";
import { buildScheduledMatch, type ScheduledMatchOptions } from "../../testing/schedule-fixtures";

jest.mock("expo-crypto", () => {
  let callCount = 0;
  return { randomUUID: () => `uuid-${(callCount += 1)}` };
});

const NOW = new Date("2027-01-12T12:00+01:00");
const INVITATION: ScheduledMatchOptions = {
  lineup: [SARA, DIEGO, LUCIA],
  responses: { [LUCIA.id]: "invited" },
  actions: ["accept", "decline", "convert"],
};

beforeEach(() => {
  jest.setSystemTime(NOW);
  apiMock.respond("getMatchFormOptions", buildMatchOptions());
});

describe("the Schedule tab", () => {
  function renderSchedule(options?: ScheduledMatchOptions) {
    apiMock.respond("listScheduledMatches", buildPage([buildScheduledMatch(options)]));
    return renderApp("/matches");
  }

  test("shows a match's time, club and attendance under its section", async () => {
    await renderSchedule({ scheduledAt: "2027-01-14T19:30+01:00" });

    expect(await screen.findByText("This week")).toBeVisible();
    expect(screen.getByText("19:30 · Pádel Norte")).toBeVisible();
    expect(screen.getByText("All 4 are in")).toBeVisible();
  });

  test.each([
    ["I’m in", "acceptInvitation"],
    ["Can’t play", "declineInvitation"],
  ] as const)("“%s” answers an invitation", async (label, operationId) => {
    await renderSchedule(INVITATION);

    await pressButton(label);

    expect(apiMock.getRequests(operationId)).toHaveLength(1);
  });

  test("a match asks for its score once it has started, without a refetch", async () => {
    await renderSchedule({ scheduledAt: "2027-01-12T12:01+01:00" });

    await advanceTime(90_000);
    await pressButton("Add score");

    expect(getCurrentUrl()).toBe("/matches/log?scheduledMatchId=match-1");
  });

  test("opens offline although only Home was visited", async () => {
    apiMock.respond("listScheduledMatches", buildPage([buildScheduledMatch()]));
    await renderApp("/");
    await setOnline(false);

    act(() => router.navigate("/matches"));

    expect(await screen.findByText("All 4 are in")).toBeVisible();
  });

  test("offers to schedule a match when it is empty", async () => {
    apiMock.respond("listScheduledMatches", buildPage([]));
    await renderApp("/matches");

    await pressButton("Schedule a match");

    expect(getCurrentUrl()).toBe("/matches/schedule");
  });
});

describe("a scheduled match", () => {
  function renderMatch(options?: ScheduledMatchOptions, gateways = createTestGateways()) {
    apiMock.respond("getMatch", buildScheduledMatch(options));
    return renderApp("/matches/match-1", { gateways });
  }

  test("is about to start in its last minute", async () => {
    await renderMatch({ scheduledAt: "2027-01-12T12:00:40+01:00" });

    expect(await screen.findByText("About to start")).toBeVisible();
  });

  test("goes to the calendar as a 90-minute event at its club", async () => {
    const { calendar } = await renderMatch({ scheduledAt: "2027-01-14T19:30+01:00" });

    await pressButton("Add to device calendar");

    expect(calendar.addEvent).toHaveBeenCalledWith(
      expect.objectContaining({
        title: "Padel · Thursday Crew",
        startDate: new Date("2027-01-14T19:30+01:00"),
        endDate: new Date("2027-01-14T21:00+01:00"),
        location: "Pádel Norte, Madrid",
      }),
    );
  });

  test("has no calendar button when calendar access is denied", async () => {
    const gateways = createTestGateways();
    jest.mocked(gateways.calendar.isAvailable).mockResolvedValue(false);
    await renderMatch({}, gateways);
    await advanceTime(100);

    expect(screen.getByRole("button", { name: "Cancel match" })).toBeVisible();
    expect(screen.queryByText("Add to device calendar")).toBeNull();
  });

  test("offers its open spot to a league member", async () => {
    await renderMatch({ lineup: [SARA, DIEGO, MARCO], actions: ["take_slot"] });

    await pressButton("Take the spot");

    expect(apiMock.getRequests("takeOpenSlot")).toHaveLength(1);
  });

  test("asks before a player gives up an accepted spot", async () => {
    await renderMatch({ lineup: [SARA, LUCIA], actions: ["decline", "convert"] });

    await pressButton("I can’t play any more");
    expect(apiMock.getRequests("declineInvitation")).toHaveLength(0);
    await pressButton("Give up spot");

    expect(apiMock.getRequests("declineInvitation")).toHaveLength(1);
  });

  test("stays scheduled when the organiser backs out of cancelling", async () => {
    await renderMatch();

    await pressButton("Cancel match");
    await pressButton("Keep match");

    expect(apiMock.getRequests("deleteMatch")).toHaveLength(0);
  });
});

describe("Schedule match", () => {
  async function fillSlots(slotLabel: string, ...names: string[]) {
    await pressButton(slotLabel);
    await pickPlayers(...names);
  }

  async function pickPartner() {
    await fillSlots("Add a partner", MARCO.displayName);
    await pressButton("Done");
  }

  function pickStart({ dateTimePicker }: Gateways, start: string) {
    const dialogProps = jest.mocked(dateTimePicker.Dialog).mock.lastCall?.[0];
    act(() => dialogProps?.onConfirm(new Date(start)));
  }

  function listSentMatches() {
    return apiMock.getRequests("scheduleMatch").map(({ body }) => body);
  }

  test("sends the league, the slots, the time and the club", async () => {
    const gateways = await renderApp("/matches/schedule");
    await pickPartner();
    pickStart(gateways, "2027-01-14T19:30+01:00");

    await pressButton("Send invitations");

    expect(listSentMatches()).toEqual([
      {
        id: expect.any(String),
        leagueId: "league-1",
        playerIds: [LUCIA.id, MARCO.id, null, null],
        scheduledAt: "2027-01-14T18:30:00.000Z",
        clubId: CLUB.id,
      },
    ]);
  });

  test("needs a second player", async () => {
    await renderApp("/matches/schedule");

    await pressButton("Send invitations");

    expect(screen.getByText("Add at least one more player.")).toBeVisible();
    expect(listSentMatches()).toEqual([]);
  });

  test.each([
    ["2027-01-12T11:00+01:00", "Choose a time that hasn’t passed yet."],
    ["2028-01-13T12:00+01:00", "Choose a date within the next year."],
  ])("refuses the time %s", async (start, expectedMessage) => {
    pickStart(await renderApp("/matches/schedule"), start);

    await pressButton("Send invitations");

    expect(screen.getByText(expectedMessage)).toBeVisible();
  });

  test("retries a lost request with the same id", async () => {
    apiMock.disconnect("scheduleMatch");
    await renderApp("/matches/schedule");
    await pickPartner();

    await pressButton("Send invitations");
    await pressButton("Send invitations");

    const [firstBody, secondBody] = listSentMatches();
    expect(secondBody).toBeDefined();
    expect(secondBody).toEqual(firstBody);
  });

  test("shows the server's refusal of a player", async () => {
    const message = "You can’t invite one of these players.";
    apiMock.fail("scheduleMatch", {
      status: 422,
      code: "invitation_blocked",
      details: { fields: { playerIds: message } },
    });
    await renderApp("/matches/schedule");
    await pickPartner();

    await pressButton("Send invitations");

    expect(screen.getByText(message)).toBeVisible();
  });

  test("applies the most even pairing with one tap", async () => {
    const players = [LUCIA, MARCO, SARA, DIEGO].map((player, index) =>
      buildPlayerOption(player, { globalRating: 1400 - index * 100 }),
    );
    apiMock.respond("getMatchFormOptions", buildMatchOptions(players));
    await renderApp("/matches/schedule");
    await fillSlots("Add a partner", MARCO.displayName, SARA.displayName, DIEGO.displayName);

    await pressButton("Use these teams");
    await pressButton("Send invitations");

    expect(listSentMatches()).toMatchObject([
      { playerIds: [LUCIA.id, DIEGO.id, MARCO.id, SARA.id] },
    ]);
  });

  test("replaces a player of an existing match", async () => {
    apiMock.respond("getMatch", buildScheduledMatch({ lineup: [LUCIA, MARCO, SARA] }));
    await renderApp("/matches/schedule?editMatchId=match-1");

    await fillSlots("Replace Marco Peña", DIEGO.displayName);
    await pressButton("Save changes");

    expect(apiMock.getRequests("updateScheduledMatch")).toMatchObject([
      { body: { playerIds: [LUCIA.id, DIEGO.id, SARA.id, null] } },
    ]);
  });

  test("repeats a played match next week, without a player who has left the league", async () => {
    apiMock.respond(
      "getMatchFormOptions",
      buildMatchOptions([LUCIA, MARCO, SARA].map((player) => buildPlayerOption(player))),
    );
    apiMock.respond("getMatch", buildMatch({ playedAt: "2027-01-07T18:30:00.000Z" }));
    await renderApp("/matches/schedule?repeatMatchId=match-1");

    await pressButton("Send invitations");

    expect(listSentMatches()).toMatchObject([
      { playerIds: [LUCIA.id, MARCO.id, SARA.id, null], scheduledAt: "2027-01-14T18:30:00.000Z" },
    ]);
  });

  test("does not edit a match that has a result", async () => {
    apiMock.respond("getMatch", buildMatch());
    await renderApp("/matches/schedule?editMatchId=match-1");

    expect(await screen.findByText("This match can’t be changed")).toBeVisible();
  });
});
