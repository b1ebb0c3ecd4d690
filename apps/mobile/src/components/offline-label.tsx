import { Pill, Text, type TextProps } from "@remontada/ui";
import WifiOff from "lucide-react-native/icons/wifi-off";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useFormatters } from "../hooks/use-formatters";
import { useIsOnline } from "../hooks/use-is-online";

/** Renders nothing while online. */
export function OfflineLabel(): ReactElement | null {
  const { t } = useTranslation();
  return useIsOnline() ? null : <Pill icon={WifiOff} label={t("common.offline")} />;
}

/** "Updated 2 h ago". `updatedAt` is a query's `dataUpdatedAt`. */
export function DataAge({
  updatedAt,
  ...textProps
}: { updatedAt: number } & TextProps): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeTime } = useFormatters();
  return (
    <Text variant="caption" color="$muted" {...textProps}>
      {t("common.updatedAt", { age: formatRelativeTime(updatedAt) })}
    </Text>
  );
}
