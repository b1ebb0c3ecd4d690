import { useOwnPlayer } from "../../hooks/use-own-player";
import { useReminderPermission } from "./use-reminder-permission";
import { useReminders } from "./use-reminders";

/** True when the system blocks or delays reminders that the player has turned on. */
export function useIsReminderBannerVisible(): boolean {
  const { data: player } = useOwnPlayer();
  const { data: reminders } = useReminders();
  const { permission } = useReminderPermission();

  if (
    permission === undefined ||
    permission === "granted" ||
    player?.notificationsEnabled === false
  ) {
    return false;
  }
  // Only a refusal is worth mentioning before there is a match to be reminded of.
  return permission === "denied" || Boolean(reminders?.items.length);
}
