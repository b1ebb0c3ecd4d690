import { fireEvent, screen } from "@testing-library/react-native";
import { Platform } from "react-native";

import {
  advanceTime,
  apiMock,
  buildOwnPlayer,
  buildPage,
  CLUB,
  createTestGateways,
  getCurrentUrl,
  pressButton,
  renderApp,
  VIEWER_ID,
} from "../../testing";

const NEW_PLAYER = buildOwnPlayer({ displayName: null, isProfileComplete: false });
const PHOTO = {
  name: "photo.jpg",
  uri: "file:///photo.jpg",
  byteCount: 5,
  uploadPart: new Blob(["photo"]),
};

async function signIn(player = buildOwnPlayer()) {
  apiMock.respond("createSession", { token: "session-token", player });
  await pressButton("Sign in with Apple");
}

async function submitProfile(displayName = "Lucía Ortega") {
  apiMock.respond("updateOwnProfile", buildOwnPlayer());
  fireEvent.changeText(await screen.findByLabelText("Name"), displayName);
  await pressButton("Continue");
}

describe("sign in", () => {
  it("lists the platform's provider first", async () => {
    await renderApp("/", { playerId: null });

    const [firstButton] = await screen.findAllByRole("button", { name: /Sign in with/ });

    expect(firstButton).toHaveAccessibleName(
      Platform.OS === "ios" ? "Sign in with Apple" : "Sign in with Google",
    );
  });

  it("opens Home for a returning player", async () => {
    await renderApp("/", { playerId: null });

    await signIn();

    expect(getCurrentUrl()).toBe("/");
  });

  it("stores the session token", async () => {
    const { tokenStorage } = await renderApp("/", { playerId: null });

    await signIn();

    expect(await tokenStorage.readToken()).toBe("session-token");
  });

  it("tags crash reports with the player id", async () => {
    const { crashReporter } = await renderApp("/", { playerId: null });

    await signIn();

    expect(crashReporter.setPlayerId).toHaveBeenLastCalledWith(VIEWER_ID);
  });

  it("sends nothing when the player cancels the provider's page", async () => {
    const gateways = createTestGateways();
    jest.mocked(gateways.identity.signIn).mockResolvedValue(null);
    await renderApp("/", { playerId: null, gateways });

    await signIn();

    expect(apiMock.getRequests("createSession")).toEqual([]);
  });

  it("offers a retry when the server takes 10 seconds", async () => {
    await renderApp("/", { playerId: null });
    await pressButton("Sign in with Apple");

    await advanceTime(10_000);

    expect(screen.getByText(/isn’t responding/)).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Try again" })).toBeOnTheScreen();
  });

  it("shows the server's message for a rejected ID token", async () => {
    apiMock.fail("createSession", {
      status: 401,
      code: "invalid_id_token",
      message: "That sign-in has expired.",
    });
    await renderApp("/", { playerId: null });

    await pressButton("Sign in with Apple");

    expect(screen.getByText("That sign-in has expired.")).toBeOnTheScreen();
  });

  it("switches to Spanish", async () => {
    await renderApp("/", { playerId: null });

    fireEvent.press(await screen.findByRole("tab", { name: "ES" }));

    expect(await screen.findByText(/Tu liga de pádel/)).toBeOnTheScreen();
  });

  it("returns to Sign in from the provider's return link", async () => {
    await renderApp("/auth/return", { playerId: null });

    expect(await screen.findByText(/Your padel league/)).toBeOnTheScreen();
  });
});

describe("profile setup", () => {
  async function openProfileSetup(url = "/", gateways = createTestGateways()) {
    await renderApp(url, { playerId: null, gateways });
    await signIn(NEW_PLAYER);
  }

  it("saves a trimmed name with the default choices", async () => {
    await openProfileSetup();

    await submitProfile("  Lucía Ortega ");

    expect(apiMock.getRequests("updateOwnProfile")[0]?.body).toEqual({
      displayName: "Lucía Ortega",
      level: 3,
      hand: "right",
      style: "both",
      homeClubId: null,
    });
  });

  it("rejects a one-character name", async () => {
    await openProfileSetup();

    await submitProfile("L");

    expect(screen.getByText("Enter a name of 2 to 30 characters.")).toBeOnTheScreen();
  });

  it("shows the server's field error and keeps the input", async () => {
    await openProfileSetup();
    apiMock.fail("updateOwnProfile", {
      status: 422,
      code: "validation_failed",
      details: { fields: { displayName: "That name isn’t allowed." } },
    });
    fireEvent.changeText(screen.getByLabelText("Name"), "Lucía");

    await pressButton("Continue");

    expect(screen.getByText("That name isn’t allowed.")).toBeOnTheScreen();
    expect(screen.getByLabelText("Name")).toHaveDisplayValue("Lucía");
  });

  it("opens the deep link that preceded sign-in", async () => {
    await openProfileSetup("/join/K7M2PQ9X");

    await submitProfile();

    expect(getCurrentUrl()).toBe("/join/K7M2PQ9X");
  });

  it("saves a club from the search as the home club", async () => {
    apiMock.respond("listClubs", buildPage([CLUB]));
    await openProfileSetup();
    await pressButton(/^Home club/);
    await pressButton(/^Pádel Norte/);

    await submitProfile();

    expect(apiMock.getRequests("updateOwnProfile")[0]?.body).toMatchObject({ homeClubId: CLUB.id });
  });

  it("adds a club with the searched name and the device's region", async () => {
    apiMock.respond("createClub", CLUB);
    await openProfileSetup();
    await pressButton(/^Home club/);
    fireEvent.changeText(screen.getByLabelText("Search by name or city"), "Pádel Norte");
    await pressButton("Add a club");
    fireEvent.changeText(screen.getByLabelText("City"), "Madrid");

    await pressButton("Add club");

    expect(apiMock.getRequests("createClub")[0]?.body).toEqual({
      name: "Pádel Norte",
      city: "Madrid",
      country: "ES",
    });
  });

  it("uploads the picked photo when the form is saved", async () => {
    const gateways = createTestGateways();
    jest.mocked(gateways.photoPicker.pickPhoto).mockResolvedValue(PHOTO);
    apiMock.respond("uploadOwnPhoto", NEW_PLAYER);
    await openProfileSetup("/", gateways);
    await pressButton("Add a photo");

    await submitProfile();

    expect(apiMock.getRequests("uploadOwnPhoto")).toHaveLength(1);
  });
});
