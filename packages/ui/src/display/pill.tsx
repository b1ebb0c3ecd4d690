import { XStack } from "@tamagui/stacks";
import type { ReactElement } from "react";

import { Icon, type IconComponent } from "../primitives/icon";
import { Text } from "../primitives/text";
import { type Tone, toneColors } from "../theme/colors";

interface PillProps {
  label: string;
  tone?: Tone;
  icon?: IconComponent;
}

export function Pill({ label, tone = "neutral", icon }: PillProps): ReactElement {
  const { background, foreground } = toneColors[tone];

  return (
    <XStack
      position="relative"
      minHeight={23}
      maxWidth="100%"
      paddingHorizontal={9}
      gap={4}
      alignItems="center"
      borderRadius="$pill"
      backgroundColor={`$${background}`}
    >
      {icon && <Icon icon={icon} size={13} color={foreground} />}
      <Text
        variant="captionStrong"
        fontSize={11.5}
        flexShrink={1}
        color={`$${foreground}`}
        numberOfLines={1}
      >
        {label}
      </Text>
    </XStack>
  );
}

/** "+19", "−19" with a true minus sign, or "0". */
export function formatSignedNumber(value: number): string {
  if (value === 0) {
    return "0";
  }
  return `${value > 0 ? "+" : "−"}${Math.abs(value)}`;
}

function getDeltaTone(delta: number, isOnHero: boolean): Tone {
  if (delta === 0) {
    return "neutral";
  }
  if (delta < 0) {
    return "danger";
  }
  return isOnHero ? "accent" : "success";
}

interface DeltaPillProps {
  delta: number;
  isOnHero?: boolean;
}

export function DeltaPill({ delta, isOnHero = false }: DeltaPillProps): ReactElement {
  return <Pill label={formatSignedNumber(delta)} tone={getDeltaTone(delta, isOnHero)} />;
}
