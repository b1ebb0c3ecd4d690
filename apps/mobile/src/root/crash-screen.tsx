import { ErrorState, Screen } from "@remontada/ui";
import { onlineManager } from "@tanstack/react-query";
import type { ErrorBoundaryProps } from "expo-router";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { type ReactElement, useEffect } from "react";
import { useTranslation } from "react-i18next";

import { deletePersistedCache } from "../api/query-persistence";
import { useGateways } from "../gateways";
import { getSession } from "../stores/session";

export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useTranslation();
  const { crashReporter } = useGateways();

  useEffect(() => crashReporter.reportError(error), [crashReporter, error]);

  async function restartScreens(): Promise<void> {
    const session = getSession();
    // Cached data may be the cause, and would crash again before its refetch. Offline it is all there is.
    if (session !== null && onlineManager.isOnline()) {
      await deletePersistedCache(session.playerId);
    }
    await retry();
  }

  return (
    <Screen>
      <ErrorState
        icon={TriangleAlert}
        title={t("common.errors.crashTitle")}
        message={t("common.errors.crashMessage")}
        actionLabel={t("common.retry")}
        onAction={() => void restartScreens()}
      />
    </Screen>
  );
}
