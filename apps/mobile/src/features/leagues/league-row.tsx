import type { LeagueSummary } from "@remontada/api-client";
import { CountBadge, IconTile, ListRow, Text, YStack } from "@remontada/ui";
import { useRouter } from "expo-router";
import Trophy from "lucide-react-native/icons/trophy";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

/** One of the viewer's leagues, with their rank. Place it in a `ListGroup`. */
export function LeagueRow({ league }: { league: LeagueSummary }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { name, viewerRank, joinRequestCount } = league;
  const subtitle = `${league.activeSeason.name} · ${t("leagues.playerCount", { count: league.memberCount })}`;
  const spokenParts = [
    name,
    subtitle,
    viewerRank !== null && t("leagues.viewerRank", { rank: viewerRank }),
    joinRequestCount > 0 && t("leagues.requestCount", { count: joinRequestCount }),
  ];

  return (
    <ListRow
      aria-label={spokenParts.filter(Boolean).join(", ")}
      title={name}
      subtitle={subtitle}
      leading={
        <YStack position="relative">
          <IconTile icon={Trophy} />
          <YStack position="absolute" top={-4} right={-4}>
            <CountBadge count={joinRequestCount} />
          </YStack>
        </YStack>
      }
      trailing={viewerRank !== null && <Text variant="number">{`#${viewerRank}`}</Text>}
      hasChevron
      onPress={() => router.navigate(`/leagues/${league.id}`)}
    />
  );
}
