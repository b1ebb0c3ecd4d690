import type { DateTimeDialogProps } from "@remontada/mobile/src/gateways";
import { Button, fontFamilies, radii, Sheet, useColors, useThemeName } from "@remontada/ui";
import { type ReactElement, useState } from "react";

/** Formats local time as the input's value, such as "2027-01-14T19:30". */
function formatInputValue(date: Date): string {
  return new Date(date.getTime() - date.getTimezoneOffset() * 60_000).toISOString().slice(0, 16);
}

function InputContent({
  isDateOnly,
  value,
  minimumDate,
  maximumDate,
  title,
  confirmLabel,
  onConfirm,
}: DateTimeDialogProps): ReactElement {
  const colors = useColors();
  const themeName = useThemeName();
  const [draft, setDraft] = useState(formatInputValue(value));
  const inputLength = isDateOnly ? "YYYY-MM-DD".length : undefined;
  const omittedTime = isDateOnly ? formatInputValue(value).slice(inputLength) : "";

  return (
    <>
      <input
        type={isDateOnly ? "date" : "datetime-local"}
        aria-label={title}
        value={draft.slice(0, inputLength)}
        min={formatInputValue(minimumDate).slice(0, inputLength)}
        max={formatInputValue(maximumDate).slice(0, inputLength)}
        onChange={(event) => setDraft(event.target.value)}
        style={{
          padding: 15,
          border: `1px solid ${colors.border}`,
          borderRadius: radii.field,
          background: colors.surface,
          color: colors.text,
          colorScheme: themeName,
          font: `15px ${fontFamilies.medium}`,
        }}
      />
      <Button
        label={confirmLabel}
        isDisabled={draft === ""}
        onPress={() => onConfirm(new Date(draft.slice(0, inputLength) + omittedTime))}
      />
    </>
  );
}

export function BrowserDateTimeDialog(props: DateTimeDialogProps): ReactElement {
  return (
    <Sheet isOpen={props.isOpen} onClose={props.onCancel} title={props.title}>
      <InputContent {...props} />
    </Sheet>
  );
}
