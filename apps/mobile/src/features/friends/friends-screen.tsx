import { SearchField, YStack } from "@remontada/ui";
import { type ReactElement, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import type { TextInput } from "react-native";

import { TabScreen } from "../../components/tab-screen";
import { useDebouncedValue } from "../../hooks/use-debounced-value";
import { FriendList } from "./friend-list";
import { PlayerSearchResults } from "./player-search-results";
import { useFriends } from "./use-friends";

export function FriendsScreen(): ReactElement {
  const { t } = useTranslation();
  const friendsQuery = useFriends();
  const searchFieldRef = useRef<TextInput>(null);
  const [searchText, setSearchText] = useState("");
  const searchQuery = useDebouncedValue(searchText.trim());

  return (
    <TabScreen title={t("common.tabs.friends")} updatedAt={friendsQuery.dataUpdatedAt}>
      <YStack paddingHorizontal="$screen" paddingTop={4} paddingBottom={8}>
        <SearchField
          ref={searchFieldRef}
          label={t("friends.search")}
          value={searchText}
          onChangeText={setSearchText}
        />
      </YStack>
      {searchQuery === "" ? (
        <FriendList query={friendsQuery} onFindPlayers={() => searchFieldRef.current?.focus()} />
      ) : (
        <PlayerSearchResults searchQuery={searchQuery} />
      )}
    </TabScreen>
  );
}
