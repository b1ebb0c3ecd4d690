import type { MatchView } from "@remontada/api-client";
import {
  AvatarStack,
  Card,
  Icon,
  SpokenSummary,
  Touchable,
  useIsNarrow,
  XStack,
  YStack,
} from "@remontada/ui";
import { useRouter } from "expo-router";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { getShortName } from "../../format/names";
import { useCurrentTime } from "../../hooks/use-current-time";
import { useFormatters } from "../../hooks/use-formatters";
import { AddScoreButton } from "./add-score-button";
import { AttendancePill } from "./attendance-pill";
import { canJoin, InvitationButtons } from "./invitation-buttons";
import { MatchSummaryLine } from "./match-summary-line";
import { canAddScore, getAttendingPlayers, hasStarted, isScheduled } from "./scheduled-match";

/** Beyond this distance, the tile's weekday and day do not identify the month. */
const MONTH_CAPTION_THRESHOLD_MS = 14 * 24 * 60 * 60 * 1000;

/** A scheduled match with the answer that it needs from the viewer, if any. */
export function ScheduledMatchCard({ match }: { match: MatchView }): ReactElement | null {
  const { t } = useTranslation();
  const router = useRouter();
  const now = useCurrentTime();
  const isNarrow = useIsNarrow();
  const { formatDate, formatTime } = useFormatters();
  if (!isScheduled(match)) {
    return null;
  }

  const { schedule, scheduledAt } = match;
  const players = getAttendingPlayers(match);
  const isUpcoming = !hasStarted(match, now);
  const isDistant = Math.abs(Date.parse(scheduledAt) - now.getTime()) > MONTH_CAPTION_THRESHOLD_MS;
  const isInvited = isUpcoming && schedule.viewerResponse === "invited";
  const title = [formatTime(scheduledAt), match.club?.name];
  const caption = [
    isDistant && formatDate(scheduledAt),
    match.league?.name ?? t("common.friendly"),
    isInvited && t("schedule.invitedBy", { name: getShortName(schedule.organiser) }),
  ];
  const openMatch = (): void => router.navigate(`/matches/${match.id}`);
  const summary = {
    scheduledAt,
    title: title.filter(Boolean).join(" · "),
    caption: caption.filter(Boolean).join(" · "),
  };

  if (canAddScore(match, now)) {
    return (
      <Card
        flexDirection={isNarrow ? "column" : "row"}
        alignItems={isNarrow ? "stretch" : "center"}
        paddingVertical={14}
        gap={isNarrow ? 12 : 8}
      >
        <Touchable onPress={openMatch} style={isNarrow ? undefined : { flex: 1 }}>
          <MatchSummaryLine {...summary} />
        </Touchable>
        <AddScoreButton matchId={match.id} size="small" variant="soft" />
      </Card>
    );
  }

  return (
    <Card paddingVertical={14} gap={12}>
      <Touchable onPress={openMatch}>
        <YStack gap={12}>
          <MatchSummaryLine {...summary} trailing={<Icon icon={ChevronRight} size={18} />} />
          <XStack gap={12} alignItems="center" justifyContent="space-between">
            <SpokenSummary label={players.map(({ displayName }) => displayName).join(", ")}>
              <AvatarStack people={players} openSlotCount={schedule.openSlotCount} />
            </SpokenSummary>
            {isUpcoming && <AttendancePill schedule={schedule} />}
          </XStack>
        </YStack>
      </Touchable>
      {isUpcoming && canJoin(match) && <InvitationButtons match={match} size="small" />}
    </Card>
  );
}
