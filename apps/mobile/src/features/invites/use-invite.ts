import {
  type JoinLeagueByCodeData,
  joinLeagueByCodeMutation,
  type LeagueDetail,
  previewInvite,
} from "@remontada/api-client";
import { skipToken, useQuery } from "@tanstack/react-query";

import type { ApiMutation, ApiQuery } from "../../api/query-types";
import { useApiMutation } from "../../api/use-api-mutation";

async function fetchInvitedLeague(inviteCode: string): Promise<LeagueDetail> {
  const { data } = await previewInvite({ body: { inviteCode }, throwOnError: true });
  return data;
}

/** The preview is a POST, to keep the code out of URLs, so the client generates no query for it. */
export function useInvitedLeague(inviteCode: string | null): ApiQuery<LeagueDetail> {
  return useQuery({
    queryKey: ["invitedLeague", inviteCode],
    queryFn: inviteCode === null ? skipToken : () => fetchInvitedLeague(inviteCode),
    gcTime: 0,
    // Offline, the field shows the error at once.
    networkMode: "always",
    // The server limits failed codes, so only the player repeats one.
    retry: false,
    refetchOnWindowFocus: false,
  });
}

export function useJoinLeagueByCode(
  onSuccess: (league: LeagueDetail) => void,
): ApiMutation<LeagueDetail, JoinLeagueByCodeData> {
  return useApiMutation(joinLeagueByCodeMutation(), { onSuccess });
}
