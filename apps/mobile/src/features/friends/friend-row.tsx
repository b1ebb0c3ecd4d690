import type { PlayerListItem } from "@remontada/api-client";
import { Text, XStack } from "@remontada/ui";
import type { TFunction } from "i18next";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { formatLevel } from "../../format/levels";
import { ProfileLinkRow } from "../players/profile-link-row";

/** "Level 3.5 · Pádel Norte" */
export function describePlayer({ level, clubName }: PlayerListItem, t: TFunction): string {
  return [level !== null && t("friends.level", { level: formatLevel(level) }), clubName]
    .filter(Boolean)
    .join(" · ");
}

interface FriendRowProps {
  player: PlayerListItem;
  /** Shown in place of the global rating. */
  actions?: ReactNode;
}

export function FriendRow({ player, actions }: FriendRowProps): ReactElement {
  const { t } = useTranslation();

  return (
    <ProfileLinkRow
      player={player}
      subtitle={
        <>
          <Text variant="caption" color="$muted" numberOfLines={1}>
            {describePlayer(player, t)}
          </Text>
          <XStack flexWrap="wrap" columnGap={10}>
            {player.categoryRatings.map(({ category, rating }) => (
              <Text key={category} variant="caption" fontSize={11} color="$muted">
                {t(`common.category.${category}`)}{" "}
                <Text variant="captionStrong" fontSize={11}>
                  {rating}
                </Text>
              </Text>
            ))}
          </XStack>
        </>
      }
      trailing={
        !actions && (
          <Text variant="number" isTabular>
            {player.globalRating}
          </Text>
        )
      }
      actions={actions}
    />
  );
}
