import { useIsRestoring } from "@tanstack/react-query";
import type { ReactElement } from "react";

import { MatchQueueSender } from "../features/match-queue/match-queue-sender";
import { RealtimeSync } from "../features/realtime/realtime-sync";
import { ReminderSync } from "../features/reminders/reminder-sync";
import { DeviceSettingsSync } from "../features/settings/device-settings-sync";
import { OfflinePrefetch } from "./offline-prefetch";

/** Background work that runs while a player is signed in. */
export function AccountServices(): ReactElement | null {
  if (useIsRestoring()) {
    return null;
  }
  return (
    <>
      <RealtimeSync />
      <ReminderSync />
      <MatchQueueSender />
      <DeviceSettingsSync />
      <OfflinePrefetch />
    </>
  );
}
