import type { LeagueDetail } from "@remontada/api-client";
import { Heading, HeroCard, StatCells, Text, YStack } from "@remontada/ui";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";

interface LeagueOverviewCardProps {
  league: LeagueDetail;
  /** A caption above the league's name. */
  overline?: string;
  children?: ReactNode;
}

export function LeagueOverviewCard({
  league,
  overline,
  children,
}: LeagueOverviewCardProps): ReactElement {
  const { t } = useTranslation();

  return (
    <HeroCard gap={16}>
      <YStack gap={2}>
        {overline ? (
          <Text variant="caption" color="$onHeroMuted">
            {overline}
          </Text>
        ) : null}
        <Heading variant="title" color="$onHero">
          {league.name}
        </Heading>
        <Text color="$onHeroMuted">
          {[league.activeSeason.name, league.club?.name].filter(Boolean).join(" · ")}
        </Text>
      </YStack>
      <StatCells
        isOnHero
        align="flex-start"
        stats={[
          { label: t("leagues.overview.players"), value: league.memberCount, color: "accent" },
          { label: t("leagues.form.category"), value: t(`common.category.${league.category}`) },
          {
            label: t("leagues.overview.visibility"),
            value: t(`leagues.visibility.${league.visibility}`),
          },
        ]}
      />
      {children}
    </HeroCard>
  );
}
