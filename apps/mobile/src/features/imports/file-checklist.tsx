import { IconTile, ListGroup, ListRow, type Tone } from "@remontada/ui";
import type { TFunction } from "i18next";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import Columns3 from "lucide-react-native/icons/columns-3";
import ListChecks from "lucide-react-native/icons/list-checks";
import Users from "lucide-react-native/icons/users";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { ColumnsSheet } from "./columns-sheet";
import { findSimilarPlayer } from "./name-targets";
import { NamesSheet } from "./names-sheet";
import { RowsSheet } from "./rows-sheet";
import type { ImportEditorProps } from "./use-import-flow";

type SheetName = "columns" | "names" | "matches" | "refused";

function describeNames(
  { preview, options }: ImportEditorProps,
  t: TFunction,
): { tone: Tone; text: string } {
  const { names } = preview;
  const unresolvedCount = names.filter(({ error }) => error !== null).length;
  if (unresolvedCount > 0) {
    return { tone: "danger", text: t("imports.names.unresolvedCount", { count: unresolvedCount }) };
  }
  const similarCount = names.filter((name) => findSimilarPlayer(preview, options, name)).length;
  return similarCount > 0
    ? { tone: "warning", text: t("imports.names.similarCount", { count: similarCount }) }
    : { tone: "primary", text: t("imports.names.summary", { count: names.length }) };
}

/** One row for each part of the file, which opens that part in a sheet. */
export function FileChecklist(editorProps: ImportEditorProps): ReactElement {
  const { t } = useTranslation();
  const [openSheet, setOpenSheet] = useState<SheetName | null>(null);
  const { columns, columnError, names, rows, newMatchCount, duplicateCount } = editorProps.preview;
  const refusedRows = rows.filter(({ status }) => status === "refused");
  const validRows = rows.filter(({ status }) => status !== "refused");
  const isTruncated = validRows.length < newMatchCount + duplicateCount;
  const namesStatus = describeNames(editorProps, t);
  const columnsSummary = t("imports.columns.summary", {
    count: columns.filter(({ role }) => role !== "ignored").length,
    total: columns.length,
  });
  const rowProps = { hasChevron: true, subtitleLineCount: 3 };
  const onClose = (): void => setOpenSheet(null);

  return (
    <>
      <ListGroup>
        <ListRow
          {...rowProps}
          leading={<IconTile icon={Columns3} tone={columnError ? "danger" : "primary"} />}
          title={t("imports.columns.title")}
          subtitle={columnError ? t("imports.columns.incomplete") : columnsSummary}
          onPress={() => setOpenSheet("columns")}
        />
        {names.length > 0 && (
          <ListRow
            {...rowProps}
            leading={<IconTile icon={Users} tone={namesStatus.tone} />}
            title={t("imports.names.title")}
            subtitle={namesStatus.text}
            onPress={() => setOpenSheet("names")}
          />
        )}
        {validRows.length > 0 && (
          <ListRow
            {...rowProps}
            leading={<IconTile icon={ListChecks} />}
            title={t("imports.rows.matchesTitle")}
            subtitle={t("imports.rows.matchesSummary")}
            onPress={() => setOpenSheet("matches")}
          />
        )}
        {refusedRows.length > 0 && (
          <ListRow
            {...rowProps}
            leading={<IconTile icon={CircleAlert} tone="danger" />}
            title={t("imports.rows.refusedTitle")}
            subtitle={t("imports.rows.refusedSummary", { count: refusedRows.length })}
            onPress={() => setOpenSheet("refused")}
          />
        )}
      </ListGroup>
      <ColumnsSheet {...editorProps} isOpen={openSheet === "columns"} onClose={onClose} />
      <NamesSheet {...editorProps} isOpen={openSheet === "names"} onClose={onClose} />
      <RowsSheet
        isOpen={openSheet === "matches"}
        onClose={onClose}
        title={t("imports.rows.matchesTitle")}
        note={t(isTruncated ? "imports.rows.truncatedNote" : "imports.rows.matchesNote", {
          count: validRows.length,
        })}
        rows={validRows}
      />
      <RowsSheet
        isOpen={openSheet === "refused"}
        onClose={onClose}
        title={t("imports.rows.refusedTitle")}
        note={t("imports.rows.refusedNote")}
        rows={refusedRows}
      />
    </>
  );
}
