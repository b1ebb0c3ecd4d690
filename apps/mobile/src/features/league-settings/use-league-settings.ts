import {
  type DeleteLeagueData,
  deleteLeagueMutation,
  type DisablePublicStandingsData,
  disablePublicStandingsMutation,
  type EnablePublicStandingsData,
  enablePublicStandingsMutation,
  type LeagueDetail,
  type RegenerateInviteCodeData,
  regenerateInviteCodeMutation,
  type UpdateLeagueData,
  updateLeagueMutation,
} from "@remontada/api-client";

import type { ApiMutation } from "../../api/query-types";
import { useApiMutation } from "../../api/use-api-mutation";
import { getLeagueEvent } from "../leagues/league-event";
import { useStoreLeague } from "../leagues/use-league";

export function useUpdateLeague({ showsErrorToast = true } = {}): ApiMutation<
  LeagueDetail,
  UpdateLeagueData
> {
  return useApiMutation(updateLeagueMutation(), { onSuccess: useStoreLeague(), showsErrorToast });
}

export function useRegenerateInviteCode(): ApiMutation<LeagueDetail, RegenerateInviteCodeData> {
  return useApiMutation(regenerateInviteCodeMutation(), { onSuccess: useStoreLeague() });
}

export function useEnablePublicStandings(): ApiMutation<LeagueDetail, EnablePublicStandingsData> {
  return useApiMutation(enablePublicStandingsMutation(), { onSuccess: useStoreLeague() });
}

export function useDisablePublicStandings(): ApiMutation<LeagueDetail, DisablePublicStandingsData> {
  return useApiMutation(disablePublicStandingsMutation(), { onSuccess: useStoreLeague() });
}

export function useDeleteLeague(onSuccess: () => void): ApiMutation<void, DeleteLeagueData> {
  return useApiMutation(deleteLeagueMutation(), { getEvent: getLeagueEvent, onSuccess });
}
