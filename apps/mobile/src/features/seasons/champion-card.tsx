import type { SeasonReference, StandingsRow } from "@remontada/api-client";
import { Avatar, Heading, HeroCard, Icon, StatCells, Text, YStack } from "@remontada/ui";
import Crown from "lucide-react-native/icons/crown";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

interface ChampionCardProps {
  season: SeasonReference;
  champion: StandingsRow;
}

export function ChampionCard({ season, champion }: ChampionCardProps): ReactElement {
  const { t } = useTranslation();

  return (
    <HeroCard gap={18} paddingVertical={22}>
      <YStack alignItems="center" gap={4}>
        <Icon icon={Crown} size={30} color="gold" />
        <YStack
          padding={3}
          marginBottom={8}
          borderRadius="$pill"
          borderWidth={3}
          borderColor="$gold"
        >
          <Avatar person={champion.player} size={84} />
        </YStack>
        <Text variant="label" color="$gold" textAlign="center">
          {t(season.status === "closed" ? "seasons.summary.champion" : "seasons.summary.leader", {
            season: season.name,
          })}
        </Text>
        <Heading variant="title" color="$onHero" textAlign="center">
          {champion.player.displayName}
        </Heading>
      </YStack>
      <StatCells
        isOnHero
        stats={[
          { label: t("seasons.summary.played"), value: champion.played },
          { label: t("seasons.summary.rating"), value: champion.rating, color: "accent" },
          { label: t("seasons.summary.won"), value: champion.won },
        ]}
      />
    </HeroCard>
  );
}
