import type { ImportSummary } from "@remontada/api-client";
import {
  Button,
  EmptyState,
  IconTile,
  ListRow,
  SectionHeading,
  SkeletonGroup,
  SkeletonRows,
  useIsNarrow,
} from "@remontada/ui";
import FileSpreadsheet from "lucide-react-native/icons/file-spreadsheet";
import Undo2 from "lucide-react-native/icons/undo-2";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmDialog } from "../../components/confirm-dialog";
import { PaginatedList } from "../../components/paginated-list";
import { useFormatters } from "../../hooks/use-formatters";
import { ImportIntroduction } from "./import-introduction";
import { useImports, useUndoImport } from "./use-imports";

interface UndoDialogProps {
  leagueId: string;
  /** Null closes the dialog. */
  summary: ImportSummary | null;
  onClose: () => void;
}

function UndoDialog({ leagueId, summary, onClose }: UndoDialogProps): ReactElement {
  const { t } = useTranslation();
  const mutation = useUndoImport(onClose);

  return (
    <ConfirmDialog
      isOpen={summary !== null}
      icon={Undo2}
      title={t("imports.undo.title")}
      message={t(summary?.hasCreatedSeason ? "imports.undo.pastSeason" : "imports.undo.active", {
        matches: t("imports.matchCount", { count: summary?.matchCount ?? 0 }),
        season: summary?.seasonName ?? "",
      })}
      confirmLabel={t("imports.undo.confirm")}
      isDestructive
      isPending={mutation.isPending}
      onConfirm={() => summary && mutation.mutate({ path: { leagueId, importId: summary.id } })}
      onCancel={onClose}
    />
  );
}

function ImportRow({
  summary,
  onUndo,
}: {
  summary: ImportSummary;
  onUndo: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  const isNarrow = useIsNarrow();
  const details = [
    t("imports.matchCount", { count: summary.matchCount }),
    summary.seasonName,
    !summary.canUndo && t("imports.history.seasonEnded"),
  ];

  return (
    <ListRow
      leading={!isNarrow && <IconTile icon={FileSpreadsheet} tone="success" />}
      overline={formatDay(summary.createdAt)}
      title={summary.fileName}
      subtitle={details.filter(Boolean).join(" · ")}
      subtitleLineCount={3}
      actions={
        summary.canUndo && (
          <Button
            variant="outline"
            size="small"
            label={t("imports.undo.action")}
            aria-label={`${t("imports.undo.action")}: ${summary.fileName}`}
            onPress={onUndo}
          />
        )
      }
    />
  );
}

/** The screen's content until a file is picked: what can be imported, and the earlier imports. */
export function ImportHistory({ leagueId }: { leagueId: string }): ReactElement {
  const { t } = useTranslation();
  const query = useImports(leagueId);
  const [undoneSummary, setUndoneSummary] = useState<ImportSummary | null>(null);

  return (
    <>
      <PaginatedList
        query={query}
        keyExtractor={(summary) => summary.id}
        renderItem={(summary) => (
          <ImportRow summary={summary} onUndo={() => setUndoneSummary(summary)} />
        )}
        header={
          <>
            <ImportIntroduction />
            <SectionHeading title={t("imports.history.title")} />
          </>
        }
        errorVariant="card"
        errorTitle={t("imports.history.loadError")}
        skeleton={
          <SkeletonGroup>
            <SkeletonRows rowCount={2} leading="tile" />
          </SkeletonGroup>
        }
        empty={
          <EmptyState
            icon={FileSpreadsheet}
            title={t("imports.history.emptyTitle")}
            message={t("imports.history.emptyMessage")}
          />
        }
      />
      <UndoDialog
        leagueId={leagueId}
        summary={undoneSummary}
        onClose={() => setUndoneSummary(null)}
      />
    </>
  );
}
