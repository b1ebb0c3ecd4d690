import type { ImportPreview, LeagueDetail } from "@remontada/api-client";
import { Banner, Button, Note, ScreenScroll, Text } from "@remontada/ui";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { DiscardGuard } from "../../components/discard-guard";
import { StackScreen } from "../../components/stack-screen";
import { FileChecklist } from "./file-checklist";
import { ImportDestination } from "./import-destination";
import { ImportQuestions } from "./import-questions";
import { PreviewHero } from "./preview-hero";
import { PreviewStandings } from "./preview-standings";
import type { ImportDraft, ImportFlow } from "./use-import-flow";

interface ImportReviewProps {
  league: LeagueDetail;
  flow: ImportFlow;
  draft: ImportDraft;
  preview: ImportPreview;
}

function ReviewFooter({ flow, draft, preview }: Omit<ImportReviewProps, "league">): ReactElement {
  const { t } = useTranslation();

  // The preview on screen predates the last edit, so it must not be accepted.
  if (flow.previewFailure !== null) {
    return (
      <>
        <Banner tone="danger" message={flow.previewFailure.message} />
        <Button
          variant="soft"
          label={t("common.retry")}
          onPress={() => flow.changeOptions(draft.options)}
        />
      </>
    );
  }
  return (
    <>
      {preview.blocker !== null && (
        <Text aria-live="polite" variant="label" color="$warning" textAlign="center">
          {preview.blocker}
        </Text>
      )}
      <Button
        label={t("imports.preview.submit", { count: preview.newMatchCount })}
        isLoading={flow.isPreviewing}
        isDisabled={preview.blocker !== null}
        onPress={flow.saveDraft}
      />
    </>
  );
}

export function ImportReview({ league, flow, draft, preview }: ImportReviewProps): ReactElement {
  const { t } = useTranslation();
  const editorProps = {
    preview,
    options: draft.options,
    isPreviewing: flow.isPreviewing,
    failureMessage: flow.previewFailure?.message,
    onChange: flow.changeOptions,
  };

  return (
    <StackScreen
      title={t("imports.preview.title")}
      backIcon="close"
      footer={<ReviewFooter flow={flow} draft={draft} preview={preview} />}
    >
      <ScreenScroll>
        <PreviewHero fileName={draft.file.name} preview={preview} onPickFile={flow.pickFile} />
        <ImportQuestions {...editorProps} />
        <FileChecklist {...editorProps} />
        {preview.newMatchCount > 0 && (
          <>
            <ImportDestination {...editorProps} activeSeasonName={league.activeSeason.name} />
            <PreviewStandings standings={preview.standings} />
            <Note message={t("imports.preview.scopeNote")} />
          </>
        )}
      </ScreenScroll>
      <DiscardGuard isActive />
    </StackScreen>
  );
}
