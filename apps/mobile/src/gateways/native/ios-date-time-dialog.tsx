import DateTimePicker from "@react-native-community/datetimepicker";
import { Button, Sheet, useColors, useThemeName, YStack } from "@remontada/ui";
import { type ReactElement, useState } from "react";

import type { DateTimeDialogProps } from "../date-time-picker";

/** Mounted with each opening of the sheet, so the draft starts from `value`. */
function PickerContent({
  isDateOnly,
  value,
  minimumDate,
  maximumDate,
  locale,
  confirmLabel,
  onConfirm,
}: DateTimeDialogProps): ReactElement {
  const colors = useColors();
  const themeName = useThemeName();
  const [draft, setDraft] = useState(value);

  return (
    <>
      <YStack alignItems="center">
        <DateTimePicker
          mode={isDateOnly ? "date" : "datetime"}
          display="inline"
          value={draft}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          locale={locale}
          accentColor={colors.primary}
          themeVariant={themeName === "dark" ? "dark" : "light"}
          onValueChange={(_event, date) => setDraft(date)}
        />
      </YStack>
      <Button label={confirmLabel} onPress={() => onConfirm(draft)} />
    </>
  );
}

export function IosDateTimeDialog(props: DateTimeDialogProps): ReactElement {
  return (
    <Sheet isOpen={props.isOpen} onClose={props.onCancel} title={props.title}>
      <PickerContent {...props} />
    </Sheet>
  );
}
