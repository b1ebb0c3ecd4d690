import type { MatchDetail, PlayerSummary, ScopeRating } from "@remontada/api-client";
import { Avatar, formatSignedNumber, Icon, Pill, useIsNarrow, XStack, YStack } from "@remontada/ui";
import Clock from "lucide-react-native/icons/clock";
import Flame from "lucide-react-native/icons/flame";
import Trophy from "lucide-react-native/icons/trophy";
import type { ReactElement, Ref } from "react";
import { useTranslation } from "react-i18next";
import type { View } from "react-native";

import { useFormatters } from "../../hooks/use-formatters";
import { countSetsWon, formatSet } from "../matches/match-score";
import {
  findRatingChange,
  formatResultSummary,
  getOppositeSide,
  getTeam,
} from "../matches/match-teams";
import { useMatchCaptions } from "../matches/use-match-captions";
import { CardFrame, CardText } from "./card-frame";

interface TeamPanelProps {
  players: PlayerSummary[];
  isWinner: boolean;
  rating: ScopeRating | undefined;
}

function TeamPanel({ players, isWinner, rating }: TeamPanelProps): ReactElement {
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();

  return (
    <YStack
      padding={14}
      gap={9}
      borderRadius="$card"
      backgroundColor={isWinner ? "$paper" : "$heroRaised"}
    >
      {isWinner && (
        <XStack gap={6} alignItems="center">
          <Icon icon={Trophy} size={14} color="primary" />
          <CardText variant="captionStrong" color="$primary" textTransform="uppercase">
            {t("sharing.result.winners")}
          </CardText>
        </XStack>
      )}
      {players.map((player) => {
        const change = rating && findRatingChange(rating, player.id);
        return (
          <XStack key={player.id} gap={10} alignItems="center">
            <Avatar person={player} size={isWinner && !isNarrow ? 38 : 30} />
            <CardText
              variant={isWinner && !isNarrow ? "button" : "bodyStrong"}
              color={isWinner ? "$ink" : "$onHero"}
              flex={1}
              numberOfLines={3}
            >
              {player.displayName}
            </CardText>
            {change && (
              <CardText variant="number" color={isWinner ? "$success" : "$onHeroMuted"}>
                {formatSignedNumber(change.delta)}
              </CardText>
            )}
          </XStack>
        );
      })}
    </YStack>
  );
}

export function ResultCard({ match, ref }: { match: MatchDetail; ref: Ref<View> }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { contextName } = useMatchCaptions(match);
  const threeSetFontSize = useIsNarrow() ? 36 : 44;
  const winner = match.winner ?? "A";
  const loser = getOppositeSide(winner);
  const isConfirmed = match.status === "confirmed";
  const isComeback = countSetsWon(match.sets.slice(0, 1), loser) === 1;
  // A pending match has only projected changes.
  const rating = isConfirmed ? match.ratingScopes[0] : undefined;
  const footnotes = [match.playedAt && formatDate(match.playedAt), match.club?.name];

  return (
    <CardFrame
      ref={ref}
      overline={match.season?.name ?? t("sharing.result.overline")}
      title={contextName}
      footnote={footnotes.filter(Boolean).join(" · ")}
      label={formatResultSummary(t, match)}
    >
      <YStack paddingTop={12} paddingBottom={16} gap={4} alignItems="center">
        <XStack gap={match.sets.length === 3 ? 16 : 26}>
          {match.sets.map((set, setIndex) => (
            <CardText
              key={setIndex}
              variant="display"
              fontSize={match.sets.length === 3 ? threeSetFontSize : 56}
              lineHeight={66}
              color={countSetsWon([set], winner) === 1 ? "$accent" : "$onHeroMuted"}
            >
              {formatSet(set, winner)}
            </CardText>
          ))}
        </XStack>
        {!isConfirmed && <Pill tone="primary" icon={Clock} label={t("matches.status.pending")} />}
        {isConfirmed && isComeback && (
          <Pill tone="accent" icon={Flame} label={t("sharing.result.comeback")} />
        )}
      </YStack>
      <YStack gap={8}>
        <TeamPanel players={getTeam(match, winner)} isWinner rating={rating} />
        {/* The panel is translucent, and the court lines must not cross its names. */}
        <YStack borderRadius="$card" backgroundColor="$hero">
          <TeamPanel players={getTeam(match, loser)} isWinner={false} rating={rating} />
        </YStack>
      </YStack>
    </CardFrame>
  );
}
