import { XStack, YStack } from "@tamagui/stacks";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactElement, ReactNode } from "react";

import { Icon, type IconComponent } from "../primitives/icon";
import { SpokenSummary } from "../primitives/spoken-summary";
import { Text } from "../primitives/text";
import { Touchable, type TouchableProps } from "../primitives/touchable";

export interface ListRowProps extends Pick<TouchableProps, "role" | "aria-checked"> {
  title: string;
  /** Spoken in place of the row's text. */
  "aria-label"?: string;
  /** A caption above the title. */
  overline?: string;
  /** A caption, or any element, below the title. */
  subtitle?: ReactNode;
  icon?: IconComponent;
  leading?: ReactNode;
  /** Muted text before the chevron: the current value of a setting. */
  value?: string;
  /** Non-interactive content at the end of the row. */
  trailing?: ReactNode;
  /** Controls at the end of the row, outside its own touch target. */
  actions?: ReactNode;
  onPress?: () => void;
  hasChevron?: boolean;
  isHighlighted?: boolean;
  isDestructive?: boolean;
  isDisabled?: boolean;
  titleLineCount?: number;
  subtitleLineCount?: number;
}

export function ListRow({
  title,
  overline,
  subtitle,
  icon,
  leading,
  value,
  trailing,
  actions,
  onPress,
  hasChevron = false,
  isHighlighted = false,
  isDestructive = false,
  isDisabled = false,
  titleLineCount = leading ? 1 : 2,
  subtitleLineCount = leading ? 1 : undefined,
  "aria-label": spokenLabel,
  ...accessibilityProps
}: ListRowProps): ReactElement {
  const foreground = isDestructive ? "danger" : "text";

  const cells = (
    <XStack
      flexGrow={1}
      minHeight={54}
      paddingLeft={14}
      paddingRight={actions ? 8 : 14}
      paddingVertical={9}
      gap={12}
      alignItems="center"
      opacity={isDisabled ? 0.45 : 1}
    >
      {icon && <Icon icon={icon} color={foreground} />}
      {leading}
      <YStack flex={1} gap={1}>
        {overline ? (
          <Text variant="caption" color="$muted" numberOfLines={1}>
            {overline}
          </Text>
        ) : null}
        <Text
          variant={icon ? "body" : "bodyStrong"}
          color={`$${foreground}`}
          numberOfLines={titleLineCount}
        >
          {title}
        </Text>
        {typeof subtitle === "string" ? (
          <Text variant="caption" color="$muted" numberOfLines={subtitleLineCount}>
            {subtitle}
          </Text>
        ) : (
          subtitle
        )}
      </YStack>
      {value ? (
        <YStack maxWidth="48%">
          <Text color="$muted" textAlign="right">
            {value}
          </Text>
        </YStack>
      ) : null}
      {trailing}
      {hasChevron && <Icon icon={ChevronRight} size={18} color="muted" />}
    </XStack>
  );

  const content = spokenLabel ? <SpokenSummary label={spokenLabel}>{cells}</SpokenSummary> : cells;

  return (
    <XStack alignItems="center" backgroundColor={isHighlighted ? "$primarySoft" : "$transparent"}>
      {onPress ? (
        <Touchable
          onPress={() => onPress()}
          disabled={isDisabled}
          style={{ flex: 1 }}
          {...accessibilityProps}
        >
          {content}
        </Touchable>
      ) : (
        <YStack flex={1}>{content}</YStack>
      )}
      {actions ? (
        <XStack paddingRight={14} paddingVertical={8} gap={8} alignItems="center">
          {actions}
        </XStack>
      ) : null}
    </XStack>
  );
}
