import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { StackScreen } from "../../components/stack-screen";
import { ProfileContent } from "./profile-content";
import { usePlayer } from "./use-player";

export function PlayerScreen(): ReactElement {
  const { playerId } = useLocalSearchParams<{ playerId: string }>();
  const { t } = useTranslation();
  const query = usePlayer(playerId);

  return (
    <StackScreen title={t("common.tabs.profile")} updatedAt={query.dataUpdatedAt}>
      <ProfileContent key={playerId} playerId={playerId} query={query} />
    </StackScreen>
  );
}
