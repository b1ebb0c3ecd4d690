import type { MatchDetail, PlayerSummary } from "@remontada/api-client";
import {
  Avatar,
  DeltaPill,
  formatSignedNumber,
  ListGroup,
  SpokenSummary,
  Text,
  Touchable,
  useIsNarrow,
  XStack,
} from "@remontada/ui";
import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { getShortName } from "../../format/names";
import { findRatingChange, getOppositeSide, getTeam } from "./match-teams";
import { getScopeLabel } from "./scope-labels";

/** One row per player, winners first, and one column per scope. A row opens the player's profile. */
export function RatingChangesTable({ match }: { match: MatchDetail }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const isNarrow = useIsNarrow();
  const columnWidth = isNarrow ? 62 : 68;
  const winner = match.winner ?? "A";
  const columns = match.ratingScopes.map((rating) => ({
    rating,
    label: getScopeLabel(t, rating.scope, match.category),
  }));

  function renderChangeRow(player: PlayerSummary): ReactElement {
    const cells = columns.map(({ rating, label }) => ({
      label,
      delta: findRatingChange(rating, player.id)?.delta ?? 0,
    }));
    const spokenCells = cells.map(({ label, delta }) =>
      t("matches.changes.scopeChange", { scope: label, delta: formatSignedNumber(delta) }),
    );
    return (
      <Touchable
        key={player.id}

        onPress={() => router.navigate(`/players/${player.id}`)}
      >
        <SpokenSummary label={`${player.displayName}: ${spokenCells.join(", ")}`}>
          <XStack minHeight={50} paddingLeft={14} paddingRight={8} alignItems="center">
            {!isNarrow && <Avatar person={player} size={30} />}
            <Text variant="bodyStrong" flex={1} marginLeft={isNarrow ? 0 : 8} numberOfLines={1}>
              {getShortName(player)}
            </Text>
            {cells.map(({ label, delta }) => (
              <XStack key={label} width={columnWidth} justifyContent="center">
                <DeltaPill delta={delta} />
              </XStack>
            ))}
          </XStack>
        </SpokenSummary>
      </Touchable>
    );
  }

  return (
    <ListGroup>
      <XStack aria-hidden paddingVertical={8} paddingRight={8} justifyContent="flex-end">
        {columns.map(({ label }) => (
          <Text
            key={label}
            variant="caption"
            fontSize={isNarrow ? 10.5 : 11.5}
            color="$muted"
            width={columnWidth}
            textAlign="center"
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {label}
          </Text>
        ))}
      </XStack>
      {[...getTeam(match, winner), ...getTeam(match, getOppositeSide(winner))].map(renderChangeRow)}
    </ListGroup>
  );
}
