import type { DateTimeDialogProps } from "@remontada/mobile/src/gateways";
import { Button, fontFamilies, radii, Sheet, useColors, useThemeName } from "@remontada/ui";
import { type ReactElement, useState } from "react";

/** Formats local time as the input's value, such as "2027-01-14T19:30". */
function formatInputValue(date: Date): string {
  return new Date(date.getTime() - date.getTimezoneOffset() * 60_000).toISOString().slice(0, 16);
}

function InputContent({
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

  return (
    <>
      <input
        type="datetime-local"
        aria-label={title}
        value={draft}
        min={formatInputValue(minimumDate)}
        max={formatInputValue(maximumDate)}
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
        onPress={() => onConfirm(new Date(draft))}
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
