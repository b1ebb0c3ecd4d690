import { zodResolver } from "@hookform/resolvers/zod";
import { Button, Sheet } from "@remontada/ui";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { z } from "zod";

import { FormTextField } from "./form-fields";
import { showServerErrors } from "./server-errors";

interface NameSheetProps {
  isOpen: boolean;
  title: string;
  label: string;
  hint?: string;
  submitLabel: string;
  schema: z.ZodString;
  initialName: string;
  /** The sheet closes when it resolves. A rejection is shown as the server's error. */
  onSubmit: (name: string) => unknown;
  onClose: () => void;
}

/** A sheet that edits one name. Unsaved text is kept until `initialName` changes. */
export function NameSheet({
  label,
  hint,
  submitLabel,
  schema,
  initialName,
  onSubmit,
  ...sheetProps
}: NameSheetProps): ReactElement {
  const form = useForm({
    resolver: zodResolver(z.object({ name: schema })),
    values: { name: initialName },
  });
  const { isSubmitting } = form.formState;

  const submit = form.handleSubmit(async ({ name }) => {
    try {
      await onSubmit(name);
      sheetProps.onClose();
      form.reset();
    } catch (error) {
      showServerErrors(form, error);
    }
  });

  return (
    <Sheet
      {...sheetProps}
      footer={<Button label={submitLabel} isLoading={isSubmitting} onPress={() => void submit()} />}
    >
      <FormTextField
        control={form.control}
        name="name"
        label={label}
        hint={hint}
        autoFocus
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="done"
        onSubmitEditing={isSubmitting ? undefined : () => void submit()}
      />
    </Sheet>
  );
}
