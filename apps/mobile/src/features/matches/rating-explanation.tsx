import type { MatchView, ScopeRating } from "@remontada/api-client";
import { Card, formatSignedNumber, Heading, StatCells } from "@remontada/ui";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useFormatters } from "../../hooks/use-formatters";
import { useViewerId } from "../../stores/session";
import { findPlayerSide, getSideWinChance, getTeam } from "./match-teams";

interface RatingExplanationProps {
  match: MatchView;
  rating: ScopeRating;
}

/** The terms of the formula, from the viewer's side or, for a spectator, the winners'. */
export function RatingExplanation({ match, rating }: RatingExplanationProps): ReactElement {
  const { t } = useTranslation();
  const { formatDecimal, formatPercent } = useFormatters();
  const side = findPlayerSide(match, useViewerId()) ?? match.winner ?? "A";
  const delta =
    rating.changes.find(({ playerId }) => playerId === getTeam(match, side)[0]?.id)?.delta ?? 0;
  const teamRatings = [rating.teamARating, rating.teamBRating].map(Math.round);
  const [first, second] = side === "A" ? teamRatings : teamRatings.reverse();

  return (
    <Card paddingVertical={14} gap={8}>
      <Heading level={3} variant="bodyStrong">
        {t("matches.explanation.title", { delta: formatSignedNumber(delta) })}
      </Heading>
      <StatCells
        align="flex-start"
        stats={[
          {
            label: t("matches.explanation.teamRatings"),
            value: t("matches.explanation.versus", { first, second }),
          },
          {
            label: t("matches.explanation.winChance"),
            value: formatPercent(getSideWinChance(rating, side)),
          },
          {
            label: t("matches.explanation.margin", { count: rating.gameMargin }),
            value: `×${formatDecimal(rating.marginMultiplier, 2)}`,
          },
        ]}
      />
    </Card>
  );
}
