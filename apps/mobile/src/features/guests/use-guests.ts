import {
  type AddGuestData,
  addGuestMutation,
  type Guest,
  type GuestPage,
  listGuestsInfiniteOptions,
  type RemoveGuestData,
  removeGuestMutation,
  type RenameGuestData,
  renameGuestMutation,
} from "@remontada/api-client";
import { showToast } from "@remontada/ui";
import { useTranslation } from "react-i18next";

import type { ApiMutation, PaginatedQuery } from "../../api/query-types";
import { useApiMutation } from "../../api/use-api-mutation";
import { usePaginatedQuery } from "../../api/use-paginated-query";
import { getLeagueEvent } from "../leagues/league-event";

export function useGuests(leagueId: string, searchText = ""): PaginatedQuery<Guest, GuestPage> {
  return usePaginatedQuery(
    listGuestsInfiniteOptions({ path: { leagueId }, query: { query: searchText } }),
    { keepsPreviousData: true },
  );
}

export function useAddGuest(): ApiMutation<Guest, AddGuestData> {
  const { t } = useTranslation();
  return useApiMutation(addGuestMutation(), {
    showsErrorToast: false,
    getEvent: getLeagueEvent,
    onSuccess: ({ player }) =>
      showToast({ message: t("guests.add.done", { name: player.displayName }) }),
  });
}

export function useRenameGuest(): ApiMutation<Guest, RenameGuestData> {
  return useApiMutation(renameGuestMutation(), {
    showsErrorToast: false,
    getEvent: () => ({ type: "profile.changed" }),
  });
}

export function useRemoveGuest(): ApiMutation<void, RemoveGuestData> {
  const { t } = useTranslation();
  return useApiMutation(removeGuestMutation(), {
    getEvent: getLeagueEvent,
    onSuccess: () => showToast({ message: t("guests.remove.done") }),
  });
}
