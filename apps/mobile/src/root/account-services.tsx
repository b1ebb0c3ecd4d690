import { useIsRestoring } from "@tanstack/react-query";
import type { ReactElement } from "react";

import { MatchQueueSender } from "../features/match-queue/match-queue-sender";
import { RealtimeSync } from "../features/realtime/realtime-sync";
import { ReminderSync } from "../features/reminders/reminder-sync";
import { SchedulePrefetch } from "../features/schedule/schedule-prefetch";
import { DeviceSettingsSync } from "../features/settings/device-settings-sync";
import { TabPrefetch } from "./tab-prefetch";

/** Background work that runs while a player is signed in. */
export function AccountServices(): ReactElement | null {
  if (useIsRestoring()) {
    return null;
  }
  return (
    <>
      <RealtimeSync />
      <ReminderSync />
      <SchedulePrefetch />
      <MatchQueueSender />
      <DeviceSettingsSync />
      <TabPrefetch />
    </>
  );
}
