import { Button, EmptyState } from "@remontada/ui";
import { useRouter } from "expo-router";
import Bell from "lucide-react-native/icons/bell";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { PaginatedList } from "../../components/paginated-list";
import { StackScreen } from "../../components/stack-screen";
import { NotificationFeedRow } from "./notification-feed-row";
import { useNotificationFeed } from "./use-notification-feed";

export function NotificationsScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { query, newIds } = useNotificationFeed();

  return (
    <StackScreen title={t("notifications.title")} updatedAt={query.dataUpdatedAt}>
      <PaginatedList
        query={query}
        keyExtractor={(notification) => notification.id}
        renderItem={(notification) => (
          <NotificationFeedRow
            notification={notification}
            isNew={newIds.includes(notification.id)}
          />
        )}
        errorTitle={t("notifications.loadError")}
        empty={
          <EmptyState
            variant="screen"
            icon={Bell}
            title={t("notifications.emptyTitle")}
            message={t("notifications.emptyMessage")}
          >
            <Button
              variant="soft"
              label={t("notifications.emptyAction")}
              onPress={() => router.navigate("/matches/schedule")}
            />
          </EmptyState>
        }
      />
    </StackScreen>
  );
}
