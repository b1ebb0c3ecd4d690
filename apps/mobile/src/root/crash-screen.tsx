import { ErrorState, Screen } from "@remontada/ui";
import type { ErrorBoundaryProps } from "expo-router";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { type ReactElement, useEffect } from "react";
import { useTranslation } from "react-i18next";

import { useGateways } from "../gateways";

export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useTranslation();
  const { crashReporter } = useGateways();

  useEffect(() => crashReporter.reportError(error), [crashReporter, error]);

  return (
    <Screen>
      <ErrorState
        icon={TriangleAlert}
        title={t("common.errors.crashTitle")}
        message={t("common.errors.crashMessage")}
        actionLabel={t("common.retry")}
        onAction={() => void retry()}
      />
    </Screen>
  );
}
