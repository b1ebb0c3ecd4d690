import type { MatchView, PlayerSummary } from "@remontada/api-client";
import {
  AvatarStack,
  HeroCard,
  SpokenSummary,
  Text,
  Theme,
  useIsNarrow,
  XStack,
  YStack,
} from "@remontada/ui";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { formatTeamName } from "../../format/names";
import { useFormatters } from "../../hooks/use-formatters";
import { formatSet } from "./match-score";
import { MatchStatusPill } from "./match-status-pill";
import { formatResultSummary, getOppositeSide, getTeam } from "./match-teams";
import { useMatchCaptions } from "./use-match-captions";

function HeroTeam({ players }: { players: PlayerSummary[] }): ReactElement {
  return (
    <YStack flex={1} gap={6} alignItems="center">
      <AvatarStack people={players} size={44} background="hero" />
      <Text variant="label" color="$onHero" textAlign="center" numberOfLines={2}>
        {formatTeamName(players)}
      </Text>
    </YStack>
  );
}

/** The score, with the winners first. */
export function MatchHero({ match }: { match: MatchView }): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime, formatDay } = useFormatters();
  const { contextName } = useMatchCaptions(match);
  const isNarrow = useIsNarrow();
  const scoreSize = isNarrow && match.sets.length === 3 ? 32 : 42;
  const winner = match.winner ?? "A";
  // A spreadsheet gives the day but not the time.
  const formatPlayedAt = match.isImported ? formatDay : formatDateTime;
  const timeAndClub = [match.playedAt && formatPlayedAt(match.playedAt), match.club?.name]
    .filter(Boolean)
    .join(" · ");
  // Details that need two lines break after the league, not inside the date or the club.
  const separator = contextName.length + timeAndClub.length > (isNarrow ? 34 : 45) ? "\n" : " · ";

  return (
    <HeroCard courtLines="centered" paddingHorizontal={16} paddingBottom={26} gap={12}>
      <XStack justifyContent="center">
        {/* The dark theme's pills have too little contrast with navy. */}
        <Theme name="light">
          <MatchStatusPill match={match} />
        </Theme>
      </XStack>
      <SpokenSummary label={formatResultSummary(t, match)} style={{ gap: 12 }}>
        <XStack justifyContent="center" flexWrap="wrap" columnGap={20}>
          {match.sets.map((set, setIndex) => (
            <Text
              key={setIndex}
              variant="display"
              fontSize={scoreSize}
              lineHeight={48}
              color="$onHero"
              maxFontSizeMultiplier={1.2}
            >
              {formatSet(set, winner)}
            </Text>
          ))}
        </XStack>
        <XStack gap={8}>
          <HeroTeam players={getTeam(match, winner)} />
          <Text variant="caption" color="$onHeroMuted" marginTop={22}>
            {t("matches.beat")}
          </Text>
          <HeroTeam players={getTeam(match, getOppositeSide(winner))} />
        </XStack>
      </SpokenSummary>
      <Text variant="caption" color="$onHeroMuted" textAlign="center">
        {`${contextName}${separator}${timeAndClub}`}
      </Text>
    </HeroCard>
  );
}
