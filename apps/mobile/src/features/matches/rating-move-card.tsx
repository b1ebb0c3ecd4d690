import type { MatchDetail, ScopeRating } from "@remontada/api-client";
import {
  Ball,
  Card,
  CountingNumber,
  DeltaPill,
  durations,
  SpokenSummary,
  Text,
  useEntranceProgress,
  XStack,
  YStack,
} from "@remontada/ui";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import Animated, { useAnimatedStyle } from "react-native-reanimated";

import { getWinner, type TeamSide } from "./match-score";
import { findPlayerSide, getSideWinChance } from "./match-teams";

const MAX_UPSET_WIN_CHANCE = 0.4;

function getOutcome(
  match: MatchDetail,
  rating: ScopeRating,
  side: TeamSide,
): "lost" | "comeback" | "upset" | "won" {
  if (match.winner !== side) return "lost";
  if (getWinner(match.sets.slice(0, 1)) !== side) return "comeback";
  return getSideWinChance(rating, side) < MAX_UPSET_WIN_CHANCE ? "upset" : "won";
}

interface RatingMoveCardProps {
  match: MatchDetail;
  rating: ScopeRating;
  change: ScopeRating["changes"][number];
}

/** Counts the viewer's global rating to its new value. */
export function RatingMoveCard({ match, rating, change }: RatingMoveCardProps): ReactElement {
  const { t } = useTranslation();
  const progress = useEntranceProgress(durations.emphasis);
  const ballStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: (progress.get() - 1) * 72 },
      { rotate: `${progress.get() * 360}deg` },
    ],
  }));
  const headline = t(
    `matches.ratingMove.${getOutcome(match, rating, findPlayerSide(match, change.playerId) ?? "A")}`,
  );

  return (
    <SpokenSummary
      label={`${headline} ${t("matches.ratingMove.summary", { before: change.before, after: change.after })}`}
    >
      <Card flexDirection="row" gap={14} alignItems="center" overflow="hidden">
        <Animated.View style={ballStyle}>
          <Ball size={52} />
        </Animated.View>
        <YStack flex={1}>
          <Text variant="bodyStrong">{headline}</Text>
          <XStack gap={10} alignItems="center">
            <CountingNumber
              variant="display"
              fontSize={36}
              lineHeight={42}
              isTabular
              initialValue={change.before}
              value={change.after}
            />
            <DeltaPill delta={change.delta} />
          </XStack>
          <Text variant="caption" color="$muted">
            {t("matches.ratingMove.title")}
          </Text>
        </YStack>
      </Card>
    </SpokenSummary>
  );
}
