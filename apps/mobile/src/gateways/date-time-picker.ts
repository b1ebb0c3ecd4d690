import type { ComponentType } from "react";

export interface DateTimeDialogProps {
  isOpen: boolean;
  /** Skips the time, which then stays that of `value`. */
  isDateOnly?: boolean;
  value: Date;
  minimumDate: Date;
  maximumDate: Date;
  /** BCP 47 tag. */
  locale: string;
  title: string;
  confirmLabel: string;
  onConfirm: (value: Date) => void;
  onCancel: () => void;
}

export interface DateTimePickerGateway {
  Dialog: ComponentType<DateTimeDialogProps>;
}
