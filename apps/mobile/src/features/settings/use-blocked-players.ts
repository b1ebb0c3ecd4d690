import {
  listBlocksInfiniteOptions,
  type PlayerSummary,
  type UnblockPlayerData,
  unblockPlayerMutation,
} from "@remontada/api-client";
import { showToast } from "@remontada/ui";
import { useTranslation } from "react-i18next";

import type { ApiMutation, PaginatedQuery } from "../../api/query-types";
import { useApiMutation } from "../../api/use-api-mutation";
import { usePaginatedQuery } from "../../api/use-paginated-query";

export function useBlockedPlayers(): PaginatedQuery<PlayerSummary> {
  return usePaginatedQuery(listBlocksInfiniteOptions());
}

export function useUnblockPlayer(displayName: string): ApiMutation<void, UnblockPlayerData> {
  const { t } = useTranslation();
  return useApiMutation(unblockPlayerMutation(), {
    getEvent: () => ({ type: "block.changed" }),
    onSuccess: () =>
      showToast({
        message: t("settings.blocked.unblocked", { name: displayName }),
        tone: "success",
      }),
  });
}
