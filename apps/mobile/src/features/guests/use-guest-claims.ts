import {
  type ApproveGuestClaimData,
  approveGuestClaimMutation,
  type ClaimGuestData,
  claimGuestMutation,
  type DeleteGuestClaimData,
  deleteGuestClaimMutation,
  type GuestClaimView,
  listGuestClaimsInfiniteOptions,
} from "@remontada/api-client";
import { showToast } from "@remontada/ui";
import { useTranslation } from "react-i18next";

import type { ApiMutation, PaginatedQuery } from "../../api/query-types";
import { useApiMutation } from "../../api/use-api-mutation";
import { usePaginatedQuery } from "../../api/use-paginated-query";
import { getLeagueEvent } from "../leagues/league-event";

/** Only the admin may list the claims. */
export function useGuestClaims(leagueId: string): PaginatedQuery<GuestClaimView> {
  return usePaginatedQuery(listGuestClaimsInfiniteOptions({ path: { leagueId } }));
}

export function useClaimGuest(): ApiMutation<GuestClaimView, ClaimGuestData> {
  const { t } = useTranslation();
  return useApiMutation(claimGuestMutation(), {
    getEvent: getLeagueEvent,
    onSuccess: () => showToast({ message: t("guests.claim.sent") }),
  });
}

export function useApproveClaim(claimantName: string): ApiMutation<void, ApproveGuestClaimData> {
  const { t } = useTranslation();
  return useApiMutation(approveGuestClaimMutation(), {
    getEvent: () => ({ type: "history.changed" }),
    onSuccess: () => showToast({ message: t("guests.review.approved", { name: claimantName }) }),
  });
}

/** Rejects a claim as the admin, or withdraws it as the claimant. */
export function useDeleteClaim(successMessage: string): ApiMutation<void, DeleteGuestClaimData> {
  return useApiMutation(deleteGuestClaimMutation(), {
    getEvent: getLeagueEvent,
    onSuccess: () => showToast({ message: successMessage, tone: "neutral" }),
  });
}
