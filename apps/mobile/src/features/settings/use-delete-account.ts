import { type DeleteOwnAccountData, deleteOwnAccountMutation } from "@remontada/api-client";
import { showToast } from "@remontada/ui";
import { useTranslation } from "react-i18next";

import type { ApiMutation } from "../../api/query-types";
import { useApiMutation } from "../../api/use-api-mutation";
import { clearMatchQueue } from "../../stores/match-queue";
import { endSession, useViewerId } from "../../stores/session";

export function useDeleteAccount(): ApiMutation<void, DeleteOwnAccountData> {
  const { t } = useTranslation();
  const viewerId = useViewerId();

  return useApiMutation(deleteOwnAccountMutation(), {
    onSuccess() {
      endSession();
      void clearMatchQueue(viewerId);
      showToast({ message: t("settings.deletion.deleted"), tone: "success" });
    },
  });
}
