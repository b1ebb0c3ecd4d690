import type { PlayerSummary } from "@remontada/api-client";
import { Avatar, Button, EmptyState, ListRow, Note } from "@remontada/ui";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { getPageItems } from "../../api/pagination";
import { PaginatedList } from "../../components/paginated-list";
import { StackScreen } from "../../components/stack-screen";
import { useBlockedPlayers, useUnblockPlayer } from "./use-blocked-players";

function BlockedPlayerRow({ player }: { player: PlayerSummary }): ReactElement {
  const { t } = useTranslation();
  const unblock = useUnblockPlayer(player.displayName);

  return (
    <ListRow
      leading={<Avatar person={player} />}
      title={player.displayName}
      titleLineCount={4}
      actions={
        <Button
          variant="soft"
          size="small"
          label={t("settings.blocked.unblock")}
          aria-label={t("settings.blocked.unblockPlayer", { name: player.displayName })}
          isLoading={unblock.isPending}
          onPress={() => unblock.mutate({ path: { playerId: player.id } })}
        />
      }
    />
  );
}

export function BlockedPlayersScreen(): ReactElement {
  const { t } = useTranslation();
  const blockedPlayers = useBlockedPlayers();

  return (
    <StackScreen title={t("settings.blocked.title")} updatedAt={blockedPlayers.dataUpdatedAt}>
      <PaginatedList
        query={blockedPlayers}
        keyExtractor={(player) => player.id}
        renderItem={(player) => <BlockedPlayerRow player={player} />}
        header={
          getPageItems(blockedPlayers.data).length > 0 && (
            <Note message={t("settings.blocked.hint")} />
          )
        }
        empty={
          <EmptyState
            variant="screen"
            icon={ShieldCheck}
            title={t("settings.blocked.emptyTitle")}
            message={t("settings.blocked.emptyMessage")}
          />
        }
      />
    </StackScreen>
  );
}
