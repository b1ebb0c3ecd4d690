import { YStack } from "@tamagui/stacks";
import type { ReactElement } from "react";

import { Text } from "../primitives/text";
import { getMedalColor } from "../theme/colors";

interface MedalRankProps {
  /** Null for a player with no confirmed match. */
  rank: number | null;
  /** False where a podium already shows the medals. */
  hasMedal?: boolean;
}

export function MedalRank({ rank, hasMedal = true }: MedalRankProps): ReactElement {
  const rankColor = hasMedal ? getMedalColor(rank) : undefined;

  return (
    <YStack
      minWidth={hasMedal ? 26 : 18}
      minHeight={26}
      alignItems="center"
      justifyContent="center"
      borderRadius="$pill"
      backgroundColor={`$${rankColor ?? "transparent"}`}
    >
      <Text
        variant="captionStrong"
        fontSize={13}
        color={rankColor ? "$ink" : "$text"}
        maxFontSizeMultiplier={1.3}
      >
        {rank ?? "–"}
      </Text>
    </YStack>
  );
}
