import type { LeagueDetail } from "@remontada/api-client";
import {
  EmptyState,
  IconButton,
  SegmentedTabs,
  Skeleton,
  SkeletonGroup,
  YStack,
} from "@remontada/ui";
import { useLocalSearchParams, useRouter } from "expo-router";
import Settings from "lucide-react-native/icons/settings";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { StackScreen } from "../../components/stack-screen";
import { ResultList } from "../matches/result-list";
import { ReportButton } from "../moderation/report-controls";
import { ScheduleList } from "../schedule/schedule-list";
import { useSelectedSeason } from "../seasons/use-seasons";
import { LeagueBoundary } from "./league-boundary";
import { LeagueFooter } from "./league-footer";
import { isViewerMember } from "./league-roles";
import { getVisibleTabs } from "./league-tabs";
import { LeagueToolbar } from "./league-toolbar";
import { MemberList } from "./members/member-list";
import { StandingsList } from "./standings/standings-list";
import { StandingsSkeleton } from "./standings/standings-skeleton";
import { useCachedLeagueName, useLeague } from "./use-league";

function LeagueContent({
  league,
  updatedAt,
}: {
  league: LeagueDetail;
  updatedAt: number;
}): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const params = useLocalSearchParams<{ tab?: string; seasonId?: string }>();
  const season = useSelectedSeason(league, params.seasonId);
  const tabs = getVisibleTabs(league);
  const tab = tabs.find((name) => name === params.tab) ?? "standings";

  return (
    <StackScreen
      title={league.name}
      updatedAt={updatedAt}
      trailing={
        isViewerMember(league) ? (
          <IconButton
            variant="plain"
            icon={Settings}
            label={t("leagueSettings.title")}
            onPress={() => router.navigate(`/leagues/${league.id}/settings`)}
          />
        ) : (
          <ReportButton subject={{ type: "league", id: league.id, name: league.name }} />
        )
      }
      footer={<LeagueFooter league={league} tab={tab} />}
    >
      <YStack paddingHorizontal="$screen" paddingBottom={8} gap={11}>
        <LeagueToolbar
          league={league}
          season={season}
          onSelectSeason={(seasonId) => router.setParams({ seasonId })}
        />
        <SegmentedTabs
          label={t("leagues.tabs.label")}
          options={tabs.map((name) => ({ value: name, label: t(`leagues.tabs.${name}`) }))}
          badgeCounts={{ members: league.joinRequestCount }}
          value={tab}
          onChange={(name) => router.setParams({ tab: name })}
        />
      </YStack>
      {tab === "standings" && <StandingsList key={season.id} league={league} season={season} />}
      {tab === "schedule" && <ScheduleList leagueId={league.id} />}
      {tab === "matches" && (
        <ResultList
          source={{ kind: "season", seasonId: season.id }}
          empty={
            <EmptyState
              title={t("leagues.results.emptyTitle")}
              message={t("leagues.results.emptyMessage", { season: season.name })}
            />
          }
        />
      )}
      {tab === "members" && <MemberList league={league} />}
    </StackScreen>
  );
}

export function LeagueScreen(): ReactElement {
  const { leagueId } = useLocalSearchParams<{ leagueId: string }>();
  const { t } = useTranslation();
  const query = useLeague(leagueId);
  const cachedName = useCachedLeagueName(leagueId);

  return (
    <LeagueBoundary
      query={query}
      title={cachedName ?? t("leagues.fallbackTitle")}
      skeleton={
        <SkeletonGroup>
          <Skeleton width={132} height={36} borderRadius="$pill" />
          <Skeleton height={44} borderRadius="$field" />
          <StandingsSkeleton />
        </SkeletonGroup>
      }
    >
      {(league) => <LeagueContent league={league} updatedAt={query.dataUpdatedAt} />}
    </LeagueBoundary>
  );
}
