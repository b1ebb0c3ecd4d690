import { IconButton } from "@remontada/ui";
import { useRouter } from "expo-router";
import Pencil from "lucide-react-native/icons/pencil";
import Settings from "lucide-react-native/icons/settings";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { TabScreen } from "../../components/tab-screen";
import { useIsOnline } from "../../hooks/use-is-online";
import { useViewerId } from "../../stores/session";
import { ProfileContent } from "./profile-content";
import { usePlayer } from "./use-player";

export function OwnProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const isOnline = useIsOnline();
  const viewerId = useViewerId();
  const query = usePlayer(viewerId);

  return (
    <TabScreen
      title={t("common.tabs.profile")}
      updatedAt={query.dataUpdatedAt}
      trailing={
        <>
          {/* Saving needs the server, and the offline label takes this button's space. */}
          {isOnline && (
            <IconButton
              icon={Pencil}
              label={t("players.editProfile")}
              onPress={() => router.navigate("/profile/edit")}
            />
          )}
          <IconButton
            icon={Settings}
            label={t("settings.title")}
            onPress={() => router.navigate("/settings")}
          />
        </>
      }
    >
      <ProfileContent playerId={viewerId} query={query} />
    </TabScreen>
  );
}
