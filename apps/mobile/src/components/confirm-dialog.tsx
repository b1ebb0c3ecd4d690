import { Button, Dialog, type IconComponent } from "@remontada/ui";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";

interface ConfirmDialogProps {
  isOpen: boolean;
  title: string;
  /** Names the consequence of confirming. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  icon?: IconComponent;
  isDestructive?: boolean;
  isPending?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
  onClosed?: () => void;
  children?: ReactNode;
}

export function ConfirmDialog({
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  isPending = false,
  onConfirm,
  onCancel,
  ...dialogProps
}: ConfirmDialogProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Dialog
      {...dialogProps}
      tone={isDestructive ? "danger" : "primary"}
      onClose={onCancel}
      actions={
        <>
          <Button
            variant={isDestructive ? "danger" : "primary"}
            label={confirmLabel}
            isLoading={isPending}
            onPress={onConfirm}
          />
          <Button variant="outline" label={cancelLabel ?? t("common.cancel")} onPress={onCancel} />
        </>
      }
    />
  );
}
