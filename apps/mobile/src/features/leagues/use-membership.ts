import {
  type JoinPublicLeagueData,
  joinPublicLeagueMutation,
  type LeagueDetail,
  type LeaveLeagueData,
  leaveLeagueMutation,
} from "@remontada/api-client";
import { showToast } from "@remontada/ui";
import { useTranslation } from "react-i18next";

import type { ApiMutation } from "../../api/query-types";
import { useApiMutation } from "../../api/use-api-mutation";
import { getLeagueEvent } from "./league-event";
import { isViewerMember } from "./league-roles";
import { useStoreLeague } from "./use-league";

/** Returns the success handler of both ways to join: it stores the league and reports the outcome. */
export function useJoinHandler(): (league: LeagueDetail) => void {
  const { t } = useTranslation();
  const storeLeague = useStoreLeague();

  return (league) => {
    storeLeague(league);
    showToast({
      message: isViewerMember(league)
        ? t("leagues.membership.joined", { league: league.name })
        : t("leagues.membership.requested"),
    });
  };
}

export function useJoinPublicLeague(): ApiMutation<LeagueDetail, JoinPublicLeagueData> {
  return useApiMutation(joinPublicLeagueMutation(), { onSuccess: useJoinHandler() });
}

/** Also withdraws a join request. */
export function useLeaveLeague(onSuccess: () => void): ApiMutation<void, LeaveLeagueData> {
  return useApiMutation(leaveLeagueMutation(), { getEvent: getLeagueEvent, onSuccess });
}
