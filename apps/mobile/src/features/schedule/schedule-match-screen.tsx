import { ErrorState, Skeleton, SkeletonGroup, SkeletonRows, XStack } from "@remontada/ui";
import { useLocalSearchParams } from "expo-router";
import CalendarX from "lucide-react-native/icons/calendar-x";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { QueryBoundary } from "../../components/query-boundary";
import { ScrollContent } from "../../components/scroll-content";
import { StackScreen } from "../../components/stack-screen";
import { useGoBack } from "../../hooks/use-go-back";
import { useViewerId } from "../../stores/session";
import { useMatch } from "../matches/use-match";
import { useMatchOptions } from "../matches/use-match-options";
import { getEditedMatchValues, getNewMatchValues, getRepeatedMatchValues } from "./initial-values";
import { ScheduleForm } from "./schedule-form";
import { isScheduled } from "./scheduled-match";

type ScheduleMatchParams = Partial<Record<"leagueId" | "editMatchId" | "repeatMatchId", string>>;

const SKELETON = (
  <SkeletonGroup>
    <XStack gap={6}>
      <Skeleton width={120} height={36} borderRadius="$pill" />
      <Skeleton width={84} height={36} borderRadius="$pill" />
    </XStack>
    <Skeleton width={150} height={18} marginTop={8} />
    <Skeleton height={110} borderRadius="$card" />
    <Skeleton width={80} height={18} marginTop={8} />
    <SkeletonRows rowCount={4} />
  </SkeletonGroup>
);

export function ScheduleMatchScreen(): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const viewerId = useViewerId();
  const { leagueId, editMatchId, repeatMatchId } = useLocalSearchParams<ScheduleMatchParams>();
  const optionsQuery = useMatchOptions();
  const matchQuery = useMatch(editMatchId ?? repeatMatchId);
  const options = optionsQuery.data;
  const match = matchQuery.data;

  if (options && !editMatchId && !repeatMatchId) {
    return (
      <ScheduleForm
        options={options}
        initialValues={getNewMatchValues(options, viewerId, leagueId)}
      />
    );
  }
  if (options && match && !editMatchId) {
    return (
      <ScheduleForm options={options} initialValues={getRepeatedMatchValues(options, match)} />
    );
  }
  if (options && match && isScheduled(match) && match.actions.includes("reschedule")) {
    return (
      <ScheduleForm
        options={options}
        initialValues={getEditedMatchValues(match)}
        editedMatch={match}
      />
    );
  }

  return (
    <StackScreen
      backIcon="close"
      title={t(editMatchId ? "schedule.form.editTitle" : "schedule.scheduleMatch")}
    >
      <ScrollContent>
        <QueryBoundary<unknown>
          query={options ? matchQuery : optionsQuery}
          skeleton={SKELETON}
          errorTitle={t(options ? "matches.loadError" : "schedule.form.loadError")}
          notFoundTitle={t("matches.notFound")}
        >
          {() => (
            <ErrorState
              icon={CalendarX}
              title={t("schedule.form.notEditableTitle")}
              message={t("schedule.form.notEditableMessage")}
              actionLabel={t("common.back")}
              onAction={goBack}
            />
          )}
        </QueryBoundary>
      </ScrollContent>
    </StackScreen>
  );
}
