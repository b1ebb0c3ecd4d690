import type { MatchOptions, PlayerSummary } from "@remontada/api-client";
import { AvatarStack, Button, Card, Icon, SpokenSummary, Text, XStack } from "@remontada/ui";
import Scale from "lucide-react-native/icons/scale";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { formatTeamName } from "../../format/names";
import { useFormatters } from "../../hooks/use-formatters";
import { findPlayerOption } from "./context-players";
import { findEvenPairing } from "./even-pairing";
import { INITIAL_RATING } from "./rating-estimate";

interface PairingSuggestionProps {
  options: MatchOptions;
  /** In slot order. Nothing is shown until there are four. */
  players: readonly PlayerSummary[];
  /** Receives the players in their new slot order. The first player keeps the first slot. */
  onApply: (players: PlayerSummary[]) => void;
}

function TeamChance({ team, percent }: { team: PlayerSummary[]; percent: number }): ReactElement {
  const { t } = useTranslation();
  const chance = useFormatters().formatPercent(percent / 100);
  const name = formatTeamName(team);

  return (
    <SpokenSummary label={t("matches.pairing.chance", { team: name, chance })}>
      <XStack gap={8} alignItems="center">
        <AvatarStack people={team} size={26} />
        <Text flex={1} numberOfLines={2}>
          {name}
        </Text>
        <Text variant="number">{chance}</Text>
      </XStack>
    </SpokenSummary>
  );
}

/** Uses global ratings, because season ratings say little early in a season. */
export function PairingSuggestion({
  options,
  players,
  onApply,
}: PairingSuggestionProps): ReactElement | null {
  const { t } = useTranslation();
  if (players.length !== 4) return null;

  const pairing = findEvenPairing(
    players.map((player) => ({
      id: player.id,
      rating: findPlayerOption(options, player.id)?.globalRating ?? INITIAL_RATING,
      player,
    })),
  );
  const teamA = pairing.teamA.map(({ player }) => player);
  const teamB = pairing.teamB.map(({ player }) => player);
  const isCurrent = teamA[1]?.id === players[1]?.id;
  // Rounded once, so that the two chances add up to 100.
  const percentA = Math.round(pairing.winChanceA * 100);

  return (
    <Card paddingVertical={14} gap={10}>
      <XStack gap={8} alignItems="center">
        <Icon icon={Scale} size={18} color={isCurrent ? "success" : "primary"} />
        <Text variant="label" flex={1}>
          {t(isCurrent ? "matches.pairing.current" : "matches.pairing.title")}
        </Text>
        <Text aria-hidden variant="caption" color="$muted">
          {t("matches.explanation.winChance")}
        </Text>
      </XStack>
      <TeamChance team={teamA} percent={percentA} />
      <TeamChance team={teamB} percent={100 - percentA} />
      {!isCurrent && (
        <Button
          size="small"
          variant="soft"
          label={t("matches.pairing.apply")}
          onPress={() => onApply([...teamA, ...teamB])}
        />
      )}
    </Card>
  );
}
