import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AuthorizationStatus,
  type Event,
  EventType,
  type Notification,
  TriggerType,
} from "@notifee/react-native";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { randomUUID } from "expo-crypto";
import { isDevice } from "expo-device";
import { Linking, Platform } from "react-native";

import type { PushGateway, PushPermission, ReminderContent } from "../push";

const CHANNEL_ID = "match-reminders";
/** The drawable that plugins/with-notification-icon.ts adds to the Android project. */
const SMALL_ICON = "notification_icon";
/** Written by the first `register()`, so it also records that the system prompt was shown. */
const INSTALLATION_ID_KEY = "push-installation-id";

async function getPermission(): Promise<PushPermission> {
  const { authorizationStatus, android } = await notifee.getNotificationSettings();
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) {
    return "undetermined";
  }
  if (authorizationStatus === AuthorizationStatus.DENIED) {
    // Android also reports DENIED before it has asked.
    const isBeforePrompt =
      Platform.OS === "android" && (await AsyncStorage.getItem(INSTALLATION_ID_KEY)) === null;
    return isBeforePrompt ? "undetermined" : "denied";
  }
  if (await notifee.isChannelBlocked(CHANNEL_ID)) {
    return "denied";
  }
  return android.alarm === AndroidNotificationSetting.DISABLED ? "inexact" : "granted";
}

async function register(): Promise<string | null> {
  const { authorizationStatus } = await notifee.requestPermission({ badge: false });
  const installationId = (await AsyncStorage.getItem(INSTALLATION_ID_KEY)) ?? randomUUID();
  await AsyncStorage.setItem(INSTALLATION_ID_KEY, installationId);

  // A simulator shows reminders too, but must not replace the token of the player's phone.
  const isAuthorized = authorizationStatus >= AuthorizationStatus.AUTHORIZED;
  return isAuthorized && isDevice ? `${Platform.OS}:${installationId}` : null;
}

async function schedule(matchId: string, fireAt: Date, content: ReminderContent): Promise<void> {
  await notifee.createChannel({
    id: CHANNEL_ID,
    name: content.channelName,
    importance: AndroidImportance.HIGH,
    sound: "default",
  });
  // Without the exact-alarm permission, Notifee drops an exact trigger silently.
  const alarmType =
    (await getPermission()) === "inexact"
      ? AlarmType.SET_AND_ALLOW_WHILE_IDLE
      : AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE;

  await notifee.createTriggerNotification(
    {
      id: matchId,
      title: content.title,
      // Android renders the body as HTML, and it contains names that players typed.
      body: Platform.OS === "android" ? escapeHtml(content.body) : content.body,
      android: { channelId: CHANNEL_ID, smallIcon: SMALL_ICON, pressAction: { id: "default" } },
      ios: { sound: "default" },
    },
    { type: TriggerType.TIMESTAMP, timestamp: fireAt.getTime(), alarmManager: { type: alarmType } },
  );
}

function escapeHtml(text: string): string {
  return text.replaceAll("&", "&amp;").replaceAll("<", "&lt;");
}

async function openSettings(): Promise<void> {
  if (Platform.OS === "ios") {
    await Linking.openSettings();
  } else if ((await getPermission()) === "inexact") {
    await notifee.openAlarmPermissionSettings();
  } else {
    await notifee.openNotificationSettings();
  }
}

/** Call this while the entry point loads: Android runs the background handler without any UI. */
export function createPushGateway(): PushGateway {
  let tapListener: ((matchId: string) => void) | null = null;
  let pendingMatchId: string | null = null;

  function reportTap(notification: Notification | undefined): void {
    if (notification?.id === undefined) {
      return;
    }
    if (tapListener === null) {
      pendingMatchId = notification.id;
    } else {
      tapListener(notification.id);
    }
  }

  function handleEvent({ type, detail }: Event): void {
    if (type === EventType.PRESS) {
      reportTap(detail.notification);
    }
  }

  function subscribeToTaps(listener: (matchId: string) => void): () => void {
    tapListener = listener;
    if (pendingMatchId !== null) {
      listener(pendingMatchId);
      pendingMatchId = null;
    }
    return () => {
      tapListener = null;
    };
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(async (event) => handleEvent(event));
  // iOS reports the tap that launched the app as an event.
  if (Platform.OS === "android") {
    void notifee.getInitialNotification().then((initial) => reportTap(initial?.notification));
  }

  return {
    getPermission,
    register,
    schedule,
    cancel: (matchId) => notifee.cancelNotification(matchId),
    cancelAll: () => notifee.cancelAllNotifications(),
    listScheduledMatchIds: () => notifee.getTriggerNotificationIds(),
    openSettings,
    subscribeToTaps,
  };
}
