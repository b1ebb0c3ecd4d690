import { Button, EmptyState, SectionHeading, YStack } from "@remontada/ui";
import { useRouter } from "expo-router";
import CalendarPlus from "lucide-react-native/icons/calendar-plus";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { PaginatedList } from "../../components/paginated-list";
import { ScheduleSkeleton } from "./schedule-skeleton";
import { ScheduledMatchCard } from "./scheduled-match-card";
import { useScheduleRows } from "./use-schedule-rows";

interface ScheduleListProps {
  /** Without it, the list shows the viewer's own matches. */
  leagueId?: string;
  header?: ReactNode;
}

export function ScheduleList({ leagueId, header }: ScheduleListProps): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const query = useScheduleRows(leagueId);

  return (
    <PaginatedList
      variant="cards"
      query={query}
      header={header}
      keyExtractor={({ match }) => match.id}
      renderItem={({ match, heading }) => (
        <YStack gap="$card">
          {heading !== null && <SectionHeading title={t(`schedule.sections.${heading}`)} />}
          <ScheduledMatchCard match={match} />
        </YStack>
      )}
      skeleton={<ScheduleSkeleton />}
      errorTitle={t("schedule.list.loadError")}
      empty={
        <EmptyState title={t("schedule.list.emptyTitle")} message={t("schedule.list.emptyMessage")}>
          <Button
            icon={CalendarPlus}
            label={t("schedule.list.emptyAction")}
            onPress={() => router.navigate({ pathname: "/matches/schedule", params: { leagueId } })}
          />
        </EmptyState>
      }
    />
  );
}
