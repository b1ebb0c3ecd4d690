import { fireEvent, screen } from "@testing-library/react-native";
import { setStringAsync } from "expo-clipboard";

import { advanceTime, apiMock, getCurrentPath, pressButton, renderApp } from "../../testing";
import { buildLeague, buildOthersLeague } from "../../testing/league-fixtures";
import { parseInviteCode } from "./invite-code";

jest.mock("expo-clipboard", () => ({ setStringAsync: jest.fn(async () => true) }));

test.each([
  ["k7qm 4xpd", "K7QM4XPD"],
  [" K7QM-4XPD\n", "K7QM4XPD"],
  ["https://remontada.example/join/K7QM4XPD?lang=es", "K7QM4XPD"],
  ["Join us: https://remontada.example/join/K7QM4XPD\nInvite code: K7QM 4XPD", "K7QM4XPD"],
  ["K7QM4XP", null],
  ["K7QM4XPDD", null],
  ["https://remontada.example/", null],
])("the invite code in %j is %j", (text, expectedCode) => {
  expect(parseInviteCode(text)).toBe(expectedCode);
});

describe("inviting", () => {
  beforeEach(() => apiMock.respond("getLeague", buildLeague()));

  test("Copy code copies the code without its space", async () => {
    await renderApp("/leagues/crew/invite");

    await pressButton("Copy code");

    expect(setStringAsync).toHaveBeenCalledWith("K7QM4XPD");
  });

  test("the shared message contains the link", async () => {
    const gateways = await renderApp("/leagues/crew/invite");

    await pressButton("Share invite");

    expect(gateways.share.shareText).toHaveBeenCalledWith(
      expect.stringContaining("https://remontada.example/join/K7QM4XPD"),
    );
  });

  test("an email invite goes to the trimmed address", async () => {
    await renderApp("/leagues/crew/invite");

    await pressButton("Invite by email");
    fireEvent.changeText(screen.getByLabelText("Email address"), " marco@example.com ");
    await pressButton("Send invite");

    expect(apiMock.getRequests("sendEmailInvite")).toMatchObject([
      { body: { email: "marco@example.com" } },
    ]);
  });

  test("a member is told to ask the admin", async () => {
    apiMock.respond("getLeague", buildOthersLeague());
    await renderApp("/leagues/crew/invite");

    expect(await screen.findByText("Ask Marco Peña for the invite code.")).toBeOnTheScreen();
  });
});

describe("joining", () => {
  test("an incomplete code is refused without a request", async () => {
    await renderApp("/leagues/join");

    fireEvent.changeText(await screen.findByLabelText("Invite code"), "K7QM");
    await pressButton("Join league");

    expect(screen.getByText("A code has 8 letters and numbers.")).toBeOnTheScreen();
    expect(apiMock.getRequests("previewInvite")).toEqual([]);
  });

  test("an unknown code shows the server's message", async () => {
    apiMock.fail("previewInvite", {
      status: 404,
      code: "invite_code_not_found",
      message: "Code not found",
    });
    await renderApp("/leagues/join");

    fireEvent.changeText(await screen.findByLabelText("Invite code"), "ZZZZ9999");

    expect(await screen.findByText("Code not found")).toBeOnTheScreen();
  });

  test("a link previews the league without joining it", async () => {
    apiMock.respond("previewInvite", buildOthersLeague({ viewerRole: "none" }));
    await renderApp("/join/K7QM4XPD");

    expect(await screen.findByText("Run by Marco Peña")).toBeOnTheScreen();
    expect(apiMock.getRequests("joinLeagueByCode")).toEqual([]);
  });

  test("joining opens the league", async () => {
    apiMock.respond("previewInvite", buildOthersLeague({ viewerRole: "none" }));
    apiMock.respond("joinLeagueByCode", buildOthersLeague());
    await renderApp("/join/K7QM4XPD");

    await pressButton("Join league");

    expect(getCurrentPath()).toBe("/leagues/crew");
  });

  test("the code of the viewer's own league opens that league", async () => {
    apiMock.respond("previewInvite", buildOthersLeague());

    await renderApp("/join/K7QM4XPD");
    await advanceTime(500);

    expect(getCurrentPath()).toBe("/leagues/crew");
  });

  test("a request to a private league returns to Home", async () => {
    apiMock.respond(
      "previewInvite",
      buildOthersLeague({ viewerRole: "none", viewerNeedsApproval: true }),
    );
    apiMock.respond("joinLeagueByCode", buildOthersLeague({ viewerRole: "pending" }));
    await renderApp("/join/K7QM4XPD");

    await pressButton("Ask to join");

    expect(getCurrentPath()).toBe("/");
  });
});
