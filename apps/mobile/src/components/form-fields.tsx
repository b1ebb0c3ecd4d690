import {
  Field,
  type FieldProps,
  type Option,
  SegmentedTabs,
  SelectField,
  TextField,
  type TextFieldProps,
} from "@remontada/ui";
import type { ReactElement } from "react";
import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from "react-hook-form";

import { translateMessage } from "../i18n/translation-key";

interface ControlProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
}

type OptionFieldProps<Values extends FieldValues, Output> = ControlProps<Values, Output> &
  Omit<FieldProps, "error"> & { options: readonly Option<string>[] };

export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: ControlProps<Values, Output> &
  Omit<TextFieldProps, "error" | "value" | "onChangeText">): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      {...fieldProps}
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={translateMessage(fieldState.error?.message)}
    />
  );
}

export function FormSelectField<Values extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: OptionFieldProps<Values, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <SelectField
      {...fieldProps}
      value={field.value}
      onChange={field.onChange}
      error={translateMessage(fieldState.error?.message)}
    />
  );
}

export function FormSegmentedField<Values extends FieldValues, Output>({
  control,
  name,
  options,
  ...fieldProps
}: OptionFieldProps<Values, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <Field {...fieldProps} error={translateMessage(fieldState.error?.message)}>
      <SegmentedTabs
        label={fieldProps.label}
        options={options}
        value={field.value}
        onChange={field.onChange}
      />
    </Field>
  );
}
