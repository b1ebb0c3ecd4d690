import {
  Button,
  Confetti,
  EmptyState,
  Skeleton,
  SkeletonGroup,
  SkeletonRows,
  TextLink,
} from "@remontada/ui";
import { useLocalSearchParams, useRouter } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { QueryBoundary } from "../../components/query-boundary";
import { ScrollContent } from "../../components/scroll-content";
import { StackScreen } from "../../components/stack-screen";
import { useLeague } from "../leagues/use-league";
import { ShareStandingsButton } from "../sharing/share-standings-button";
import { ChampionCard } from "./champion-card";
import { SeasonHighlights } from "./season-highlights";
import { useSeasonSummary } from "./use-season-summary";

export function SeasonSummaryScreen(): ReactElement {
  const { leagueId, seasonId } = useLocalSearchParams<{ leagueId: string; seasonId: string }>();
  const { t } = useTranslation();
  const router = useRouter();
  const query = useSeasonSummary(seasonId);
  const league = useLeague(leagueId).data;
  const activeSeason = league?.activeSeason;
  const hasChampion = query.data?.season.status === "closed" && query.data.champion !== null;

  function openStandings(standingsSeasonId: string): void {
    router.dismissTo(`/leagues/${leagueId}?tab=standings&seasonId=${standingsSeasonId}`);
  }

  return (
    <StackScreen
      title={t("seasons.summary.title")}
      updatedAt={query.dataUpdatedAt}
      trailing={
        league &&
        query.data?.champion && (
          <ShareStandingsButton
            variant="plain"
            leagueName={league.name}
            season={query.data.season}
          />
        )
      }
      footer={
        activeSeason && (
          <Button
            label={t("seasons.summary.goToSeason", { season: activeSeason.name })}
            onPress={() => openStandings(activeSeason.id)}
          />
        )
      }
    >
      <ScrollContent onRefresh={query.refetch}>
        <QueryBoundary
          query={query}
          errorTitle={t("seasons.summary.loadError")}
          notFoundTitle={t("seasons.summary.notFound")}
          skeleton={
            <SkeletonGroup>
              <Skeleton height={296} borderRadius="$panel" />
              <SkeletonRows rowCount={2} hasRank />
              <SkeletonRows rowCount={3} />
            </SkeletonGroup>
          }
        >
          {(summary) =>
            summary.champion === null ? (
              <EmptyState
                variant="screen"
                title={t("seasons.summary.emptyTitle")}
                message={t("seasons.summary.emptyMessage", { season: summary.season.name })}
              />
            ) : (
              <>
                <ChampionCard season={summary.season} champion={summary.champion} />
                <SeasonHighlights summary={summary} />
                <TextLink
                  label={t("seasons.summary.fullStandings")}
                  onPress={() => openStandings(seasonId)}
                />
              </>
            )
          }
        </QueryBoundary>
      </ScrollContent>
      {hasChampion && <Confetti />}
    </StackScreen>
  );
}
