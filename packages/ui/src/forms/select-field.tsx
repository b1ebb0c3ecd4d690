import { type ReactElement, useState } from "react";

import type { OptionControlProps } from "../controls/option";
import { ButtonField } from "./button-field";
import type { FieldProps } from "./field";
import { PickerSheet } from "./picker-sheet";

type SelectFieldProps<Value extends string> = FieldProps & OptionControlProps<Value>;

export function SelectField<Value extends string>({
  hint,
  error,
  ...pickerProps
}: SelectFieldProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = pickerProps.options.find((option) => option.value === pickerProps.value);

  return (
    <>
      <ButtonField
        label={pickerProps.label}
        hint={hint}
        error={error}
        value={selectedOption?.label}
        description={selectedOption?.description}
        chevron="down"
        onPress={() => setIsOpen(true)}
      />
      <PickerSheet {...pickerProps} isOpen={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}
