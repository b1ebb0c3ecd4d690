import type { Gateways } from "../context";
import { deviceAppearance } from "./appearance";
import { deviceCalendar } from "./calendar";
import { createCrashReporter } from "./crash-reporter";
import { dateTimePicker } from "./date-time-picker";
import { createIdentityGateway } from "./identity";
import { photoPicker, spreadsheetPicker } from "./pickers";
import { createPushGateway } from "./push";
import { webSocketRealtime } from "./realtime";
import { shareSheet } from "./share";
import { secureTokenStorage } from "./token-storage";
import { viewCapture } from "./view-capture";

interface NativeGatewayOptions {
  apiUrl: string;
}

/** Call once, while the entry point loads: it starts Sentry and the notification handlers. */
export function createNativeGateways({ apiUrl }: NativeGatewayOptions): Gateways {
  return {
    crashReporter: createCrashReporter(process.env.EXPO_PUBLIC_SENTRY_DSN),
    identity: createIdentityGateway({
      apiUrl,
      clientIds: {
        apple: process.env.EXPO_PUBLIC_APPLE_CLIENT_ID,
        google: process.env.EXPO_PUBLIC_GOOGLE_CLIENT_ID,
      },
    }),
    tokenStorage: secureTokenStorage,
    push: createPushGateway(),
    calendar: deviceCalendar,
    share: shareSheet,
    spreadsheetPicker,
    photoPicker,
    viewCapture,
    dateTimePicker,
    appearance: deviceAppearance,
    realtime: webSocketRealtime,
  };
}
