import { createFakePush } from "../../../../dev/mobile/gateways/fake-push";
import { FakeRealtime } from "../../../../dev/mobile/gateways/fake-realtime";
import type { Gateways, TokenStorageGateway } from "../gateways";

export type TestGateways = Gateways & { realtime: FakeRealtime };

function createMemoryTokenStorage(): TokenStorageGateway {
  let storedToken: string | null = null;
  return {
    readToken: async () => storedToken,
    async writeToken(token) {
      storedToken = token;
    },
    async deleteToken() {
      storedToken = null;
    },
  };
}

export function createTestGateways(): TestGateways {
  return {
    identity: {
      signIn: jest.fn(async (provider) => ({ provider, idToken: "id-token", nonce: "nonce" })),
    },
    tokenStorage: createMemoryTokenStorage(),
    push: createFakePush(jest.fn()),
    realtime: new FakeRealtime(),
    calendar: {
      isAvailable: jest.fn(async () => true),
      addEvent: jest.fn(async () => "saved" as const),
    },
    share: {
      shareText: jest.fn(async () => undefined),
      shareTextFile: jest.fn(async () => undefined),
      shareImage: jest.fn(async () => undefined),
    },
    spreadsheetPicker: { pickSpreadsheet: jest.fn(async () => null) },
    photoPicker: { pickPhoto: jest.fn(async () => null) },
    viewCapture: { captureView: jest.fn(async () => "file:///capture.png") },
    dateTimePicker: { Dialog: jest.fn(() => null) },
    appearance: { setTheme: jest.fn() },
    crashReporter: { setPlayerId: jest.fn(), reportError: jest.fn() },
  };
}
