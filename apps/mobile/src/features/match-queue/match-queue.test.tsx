import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, screen } from "@testing-library/react-native";

import {
  clearMatchQueue,
  enqueueResult,
  resumeMatchQueue,
  useMatchQueueStore,
} from "../../stores/match-queue";
import { endSession, getSession, startSession } from "../../stores/session";
import {
  advanceTime,
  apiMock,
  buildPage,
  getCurrentUrl,
  pressButton,
  renderApp,
  setOnline,
  VIEWER_ID,
} from "../../testing";
import { buildLocalResult, buildMatch } from "../../testing/match-fixtures";

const RESULTS_URL = "/matches?tab=results";
const STORAGE_KEY = `match-queue:${VIEWER_ID}`;
const SEASON_CLOSED = { status: 409, code: "season_closed", message: "This season has ended." };

function clearQueueMemory() {
  useMatchQueueStore.setState(useMatchQueueStore.getInitialState());
}

async function readStoredEntries() {
  return JSON.parse((await AsyncStorage.getItem(STORAGE_KEY)) ?? "{}").entries ?? [];
}

function getAttemptCount() {
  return apiMock.getRequests("logMatch").length;
}

/** Starts the app with one result in storage, as after a restart, and lets the first attempt finish. */
async function startWithQueuedResult(result = buildLocalResult()) {
  await enqueueResult(VIEWER_ID, result);
  clearQueueMemory();
  await renderApp(RESULTS_URL);
  await advanceTime(10);
}

beforeEach(() => {
  clearQueueMemory();
  apiMock.respond("listOwnMatches", buildPage([]));
  apiMock.respond("logMatch", buildMatch());
});

describe("the response table", () => {
  test("a stored match leaves the queue", async () => {
    await startWithQueuedResult();

    expect(getAttemptCount()).toBe(1);
    expect(await readStoredEntries()).toEqual([]);
  });

  test.each([
    ["no connection or a timeout", () => apiMock.disconnect("logMatch")],
    ["408", () => apiMock.fail("logMatch", { status: 408, code: "request_timeout" })],
    ["503", () => apiMock.fail("logMatch", { status: 503, code: "database_unavailable" })],
    ["a 403 that is not the API's JSON", () => apiMock.fail("logMatch", { status: 403 })],
    ["a 200 that is not the API's JSON", () => apiMock.fail("logMatch", { status: 200 })],
  ])("%s keeps the result queued", async (_name, mockFailure) => {
    mockFailure();

    await startWithQueuedResult();

    expect(await readStoredEntries()).toMatchObject([{ status: "queued", attemptCount: 1 }]);
  });

  test("the delay between attempts doubles", async () => {
    apiMock.disconnect("logMatch");
    await startWithQueuedResult();

    await advanceTime(2_000);
    expect(getAttemptCount()).toBe(2);
    await advanceTime(3_900);
    expect(getAttemptCount()).toBe(2);
    await advanceTime(200);
    expect(getAttemptCount()).toBe(3);
  });

  test("429 waits for Retry-After, even after a reconnection", async () => {
    apiMock.fail("logMatch", {
      status: 429,
      code: "rate_limited",
      headers: { "retry-after": "20" },
    });
    await startWithQueuedResult();

    await setOnline(false);
    await setOnline(true);
    await advanceTime(19_000);
    expect(getAttemptCount()).toBe(1);
    await advanceTime(1_000);
    expect(getAttemptCount()).toBe(2);
  });

  test("401 signs out and keeps the result", async () => {
    apiMock.fail("logMatch", { status: 401, code: "unauthorized" });

    await startWithQueuedResult();

    expect(getSession()).toBeNull();
    expect(await readStoredEntries()).toMatchObject([{ status: "queued" }]);
  });

  test.each([400, 403, 404, 409, 422])(
    "%i turns the result into a draft with the server's message",
    async (status) => {
      apiMock.fail("logMatch", { status, code: "refused", message: "The server's reason." });

      await startWithQueuedResult();

      expect(await readStoredEntries()).toMatchObject([
        { status: "draft", refusal: { message: "The server's reason." } },
      ]);
    },
  );
});

