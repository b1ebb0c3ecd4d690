import type { PlayerSummary, ScopeRating } from "@remontada/api-client";
import {
  Avatar,
  DeltaPill,
  formatSignedNumber,
  ListGroup,
  ListRow,
  SpokenSummary,
  Text,
  useIsNarrow,
  XStack,
} from "@remontada/ui";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { getShortName } from "../../format/names";
import { findRatingChange } from "../matches/match-teams";

interface PreviewChangesProps {
  players: PlayerSummary[];
  rating: ScopeRating;
}

export function PreviewChanges({ players, rating }: PreviewChangesProps): ReactElement {
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();

  function renderChangeRow(player: PlayerSummary): ReactElement | null {
    const change = findRatingChange(rating, player.id);
    if (change === undefined) return null;
    const { before, after, delta } = change;
    return (
      <SpokenSummary
        key={player.id}
        label={t("logMatch.preview.change", {
          name: player.displayName,
          before,
          after,
          delta: formatSignedNumber(delta),
        })}
      >
        <ListRow
          title={isNarrow ? getShortName(player) : player.displayName}
          titleLineCount={2}
          leading={!isNarrow && <Avatar person={player} />}
          trailing={
            <XStack gap={10} alignItems="center">
              <Text variant="label" fontFamily="$body" color="$muted" isTabular>
                {before} ›{" "}
                <Text variant="label" fontFamily="$bold">
                  {after}
                </Text>
              </Text>
              <DeltaPill delta={delta} />
            </XStack>
          }
        />
      </SpokenSummary>
    );
  }

  return <ListGroup>{players.map(renderChangeRow)}</ListGroup>;
}
