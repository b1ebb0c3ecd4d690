import type { LeagueDetail, SeasonView } from "@remontada/api-client";
import { Icon, Text, XStack, YStack } from "@remontada/ui";
import Globe from "lucide-react-native/icons/globe";
import Lock from "lucide-react-native/icons/lock";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { SeasonPicker } from "../seasons/season-picker";
import { ShareStandingsButton } from "../sharing/share-standings-button";

interface LeagueToolbarProps {
  league: LeagueDetail;
  season: SeasonView;
  onSelectSeason: (seasonId: string) => void;
}

export function LeagueToolbar({
  league,
  season,
  onSelectSeason,
}: LeagueToolbarProps): ReactElement {
  const { t } = useTranslation();

  return (
    <XStack gap={9} alignItems="center">
      <XStack maxWidth="52%">
        <SeasonPicker leagueId={league.id} season={season} onSelect={onSelectSeason} />
      </XStack>
      <XStack flex={1} gap={5} alignItems="center">
        <Icon icon={league.visibility === "private" ? Lock : Globe} size={13} color="muted" />
        <YStack flex={1}>
          <Text
            variant="caption"
            color="$muted"
            numberOfLines={1}
          >{`${t(`leagues.visibility.${league.visibility}`)} · ${t(`common.category.${league.category}`)}`}</Text>
          {league.club && (
            <Text variant="caption" color="$muted" numberOfLines={1}>
              {league.club.name}
            </Text>
          )}
        </YStack>
      </XStack>
      <ShareStandingsButton leagueName={league.name} season={season} />
    </XStack>
  );
}
