import type { Locale, ReminderView } from "@remontada/api-client";

import { getFormatters } from "../../format/formatters";
import type { ReminderContent } from "../../gateways";
import { i18n } from "../../i18n";

/** Writes the text as it reads at `reminder.fireAt`, which may be weeks from now. */
export function buildReminderContent(reminder: ReminderView, language: Locale): ReminderContent {
  const t = i18n.getFixedT(language);
  const { formatDate, formatTime } = getFormatters(language);
  const time = formatTime(reminder.scheduledAt);
  const isSameDay = formatDate(reminder.fireAt) === formatDate(reminder.scheduledAt);

  return {
    title: t(isSameDay ? "reminders.notification.title" : "reminders.notification.titleTomorrow", {
      time,
    }),
    body: [reminder.leagueName ?? t("common.friendly"), reminder.clubName]
      .filter(Boolean)
      .join(" · "),
    channelName: t("reminders.notification.channel"),
  };
}
