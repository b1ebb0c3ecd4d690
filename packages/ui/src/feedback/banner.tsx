import { XStack, YStack } from "@tamagui/stacks";
import Info from "lucide-react-native/icons/info";
import type { ReactElement } from "react";

import { TextLink } from "../controls/text-link";
import { Icon, type IconComponent } from "../primitives/icon";
import { Text } from "../primitives/text";
import { useIsNarrow } from "../primitives/use-is-narrow";
import { type Tone, toneColors } from "../theme/colors";

const MAX_INLINE_MESSAGE_LENGTH = 40;

interface BannerProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconComponent;
  action?: { label: string; onPress: () => void };
}

export function Banner({
  message,
  title,
  tone = "warning",
  icon = Info,
  action,
}: BannerProps): ReactElement {
  const { background, foreground } = toneColors[tone];
  // Beside the action, a long message would wrap into a column of single words.
  const isActionBelow = useIsNarrow() && message.length > MAX_INLINE_MESSAGE_LENGTH;
  const actionLink = action && <TextLink {...action} color={foreground} isUnderlined />;

  return (
    <XStack
      paddingHorizontal={14}
      gap={11}
      alignItems="center"
      borderRadius={16}
      backgroundColor={`$${background}`}
    >
      <Icon icon={icon} color={foreground} />
      <YStack flex={1} paddingVertical={12} gap={1}>
        {title ? (
          <Text variant="label" fontFamily="$bold" color={`$${foreground}`}>
            {title}
          </Text>
        ) : null}
        <Text
          role={tone === "danger" ? "alert" : undefined}
          variant="label"
          fontFamily="$body"
          color={`$${foreground}`}
        >
          {message}
        </Text>
        {actionLink && isActionBelow && (
          <XStack marginTop={-8} marginBottom={-12}>
            {actionLink}
          </XStack>
        )}
      </YStack>
      {actionLink && !isActionBelow && <YStack maxWidth="35%">{actionLink}</YStack>}
    </XStack>
  );
}

interface NoteProps {
  message: string;
  icon?: IconComponent;
}

/** A muted explanation with an icon and no background. */
export function Note({ message, icon = Info }: NoteProps): ReactElement {
  return (
    <XStack gap={8} alignItems="center">
      <Icon icon={icon} size={18} color="muted" />
      <Text variant="caption" color="$muted" flex={1}>
        {message}
      </Text>
    </XStack>
  );
}
