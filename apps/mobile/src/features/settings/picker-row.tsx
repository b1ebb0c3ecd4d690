import { type IconComponent, ListRow, type OptionControlProps, PickerSheet } from "@remontada/ui";
import { type ReactElement, useState } from "react";

type PickerRowProps<Value extends string> = OptionControlProps<Value> & {
  icon: IconComponent;
  isDisabled?: boolean;
};

export function PickerRow<Value extends string>({
  icon,
  isDisabled,
  ...pickerProps
}: PickerRowProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = pickerProps.options.find((option) => option.value === pickerProps.value);

  return (
    <>
      <ListRow
        icon={icon}
        title={pickerProps.label}
        value={selectedOption?.label}
        hasChevron
        isDisabled={isDisabled}
        onPress={() => setIsOpen(true)}
      />
      <PickerSheet {...pickerProps} isOpen={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}
