import { fireEvent, screen } from "@testing-library/react-native";

import {
  advanceTime,
  apiMock,
  buildPage,
  DIEGO,
  MARCO,
  pressButton,
  renderApp,
  SARA,
  setOnline,
} from "../../testing";
import { buildPlayerListItem } from "../../testing/people-fixtures";

async function searchPlayers(text: string) {
  fireEvent.changeText(screen.getByLabelText("Search players"), text);
  await advanceTime(300);
  await advanceTime(1);
}

beforeEach(() => {
  apiMock.respond(
    "listFriends",
    buildPage([
      buildPlayerListItem(MARCO, {
        globalRating: 1321,
        categoryRatings: [{ category: "mixed", rating: 1243, played: 2 }],
      }),
    ]),
  );
  apiMock.respond(
    "listFriendRequests",
    buildPage([
      buildPlayerListItem(SARA, { friendship: "incoming" }),
      buildPlayerListItem(DIEGO, { friendship: "outgoing" }),
    ]),
  );
  apiMock.respond("removeFriendship", undefined);
});

describe("Friends", () => {
  it("shows each friend's global and category ratings", async () => {
    await renderApp("/friends");

    expect(screen.getByText("1321")).toBeOnTheScreen();
    expect(screen.getByText("Mixed 1243")).toBeOnTheScreen();
  });

  it("moves an accepted request into the list", async () => {
    await renderApp("/friends");
    apiMock.respond("acceptFriendRequest", { friendship: "friends" });
    apiMock.respond("listFriendRequests", buildPage([]));
    apiMock.respond("listFriends", buildPage([buildPlayerListItem(SARA, { globalRating: 1291 })]));

    await pressButton("Accept Sara Núñez");

    expect(screen.getByText("1291")).toBeOnTheScreen();
    expect(screen.queryByText("Requests")).toBeNull();
  });

  it.each([
    ["Decline Sara Núñez", "/friends/sara", "Request declined"],
    ["Cancel your request to Diego Ríos", "/friends/diego", "Request cancelled"],
  ])("deletes the request with “%s”", async (buttonName, path, expectedToast) => {
    await renderApp("/friends");

    await pressButton(buttonName);

    expect(apiMock.getRequests("removeFriendship")).toMatchObject([{ path }]);
    expect(screen.getByText(expectedToast)).toBeOnTheScreen();
  });

  it("removes a friend only after a confirmation", async () => {
    await renderApp("/friends");
    await pressButton("Edit");
    await pressButton("Remove Marco Peña");
    expect(apiMock.getRequests("removeFriendship")).toHaveLength(0);

    await pressButton("Remove");

    expect(apiMock.getRequests("removeFriendship")).toMatchObject([{ path: "/friends/marco" }]);
  });

  it("says that an answer needs a connection", async () => {
    await renderApp("/friends");
    await setOnline(false);
    apiMock.disconnect("acceptFriendRequest");

    await pressButton("Accept Sara Núñez");

    expect(
      screen.getByText("You’re offline. Connect to the internet and try again."),
    ).toBeOnTheScreen();
  });

  it("invites a player with no friends to search", async () => {
    apiMock.respond("listFriends", buildPage([]));

    await renderApp("/friends");

    expect(screen.getByRole("button", { name: "Find players" })).toBeOnTheScreen();
  });

  it("shows a skeleton while loading", async () => {
    apiMock.respondWith("listFriends", () => new Promise(() => undefined));

    await renderApp("/friends");

    expect(screen.getByRole("progressbar", { name: "Loading" })).toBeOnTheScreen();
  });

  it.each([
    ["listFriends", "We couldn’t load your friends"],
    ["listFriendRequests", "We couldn’t load your requests."],
  ] as const)("reports a failure of %s", async (operationId, expectedMessage) => {
    apiMock.disconnect(operationId);

    await renderApp("/friends");
    await advanceTime(2000);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });
});

describe("the player search", () => {
  it("sends the trimmed text once typing pauses", async () => {
    await renderApp("/friends");

    fireEvent.changeText(screen.getByLabelText("Search players"), "sa");
    await searchPlayers(" sara ");

    expect(apiMock.getRequests("searchPlayers")).toMatchObject([{ query: { query: "sara" } }]);
  });

  it("marks a result once its request is sent", async () => {
    apiMock.respond(
      "searchPlayers",
      buildPage([buildPlayerListItem(SARA, { friendship: "none" })]),
    );
    await renderApp("/friends");
    await searchPlayers("sara");
    apiMock.respond("sendFriendRequest", { friendship: "outgoing" });
    apiMock.respond(
      "searchPlayers",
      buildPage([buildPlayerListItem(SARA, { friendship: "outgoing" })]),
    );

    await pressButton("Add Sara Núñez as a friend");

    expect(
      screen.getByRole("button", { name: "Cancel your request to Sara Núñez" }),
    ).toBeOnTheScreen();
  });

  it("does not show an earlier search's results while offline", async () => {
    apiMock.respond("searchPlayers", buildPage([buildPlayerListItem(DIEGO)]));
    await renderApp("/friends");
    await searchPlayers("diego");
    await setOnline(false);

    await searchPlayers("sara");

    expect(screen.getByText("You’re offline")).toBeOnTheScreen();
  });

  it("says when nobody matches", async () => {
    apiMock.respond("searchPlayers", buildPage([]));
    await renderApp("/friends");

    await searchPlayers("zzz");

    expect(screen.getByText(/Nobody matches “zzz”/)).toBeOnTheScreen();
  });
});
