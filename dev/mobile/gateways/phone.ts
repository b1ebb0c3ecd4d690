import type { ReminderContent } from "@remontada/mobile/src/gateways";
import { deviceAppearance } from "@remontada/mobile/src/gateways/native/appearance";
import { deviceCalendar } from "@remontada/mobile/src/gateways/native/calendar";
import { dateTimePicker } from "@remontada/mobile/src/gateways/native/date-time-picker";
import { photoPicker, spreadsheetPicker } from "@remontada/mobile/src/gateways/native/pickers";
import { shareSheet } from "@remontada/mobile/src/gateways/native/share";
import { secureTokenStorage } from "@remontada/mobile/src/gateways/native/token-storage";
import { viewCapture } from "@remontada/mobile/src/gateways/native/view-capture";
import { Alert } from "react-native";

import type { DeviceGateways } from "./device-gateways";
import { createFakePush } from "./fake-push";

function presentAlert({ title, body }: ReminderContent, onTap: () => void): void {
  Alert.alert(title, body, [
    { text: "Dismiss", style: "cancel" },
    { text: "Open", onPress: onTap },
  ]);
}

/** Expo Go has every native module that the app uses, except Notifee. */
export function createPhoneGateways(): DeviceGateways {
  return {
    tokenStorage: secureTokenStorage,
    push: createFakePush(presentAlert),
    calendar: deviceCalendar,
    share: shareSheet,
    spreadsheetPicker,
    photoPicker,
    viewCapture,
    dateTimePicker,
    appearance: deviceAppearance,
  };
}
