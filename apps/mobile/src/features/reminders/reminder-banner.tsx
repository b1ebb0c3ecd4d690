import { Banner } from "@remontada/ui";
import AlarmClockOff from "lucide-react-native/icons/alarm-clock-off";
import BellOff from "lucide-react-native/icons/bell-off";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useReminderPermission } from "./use-reminder-permission";

/** Explains a missing permission, and asks for it. */
export function ReminderBanner(): ReactElement {
  const { t } = useTranslation();
  const { permission, requestPermission } = useReminderPermission();

  return (
    <Banner
      icon={permission === "inexact" ? AlarmClockOff : BellOff}
      message={t(permission === "inexact" ? "reminders.banner.inexact" : "reminders.banner.off")}
      action={{ label: t("reminders.banner.allow"), onPress: requestPermission }}
    />
  );
}
