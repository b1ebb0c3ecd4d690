import AsyncStorage from "@react-native-async-storage/async-storage";
import * as Sentry from "@sentry/react-native";
import { digestStringAsync } from "expo-crypto";
import * as SecureStore from "expo-secure-store";
import { openAuthSessionAsync, WebBrowserResultType } from "expo-web-browser";

import { createCrashReporter } from "./crash-reporter";
import { createIdentityGateway } from "./identity";
import { secureTokenStorage } from "./token-storage";

jest.mock("@sentry/react-native", () => ({
  init: jest.fn(),
  setUser: jest.fn(),
  captureException: jest.fn(),
}));
jest.mock("expo-crypto", () => ({
  ...jest.requireActual("expo-crypto"),
  randomUUID: () => "raw-nonce",
  getRandomValues: (values: Uint8Array) => values.fill(7),
  digestStringAsync: jest.fn(async () => "hashed-nonce"),
}));
jest.mock("expo-web-browser", () => ({
  ...jest.requireActual("expo-web-browser"),
  openAuthSessionAsync: jest.fn(),
}));
jest.mock("expo-secure-store", () => {
  const keychain = new Map<string, string>();
  return {
    getItemAsync: async (key: string) => keychain.get(key) ?? null,
    setItemAsync: async (key: string, value: string) => void keychain.set(key, value),
    deleteItemAsync: async (key: string) => void keychain.delete(key),
  };
});

beforeEach(() => jest.clearAllMocks());

describe("identity", () => {
  const API_URL = "https://api.remontada.test";
  const identity = createIdentityGateway({
    apiUrl: API_URL,
    clientIds: { apple: "apple-client", google: "google-client" },
  });

  function returnWith(fragment: Record<string, string>) {
    jest.mocked(openAuthSessionAsync).mockImplementation(async (url) => {
      const state = new URL(url).searchParams.get("state") ?? "";
      const parameters = new URLSearchParams({ state, ...fragment });
      return { type: "success", url: `${API_URL}/auth/return#${parameters.toString()}` };
    });
  }

  function getAuthorizationParameters() {
    const url = jest.mocked(openAuthSessionAsync).mock.calls[0]?.[0] ?? "";
    return Object.fromEntries(new URL(url).searchParams);
  }

  beforeEach(() => returnWith({ id_token: "id-token" }));

  test("returns the ID token with the raw nonce", async () => {
    expect(await identity.signIn("google")).toEqual({
      provider: "google",
      idToken: "id-token",
      nonce: "raw-nonce",
    });
  });

  test("gives the provider only the nonce's SHA-256", async () => {
    await identity.signIn("google");

    expect(digestStringAsync).toHaveBeenCalledWith("SHA-256", "raw-nonce");
    expect(getAuthorizationParameters().nonce).toBe("hashed-nonce");
  });

  test("asks Google for a code at the server's callback", async () => {
    await identity.signIn("google");

    expect(getAuthorizationParameters()).toEqual({
      client_id: "google-client",
      redirect_uri: `${API_URL}/auth/google/callback`,
      response_type: "code",
      scope: "openid email",
      prompt: "select_account",
      nonce: expect.any(String),
      state: expect.any(String),
    });
  });

  test("asks Apple to post its code to the server's callback", async () => {
    await identity.signIn("apple");

    expect(getAuthorizationParameters()).toMatchObject({
      client_id: "apple-client",
      redirect_uri: `${API_URL}/auth/apple/callback`,
      response_mode: "form_post",
    });
  });

  test("waits for the HTTPS return URL", async () => {
    await identity.signIn("apple");

    expect(openAuthSessionAsync).toHaveBeenCalledWith(
      expect.stringContaining("https://appleid.apple.com/auth/authorize?"),
      `${API_URL}/auth/return`,
      { preferUniversalLinks: true },
    );
  });

  test("returns null when the player closes the browser", async () => {
    jest.mocked(openAuthSessionAsync).mockResolvedValue({ type: WebBrowserResultType.CANCEL });

    expect(await identity.signIn("google")).toBeNull();
  });

  test.each([
    ["apple", "user_cancelled_authorize"],
    ["google", "access_denied"],
  ] as const)("returns null when %s reports %s", async (provider, error) => {
    returnWith({ error });

    expect(await identity.signIn(provider)).toBeNull();
  });

  test("rejects a response with another request's state", async () => {
    returnWith({ id_token: "id-token", state: "other" });

    await expect(identity.signIn("google")).rejects.toThrow("state_mismatch");
  });

  test("rejects when the server reports an error", async () => {
    returnWith({ error: "server_error" });

    await expect(identity.signIn("google")).rejects.toThrow("server_error");
  });
});

describe("token storage", () => {
  beforeEach(() => secureTokenStorage.writeToken("session"));

  test("reads the token that it wrote", async () => {
    expect(await secureTokenStorage.readToken()).toBe("session");
  });

  test("reads null after deletion", async () => {
    await secureTokenStorage.deleteToken();

    expect(await secureTokenStorage.readToken()).toBeNull();
  });

  test("erases a token that survived a reinstallation", async () => {
    await AsyncStorage.clear();

    expect(await secureTokenStorage.readToken()).toBeNull();
    expect(await SecureStore.getItemAsync("session-token")).toBeNull();
  });
});

describe("crash reporter", () => {
  const DSN = "https://key@sentry.test/1";

  test("is off in development", () => {
    createCrashReporter(DSN);

    expect(Sentry.init).toHaveBeenCalledWith(expect.objectContaining({ enabled: false }));
  });

  test("records no breadcrumbs or default personal data", () => {
    createCrashReporter(DSN);

    expect(Sentry.init).toHaveBeenCalledWith(
      expect.objectContaining({ maxBreadcrumbs: 0, sendDefaultPii: false }),
    );
  });

  test.each([
    ["player-1", { id: "player-1" }],
    [null, null],
  ])("sets the user for player id %s", (playerId, expectedUser) => {
    createCrashReporter(DSN).setPlayerId(playerId);

    expect(Sentry.setUser).toHaveBeenCalledWith(expectedUser);
  });

  test("captures a reported error", () => {
    const error = new Error("render failed");

    createCrashReporter(DSN).reportError(error);

    expect(Sentry.captureException).toHaveBeenCalledWith(error);
  });
});
