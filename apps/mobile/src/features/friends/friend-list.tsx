import type { PlayerListItem } from "@remontada/api-client";
import { Button, EmptyState, IconButton, SectionHeading } from "@remontada/ui";
import Search from "lucide-react-native/icons/search";
import UserMinus from "lucide-react-native/icons/user-minus";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { getPageItems } from "../../api/pagination";
import type { PaginatedQuery } from "../../api/query-types";
import { PaginatedList } from "../../components/paginated-list";
import { FriendRequests } from "./friend-requests";
import { FriendRow } from "./friend-row";
import { RemoveFriendDialog } from "./remove-friend-dialog";
import { useFriendRequests } from "./use-friends";

interface FriendListProps {
  query: PaginatedQuery<PlayerListItem>;
  onFindPlayers: () => void;
}

export function FriendList({ query, onFindPlayers }: FriendListProps): ReactElement {
  const { t } = useTranslation();
  const requestsQuery = useFriendRequests();
  const [isEditing, setIsEditing] = useState(false);
  // The player stays set after `isOpen` turns false, so the dialog keeps its text while it closes.
  const [removal, setRemoval] = useState<{ player: PlayerListItem; isOpen: boolean } | null>(null);

  function renderFriend(player: PlayerListItem): ReactElement {
    const removeButton = (
      <IconButton
        icon={UserMinus}
        label={t("friends.removePlayer", { name: player.displayName })}
        onPress={() => setRemoval({ player, isOpen: true })}
      />
    );
    return <FriendRow player={player} actions={isEditing && removeButton} />;
  }

  return (
    <>
      <PaginatedList
        query={query}
        keyExtractor={(player) => player.id}
        renderItem={renderFriend}
        onRefresh={requestsQuery.refetch}
        header={
          query.data && (
            <>
              <FriendRequests query={requestsQuery} />
              {getPageItems(query.data).length > 0 && (
                <SectionHeading
                  title={t("friends.listTitle")}
                  action={{
                    label: t(isEditing ? "common.done" : "common.edit"),
                    onPress: () => setIsEditing(!isEditing),
                  }}
                />
              )}
            </>
          )
        }
        empty={
          <EmptyState title={t("friends.emptyTitle")} message={t("friends.emptyMessage")}>
            <Button icon={Search} label={t("friends.emptyAction")} onPress={onFindPlayers} />
          </EmptyState>
        }
        errorTitle={t("friends.loadError")}
      />
      {removal && (
        <RemoveFriendDialog
          {...removal}
          onClose={() => setRemoval({ ...removal, isOpen: false })}
        />
      )}
    </>
  );
}
