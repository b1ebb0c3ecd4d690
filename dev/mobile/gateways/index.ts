import type {
  CrashReporterGateway,
  Gateways,
  IdentityGateway,
} from "@remontada/mobile/src/gateways";
import { webSocketRealtime } from "@remontada/mobile/src/gateways/native/realtime";
import { Platform } from "react-native";

import { createBrowserGateways } from "./browser";
import { createPhoneGateways } from "./phone";

/** React already shows each error in development. */
const silentCrashReporter: CrashReporterGateway = {
  setPlayerId: () => undefined,
  reportError: () => undefined,
};

export function createDevGateways(identity: IdentityGateway): Gateways {
  return {
    ...(Platform.OS === "web" ? createBrowserGateways() : createPhoneGateways()),
    identity,
    realtime: webSocketRealtime,
    crashReporter: silentCrashReporter,
  };
}
