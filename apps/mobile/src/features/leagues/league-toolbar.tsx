import type { LeagueDetail, SeasonView } from "@remontada/api-client";
import { Icon, Text, useIsNarrow, XStack, YStack } from "@remontada/ui";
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
  const visibility = t(`leagues.visibility.${league.visibility}`);
  const category = t(`common.category.${league.category}`);
  const captions = useIsNarrow()
    ? [visibility, category]
    : [`${visibility} · ${category}`, league.club?.name];

  return (
    <XStack gap={9} alignItems="center">
      <XStack maxWidth="52%">
        <SeasonPicker leagueId={league.id} season={season} onSelect={onSelectSeason} />
      </XStack>
      <XStack flex={1} gap={5} alignItems="center">
        <Icon icon={league.visibility === "private" ? Lock : Globe} size={13} color="muted" />
        <YStack flex={1}>
          {captions.filter(Boolean).map((caption, index) => (
            <Text key={index} variant="caption" color="$muted" numberOfLines={1}>
              {caption}
            </Text>
          ))}
        </YStack>
      </XStack>
      <ShareStandingsButton leagueName={league.name} season={season} />
    </XStack>
  );
}
