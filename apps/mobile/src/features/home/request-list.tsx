import type { Home } from "@remontada/api-client";
import { IconTile, ListGroup, ListRow } from "@remontada/ui";
import { useRouter } from "expo-router";
import UserPlus from "lucide-react-native/icons/user-plus";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { FriendRequestRow } from "../friends/friend-request-row";

/** The Friends tab lists them all, and answering one reveals the next. */
const MAX_FRIEND_REQUEST_COUNT = 3;

/** Friend requests, and join requests to the leagues that the viewer administers. */
export function RequestList({ home }: { home: Home }): ReactElement | null {
  const { t } = useTranslation();
  const router = useRouter();
  const leagues = home.leagues.filter((league) => league.joinRequestCount > 0);

  if (home.friendRequests.length === 0 && leagues.length === 0) {
    return null;
  }
  return (
    <ListGroup>
      {home.friendRequests.slice(0, MAX_FRIEND_REQUEST_COUNT).map((player) => (
        <FriendRequestRow key={player.id} player={player} direction="incoming" />
      ))}
      {leagues.map((league) => (
        <ListRow
          key={league.id}
          leading={<IconTile icon={UserPlus} tone="warning" size={38} />}
          title={t("home.joinRequests", { count: league.joinRequestCount })}
          titleLineCount={2}
          subtitle={league.name}
          hasChevron
          onPress={() => router.navigate(`/leagues/${league.id}?tab=members`)}
        />
      ))}
    </ListGroup>
  );
}
