import type { ReactElement } from "react";

import { Field, type FieldProps } from "./field";
import { FramedInput, type FramedInputProps } from "./framed-input";

export type TextFieldProps = FieldProps & Omit<FramedInputProps, "isInvalid">;

export function TextField({ label, hint, error, ...inputProps }: TextFieldProps): ReactElement {
  return (
    <Field label={label} hint={hint} error={error}>
      <FramedInput aria-label={label} isInvalid={Boolean(error)} {...inputProps} />
    </Field>
  );
}
