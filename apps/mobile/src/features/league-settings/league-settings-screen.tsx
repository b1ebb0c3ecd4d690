import { SkeletonGroup, SkeletonRows } from "@remontada/ui";
import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { QueryBoundary } from "../../components/query-boundary";
import { ScrollContent } from "../../components/scroll-content";
import { StackScreen } from "../../components/stack-screen";
import { isViewerAdmin } from "../leagues/league-roles";
import { useLeague } from "../leagues/use-league";
import { AdminSettings } from "./admin-settings";
import { MemberSettings } from "./member-settings";

export function LeagueSettingsScreen(): ReactElement {
  const { leagueId } = useLocalSearchParams<{ leagueId: string }>();
  const { t } = useTranslation();
  const query = useLeague(leagueId);

  return (
    <StackScreen title={t("leagueSettings.title")} updatedAt={query.dataUpdatedAt}>
      <ScrollContent onRefresh={query.refetch}>
        <QueryBoundary
          query={query}
          errorTitle={t("leagues.loadError")}
          notFoundTitle={t("leagues.notFound")}
          skeleton={
            <SkeletonGroup>
              <SkeletonRows rowCount={3} />
              <SkeletonRows rowCount={2} />
            </SkeletonGroup>
          }
        >
          {(league) =>
            isViewerAdmin(league) ? (
              <AdminSettings league={league} />
            ) : (
              <MemberSettings league={league} />
            )
          }
        </QueryBoundary>
      </ScrollContent>
    </StackScreen>
  );
}
