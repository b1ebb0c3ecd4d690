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

const COLUMN_WIDTH = 68;
/** Each fits its longest Spanish heading, which leaves the most room for the names. */
const NARROW_COLUMN_WIDTHS = { global: "18%", category: "22%", season: "27%" } as const;

/** One row per player, winners first, and one column per scope. A row opens the player's profile. */
export function RatingChangesTable({ match }: { match: MatchDetail }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const isNarrow = useIsNarrow();
  const hasAvatars = !isNarrow || match.ratingScopes.length < 3;
  const winner = match.winner ?? "A";
  const columns = match.ratingScopes.map((rating) => ({
    rating,
    label: getScopeLabel(t, rating.scope, match.category),
    width: isNarrow ? NARROW_COLUMN_WIDTHS[rating.scope] : COLUMN_WIDTH,
  }));

  function renderChangeRow(player: PlayerSummary): ReactElement {
    const cells = columns.map(({ rating, label, width }) => ({
      label,
      width,
      delta: findRatingChange(rating, player.id)?.delta ?? 0,
    }));
    const spokenCells = cells.map(({ label, delta }) =>
      t("matches.changes.scopeChange", { scope: label, delta: formatSignedNumber(delta) }),
    );
    return (
      <Touchable key={player.id} onPress={() => router.navigate(`/players/${player.id}`)}>
        <SpokenSummary label={`${player.displayName}: ${spokenCells.join(", ")}`}>
          <XStack minHeight={50} paddingLeft={14} paddingRight={8} alignItems="center">
            {hasAvatars && <Avatar person={player} size={30} />}
            <Text
              variant={isNarrow ? "label" : "bodyStrong"}
              flex={1}
              marginLeft={hasAvatars ? 8 : 0}
              numberOfLines={1}
            >
              {getShortName(player)}
            </Text>
            {cells.map(({ label, width, delta }) => (
              <XStack key={label} width={width} justifyContent="center">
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
      <XStack
        aria-hidden
        paddingVertical={8}
        paddingLeft={14}
        paddingRight={8}
        justifyContent="flex-end"
      >
        {columns.map(({ label, width }) => (
          <Text
            key={label}
            variant="caption"
            fontSize={isNarrow ? 10.5 : 11.5}
            color="$muted"
            width={width}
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
