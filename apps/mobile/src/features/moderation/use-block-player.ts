import { type BlockPlayerData, blockPlayerMutation } from "@remontada/api-client";
import { showToast } from "@remontada/ui";
import { useTranslation } from "react-i18next";

import type { ApiMutation } from "../../api/query-types";
import { useApiMutation } from "../../api/use-api-mutation";

export function useBlockPlayer(
  displayName: string,
  onBlocked: () => void,
): ApiMutation<void, BlockPlayerData> {
  const { t } = useTranslation();

  return useApiMutation(blockPlayerMutation(), {
    getEvent: () => ({ type: "block.changed" }),
    onSuccess() {
      onBlocked();
      showToast({ message: t("moderation.block.blocked", { name: displayName }), tone: "neutral" });
    },
  });
}
