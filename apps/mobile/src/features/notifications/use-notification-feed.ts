import {
  listNotificationsInfiniteOptions,
  markNotificationsReadMutation,
  type NotificationView,
} from "@remontada/api-client";
import { useIsFocused } from "expo-router";
import { useEffect, useState } from "react";

import { getPageItems } from "../../api/pagination";
import type { PaginatedQuery } from "../../api/query-types";
import { useApiMutation } from "../../api/use-api-mutation";
import { usePaginatedQuery } from "../../api/use-paginated-query";
import { useIsOnline } from "../../hooks/use-is-online";

interface NotificationFeed {
  query: PaginatedQuery<NotificationView>;
  /** Those that were unread when they appeared. They stay highlighted until the screen closes. */
  newIds: string[];
}

/** Loads the notifications, and marks them as read while their screen is visible. */
export function useNotificationFeed(): NotificationFeed {
  const query = usePaginatedQuery(listNotificationsInfiniteOptions());
  const { mutate: markRead } = useApiMutation(markNotificationsReadMutation(), {
    getEvent: () => ({ type: "notification.read" }),
    showsErrorToast: false,
  });
  const isOnline = useIsOnline();
  const isFocused = useIsFocused();
  const [newIds, setNewIds] = useState<string[]>([]);

  const unreadIds = getPageItems(query.data)
    .filter((notification) => !notification.isRead)
    .map((notification) => notification.id);
  const addedIds = unreadIds.filter((id) => !newIds.includes(id));
  if (addedIds.length > 0) {
    setNewIds([...newIds, ...addedIds]);
  }

  const latestUnreadId = unreadIds[0];
  useEffect(() => {
    if (latestUnreadId !== undefined && isOnline && isFocused) {
      markRead({ body: {} });
    }
  }, [latestUnreadId, isOnline, isFocused, markRead]);

  return { query, newIds };
}
