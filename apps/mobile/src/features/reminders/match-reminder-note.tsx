import { Note } from "@remontada/ui";
import Bell from "lucide-react-native/icons/bell";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useFormatters } from "../../hooks/use-formatters";
import { ReminderBanner } from "./reminder-banner";
import { useReminderPermission } from "./use-reminder-permission";
import { useReminders } from "./use-reminders";

/** Says when the match's reminder arrives, or why it will not. */
export function MatchReminderNote({ matchId }: { matchId: string }): ReactElement | null {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { permission } = useReminderPermission();
  const reminder = useReminders().data?.items.find((item) => item.matchId === matchId);

  if (reminder === undefined || permission === undefined) {
    return null;
  }
  if (permission !== "granted") {
    return <ReminderBanner />;
  }
  return (
    <Note icon={Bell} message={t("reminders.note", { time: formatDateTime(reminder.fireAt) })} />
  );
}
