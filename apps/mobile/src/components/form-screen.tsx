import { Button, ScreenScroll } from "@remontada/ui";
import { type ReactElement, type ReactNode, useEffect, useEffectEvent } from "react";

import { DiscardGuard } from "./discard-guard";
import { StackScreen } from "./stack-screen";

interface FormScreenProps {
  title: string;
  isDirty: boolean;
  isSubmitting: boolean;
  isSubmitDisabled?: boolean;
  submitLabel: string;
  onSubmit: () => void;
  /** Turns the discard guard off, and then calls `onSaved`, which leaves the screen. */
  isSaved?: boolean;
  onSaved?: () => void;
  backIcon?: "close" | "back";
  gap?: number;
  children: ReactNode;
}

/** A scrolling form with its main action pinned above the keyboard. */
export function FormScreen({
  title,
  isDirty,
  isSubmitting,
  isSubmitDisabled,
  submitLabel,
  onSubmit,
  isSaved = false,
  onSaved,
  backIcon = "close",
  gap,
  children,
}: FormScreenProps): ReactElement {
  const handleSaved = useEffectEvent(() => onSaved?.());

  useEffect(() => {
    if (isSaved) {
      handleSaved();
    }
  }, [isSaved]);

  return (
    <StackScreen
      title={title}
      backIcon={backIcon}
      footer={
        <Button
          label={submitLabel}
          isLoading={isSubmitting || isSaved}
          isDisabled={isSubmitDisabled}
          onPress={onSubmit}
        />
      }
    >
      <ScreenScroll gap={gap}>{children}</ScreenScroll>
      <DiscardGuard isActive={isDirty && !isSubmitting && !isSaved} />
    </StackScreen>
  );
}