describe("no result is lost or duplicated", () => {
  test("a response lost after commit is resent with the same body", async () => {
    apiMock.disconnect("logMatch");
    await startWithQueuedResult();
    apiMock.respond("logMatch", buildMatch());

    await advanceTime(2_000);

    const [firstRequest, secondRequest] = apiMock.getRequests("logMatch");
    expect(secondRequest?.body).toEqual(firstRequest?.body);
    expect(await readStoredEntries()).toEqual([]);
  });

  test("an app killed while sending resends the same id at the next start", async () => {
    let storageDuringRequest = "";
    apiMock.respondWith("logMatch", async () => {
      storageDuringRequest = (await AsyncStorage.getItem(STORAGE_KEY)) ?? "";
      return buildMatch();
    });
    await startWithQueuedResult();
    screen.unmount();
    clearQueueMemory();
    await AsyncStorage.setItem(STORAGE_KEY, storageDuringRequest);

    await renderApp(RESULTS_URL);
    await advanceTime(10);

    expect(apiMock.getRequests("logMatch")).toMatchObject([
      { body: { id: "match-1" } },
      { body: { id: "match-1" } },
    ]);
    expect(await readStoredEntries()).toEqual([]);
  });

  test("a different player neither sees nor sends the queue", async () => {
    await enqueueResult(VIEWER_ID, buildLocalResult());

    await renderApp(RESULTS_URL, { playerId: "sara" });
    await advanceTime(5_000);

    expect(getAttemptCount()).toBe(0);
    expect(screen.queryByText("Queued")).toBeNull();
  });

  test("the queue is sent with its owner's token when they sign in again", async () => {
    await enqueueResult(VIEWER_ID, buildLocalResult());
    await renderApp(RESULTS_URL, { playerId: "sara" });
    act(endSession);
    await advanceTime(10);

    act(() => startSession({ token: "new-token", playerId: VIEWER_ID, isProfileComplete: true }));
    await advanceTime(10);
    await advanceTime(10);
    await advanceTime(10);

    expect(apiMock.getRequests("logMatch")).toMatchObject([
      { headers: { Authorization: "Bearer new-token" } },
    ]);
  });

  test("a season closed while the result was queued leaves an editable draft", async () => {
    apiMock.fail("logMatch", SEASON_CLOSED);
    await startWithQueuedResult();
    expect(screen.getByText("Not saved")).toBeOnTheScreen();
    expect(screen.getByText("This season has ended.")).toBeOnTheScreen();

    await pressButton("Edit");

    expect(getCurrentUrl()).toBe("/matches/log?draftId=match-1");
  });

  test("a daylight-saving change alters neither the time played nor the retry delay", async () => {
    // Madrid's clocks go back from 03:00 to 02:00 one second later.
    jest.setSystemTime(new Date("2027-10-31T02:59:59+02:00"));
    apiMock.disconnect("logMatch");
    await startWithQueuedResult(buildLocalResult({ playedAt: "2027-10-31T00:30:00.000Z" }));

    await advanceTime(2_000);

    expect(new Date().getTimezoneOffset()).toBe(-60);
    expect(apiMock.getRequests("logMatch")[1]?.body).toMatchObject({
      playedAt: "2027-10-31T00:30:00.000Z",
    });
  });

  test("a failing result does not hold up the next one", async () => {
    apiMock.fail("logMatch", { status: 500, code: "internal_error" });
    await enqueueResult(VIEWER_ID, buildLocalResult({ id: "match-0" }));

    await startWithQueuedResult();
    await advanceTime(10);

    expect(apiMock.getRequests("logMatch")).toMatchObject([
      { body: { id: "match-0" } },
      { body: { id: "match-1" } },
    ]);
  });

  test("reconnecting ends the backoff", async () => {
    apiMock.disconnect("logMatch");
    await startWithQueuedResult();

    await setOnline(false);
    await setOnline(true);
    await advanceTime(10);

    expect(getAttemptCount()).toBe(2);
  });
});

test("discarding a draft removes it after a confirmation", async () => {
  apiMock.fail("logMatch", SEASON_CLOSED);
  await startWithQueuedResult();

  await pressButton("Discard");
  await pressButton("Discard result");

  expect(await readStoredEntries()).toEqual([]);
});

describe("the store", () => {
  test("concurrent writes keep both results", async () => {
    await Promise.all(["a", "b"].map((id) => enqueueResult(VIEWER_ID, buildLocalResult({ id }))));

    expect(await readStoredEntries()).toMatchObject([
      { result: { id: "a" } },
      { result: { id: "b" } },
    ]);
  });

  test("a result that could not be written is not offered to the sender", async () => {
    jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error("Disk full"));

    await expect(enqueueResult(VIEWER_ID, buildLocalResult())).rejects.toThrow("Disk full");

    expect(useMatchQueueStore.getState().entriesByPlayerId[VIEWER_ID]).toBeUndefined();
  });

  test("an unknown format version is never overwritten", async () => {
    const json = JSON.stringify({ version: 2, entries: [] });
    await AsyncStorage.setItem(STORAGE_KEY, json);

    await expect(resumeMatchQueue(VIEWER_ID)).rejects.toThrow("version");

    expect(await AsyncStorage.getItem(STORAGE_KEY)).toBe(json);
  });

  test("clearing one player's queue keeps another's", async () => {
    await enqueueResult(VIEWER_ID, buildLocalResult());
    await enqueueResult("sara", buildLocalResult());

    await clearMatchQueue(VIEWER_ID);

    expect(await AsyncStorage.getAllKeys()).toEqual(["match-queue:sara"]);
  });
});
