import type { SeasonReference, StandingsRow } from "@remontada/api-client";
import { Avatar, Icon, MedalRank, XStack, YStack } from "@remontada/ui";
import Crown from "lucide-react-native/icons/crown";
import type { ReactElement, Ref } from "react";
import { useTranslation } from "react-i18next";
import type { View } from "react-native";

import { getShortName } from "../../format/names";
import { useCurrentTime } from "../../hooks/use-current-time";
import { useFormatters } from "../../hooks/use-formatters";
import { CardFrame, CardText } from "./card-frame";

const MAX_ROW_COUNT = 10;
const MAX_LEADER_COUNT = 3;
const DIGIT_WIDTH = 8;
const RATING_CELL = { width: 50, textAlign: "right" } as const;

function Leaders({ rows }: { rows: StandingsRow[] }): ReactElement {
  return (
    <YStack paddingTop={12} paddingBottom={16} gap={4} alignItems="center">
      <XStack gap={8}>
        {rows.map(({ player }) => (
          <YStack key={player.id} gap={4} alignItems="center">
            <Icon icon={Crown} size={22} color="gold" />
            <YStack padding={3} borderRadius="$pill" borderWidth={2} borderColor="$gold">
              <Avatar person={player} size={60} />
            </YStack>
          </YStack>
        ))}
      </XStack>
      <CardText
        variant="heading"
        color="$onHero"
        marginTop={2}
        textAlign="center"
        numberOfLines={2}
      >
        {rows.map(({ player }) => getShortName(player)).join(" · ")}
      </CardText>
    </YStack>
  );
}

function StandingsTable({ rows }: { rows: StandingsRow[] }): ReactElement {
  const { t } = useTranslation();
  const digitCount = Math.max(2, ...rows.map(({ played }) => String(played).length));
  const countCell = {
    variant: "caption",
    color: "$muted",
    width: (digitCount + 1) * DIGIT_WIDTH,
    textAlign: "right",
  } as const;

  return (
    <YStack paddingHorizontal={12} paddingBottom={4} borderRadius="$card" backgroundColor="$paper">
      <XStack paddingTop={10} paddingBottom={6}>
        <CardText variant="caption" color="$muted" flex={1}>
          {t("leagues.standings.player")}
        </CardText>
        <CardText {...countCell}>{t("leagues.standings.played")}</CardText>
        <CardText {...countCell}>{t("leagues.standings.won")}</CardText>
        <CardText {...countCell} {...RATING_CELL}>
          {t("leagues.standings.rating")}
        </CardText>
      </XStack>
      {rows.map(({ player, rank, played, won, rating }) => (
        <XStack
          key={player.id}
          minHeight={34}
          paddingVertical={4}
          alignItems="center"
          borderTopWidth={1}
          borderColor="$surfaceVariant"
        >
          <MedalRank rank={rank} />
          <CardText variant="label" flex={1} marginLeft={8} numberOfLines={3}>
            {player.displayName}
          </CardText>
          <CardText {...countCell}>{played}</CardText>
          <CardText {...countCell}>{won}</CardText>
          <CardText variant="number" fontSize={15} {...RATING_CELL}>
            {rating}
          </CardText>
        </XStack>
      ))}
    </YStack>
  );
}

interface StandingsCardProps {
  ref: Ref<View>;
  leagueName: string;
  season: SeasonReference;
  /** The players that have a rank, best first. */
  rankedRows: StandingsRow[];
}

export function StandingsCard({
  ref,
  leagueName,
  season,
  rankedRows,
}: StandingsCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const now = useCurrentTime();
  const rows = rankedRows.slice(0, MAX_ROW_COUNT);
  const footnotes = [
    rankedRows.length > rows.length && t("sharing.standings.top", { count: rows.length }),
    season.status === "closed" ? t("sharing.standings.final") : formatDate(now),
  ];
  const spokenRows = rows.map(({ rank, player }) =>
    t("leagues.standings.podiumEntry", { rank, name: player.displayName }),
  );

  return (
    <CardFrame
      ref={ref}
      overline={season.name}
      title={leagueName}
      footnote={footnotes.filter(Boolean).join(" · ")}
      label={spokenRows.join("; ")}
    >
      <Leaders rows={rows.filter(({ rank }) => rank === 1).slice(0, MAX_LEADER_COUNT)} />
      <StandingsTable rows={rows} />
    </CardFrame>
  );
}
