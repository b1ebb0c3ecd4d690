import { XStack, YStack } from "@tamagui/stacks";
import type { ReactElement } from "react";

import { HeroCard } from "../layout/card";
import { SpokenSummary } from "../primitives/spoken-summary";
import { Text } from "../primitives/text";
import { useIsNarrow } from "../primitives/use-is-narrow";
import { getMedalColor } from "../theme/colors";
import { Avatar, type AvatarPerson } from "./avatar";

export interface PodiumEntry {
  person: AvatarPerson;
  /** The short name under the avatar. */
  name: string;
  rank: number;
  rating: number;
}

// Sizes follow the rank, not the column, so that tied players stand level.
function getStepSizes(rank: number): { stepHeight: number; avatarSize: number } {
  if (rank === 1) {
    return { stepHeight: 78, avatarSize: 54 };
  }
  return { stepHeight: rank === 2 ? 60 : 52, avatarSize: 42 };
}

function PodiumStep({ entry }: { entry: PodiumEntry | undefined }): ReactElement {
  const { stepHeight, avatarSize } = getStepSizes(entry?.rank ?? 3);
  const rankColor = getMedalColor(entry?.rank ?? null) ?? "onHeroMuted";

  return (
    <YStack flex={1} alignItems="center" gap={3}>
      {entry && (
        <>
          <YStack padding={2} borderRadius="$pill" borderWidth={2} borderColor={`$${rankColor}`}>
            <Avatar person={entry.person} size={avatarSize} />
          </YStack>
          <Text variant="label" color="$onHero" numberOfLines={1}>
            {entry.name}
          </Text>
        </>
      )}
      <YStack
        alignSelf="stretch"
        minHeight={stepHeight}
        paddingVertical={5}
        alignItems="center"
        borderTopLeftRadius={14}
        borderTopRightRadius={14}
        backgroundColor="$heroRaised"
      >
        <Text variant="stat" fontSize={18} lineHeight={23} color={`$${rankColor}`}>
          {entry?.rank ?? "–"}
        </Text>
        <Text variant="caption" color="$onHeroMuted" isTabular>
          {entry?.rating}
        </Text>
      </YStack>
    </YStack>
  );
}

interface PodiumProps {
  /** Up to three entries, best first. */
  entries: readonly PodiumEntry[];
  /** The spoken summary. */
  label: string;
}

export function Podium({ entries: [first, second, third], label }: PodiumProps): ReactElement {
  const isNarrow = useIsNarrow();

  return (
    <SpokenSummary label={label}>
      <HeroCard
        courtLines="none"
        paddingHorizontal={isNarrow ? 10 : 18}
        paddingTop={14}
        paddingBottom={0}
      >
        <XStack gap={isNarrow ? 6 : 8} alignItems="flex-end">
          <PodiumStep entry={second} />
          <PodiumStep entry={first} />
          <PodiumStep entry={third} />
        </XStack>
      </HeroCard>
    </SpokenSummary>
  );
}
