import { YStack } from "@tamagui/stacks";
import type { ReactElement, ReactNode } from "react";

import { useColors } from "../theme/use-colors";

interface PinnedRowProps {
  /** Distance from the bottom of the parent. */
  bottom?: number;
  children: ReactNode;
}

/** Floats a row over the bottom of the list that precedes it. */
export function PinnedRow({ bottom = 8, children }: PinnedRowProps): ReactElement {
  const colors = useColors();

  return (
    <YStack
      position="absolute"
      left="$screen"
      right="$screen"
      bottom={bottom}
      borderRadius="$card"
      style={{ boxShadow: `0 4px 16px ${colors.shadow}` }}
    >
      <YStack
        overflow="hidden"
        borderRadius="$card"
        borderWidth={1}
        borderColor="$primary"
        backgroundColor="$surface"
      >
        {children}
      </YStack>
    </YStack>
  );
}
