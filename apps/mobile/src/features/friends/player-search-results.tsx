import type { PlayerListItem } from "@remontada/api-client";
import { EmptyState, Pill } from "@remontada/ui";
import Check from "lucide-react-native/icons/check";
import UserSearch from "lucide-react-native/icons/user-search";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { PaginatedList } from "../../components/paginated-list";
import { ProfileLinkRow } from "../players/profile-link-row";
import { FriendRequestRow } from "./friend-request-row";
import { describePlayer } from "./friend-row";
import { AddFriendButton } from "./friendship-buttons";
import { usePlayerSearch } from "./use-friends";

function SearchResultRow({ player }: { player: PlayerListItem }): ReactElement {
  const { t } = useTranslation();
  const rowProps = { player, subtitle: describePlayer(player, t) };

  switch (player.friendship) {
    case "none":
      return <ProfileLinkRow {...rowProps} actions={<AddFriendButton player={player} />} />;
    case "friends":
      return (
        <ProfileLinkRow
          {...rowProps}
          trailing={<Pill tone="success" icon={Check} label={t("friends.isFriend")} />}
        />
      );
    default:
      return <FriendRequestRow player={player} direction={player.friendship} />;
  }
}

export function PlayerSearchResults({ searchQuery }: { searchQuery: string }): ReactElement {
  const { t } = useTranslation();

  return (
    <PaginatedList
      query={usePlayerSearch(searchQuery)}
      keyExtractor={(player) => player.id}
      renderItem={(player) => <SearchResultRow player={player} />}
      empty={
        <EmptyState
          icon={UserSearch}
          title={t("friends.noResultsTitle")}
          message={t("friends.noResultsMessage", { query: searchQuery })}
        />
      }
      errorTitle={t("friends.searchError")}
      errorVariant="card"
    />
  );
}
