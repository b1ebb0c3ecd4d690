import type { MatchTotals } from "@remontada/api-client";
import { Card, formatSignedNumber, ProgressBar, StatCells, Text } from "@remontada/ui";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useFormatters } from "../../hooks/use-formatters";

export function TotalsCard({ totals }: { totals: MatchTotals }): ReactElement {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  const { played, won, lost, winRate, gameDifference } = totals;

  return (
    <Card paddingVertical={14} gap={12}>
      <StatCells
        stats={[
          { label: t("players.totals.played"), value: played },
          { label: t("players.totals.won"), value: won },
          { label: t("players.totals.lost"), value: lost },
          {
            label: t("players.totals.winRate"),
            value: winRate === null ? "–" : formatPercent(winRate),
          },
          { label: t("players.totals.games"), value: formatSignedNumber(gameDifference) },
        ]}
      />
      {winRate === null ? (
        <Text variant="caption" color="$muted" textAlign="center">
          {t("players.notEnoughMatches")}
        </Text>
      ) : (
        <ProgressBar fraction={winRate} label={t("players.totals.winRate")} />
      )}
    </Card>
  );
}
