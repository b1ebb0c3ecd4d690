import { IconButton } from "@remontada/ui";
import { useRouter } from "expo-router";
import Bell from "lucide-react-native/icons/bell";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

export function NotificationBell({ unreadCount }: { unreadCount: number }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();

  return (
    <IconButton
      icon={Bell}
      label={
        unreadCount > 0
          ? t("notifications.bellUnread", { count: unreadCount })
          : t("notifications.title")
      }
      badgeCount={unreadCount}
      onPress={() => router.navigate("/notifications")}
    />
  );
}
