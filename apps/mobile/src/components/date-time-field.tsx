import { FieldError, ListRow, YStack } from "@remontada/ui";
import Calendar from "lucide-react-native/icons/calendar";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { useGateways } from "../gateways";
import { useFormatters } from "../hooks/use-formatters";

interface DateTimeFieldProps {
  label: string;
  value: Date;
  onChange: (value: Date) => void;
  /** Android applies the range to the day only, so the form's schema must check it too. */
  minimumDate: Date;
  maximumDate: Date;
  error?: string;
}

/** A row of a `ListGroup` that opens the platform's date and time picker. */
export function DateTimeField({
  label,
  value,
  onChange,
  minimumDate,
  maximumDate,
  error,
}: DateTimeFieldProps): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime, languageTag } = useFormatters();
  const { Dialog } = useGateways().dateTimePicker;
  const [isOpen, setIsOpen] = useState(false);
  const text = formatDateTime(value);

  return (
    <>
      <ListRow
        icon={Calendar}
        title={text}
        aria-label={`${label}, ${text}`}
        hasChevron
        onPress={() => setIsOpen(true)}
      />
      {error ? (
        <YStack paddingHorizontal={14} paddingBottom={12}>
          <FieldError message={error} />
        </YStack>
      ) : null}
      <Dialog
        isOpen={isOpen}
        value={value}
        minimumDate={minimumDate}
        maximumDate={maximumDate}
        locale={languageTag}
        title={label}
        confirmLabel={t("common.done")}
        onCancel={() => setIsOpen(false)}
        onConfirm={(pickedValue) => {
          setIsOpen(false);
          onChange(pickedValue);
        }}
      />
    </>
  );
}
