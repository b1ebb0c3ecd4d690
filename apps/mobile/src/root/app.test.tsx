import { act, fireEvent, screen } from "@testing-library/react-native";
import { router } from "expo-router";

import * as appearanceSettings from "../features/settings/appearance-settings";
import {
  advanceTime,
  apiMock,
  buildOwnPlayer,
  getCurrentUrl,
  pressButton,
  renderApp,
} from "../testing";
import { respondWithSampleData } from "../testing/sample-responses";

describe("routing", () => {
  it("redirects a signed-out visitor to Sign in", async () => {
    await renderApp("/settings", { playerId: null });

    expect(getCurrentUrl()).toBe("/sign-in");
  });

  it("redirects a signed-in player away from Sign in", async () => {
    await renderApp("/sign-in");

    expect(getCurrentUrl()).toBe("/");
  });

  it("returns to Home from a deep link", async () => {
    await renderApp("/settings");

    await pressButton("Back");

    expect(getCurrentUrl()).toBe("/");
  });

  it("keeps a link that arrives while Sign in is open", async () => {
    apiMock.respond("createSession", { token: "session-token", player: buildOwnPlayer() });
    await renderApp("/", { playerId: null });
    act(() => router.push("/notifications"));
    await advanceTime(1);

    await pressButton("Sign in with Apple");

    expect(getCurrentUrl()).toBe("/notifications");
  });

  it("opens a screen once when its button is tapped twice", async () => {
    respondWithSampleData();
    await renderApp("/");
    const button = screen.getByRole("button", { name: "Notifications" });

    fireEvent.press(button);
    fireEvent.press(button);
    await pressButton("Back");

    expect(getCurrentUrl()).toBe("/");
  });
});

describe("error boundary", () => {
  const renderError = new Error("Render failed");
  let consoleSpy: jest.SpyInstance;

  beforeEach(() => {
    // React logs every error that a boundary catches.
    consoleSpy = jest.spyOn(console, "error").mockImplementation(() => undefined);
    jest.spyOn(appearanceSettings, "AppearanceSettings").mockImplementation(() => {
      throw renderError;
    });
  });

  afterEach(() => {
    consoleSpy.mockRestore();
    jest.mocked(appearanceSettings.AppearanceSettings).mockRestore();
  });

  it("reports a render error", async () => {
    const { crashReporter } = await renderApp("/settings");

    expect(crashReporter.reportError).toHaveBeenCalledWith(renderError);
  });

  it("renders the app again on retry", async () => {
    await renderApp("/settings");
    jest.mocked(appearanceSettings.AppearanceSettings).mockImplementation(() => <></>);

    await pressButton("Try again");

    expect(screen.queryByText("Something went wrong")).not.toBeOnTheScreen();
  });
});
