import { XStack } from "@tamagui/stacks";
import type { ReactElement } from "react";

import { SpokenSummary } from "../primitives/spoken-summary";
import { Text } from "../primitives/text";
import { useIsNarrow } from "../primitives/use-is-narrow";
import { type AvatarPerson, AvatarStack } from "./avatar";

export interface ScoreTeam {
  people: readonly AvatarPerson[];
  name: string;
  /** Games won in each set. */
  games: readonly number[];
  isWinner: boolean;
}

function ScoreRow({ team, opponent }: { team: ScoreTeam; opponent: ScoreTeam }): ReactElement {
  const isNarrow = useIsNarrow();

  return (
    <XStack gap={isNarrow ? 6 : 8} alignItems="center">
      <AvatarStack people={team.people} />
      <Text flex={1} fontFamily={team.isWinner ? "$bold" : "$body"} numberOfLines={2}>
        {team.name}
      </Text>
      {team.games.map((gameCount, setIndex) => {
        const hasWonSet = gameCount > (opponent.games[setIndex] ?? 0);
        return (
          <Text
            key={setIndex}
            variant="heading"
            fontFamily={hasWonSet ? "$extrabold" : "$semibold"}
            color={hasWonSet ? "$text" : "$muted"}
            minWidth={isNarrow ? 18 : 24}
            textAlign="center"
            isTabular
          >
            {gameCount}
          </Text>
        );
      })}
    </XStack>
  );
}

interface ScoreRowsProps {
  teams: readonly [ScoreTeam, ScoreTeam];
  /** The spoken summary. */
  label: string;
}

export function ScoreRows({ teams: [topTeam, bottomTeam], label }: ScoreRowsProps): ReactElement {
  return (
    <SpokenSummary label={label} style={{ gap: 8 }}>
      <ScoreRow team={topTeam} opponent={bottomTeam} />
      <ScoreRow team={bottomTeam} opponent={topTeam} />
    </SpokenSummary>
  );
}
