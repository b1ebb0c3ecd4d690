import {
  getOwnPlayerQueryKey,
  type OwnPlayer,
  type UpdateOwnSettingsData,
  updateOwnSettingsMutation,
} from "@remontada/api-client";
import { useQueryClient } from "@tanstack/react-query";

import type { ApiMutation } from "../../api/query-types";
import { useApiMutation } from "../../api/use-api-mutation";

export function useUpdateSettings({ showsErrorToast = true } = {}): ApiMutation<
  OwnPlayer,
  UpdateOwnSettingsData
> {
  const queryClient = useQueryClient();
  return useApiMutation(
    // The scope sends quick changes in order, so the last response holds all of them.
    { ...updateOwnSettingsMutation(), scope: { id: "settings" } },
    {
      showsErrorToast,
      // Server text, such as "Former player", follows the language.
      getEvent: (_player, { body }) => ({ type: body.locale ? "resync" : "settings.changed" }),
      onSuccess: (player) => queryClient.setQueryData(getOwnPlayerQueryKey(), player),
    },
  );
}
