import AsyncStorage from "@react-native-async-storage/async-storage";
import { onlineManager } from "@tanstack/react-query";
import { screen } from "@testing-library/react-native";

import { advanceTime, apiMock, renderApp, VIEWER_ID } from "../testing";
import { respondWithSampleData } from "../testing/sample-responses";

const TWO_WEEKS_MS = 14 * 24 * 60 * 60 * 1000;
const PERSIST_DELAY_MS = 1500;

async function closeApp() {
  await advanceTime(PERSIST_DELAY_MS);
  screen.unmount();
}

describe("persisted cache", () => {
  it("opens a screen offline after two weeks", async () => {
    await renderApp("/profile/edit");
    await closeApp();
    jest.setSystemTime(Date.now() + TWO_WEEKS_MS);
    onlineManager.setOnline(false);

    await renderApp("/profile/edit");

    expect(screen.getByLabelText("Name")).toHaveDisplayValue("Lucía Ortega");
    expect(screen.getByText("Offline")).toBeOnTheScreen();
  });

  it.each([
    ["/leagues/crew", "Diego Ríos"],
    ["/matches?tab=results", "Sara / Diego"],
  ])("opens %s offline although only Home was visited", async (url, expectedText) => {
    respondWithSampleData();
    await renderApp("/");
    await advanceTime(PERSIST_DELAY_MS);
    await closeApp();
    onlineManager.setOnline(false);

    await renderApp(url);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it("keeps data whose last refetch failed", async () => {
    await renderApp("/profile/edit");
    await closeApp();
    apiMock.disconnect("getOwnPlayer");
    await renderApp("/profile/edit");
    await advanceTime(2000);
    await closeApp();

    await renderApp("/profile/edit");

    expect(screen.getByLabelText("Name")).toHaveDisplayValue("Lucía Ortega");
  });

  it("refetches restored data once", async () => {
    await renderApp("/settings");
    await closeApp();

    await renderApp("/settings");

    expect(apiMock.getRequests("getOwnPlayer")).toHaveLength(2);
  });

  it("is not shown to another account", async () => {
    await renderApp("/profile/edit");
    await closeApp();
    onlineManager.setOnline(false);

    await renderApp("/profile/edit", { playerId: "marco" });

    expect(screen.getByText("You’re offline")).toBeOnTheScreen();
  });

  it("is deleted when the session ends", async () => {
    const { realtime } = await renderApp("/settings");
    await advanceTime(PERSIST_DELAY_MS);
    apiMock.fail("getOwnPlayer", { status: 401, code: "invalid_session" });

    realtime.emit("resync");
    await advanceTime(PERSIST_DELAY_MS);

    expect(await AsyncStorage.getItem(`query-cache:${VIEWER_ID}`)).toBeNull();
  });
});
