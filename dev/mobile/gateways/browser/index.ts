import type { CalendarGateway, TokenStorageGateway } from "@remontada/mobile/src/gateways";
import { captureRef } from "react-native-view-shot";

import { recordCall } from "../call-log";
import type { DeviceGateways } from "../device-gateways";
import { createFakePush } from "../fake-push";
import { BrowserDateTimeDialog } from "./date-time-dialog";
import { browserShare, pickBrowserFile } from "./files";
import { presentBrowserNotification } from "./notification";

const TOKEN_KEY = "dev.sessionToken";
/** Set this localStorage key to "denied" to hide the calendar button. */
const CALENDAR_PERMISSION_KEY = "dev.calendarPermission";

const localTokenStorage: TokenStorageGateway = {
  readToken: async () => localStorage.getItem(TOKEN_KEY),
  writeToken: async (token) => localStorage.setItem(TOKEN_KEY, token),
  deleteToken: async () => localStorage.removeItem(TOKEN_KEY),
};

const recordingCalendar: CalendarGateway = {
  isAvailable: async () => localStorage.getItem(CALENDAR_PERMISSION_KEY) !== "denied",
  addEvent: async ({ title, startDate, location }) => {
    recordCall({
      method: "calendar.addEvent",
      title,
      startDate: startDate.toISOString(),
      location,
    });
    return "saved";
  },
};

export function createBrowserGateways(): DeviceGateways {
  return {
    tokenStorage: localTokenStorage,
    push: createFakePush(presentBrowserNotification),
    calendar: recordingCalendar,
    share: browserShare,
    spreadsheetPicker: { pickSpreadsheet: () => pickBrowserFile(".csv,.tsv,.txt,.xlsx") },
    photoPicker: { pickPhoto: () => pickBrowserFile("image/*") },
    viewCapture: { captureView: (view) => captureRef(view, { format: "png", result: "data-uri" }) },
    dateTimePicker: { Dialog: BrowserDateTimeDialog },
    // A page cannot change the theme of the browser's own dialogs.
    appearance: { setTheme: () => undefined },
  };
}
