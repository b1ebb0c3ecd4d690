import { XStack } from "@tamagui/stacks";
import type { ReactElement } from "react";
import { ActivityIndicator, type ViewStyle } from "react-native";

import { Icon, type IconComponent } from "../primitives/icon";
import { Text } from "../primitives/text";
import { Touchable } from "../primitives/touchable";
import type { ColorName } from "../theme/colors";
import { BUTTON_HEIGHT, MIN_TOUCH_SIZE } from "../theme/metrics";
import { useColors } from "../theme/use-colors";

interface ButtonColors {
  background: ColorName;
  foreground: ColorName;
  border?: ColorName;
}

const variantColors = {
  primary: { background: "primary", foreground: "onPrimary" },
  soft: { background: "primarySoft", foreground: "primary" },
  outline: { background: "transparent", foreground: "text", border: "border" },
  text: { background: "transparent", foreground: "primary" },
  danger: { background: "danger", foreground: "onDanger" },
  dangerSoft: { background: "dangerSoft", foreground: "danger" },
  accent: { background: "accent", foreground: "onAccent" },
  paper: { background: "paper", foreground: "ink" },
  heroOutline: { background: "transparent", foreground: "onHero", border: "onHeroMuted" },
} as const satisfies Record<string, ButtonColors>;

export type ButtonVariant = keyof typeof variantColors;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  size?: "large" | "small";
  icon?: IconComponent;
  /** Drawn in place of `icon`, for a logo that is not a Lucide icon. */
  leading?: ReactElement;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Replaces `label` for screen readers, where several buttons share a label. */
  "aria-label"?: string;
  flex?: number;
  alignSelf?: ViewStyle["alignSelf"];
}

export function Button({
  label,
  onPress,
  variant = "primary",
  size = "large",
  icon,
  leading,
  isLoading = false,
  isDisabled = false,
  "aria-label": accessibleName = label,
  flex,
  alignSelf,
}: ButtonProps): ReactElement {
  const colors = useColors();
  const { background, foreground, border = "transparent" }: ButtonColors = variantColors[variant];
  const isLarge = size === "large";

  return (
    <Touchable
      aria-label={accessibleName}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={{ flex, alignSelf }}
    >
      <XStack
        flexGrow={1}
        minHeight={isLarge ? BUTTON_HEIGHT : MIN_TOUCH_SIZE}
        paddingHorizontal={isLarge ? 22 : 16}
        paddingVertical={6}
        alignItems="center"
        justifyContent="center"
        borderRadius="$pill"
        borderWidth={1}
        borderColor={`$${border}`}
        backgroundColor={`$${background}`}
        opacity={isDisabled ? 0.45 : 1}
      >
        {/* The label keeps its space while loading, so the button does not change size. */}
        <XStack flexShrink={1} alignItems="center" gap={8} opacity={isLoading ? 0 : 1}>
          {leading}
          {icon && <Icon icon={icon} size={isLarge ? 20 : 18} color={foreground} />}
          <Text
            variant="button"
            fontSize={isLarge ? 15 : 13}
            flexShrink={1}
            textAlign="center"
            color={`$${foreground}`}
          >
            {label}
          </Text>
        </XStack>
        {isLoading && (
          <ActivityIndicator
            aria-hidden
            color={colors[foreground]}
            style={{ position: "absolute" }}
          />
        )}
      </XStack>
    </Touchable>
  );
}
