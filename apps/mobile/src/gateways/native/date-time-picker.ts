import { Platform } from "react-native";

import type { DateTimePickerGateway } from "../date-time-picker";
import { AndroidDateTimeDialog } from "./android-date-time-dialog";
import { IosDateTimeDialog } from "./ios-date-time-dialog";

export const dateTimePicker: DateTimePickerGateway = {
  Dialog: Platform.OS === "android" ? AndroidDateTimeDialog : IosDateTimeDialog,
};
