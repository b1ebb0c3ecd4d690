import type { MatchView } from "@remontada/api-client";
import { Pill } from "@remontada/ui";
import Check from "lucide-react-native/icons/check";
import Clock from "lucide-react-native/icons/clock";
import Flag from "lucide-react-native/icons/flag";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

export function MatchStatusPill({ match }: { match: MatchView }): ReactElement {
  const { t } = useTranslation();

  if (match.status === "confirmed") {
    return <Pill tone="accent" icon={Check} label={t("matches.status.confirmed")} />;
  }
  if (match.status === "disputed") {
    return <Pill tone="danger" icon={Flag} label={t("matches.status.disputed")} />;
  }
  return match.actions.includes("confirm") ? (
    <Pill tone="warning" label={t("matches.status.confirm")} />
  ) : (
    <Pill tone="primary" icon={Clock} label={t("matches.status.pending")} />
  );
}
