import type { PlayerProfile } from "@remontada/api-client";
import { ListRow } from "@remontada/ui";
import Ban from "lucide-react-native/icons/ban";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmDialog } from "../../components/confirm-dialog";
import { useUnblockPlayer } from "../settings/use-blocked-players";
import { useBlockPlayer } from "./use-block-player";

export function BlockRow({ player }: { player: PlayerProfile }): ReactElement {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const blockMutation = useBlockPlayer(player.displayName, () => setIsConfirming(false));
  const unblockMutation = useUnblockPlayer(player.displayName);
  const path = { playerId: player.id };

  return (
    <>
      {player.isBlocked ? (
        <ListRow
          icon={Ban}
          title={t("moderation.block.unblockAction")}
          isDisabled={unblockMutation.isPending}
          onPress={() => unblockMutation.mutate({ path })}
        />
      ) : (
        <ListRow
          icon={Ban}
          title={t("moderation.block.action")}
          isDestructive
          onPress={() => setIsConfirming(true)}
        />
      )}
      <ConfirmDialog
        isOpen={isConfirming}
        icon={Ban}
        title={t("moderation.block.title", { name: player.displayName })}
        message={t("moderation.block.message")}
        confirmLabel={t("moderation.block.confirm")}
        isDestructive
        isPending={blockMutation.isPending}
        onConfirm={() => blockMutation.mutate({ path })}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
