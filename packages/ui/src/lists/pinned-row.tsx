import { YStack } from "@tamagui/stacks";
import type { ReactElement, ReactNode } from "react";

import { useColors } from "../theme/use-colors";

/** Floats a row over the bottom of the list that precedes it. */
export function PinnedRow({ children }: { children: ReactNode }): ReactElement {
  const colors = useColors();

  return (
    <YStack
      position="absolute"
      left={0}
      right={0}
      bottom={0}
      paddingHorizontal="$screen"
      paddingBottom={8}
    >
      {/* Hides the strip of list that would show below the row. */}
      <YStack
        position="absolute"
        left={0}
        right={0}
        bottom={0}
        height={32}
        backgroundColor="$background"
      />
      <YStack
        position="relative"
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
    </YStack>
  );
}
