import type { PlayerListItem } from "@remontada/api-client";
import { Text } from "@remontada/ui";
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
  // The non-breaking space keeps a category and its rating on one line.
  const categoryRatings = player.categoryRatings.map(
    ({ category, rating }) => `${t(`common.category.${category}`)}\u00a0${rating}`,
  );

  return (
    <ProfileLinkRow
      player={player}
      subtitle={
        <>
          <Text variant="caption" color="$muted" numberOfLines={1}>
            {describePlayer(player, t)}
          </Text>
          {categoryRatings.length > 0 && (
            <Text variant="caption" fontFamily="$semibold" fontSize={11} color="$muted">
              {categoryRatings.join("\u00a0· ")}
            </Text>
          )}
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
