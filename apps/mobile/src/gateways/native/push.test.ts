import type * as Notifee from "@notifee/react-native";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { AppRegistry, DeviceEventEmitter, Linking, NativeModules, Platform } from "react-native";

import type { PushGateway } from "../push";
import type * as NativePush from "./push";

jest.mock("expo-crypto", () => ({ randomUUID: () => "installation-1" }));
const mockDevice = { isDevice: true };
jest.mock("expo-device", () => mockDevice);

// Only Notifee's native module is replaced, so its own validators check every argument.
const nativeModule = {
  ANDROID_API_LEVEL: 35,
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  getNotificationSettings: jest.fn(),
  requestPermission: jest.fn(),
  isChannelBlocked: jest.fn(),
  getInitialNotification: jest.fn(),
  createChannel: jest.fn(async () => undefined),
  createTriggerNotification: jest.fn(async () => undefined),
  cancelNotification: jest.fn(),
  cancelAllNotificationsWithIds: jest.fn(),
  cancelAllNotifications: jest.fn(),
  getTriggerNotificationIds: jest.fn(async () => ["match-1"]),
  openAlarmPermissionSettings: jest.fn(),
  openNotificationSettings: jest.fn(),
};
NativeModules.NotifeeApiModule = nativeModule;
const registerHeadlessTask = jest.spyOn(AppRegistry, "registerHeadlessTask");
const { AlarmType, AndroidNotificationSetting, AuthorizationStatus, EventType } =
  jest.requireActual<typeof Notifee>("@notifee/react-native");
const { createPushGateway } = jest.requireActual<typeof NativePush>("./push");
const getHeadlessTask = registerHeadlessTask.mock.calls.find(([name]) =>
  name.endsWith("notification-event"),
)?.[1];

const isAndroid = Platform.OS === "android";
const CONTENT = { title: "Match at 19:30", body: "Pádel Norte", channelName: "Match reminders" };
const FIRE_AT = new Date(Date.now() + 600_000);
const PRESS_EVENT = { type: EventType.PRESS, detail: { notification: { id: "match-1" } } };

function setSettings(authorizationStatus: number, alarm = AndroidNotificationSetting.ENABLED) {
  const settings = { authorizationStatus, android: { alarm } };
  nativeModule.getNotificationSettings.mockResolvedValue(settings);
  nativeModule.requestPermission.mockResolvedValue(settings);
}

let push: PushGateway;

beforeEach(async () => {
  jest.clearAllMocks();
  await AsyncStorage.clear();
  mockDevice.isDevice = true;
  setSettings(AuthorizationStatus.AUTHORIZED);
  nativeModule.isChannelBlocked.mockResolvedValue(false);
  nativeModule.getInitialNotification.mockResolvedValue(null);
  push = createPushGateway();
});

test("the permission is undetermined before the prompt", async () => {
  setSettings(isAndroid ? AuthorizationStatus.DENIED : AuthorizationStatus.NOT_DETERMINED);

  expect(await push.getPermission()).toBe("undetermined");
});

test("the permission is denied after a refused prompt", async () => {
  setSettings(AuthorizationStatus.DENIED);

  await push.register();

  expect(await push.getPermission()).toBe("denied");
});

test("register returns the installation's token", async () => {
  expect(await push.register()).toBe(`${Platform.OS}:installation-1`);
});

test("register returns null when the permission is denied", async () => {
  setSettings(AuthorizationStatus.DENIED);

  expect(await push.register()).toBeNull();
});

test("register returns null on a simulator", async () => {
  mockDevice.isDevice = false;

  expect(await push.register()).toBeNull();
});

test("schedule creates an exact trigger keyed by the match id", async () => {
  await push.schedule("match-1", FIRE_AT, CONTENT);

  expect(nativeModule.createTriggerNotification).toHaveBeenCalledWith(
    expect.objectContaining({ id: "match-1", title: CONTENT.title, body: CONTENT.body }),
    expect.objectContaining({
      timestamp: FIRE_AT.getTime(),
      alarmManager: { type: AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE },
    }),
  );
});

