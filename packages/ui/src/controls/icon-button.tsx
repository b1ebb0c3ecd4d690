import { YStack } from "@tamagui/stacks";
import type { ReactElement } from "react";
import { ActivityIndicator } from "react-native";

import { CountBadge } from "../display/count-badge";
import { Icon, type IconComponent } from "../primitives/icon";
import { Touchable } from "../primitives/touchable";
import type { ColorName } from "../theme/colors";
import { useColors } from "../theme/use-colors";

const variantColors = {
  outline: { background: "surface", foreground: "text", border: "border" },
  plain: { background: "transparent", foreground: "text", border: "transparent" },
  soft: { background: "primarySoft", foreground: "primary", border: "transparent" },
  primary: { background: "primary", foreground: "onPrimary", border: "transparent" },
  hero: { background: "heroRaised", foreground: "onHero", border: "transparent" },
} as const satisfies Record<string, Record<string, ColorName>>;

export interface IconButtonProps {
  icon: IconComponent;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  variant?: keyof typeof variantColors;
  badgeCount?: number;
  isLoading?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = "outline",
  badgeCount = 0,
  isLoading = false,
  isDisabled = false,
}: IconButtonProps): ReactElement {
  const colors = useColors();
  const { background, foreground, border } = variantColors[variant];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
    >
      <YStack
        width="$touch"
        height="$touch"
        alignItems="center"
        justifyContent="center"
        borderRadius="$pill"
        borderWidth={1}
        borderColor={`$${border}`}
        backgroundColor={`$${background}`}
        opacity={isDisabled ? 0.45 : 1}
      >
        {isLoading ? (
          <ActivityIndicator aria-hidden color={colors[foreground]} />
        ) : (
          <Icon icon={icon} size={variant === "plain" ? 22 : 20} color={foreground} />
        )}
      </YStack>
      <YStack position="absolute" top={-2} right={-2}>
        <CountBadge count={badgeCount} />
      </YStack>
    </Touchable>
  );
}
