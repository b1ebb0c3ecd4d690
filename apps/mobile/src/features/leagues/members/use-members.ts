import {
  type ApproveMemberData,
  approveMemberMutation,
  type LeagueDetail,
  type LeagueMember,
  listMembersInfiniteOptions,
  type RemoveMemberData,
  removeMemberMutation,
  type TransferAdminData,
  transferAdminMutation,
} from "@remontada/api-client";
import { showToast } from "@remontada/ui";
import { useTranslation } from "react-i18next";

import type { ApiMutation, PaginatedQuery } from "../../../api/query-types";
import { useApiMutation } from "../../../api/use-api-mutation";
import { usePaginatedQuery } from "../../../api/use-paginated-query";
import { getLeagueEvent } from "../league-event";
import { useStoreLeague } from "../use-league";

/** Only the admin may list the pending members. */
export function useMembers(
  leagueId: string,
  status: "active" | "pending",
): PaginatedQuery<LeagueMember> {
  return usePaginatedQuery(listMembersInfiniteOptions({ path: { leagueId }, query: { status } }));
}

export function useApproveMember(onSuccess: () => void): ApiMutation<void, ApproveMemberData> {
  return useApiMutation(approveMemberMutation(), { getEvent: getLeagueEvent, onSuccess });
}

/** Also rejects a join request. */
export function useRemoveMember(onSuccess: () => void): ApiMutation<void, RemoveMemberData> {
  return useApiMutation(removeMemberMutation(), { getEvent: getLeagueEvent, onSuccess });
}

export function useTransferAdmin(
  onSuccess: () => void,
): ApiMutation<LeagueDetail, TransferAdminData> {
  const { t } = useTranslation();
  const storeLeague = useStoreLeague();

  return useApiMutation(transferAdminMutation(), {
    onSuccess(league) {
      onSuccess();
      storeLeague(league);
      showToast({ message: t("leagues.members.transferred", { name: league.admin.displayName }) });
    },
  });
}
