import AsyncStorage from "@react-native-async-storage/async-storage";
import type { PushGateway, PushPermission, ReminderContent } from "@remontada/mobile/src/gateways";

import { recordCall } from "./call-log";

/** Set it to a `PushPermission` to try that state; in the browser it is a localStorage key. */
const PERMISSION_KEY = "dev.pushPermission";
const REMINDER_KEY_PREFIX = "dev.reminder.";
const ANSWERED_PERMISSIONS: PushPermission[] = ["denied", "inexact", "granted"];

type NotificationPresenter = (content: ReminderContent, onTap: () => void) => void;

async function getPermission(): Promise<PushPermission> {
  const storedValue = await AsyncStorage.getItem(PERMISSION_KEY);
  return ANSWERED_PERMISSIONS.find((permission) => permission === storedValue) ?? "undetermined";
}

async function listReminderKeys(): Promise<string[]> {
  const keys = await AsyncStorage.getAllKeys();
  return keys.filter((key) => key.startsWith(REMINDER_KEY_PREFIX));
}

/** Records its calls and fires each reminder immediately, once per match and time. */
export function createFakePush(presentNotification: NotificationPresenter): PushGateway {
  let tapListener: ((matchId: string) => void) | null = null;

  return {
    getPermission,

    async register(): Promise<string | null> {
      recordCall({ method: "push.register" });
      if ((await getPermission()) === "undetermined") {
        await AsyncStorage.setItem(PERMISSION_KEY, "granted");
      }
      return (await getPermission()) === "denied" ? null : "dev-push-token";
    },

    async schedule(matchId: string, fireAt: Date, content: ReminderContent): Promise<void> {
      const key = REMINDER_KEY_PREFIX + matchId;
      recordCall({ method: "push.schedule", matchId, fireAt: fireAt.toISOString() });
      if ((await AsyncStorage.getItem(key)) !== fireAt.toISOString()) {
        await AsyncStorage.setItem(key, fireAt.toISOString());
        presentNotification(content, () => tapListener?.(matchId));
      }
    },

    async cancel(matchId: string): Promise<void> {
      recordCall({ method: "push.cancel", matchId });
      await AsyncStorage.removeItem(REMINDER_KEY_PREFIX + matchId);
    },

    async cancelAll(): Promise<void> {
      recordCall({ method: "push.cancelAll" });
      await Promise.all((await listReminderKeys()).map((key) => AsyncStorage.removeItem(key)));
    },

    async listScheduledMatchIds(): Promise<string[]> {
      return (await listReminderKeys()).map((key) => key.slice(REMINDER_KEY_PREFIX.length));
    },

    /** Acts as a player who allows everything in the system settings. */
    async openSettings(): Promise<void> {
      recordCall({ method: "push.openSettings" });
      await AsyncStorage.setItem(PERMISSION_KEY, "granted");
    },

    subscribeToTaps(listener: (matchId: string) => void): () => void {
      tapListener = listener;
      return () => {
        tapListener = null;
      };
    },
  };
}
