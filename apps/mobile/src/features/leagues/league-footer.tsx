import type { LeagueDetail } from "@remontada/api-client";
import { Button, Note, showToast } from "@remontada/ui";
import { useRouter } from "expo-router";
import CalendarPlus from "lucide-react-native/icons/calendar-plus";
import Clock from "lucide-react-native/icons/clock";
import Plus from "lucide-react-native/icons/plus";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { isViewerMember } from "./league-roles";
import type { LeagueTab } from "./league-tabs";
import { useJoinPublicLeague, useLeaveLeague } from "./use-membership";

interface LeagueFooterProps {
  league: LeagueDetail;
  tab: LeagueTab;
}

/** The league's main action: play for a member, and join for anyone else. */
export function LeagueFooter({ league, tab }: LeagueFooterProps): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const joinMutation = useJoinPublicLeague();
  const withdrawMutation = useLeaveLeague(() =>
    showToast({ message: t("leagues.membership.withdrawn") }),
  );
  const path = { leagueId: league.id };

  if (tab === "schedule") {
    return (
      <Button
        icon={CalendarPlus}
        label={t("leagues.scheduleMatch")}
        onPress={() => router.navigate(`/matches/schedule?leagueId=${league.id}`)}
      />
    );
  }
  if (isViewerMember(league)) {
    return (
      <Button
        icon={Plus}
        label={t("leagues.logMatch")}
        onPress={() => router.navigate(`/matches/log?leagueId=${league.id}`)}
      />
    );
  }
  if (league.viewerRole === "pending") {
    return (
      <>
        <Note icon={Clock} message={t("leagues.membership.pendingMessage")} />
        <Button
          variant="outline"
          label={t("leagues.membership.withdraw")}
          isLoading={withdrawMutation.isPending}
          onPress={() => withdrawMutation.mutate({ path })}
        />
      </>
    );
  }
  return (
    <Button
      label={t(
        league.viewerNeedsApproval ? "leagues.membership.request" : "leagues.membership.join",
      )}
      isLoading={joinMutation.isPending}
      onPress={() => joinMutation.mutate({ path })}
    />
  );
}
