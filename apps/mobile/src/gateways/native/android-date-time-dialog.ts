import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { getCalendars } from "expo-localization";
import { useEffect, useEffectEvent } from "react";

import type { DateTimeDialogProps } from "../date-time-picker";

/** Android has no combined picker: this opens a date dialog, then a time dialog. */
export function AndroidDateTimeDialog({
  isOpen,
  isDateOnly,
  value,
  minimumDate,
  maximumDate,
  onConfirm,
  onCancel,
}: DateTimeDialogProps): null {
  function openTimeDialog(pickedDay: Date): void {
    DateTimePickerAndroid.open({
      mode: "time",
      value: pickedDay,
      is24Hour: getCalendars()[0].uses24hourClock ?? true,
      onDismiss: onCancel,
      onError: onCancel,
      onValueChange: (_event, pickedTime) => onConfirm(pickedTime),
    });
  }

  const openDialogs = useEffectEvent((): void => {
    DateTimePickerAndroid.open({
      mode: "date",
      value,
      minimumDate,
      maximumDate,
      onDismiss: onCancel,
      onError: onCancel,
      onValueChange: (_event, pickedDay) =>
        isDateOnly ? onConfirm(pickedDay) : openTimeDialog(pickedDay),
    });
  });

  useEffect(() => {
    if (isOpen) {
      openDialogs();
    }
  }, [isOpen]);

  return null;
}
