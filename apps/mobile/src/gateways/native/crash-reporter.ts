import * as Sentry from "@sentry/react-native";

import type { CrashReporterGateway } from "../crash-reporter";

/** Starts Sentry. The app does not use `Sentry.wrap`, which records tapped text such as names. */
export function createCrashReporter(dsn: string | undefined): CrashReporterGateway {
  Sentry.init({
    dsn,
    enabled: !__DEV__ && Boolean(dsn),
    sendDefaultPii: false,
    // Breadcrumbs hold console output and request URLs, which contain names and invite codes.
    maxBreadcrumbs: 0,
    enableCaptureFailedRequests: false,
  });

  return {
    setPlayerId(playerId: string | null): void {
      Sentry.setUser(playerId === null ? null : { id: playerId });
    },
    reportError(error: unknown): void {
      Sentry.captureException(error);
    },
  };
}
