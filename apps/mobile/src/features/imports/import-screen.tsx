import type { LeagueDetail } from "@remontada/api-client";
import {
  Button,
  EmptyState,
  ErrorState,
  ScreenScroll,
  Skeleton,
  SkeletonGroup,
  SkeletonRows,
} from "@remontada/ui";
import { useLocalSearchParams, useRouter } from "expo-router";
import FileUp from "lucide-react-native/icons/file-up";
import FileX from "lucide-react-native/icons/file-x";
import Lock from "lucide-react-native/icons/lock";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { StackScreen } from "../../components/stack-screen";
import { LeagueBoundary } from "../leagues/league-boundary";
import { isViewerAdmin } from "../leagues/league-roles";
import { useLeague } from "../leagues/use-league";
import { ImportHistory } from "./import-history";
import { ImportProgress } from "./import-progress";
import { ImportReview } from "./import-review";
import { ImportSuccess } from "./import-success";
import { useImportFlow } from "./use-import-flow";

/** Shows the current step: the history, progress, a failure, the review or the outcome. */
function ImportSteps({ league }: { league: LeagueDetail }): ReactElement {
  const { t } = useTranslation();
  const flow = useImportFlow(league.id);
  const { draft, summary, previewFailure, isSaving } = flow;

  if (summary !== undefined) {
    return <ImportSuccess leagueId={league.id} summary={summary} onRestart={flow.discardDraft} />;
  }
  if (draft === null) {
    return (
      <StackScreen
        title={t("imports.title")}
        footer={<Button icon={FileUp} label={t("imports.chooseFile")} onPress={flow.pickFile} />}
      >
        <ImportHistory leagueId={league.id} />
      </StackScreen>
    );
  }
  if (draft.preview !== null && !isSaving) {
    return <ImportReview league={league} flow={flow} draft={draft} preview={draft.preview} />;
  }
  if (previewFailure !== null) {
    // Without an error code the server never judged the file, so the same file may succeed.
    const canRetry = previewFailure.code === null;
    return (
      <StackScreen title={t("imports.title")}>
        <ScreenScroll>
          <EmptyState
            variant="screen"
            icon={FileX}
            title={t("imports.readError", { fileName: draft.file.name })}
            message={previewFailure.message}
          >
            {canRetry && (
              <Button label={t("common.retry")} onPress={() => flow.changeOptions(draft.options)} />
            )}
            <Button variant="soft" label={t("imports.chooseOtherFile")} onPress={flow.pickFile} />
          </EmptyState>
        </ScreenScroll>
      </StackScreen>
    );
  }
  return (
    <StackScreen
      title={t("imports.title")}
      footer={
        !isSaving && (
          <Button variant="outline" label={t("common.cancel")} onPress={flow.discardDraft} />
        )
      }
    >
      <ImportProgress
        fileName={draft.file.name}
        uploadFraction={flow.uploadFraction}
        task={isSaving ? "saving" : "reading"}
      />
    </StackScreen>
  );
}

export function ImportScreen(): ReactElement {
  const { leagueId } = useLocalSearchParams<{ leagueId: string }>();
  const { t } = useTranslation();
  const router = useRouter();
  const query = useLeague(leagueId);

  return (
    <LeagueBoundary
      query={query}
      title={t("imports.title")}
      skeleton={
        <SkeletonGroup>
          <Skeleton height={250} borderRadius="$panel" />
          <SkeletonRows rowCount={2} leading="tile" />
        </SkeletonGroup>
      }
    >
      {(league) =>
        isViewerAdmin(league) ? (
          <ImportSteps league={league} />
        ) : (
          <StackScreen title={t("imports.title")}>
            <ErrorState
              icon={Lock}
              title={t("imports.adminOnlyTitle")}
              message={t("imports.adminOnlyMessage", { name: league.admin.displayName })}
              actionLabel={t("invites.goToLeague")}
              onAction={() => router.dismissTo(`/leagues/${league.id}`)}
            />
          </StackScreen>
        )
      }
    </LeagueBoundary>
  );
}
