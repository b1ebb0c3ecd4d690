import type { MatchOptions, MatchView } from "@remontada/api-client";
import { Card, Skeleton, SkeletonGroup, SkeletonRows, XStack, YStack } from "@remontada/ui";
import { useLocalSearchParams } from "expo-router";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { QueryBoundary } from "../../components/query-boundary";
import { ScrollContent } from "../../components/scroll-content";
import { StackScreen } from "../../components/stack-screen";
import type { QueueEntry } from "../../stores/match-queue";
import { useViewerId } from "../../stores/session";
import { useQueueEntries } from "../match-queue/use-queue-entries";
import { useMatch } from "../matches/use-match";
import { useMatchOptions } from "../matches/use-match-options";
import { getDraftValues, getMatchValues, getNewResultValues } from "./initial-values";
import { LogMatchForm } from "./log-match-form";
import { useQueueResult } from "./use-queue-result";
import { useResubmitResult } from "./use-resubmit-result";

type LogMatchParams = Partial<
  Record<"leagueId" | "scheduledMatchId" | "editMatchId" | "draftId", string>
>;

const SKELETON = (
  <SkeletonGroup>
    <XStack gap={6}>
      <Skeleton width={120} height={36} borderRadius="$pill" />
      <Skeleton width={84} height={36} borderRadius="$pill" />
    </XStack>
    <Card gap={14}>
      <Skeleton width="45%" />
      {[0, 1].map((teamIndex) => (
        <XStack key={teamIndex} height={70} gap={4} alignItems="center">
          <YStack flex={1} gap={12}>
            <Skeleton width="80%" height={26} borderRadius="$pill" />
            <Skeleton width="65%" height={26} borderRadius="$pill" />
          </YStack>
          {[0, 1, 2].map((setIndex) => (
            <Skeleton key={setIndex} width={44} height={46} borderRadius="$field" />
          ))}
        </XStack>
      ))}
    </Card>
    <Skeleton width="60%" marginVertical={4} />
    {[0, 1].map((rowIndex) => (
      <XStack key={rowIndex} gap={8}>
        {[0, 1, 2, 3].map((keyIndex) => (
          <Skeleton key={keyIndex} flex={1} height={48} borderRadius="$field" />
        ))}
      </XStack>
    ))}
    <SkeletonRows rowCount={2} />
  </SkeletonGroup>
);

interface NewResultFormProps {
  options: MatchOptions;
  leagueId: string | undefined;
  scheduledMatch: MatchView | undefined;
  storedEntry: QueueEntry | undefined;
}

function NewResultForm({
  options,
  leagueId,
  scheduledMatch,
  storedEntry,
}: NewResultFormProps): ReactElement {
  const { t } = useTranslation();
  const viewerId = useViewerId();
  const queueResult = useQueueResult(scheduledMatch?.id, storedEntry);
  const [initialValues] = useState(() => {
    if (storedEntry) return getDraftValues(options, storedEntry.result);
    return scheduledMatch
      ? getMatchValues(options, viewerId, scheduledMatch)
      : getNewResultValues(options, viewerId, leagueId);
  });

  return (
    <LogMatchForm
      title={t("logMatch.title")}
      saveLabel={t("logMatch.preview.save")}
      options={options}
      initialValues={initialValues}
      initialErrorMessage={
        storedEntry?.status === "draft" ? storedEntry.refusal.message : undefined
      }
      onSave={queueResult}
    />
  );
}

function EditResultForm({
  options,
  match,
}: {
  options: MatchOptions;
  match: MatchView;
}): ReactElement {
  const { t } = useTranslation();
  const viewerId = useViewerId();
  const resubmitResult = useResubmitResult(match);
  const [initialValues] = useState(() => getMatchValues(options, viewerId, match));

  return (
    <LogMatchForm
      title={t("logMatch.editTitle")}
      saveLabel={t("logMatch.preview.resubmit")}
      options={options}
      initialValues={initialValues}
      onSave={resubmitResult}
    />
  );
}

export function LogMatchScreen(): ReactElement {
  const { t } = useTranslation();
  const { leagueId, scheduledMatchId, editMatchId, draftId } =
    useLocalSearchParams<LogMatchParams>();
  const matchId = editMatchId ?? scheduledMatchId;
  const optionsQuery = useMatchOptions();
  const matchQuery = useMatch(matchId);
  const entries = useQueueEntries();
  const options = optionsQuery.data;
  const match = matchQuery.data;

  if (options && editMatchId && match) return <EditResultForm options={options} match={match} />;
  if (options && (match || !matchId) && (entries || !draftId)) {
    const storedEntry = entries?.find(({ result }) => result.id === (draftId ?? scheduledMatchId));
    return (
      <NewResultForm
        options={options}
        leagueId={leagueId}
        scheduledMatch={match}
        storedEntry={storedEntry}
      />
    );
  }
  return (
    <StackScreen backIcon="close" title={t(editMatchId ? "logMatch.editTitle" : "logMatch.title")}>
      <ScrollContent>
        <QueryBoundary<unknown>
          query={options ? matchQuery : optionsQuery}
          skeleton={SKELETON}
          errorTitle={t(options ? "matches.loadError" : "logMatch.loadError")}
          notFoundTitle={t("matches.notFound")}
        >
          {() => SKELETON}
        </QueryBoundary>
      </ScrollContent>
    </StackScreen>
  );
}
