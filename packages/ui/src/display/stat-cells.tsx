import { XStack, YStack } from "@tamagui/stacks";
import type { ReactElement } from "react";

import { SpokenSummary } from "../primitives/spoken-summary";
import { Text } from "../primitives/text";
import type { ColorName } from "../theme/colors";

export interface Stat {
  label: string;
  value: string | number;
  color?: ColorName;
}

interface StatCellsProps {
  stats: readonly Stat[];
  isOnHero?: boolean;
  align?: "center" | "flex-start";
}

/** Figures above their captions. The row wraps when the captions do not fit. */
export function StatCells({
  stats,
  isOnHero = false,
  align = "center",
}: StatCellsProps): ReactElement {
  const valueColor = isOnHero ? "onHero" : "text";

  return (
    <XStack flexWrap="wrap" columnGap={8} rowGap={10}>
      {stats.map(({ label, value, color = valueColor }) => (
        <SpokenSummary
          key={label}
          label={`${label}: ${value}`}
          style={{ flexGrow: 1, minWidth: 40 }}
        >
          <YStack alignItems={align}>
            <Text variant="stat" fontSize={align === "center" ? 19 : 16} color={`$${color}`}>
              {value}
            </Text>
            <Text variant="caption" color={isOnHero ? "$onHeroMuted" : "$muted"}>
              {label}
            </Text>
          </YStack>
        </SpokenSummary>
      ))}
    </XStack>
  );
}
