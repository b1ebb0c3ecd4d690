import type { RankingRow } from "@remontada/api-client";
import { Avatar, MedalRank, Text, XStack } from "@remontada/ui";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useViewerId } from "../../stores/session";
import { ProfileLinkRow } from "../players/profile-link-row";

export function RankingListRow({
  row: { rank, player, rating, clubName },
}: {
  row: RankingRow;
}): ReactElement {
  const { t } = useTranslation();
  const isViewer = player.id === useViewerId();
  const name = isViewer ? `${player.displayName} (${t("common.you")})` : player.displayName;
  const caption = [isViewer && t("common.you"), rank === null ? t("rankings.unranked") : clubName];

  return (
    <ProfileLinkRow
      player={player}
      titleLineCount={1}
      aria-label={
        rank === null
          ? t("rankings.unrankedRow", { name })
          : t("rankings.row", { rank, name, rating })
      }
      leading={
        <XStack gap={10} alignItems="center">
          <MedalRank rank={rank} />
          <Avatar person={player} />
        </XStack>
      }
      subtitle={caption.filter(Boolean).join(" · ") || undefined}
      trailing={
        <Text variant="number" color={rank === null ? "$muted" : "$text"} isTabular>
          {rating}
        </Text>
      }
      isHighlighted={isViewer}
    />
  );
}
