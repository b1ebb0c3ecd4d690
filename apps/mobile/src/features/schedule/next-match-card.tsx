import type { MatchView } from "@remontada/api-client";
import { AvatarStack, Card, Touchable, useIsNarrow } from "@remontada/ui";
import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useFormatters } from "../../hooks/use-formatters";
import { useViewerId } from "../../stores/session";
import { MatchSummaryLine } from "./match-summary-line";
import { getAttendingPlayers, isScheduled } from "./scheduled-match";

export function NextMatchCard({ match }: { match: MatchView }): ReactElement | null {
  const { t } = useTranslation();
  const router = useRouter();
  const viewerId = useViewerId();
  const isNarrow = useIsNarrow();
  const { formatTime } = useFormatters();
  if (!isScheduled(match)) {
    return null;
  }
  const otherPlayers = getAttendingPlayers(match).filter(({ id }) => id !== viewerId);
  const venue = match.club?.name ?? match.league?.name ?? t("common.friendly");

  return (
    <Touchable onPress={() => router.navigate(`/matches/${match.id}`)}>
      <Card paddingVertical={14}>
        <MatchSummaryLine
          scheduledAt={match.scheduledAt}
          title={t("schedule.nextMatch")}
          caption={`${formatTime(match.scheduledAt)} · ${venue}`}
          trailing={
            <AvatarStack
              people={otherPlayers}
              size={isNarrow ? 24 : 30}
              openSlotCount={match.schedule.openSlotCount}
            />
          }
        />
      </Card>
    </Touchable>
  );
}
