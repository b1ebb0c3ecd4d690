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
import { useStandings } from "../leagues/standings/use-standings";

export function SeasonHighlights({ summary }: { summary: SeasonSummary }): ReactElement {
  const { t } = useTranslation();
  const { formatInteger } = useFormatters();
  const viewerId = useViewerId();
  const { season, podium, biggestClimb, bestPair, matchCount } = summary;
  const viewerRow = useStandings(season.id).data?.pages[0]?.viewerRow;
  const isViewerOnPodium = podium.some(({ player }) => player.id === viewerId);
  const rows = viewerRow?.rank && !isViewerOnPodium ? [...podium, viewerRow] : podium;

  return (
    <>
      <ListGroup>
        {rows.slice(1).map(({ rank, player, rating }) => (
          <ListRow
            key={player.id}
            leading={
              <XStack gap={10} alignItems="center">
                <MedalRank rank={rank} />
                <Avatar person={player} />
              </XStack>
            }
            title={player.displayName}
            titleLineCount={2}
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
            titleLineCount={2}
            trailing={<DeltaPill delta={biggestClimb.points} />}
          />
        )}
        {bestPair && (
          <ListRow
            leading={<AvatarStack people={bestPair.players} size={24} />}
            overline={t("seasons.summary.bestPair")}
            title={formatTeamName(bestPair.players)}
            titleLineCount={2}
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
