import { YStack } from "@tamagui/stacks";
import CloudOff from "lucide-react-native/icons/cloud-off";
import type { ReactElement, ReactNode } from "react";

import { Button } from "../controls/button";
import { IconTile } from "../display/tiles";
import { CourtIllustration } from "../illustrations/court-illustration";
import { Card } from "../layout/card";
import type { IconComponent } from "../primitives/icon";
import { Heading, Text } from "../primitives/text";

interface EmptyStateProps {
  title: string;
  message: string;
  /** Shown in a tile, in place of the court illustration. */
  icon?: IconComponent;
  /** "card" sits among other content; "screen" centres itself in the free space. */
  variant?: "card" | "screen";
  /** Buttons for the next action. */
  children?: ReactNode;
}

export function EmptyState({
  title,
  message,
  icon,
  variant = "card",
  children,
}: EmptyStateProps): ReactElement {
  const isCard = variant === "card";
  const content = (
    <>
      <YStack alignItems="center" gap={6}>
        {icon ? <IconTile icon={icon} size={isCard ? 64 : 84} /> : <CourtIllustration />}
        <Heading textAlign="center" marginTop={8}>
          {title}
        </Heading>
        <Text color="$muted" textAlign="center" maxWidth={310}>
          {message}
        </Text>
      </YStack>
      {children ? (
        <YStack gap={10} minWidth={180} alignSelf={isCard ? "stretch" : "center"}>
          {children}
        </YStack>
      ) : null}
    </>
  );

  return isCard ? (
    <Card paddingTop={28} paddingBottom={children ? 16 : 28} gap={18}>
      {content}
    </Card>
  ) : (
    <YStack
      flexGrow={1}
      justifyContent="center"
      gap={20}
      paddingHorizontal="$screen"
      paddingTop={24}
      paddingBottom={72}
    >
      {content}
    </YStack>
  );
}

interface ErrorStateProps extends Omit<EmptyStateProps, "children"> {
  actionLabel: string;
  onAction: () => void;
  isLoading?: boolean;
}

export function ErrorState({
  actionLabel,
  onAction,
  isLoading,
  icon = CloudOff,
  variant = "screen",
  ...textProps
}: ErrorStateProps): ReactElement {
  return (
    <EmptyState icon={icon} variant={variant} {...textProps}>
      <Button variant="soft" label={actionLabel} onPress={onAction} isLoading={isLoading} />
    </EmptyState>
  );
}
