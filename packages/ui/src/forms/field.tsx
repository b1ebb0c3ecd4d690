import { styled } from "@tamagui/core";
import { XStack, YStack } from "@tamagui/stacks";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import type { ReactElement, ReactNode } from "react";

import { Icon } from "../primitives/icon";
import { Text } from "../primitives/text";

export function FieldError({ message }: { message: string }): ReactElement {
  return (
    <XStack gap={6}>
      <Icon icon={CircleAlert} size={16} color="danger" />
      <Text role="alert" aria-live="polite" variant="caption" color="$danger" flex={1}>
        {message}
      </Text>
    </XStack>
  );
}

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
}

/** A label above a control, and its error or hint below. */
export function Field({
  label,
  hint,
  error,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  return (
    <YStack gap={6}>
      <Text variant="label">{label}</Text>
      {children}
      {error ? <FieldError message={error} /> : null}
      {hint && !error ? (
        <Text variant="caption" color="$muted">
          {hint}
        </Text>
      ) : null}
    </YStack>
  );
}

export const FieldFrame = styled(XStack, {
  minHeight: 50,
  paddingHorizontal: 14,
  gap: 10,
  alignItems: "center",
  borderRadius: "$field",
  borderWidth: 1,
  borderColor: "$border",
  backgroundColor: "$surface",

  variants: {
    isFocused: { true: { borderColor: "$primary" } },
    isInvalid: { true: { borderColor: "$danger" } },
  } as const,
});
