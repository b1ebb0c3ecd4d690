import { YStack } from "@tamagui/stacks";
import type { ReactElement } from "react";

import { Icon, type IconComponent } from "../primitives/icon";
import { Text } from "../primitives/text";
import { type Tone, toneColors } from "../theme/colors";

interface DateTileProps {
  weekday: string;
  day: string | number;
}

export function DateTile({ weekday, day }: DateTileProps): ReactElement {
  return (
    <YStack
      minWidth={48}
      minHeight={52}
      padding={4}
      alignItems="center"
      justifyContent="center"
      borderRadius="$field"
      backgroundColor="$primarySoft"
    >
      <Text
        variant="captionStrong"
        fontSize={10}
        lineHeight={13}
        color="$primary"
        textTransform="uppercase"
      >
        {weekday}
      </Text>
      <Text variant="stat" fontSize={20} color="$primary">
        {day}
      </Text>
    </YStack>
  );
}

interface IconTileProps {
  icon: IconComponent;
  tone?: Tone;
  size?: number;
}

export function IconTile({ icon, tone = "primary", size = 44 }: IconTileProps): ReactElement {
  const { background, foreground } = toneColors[tone];

  return (
    <YStack
      width={size}
      height={size}
      alignItems="center"
      justifyContent="center"
      borderRadius={Math.round(size * 0.32)}
      backgroundColor={`$${background}`}
    >
      <Icon icon={icon} size={Math.round(size * 0.46)} color={foreground} />
    </YStack>
  );
}
