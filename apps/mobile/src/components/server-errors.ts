import { showToast } from "@remontada/ui";
import type { FieldPath, FieldValues, UseFormReturn } from "react-hook-form";

import { parseApiError } from "../api/api-error";

/** Shows the server's messages beside the form's fields, or a toast when none names one of them. */
export function showServerErrors<Values extends FieldValues>(
  form: Pick<UseFormReturn<Values>, "getValues" | "setError">,
  error: unknown,
): void {
  const { message, fieldMessages } = parseApiError(error);
  const isFormField = (name: string): name is FieldPath<Values> => name in form.getValues();
  const fieldNames = Object.keys(fieldMessages).filter(isFormField);

  for (const name of fieldNames) {
    form.setError(name, { type: "server", message: fieldMessages[name] }, { shouldFocus: true });
  }
  if (fieldNames.length === 0) {
    showToast({ message, tone: "danger" });
  }
}
