import type { PlayerListItem } from "@remontada/api-client";
import { Banner, ListGroup, SectionHeading } from "@remontada/ui";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { getPageItems } from "../../api/pagination";
import type { PaginatedQuery } from "../../api/query-types";
import { NextPageLink } from "../../components/next-page-link";
import { FriendRequestRow } from "./friend-request-row";

const DIRECTIONS = ["incoming", "outgoing"] as const;

/** Incoming requests, then outgoing ones. Renders nothing when there are none. */
export function FriendRequests({
  query,
}: {
  query: PaginatedQuery<PlayerListItem>;
}): ReactElement | null {
  const { t } = useTranslation();
  const players = getPageItems(query.data);

  if (query.isLoadingError) {
    return (
      <Banner
        message={t("friends.requestsError")}
        action={{ label: t("common.retry"), onPress: () => void query.refetch() }}
      />
    );
  }
  if (players.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeading title={t("friends.requests")} />
      <ListGroup>
        {DIRECTIONS.flatMap((direction) =>
          players
            .filter((player) => player.friendship === direction)
            .map((player) => (
              <FriendRequestRow key={player.id} player={player} direction={direction} />
            )),
        )}
      </ListGroup>
      <NextPageLink query={query} label={t("friends.moreRequests")} />
    </>
  );
}
