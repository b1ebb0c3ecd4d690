import type { SeasonSummary } from "@remontada/api-client";
import {
  Avatar,
  AvatarStack,
  DeltaPill,
  IconTile,
  ListGroup,
  ListRow,
  MedalRank,
  Pill,
  SectionHeading,
  Text,
  XStack,
} from "@remontada/ui";
import CalendarCheck from "lucide-react-native/icons/calendar-check";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { formatTeamName } from "../../format/names";
import { useFormatters } from "../../hooks/use-formatters";
import { useViewerId } from "../../stores/session";

export function SeasonHighlights({ summary }: { summary: SeasonSummary }): ReactElement {
  const { t } = useTranslation();
  const { formatInteger } = useFormatters();
  const viewerId = useViewerId();
  const { podium, biggestClimb, bestPair, matchCount } = summary;

  return (
    <>
      <ListGroup>
        {podium.slice(1).map(({ rank, player, rating }) => (
          <ListRow
            key={player.id}
            leading={
              <XStack gap={10} alignItems="center">
                <MedalRank rank={rank} />
                <Avatar person={player} />
              </XStack>
            }
            title={player.displayName}
            trailing={<Text variant="number">{rating}</Text>}
            isHighlighted={player.id === viewerId}
          />
        ))}
      </ListGroup>
      <SectionHeading title={t("seasons.summary.highlights")} />
      <ListGroup>
        {biggestClimb && (
          <ListRow
            leading={<Avatar person={biggestClimb.player} size={44} />}
            overline={t("seasons.summary.biggestClimb")}
            title={biggestClimb.player.displayName}
            trailing={<DeltaPill delta={biggestClimb.points} />}
          />
        )}
        {bestPair && (
          <ListRow
            leading={<AvatarStack people={bestPair.players} size={24} />}
            overline={t("seasons.summary.bestPair")}
            title={formatTeamName(bestPair.players)}
            trailing={
              <Pill
                tone="success"
                label={t("seasons.summary.pairRecord", { count: bestPair.won })}
              />
            }
          />
        )}
        <ListRow
          leading={<IconTile icon={CalendarCheck} />}
          title={t("seasons.summary.matchesPlayed")}
          trailing={<Text variant="number">{formatInteger(matchCount)}</Text>}
        />
      </ListGroup>
    </>
  );
}
