import type { MatchView } from "@remontada/api-client";
import { SectionHeading } from "@remontada/ui";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useCurrentTime } from "../../hooks/use-current-time";
import { MatchReminderNote } from "../reminders/match-reminder-note";
import { AddScoreButton } from "./add-score-button";
import { canJoin, InvitationButtons } from "./invitation-buttons";
import { MatchActionList } from "./match-action-list";
import { ParticipantList } from "./participant-list";
import { canAddScore, hasStarted, isScheduled } from "./scheduled-match";
import { ScheduledMatchHero } from "./scheduled-match-hero";

/** The content of the match screen while the match is scheduled. */
export function ScheduledMatchDetail({ match }: { match: MatchView }): ReactElement | null {
  const { t } = useTranslation();
  const now = useCurrentTime();
  if (!isScheduled(match)) {
    return null;
  }
  const isUpcoming = !hasStarted(match, now);

  return (
    <>
      <ScheduledMatchHero match={match} now={now} />
      {isUpcoming && canJoin(match) && <InvitationButtons match={match} />}
      {canAddScore(match, now) && <AddScoreButton matchId={match.id} />}
      <MatchReminderNote matchId={match.id} />
      <SectionHeading title={t("schedule.detail.players")} />
      <ParticipantList match={match} />
      <MatchActionList match={match} isUpcoming={isUpcoming} />
    </>
  );
}
