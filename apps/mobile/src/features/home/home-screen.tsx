import { Confetti, useIsNarrow } from "@remontada/ui";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { QueryBoundary } from "../../components/query-boundary";
import { ScrollContent } from "../../components/scroll-content";
import { TabScreen } from "../../components/tab-screen";
import { getShortName } from "../../format/names";
import { useIsOnline } from "../../hooks/use-is-online";
import { LeagueSection } from "../leagues/league-section";
import { QueuedMatchList } from "../match-queue/queued-match-list";
import { NotificationBell } from "../notifications/notification-bell";
import { NextMatchCard } from "../schedule/next-match-card";
import { ActionList } from "./action-list";
import { HomeSkeleton } from "./home-skeleton";
import { PendingSection } from "./pending-section";
import { RatingHero } from "./rating-hero";
import { RequestList } from "./request-list";
import { useHome } from "./use-home";
import { useRatingChange } from "./use-rating-change";

export function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useHome();
  const { seenHome, change } = useRatingChange(query.data);
  const isOnline = useIsOnline();
  // On a narrow screen the offline label leaves no room for the greeting.
  const hasRoomForGreeting = !useIsNarrow() || isOnline;

  return (
    <TabScreen
      title={
        query.data && hasRoomForGreeting
          ? t("home.greeting", { name: getShortName(query.data.player) })
          : t("common.tabs.home")
      }
      trailing={<NotificationBell unreadCount={query.data?.unreadNotificationCount ?? 0} />}
    >
      <ScrollContent onRefresh={query.refetch}>
        {seenHome && (
          <RatingHero
            home={seenHome}
            rankGain={change?.rankGain ?? 0}
            updatedAt={query.dataUpdatedAt}
          />
        )}
        {/* Outside the boundary: the queue is on the phone, and shows when the request fails. */}
        <QueuedMatchList />
        <QueryBoundary query={query} skeleton={<HomeSkeleton />} errorTitle={t("home.loadError")}>
          {(home) => (
            <>
              <ActionList matches={home.actionMatches} />
              <RequestList home={home} />
              {home.nextMatch && <NextMatchCard match={home.nextMatch} />}
              <PendingSection matches={home.pendingMatches} />
              <LeagueSection leagues={home.leagues} />
            </>
          )}
        </QueryBoundary>
      </ScrollContent>
      {change?.isGain && <Confetti key={seenHome?.globalRating} />}
    </TabScreen>
  );
}
