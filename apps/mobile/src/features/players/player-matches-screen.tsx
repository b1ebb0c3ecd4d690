import { useLocalSearchParams, useRouter } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { StackScreen } from "../../components/stack-screen";
import { getShortName } from "../../format/names";
import { ResultList } from "../matches/result-list";
import { PlayedSeasonPicker } from "./played-season-picker";
import { usePlayer } from "./use-player";

export function PlayerMatchesScreen(): ReactElement {
  const { playerId, seasonId } = useLocalSearchParams<{ playerId: string; seasonId?: string }>();
  const { t } = useTranslation();
  const router = useRouter();
  const { data: player, dataUpdatedAt } = usePlayer(playerId);

  return (
    <StackScreen
      title={
        player
          ? t("players.matchesTitle", { name: getShortName(player) })
          : t("common.tabs.matches")
      }
      updatedAt={dataUpdatedAt}
    >
      <ResultList
        source={{ kind: "player", playerId, seasonId }}
        header={
          player?.seasons.length ? (
            <PlayedSeasonPicker
              seasons={player.seasons}
              seasonId={seasonId}
              onSelect={(id) => router.setParams({ seasonId: id })}
            />
          ) : null
        }
      />
    </StackScreen>
  );
}