test("cancel names the match id", async () => {
  await push.cancel("match-1");

  const nativeCall = isAndroid
    ? nativeModule.cancelAllNotificationsWithIds.mock.calls[0]
    : nativeModule.cancelNotification.mock.calls[0];
  expect(nativeCall[0]).toEqual(isAndroid ? ["match-1"] : "match-1");
});

test("cancelAll removes scheduled and displayed notifications", async () => {
  await push.cancelAll();

  expect(nativeModule.cancelAllNotifications).toHaveBeenCalledTimes(1);
});

test("the scheduled match ids are the trigger ids", async () => {
  expect(await push.listScheduledMatchIds()).toEqual(["match-1"]);
});

test("openSettings opens the app's notification settings when denied", async () => {
  setSettings(AuthorizationStatus.DENIED);

  await push.openSettings();

  expect(
    isAndroid ? nativeModule.openNotificationSettings : Linking.openSettings,
  ).toHaveBeenCalledTimes(1);
});

test("a tap in the foreground reports its match", () => {
  const listener = jest.fn();
  push.subscribeToTaps(listener);

  DeviceEventEmitter.emit("app.notifee.notification-event", PRESS_EVENT);

  expect(listener.mock.calls).toEqual([["match-1"]]);
});

test("a delivery is not reported as a tap", () => {
  const listener = jest.fn();
  push.subscribeToTaps(listener);

  DeviceEventEmitter.emit("app.notifee.notification-event", {
    ...PRESS_EVENT,
    type: EventType.DELIVERED,
  });

  expect(listener).not.toHaveBeenCalled();
});

test("a tap in the background is kept for the first subscriber only", async () => {
  const listener = jest.fn();
  if (isAndroid) {
    await getHeadlessTask?.()(PRESS_EVENT);
  } else {
    DeviceEventEmitter.emit("app.notifee.notification-event-background", PRESS_EVENT);
  }

  push.subscribeToTaps(listener)();
  push.subscribeToTaps(listener);

  expect(listener.mock.calls).toEqual([["match-1"]]);
});

if (isAndroid) {
  test("schedule creates the channel before the trigger", async () => {
    await push.schedule("match-1", FIRE_AT, CONTENT);

    const [channelOrder] = nativeModule.createChannel.mock.invocationCallOrder;
    const [triggerOrder = 0] = nativeModule.createTriggerNotification.mock.invocationCallOrder;
    expect(channelOrder).toBeLessThan(triggerOrder);
  });

  test("schedule falls back to an inexact trigger without the alarm permission", async () => {
    setSettings(AuthorizationStatus.AUTHORIZED, AndroidNotificationSetting.DISABLED);

    await push.schedule("match-1", FIRE_AT, CONTENT);

    expect(nativeModule.createTriggerNotification).toHaveBeenCalledWith(
      expect.anything(),
      expect.objectContaining({ alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE } }),
    );
  });

  test("markup in a club's name stays text", async () => {
    await push.schedule("match-1", FIRE_AT, { ...CONTENT, body: "<b>Sol & Mar" });

    expect(nativeModule.createTriggerNotification).toHaveBeenCalledWith(
      expect.objectContaining({ body: "&lt;b>Sol &amp; Mar" }),
      expect.anything(),
    );
  });

  test("a blocked channel counts as denied", async () => {
    nativeModule.isChannelBlocked.mockResolvedValue(true);

    expect(await push.getPermission()).toBe("denied");
  });

  test("openSettings opens the alarm settings when only exact alarms are denied", async () => {
    setSettings(AuthorizationStatus.AUTHORIZED, AndroidNotificationSetting.DISABLED);

    await push.openSettings();

    expect(nativeModule.openAlarmPermissionSettings).toHaveBeenCalledTimes(1);
  });

  test("the tap that launched the app reports its match", async () => {
    nativeModule.getInitialNotification.mockResolvedValue(PRESS_EVENT.detail);

    const matchId = await new Promise((resolve) => createPushGateway().subscribeToTaps(resolve));

    expect(matchId).toBe("match-1");
  });
}
