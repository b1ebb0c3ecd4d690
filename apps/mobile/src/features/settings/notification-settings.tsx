import type { OwnPlayer, ReminderMinutes } from "@remontada/api-client";
import { Banner, ListGroup, SwitchRow } from "@remontada/ui";
import AlarmClock from "lucide-react-native/icons/alarm-clock";
import Bell from "lucide-react-native/icons/bell";
import BellOff from "lucide-react-native/icons/bell-off";
import Mail from "lucide-react-native/icons/mail";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useReminderPermission } from "../reminders/use-reminder-permission";
import { PickerRow } from "./picker-row";
import { useUpdateSettings } from "./use-update-settings";

const LEAD_TIMES: ReminderMinutes[] = [15, 60, 1440];

export function NotificationSettings({ player }: { player: OwnPlayer }): ReactElement {
  const { t } = useTranslation();
  const { permission, requestPermission } = useReminderPermission();
  const { mutate, isPending, variables } = useUpdateSettings();

  // A control shows its new value while the request runs, and reverts if it fails.
  const pendingSettings = isPending ? variables.body : {};
  const notificationsEnabled = pendingSettings.notificationsEnabled ?? player.notificationsEnabled;
  const reminderMinutes = pendingSettings.reminderMinutes ?? player.reminderMinutes;

  function setNotificationsEnabled(isEnabled: boolean): void {
    mutate({ body: { notificationsEnabled: isEnabled } });
    if (isEnabled && permission === "undetermined") {
      requestPermission();
    }
  }

  function setLeadTime(value: string): void {
    mutate({ body: { reminderMinutes: LEAD_TIMES.find((minutes) => String(minutes) === value) } });
  }

  return (
    <>
      {notificationsEnabled && permission === "denied" && (
        <Banner
          icon={BellOff}
          message={t("settings.remindersDenied")}
          action={{ label: t("settings.openSystemSettings"), onPress: requestPermission }}
        />
      )}
      <ListGroup>
        <SwitchRow
          icon={Bell}
          title={t("settings.reminders")}
          subtitle={t("settings.remindersHint")}
          value={notificationsEnabled}
          onChange={setNotificationsEnabled}
        />
        <PickerRow
          icon={AlarmClock}
          label={t("settings.leadTime")}
          options={LEAD_TIMES.map((minutes) => ({
            value: String(minutes),
            label: t(`settings.leadTimes.minutes${minutes}`),
          }))}
          value={String(reminderMinutes)}
          isDisabled={!notificationsEnabled}
          onChange={setLeadTime}
        />
        {player.email !== null && (
          <SwitchRow
            icon={Mail}
            title={t("settings.email")}
            subtitle={t("settings.emailHint")}
            value={pendingSettings.emailEnabled ?? player.emailEnabled}
            onChange={(emailEnabled) => mutate({ body: { emailEnabled } })}
          />
        )}
      </ListGroup>
    </>
  );
}
