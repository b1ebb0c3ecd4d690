import { YStack } from "@tamagui/stacks";
import type { ReactElement } from "react";

import { Text } from "../primitives/text";

const MAX_COUNT = 99;

/** Decorative: the control that it marks states the count in its accessible name. */
export function CountBadge({ count }: { count: number }): ReactElement | null {
  if (count === 0) {
    return null;
  }
  return (
    <YStack
      aria-hidden
      minWidth={18}
      height={18}
      paddingHorizontal={4}
      alignItems="center"
      justifyContent="center"
      borderRadius="$pill"
      backgroundColor="$danger"
    >
      <Text variant="captionStrong" fontSize={10} color="$onDanger" maxFontSizeMultiplier={1}>
        {count > MAX_COUNT ? `${MAX_COUNT}+` : count}
      </Text>
    </YStack>
  );
}
