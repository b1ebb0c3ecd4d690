import { PermissionStatus } from "expo";
import {
  CalendarDialogResultActions,
  createEventInCalendarAsync,
  getCalendarPermissionsAsync,
} from "expo-calendar/legacy";

import type { CalendarEvent, CalendarGateway, CalendarOutcome } from "../calendar";

/** The system dialog needs no permission on Android or iOS 17+, so the app never asks for one. */
export const deviceCalendar: CalendarGateway = {
  async isAvailable(): Promise<boolean> {
    const { status } = await getCalendarPermissionsAsync();
    return status !== PermissionStatus.DENIED;
  },

  async addEvent(event: CalendarEvent): Promise<CalendarOutcome> {
    const { action } = await createEventInCalendarAsync(event);
    if (action === CalendarDialogResultActions.done) {
      return "unknown";
    }
    return action === CalendarDialogResultActions.saved ? "saved" : "cancelled";
  },
};
