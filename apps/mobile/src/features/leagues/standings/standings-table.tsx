import type { StandingsRow } from "@remontada/api-client";
import {
  Avatar,
  CountingNumber,
  FormMarkers,
  MedalRank,
  Text,
  useIsNarrow,
  XStack,
} from "@remontada/ui";
import type { TFunction } from "i18next";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";

import { useViewerId } from "../../../stores/session";
import { ProfileLinkRow } from "../../players/profile-link-row";

interface ColumnWidths {
  count: number;
  rating: number;
}

/** Fixed widths align the rows with each other and with the heading, so they follow the text size. */
function useColumnWidths(): ColumnWidths {
  const scale = Math.min(useWindowDimensions().fontScale, 1.6);
  return { count: 30 * scale, rating: 56 * scale };
}

function describeRow(
  { rank, player, rating, played, won, recentForm }: StandingsRow,
  t: TFunction,
): string {
  const name = player.displayName;
  if (rank === null) {
    return t("leagues.standings.unrankedRowSummary", { name, rating });
  }
  const results = recentForm.map((outcome) => t(`leagues.standings.${outcome}`)).join(", ");
  return `${t("leagues.standings.rowSummary", { rank, name, rating, played, won })}. ${t("leagues.standings.formSummary", { results })}`;
}

/** Hidden from screen readers, because each row speaks its own column names. */
export function StandingsHeading(): ReactElement {
  const { t } = useTranslation();
  const widths = useColumnWidths();
  const captionProps = { variant: "caption", color: "$muted", textAlign: "right" } as const;

  return (
    <XStack aria-hidden paddingHorizontal={15} marginBottom={-6}>
      <Text {...captionProps} flex={1} textAlign="left">
        {t("leagues.standings.player")}
      </Text>
      <Text {...captionProps} width={widths.count}>
        {t("leagues.standings.played")}
      </Text>
      <Text {...captionProps} width={widths.count}>
        {t("leagues.standings.won")}
      </Text>
      <Text {...captionProps} width={widths.rating}>
        {t("leagues.standings.rating")}
      </Text>
    </XStack>
  );
}

export function StandingsTableRow({ row }: { row: StandingsRow }): ReactElement {
  const { t } = useTranslation();
  const viewerId = useViewerId();
  const isNarrow = useIsNarrow();
  const widths = useColumnWidths();

  const countProps = {
    width: widths.count,
    color: "$muted",
    textAlign: "right",
    fontSize: 13,
    isTabular: true,
  } as const;

  return (
    <ProfileLinkRow
      aria-label={describeRow(row, t)}
      player={row.player}
      subtitle={
        row.rank === null ? (
          t("leagues.standings.noMatches")
        ) : (
          <FormMarkers
            results={row.recentForm}
            winLetter={t("leagues.standings.winLetter")}
            lossLetter={t("leagues.standings.lossLetter")}
          />
        )
      }
      leading={
        <XStack gap={8} marginRight={-3} alignItems="center">
          <MedalRank rank={row.rank} hasMedal={false} />
          {!isNarrow && <Avatar person={row.player} />}
        </XStack>
      }
      trailing={
        <XStack marginLeft={-12} alignItems="center">
          <Text {...countProps}>{row.played}</Text>
          <Text {...countProps}>{row.won}</Text>
          <CountingNumber
            variant="number"
            value={row.rating}
            width={widths.rating}
            textAlign="right"
          />
        </XStack>
      }
      isHighlighted={row.player.id === viewerId}
    />
  );
}
