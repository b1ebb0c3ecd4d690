import AsyncStorage from "@react-native-async-storage/async-storage";
import { onlineManager } from "@tanstack/react-query";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { ExpoRoot } from "expo-router";
// `expo-router/testing-library` exports these too, but also replaces Reanimated with a mock that
// lacks `useReducedMotion`.
import { store as routerStore } from "expo-router/build/global-state/router-store";
import { getMockContext } from "expo-router/build/testing-library/mock-config";

import { AppProviders } from "../root/app-providers";
import { usePreferencesStore } from "../stores/preferences";
import { useSessionStore } from "../stores/session";
import { writeSession } from "../stores/session-storage";
import { API_URL, apiMock } from "./api-mock";
import { buildOwnPlayer, VIEWER_ID } from "./fixtures";
import { createTestGateways, type TestGateways } from "./gateways";

export interface RenderOptions {
  /** Null starts signed out. */
  playerId?: string | null;
  isProfileComplete?: boolean;
  gateways?: TestGateways;
}

export const routes = getMockContext(`${__dirname}/../app`);

beforeEach(async () => {
  jest.useFakeTimers();
  onlineManager.setOnline(true);
  useSessionStore.setState(useSessionStore.getInitialState());
  usePreferencesStore.setState(usePreferencesStore.getInitialState());
  await AsyncStorage.clear();
  apiMock.respond("getOwnPlayer", buildOwnPlayer());
  apiMock.respond("createSocketToken", { token: "socket-token" });
});

/** Advances the fake clock, and runs the promises and renders that its timers start. */
export async function advanceTime(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Starts the whole app at `url`. Storage persists within a test, so a second call is a cold start. */
export async function renderApp(
  url: string,
  {
    playerId = VIEWER_ID,
    isProfileComplete = true,
    gateways = createTestGateways(),
  }: RenderOptions = {},
): Promise<TestGateways> {
  if (playerId !== null) {
    await writeSession(gateways.tokenStorage, {
      token: `token-${playerId}`,
      playerId,
      isProfileComplete,
    });
  }
  render(
    <AppProviders apiUrl={API_URL} gateways={gateways}>
      <ExpoRoot context={routes} location={url} />
    </AppProviders>,
  );
  // Restoring the session, restoring the cache and the first responses each need a render.
  for (let renderIndex = 0; renderIndex < 3; renderIndex += 1) {
    await advanceTime(1);
  }
  return gateways;
}

export async function setOnline(isOnline: boolean): Promise<void> {
  act(() => onlineManager.setOnline(isOnline));
  await advanceTime(1);
}

/** Returns the current route's path and query string. */
export function getCurrentUrl(): string {
  return routerStore.getRouteInfo().pathnameWithParams;
}

/** Presses a button, then waits for the request or the overlay animation that it starts. */
export async function pressButton(name: string | RegExp): Promise<void> {
  fireEvent.press(await screen.findByRole("button", { name }));
  await advanceTime(1);
  await advanceTime(500);
}

/** Returns the path alone: the query string keeps the parameters of the link that started the app. */
export function getCurrentPath(): string {
  return routerStore.getRouteInfo().pathname;
}

/** Ticks players in the open player sheet, then waits for it to close. */
export async function pickPlayers(...names: string[]): Promise<void> {
  for (const name of names) {
    fireEvent.press(await screen.findByRole("checkbox", { name }));
  }
  await advanceTime(500);
}
