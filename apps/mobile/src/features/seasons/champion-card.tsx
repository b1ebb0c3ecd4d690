import type { SeasonReference, StandingsRow } from "@remontada/api-client";
import { Avatar, Heading, HeroCard, Icon, StatCells, Text, YStack } from "@remontada/ui";
import Crown from "lucide-react-native/icons/crown";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { DropIn } from "../../components/drop-in";
import { Sunburst } from "./sunburst";

interface ChampionCardProps {
  season: SeasonReference;
  champion: StandingsRow;
}

export function ChampionCard({ season, champion }: ChampionCardProps): ReactElement {
  const { t } = useTranslation();

  return (
    <HeroCard courtLines="none" gap={18} paddingVertical={22}>
      <YStack alignItems="center" gap={4}>
        <DropIn>
          <Icon icon={Crown} size={34} color="gold" />
        </DropIn>
        <YStack
          position="relative"
          padding={3}
          marginBottom={8}
          borderRadius="$pill"
          borderWidth={3}
          borderColor="$gold"
        >
          <Sunburst />
          <Avatar person={champion.player} size={84} />
        </YStack>
        <Text
          variant="captionStrong"
          color="$gold"
          letterSpacing={1.2}
          textTransform="uppercase"
          textAlign="center"
        >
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
