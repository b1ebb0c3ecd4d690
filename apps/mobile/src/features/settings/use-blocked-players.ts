import {
  listBlocksInfiniteOptions,
  type PlayerSummary,
  type UnblockPlayerData,
  unblockPlayerMutation,
} from "@remontada/api-client";
import { showToast } from "@remontada/ui";
import { useInfiniteQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { CURSOR_PAGINATION } from "../../api/pagination";
import type { ApiMutation, PaginatedQuery } from "../../api/query-types";
import { useApiMutation } from "../../api/use-api-mutation";

export function useBlockedPlayers(): PaginatedQuery<PlayerSummary> {
  return useInfiniteQuery({ ...listBlocksInfiniteOptions(), ...CURSOR_PAGINATION });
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
