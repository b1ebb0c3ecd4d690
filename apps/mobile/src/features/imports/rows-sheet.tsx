import type { ImportRow } from "@remontada/api-client";
import { Note, Pill, Text, XStack, YStack } from "@remontada/ui";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useFormatters } from "../../hooks/use-formatters";
import { getWinner, type TeamSide } from "../matches/match-score";
import { parseCalendarDate } from "./calendar-dates";
import { ListSheet, type SheetControlProps } from "./list-sheet";

function TeamLine({ row, side }: { row: ImportRow; side: TeamSide }): ReactElement | null {
  const names = side === "A" ? row.teamA : row.teamB;
  const isWinner = row.error === null && getWinner(row.sets) === side;
  const fontFamily = isWinner ? "$bold" : "$body";

  if (names.length === 0) {
    return null;
  }
  return (
    <XStack gap={4}>
      <Text flex={1} fontFamily={fontFamily} numberOfLines={1}>
        {names.join(" / ")}
      </Text>
      {row.sets.map((set, setIndex) => (
        <Text key={setIndex} minWidth={20} fontFamily={fontFamily} textAlign="center" isTabular>
          {side === "A" ? set.a : set.b}
        </Text>
      ))}
    </XStack>
  );
}

function FileRow({ row }: { row: ImportRow }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const captions = [
    t("imports.rows.line", { number: row.lineNumber }),
    row.playedOn && formatDate(parseCalendarDate(row.playedOn)),
  ];

  return (
    <YStack paddingHorizontal={14} paddingVertical={11} gap={3}>
      <XStack columnGap={8} flexWrap="wrap" alignItems="center" justifyContent="space-between">
        <Text variant="captionStrong" color="$muted">
          {captions.filter(Boolean).join(" · ")}
        </Text>
        {row.status === "duplicate" && <Pill label={t("imports.rows.duplicate")} />}
      </XStack>
      <TeamLine row={row} side="A" />
      <TeamLine row={row} side="B" />
      {row.error !== null && (
        <Text variant="label" color="$danger" marginTop={2}>
          {row.error}
        </Text>
      )}
    </YStack>
  );
}

interface RowsSheetProps extends SheetControlProps {
  title: string;
  note: string;
  rows: ImportRow[];
}

/** Rows of the file as they were read, each with its line number and any reason for refusing it. */
export function RowsSheet({ note, rows, ...sheetProps }: RowsSheetProps): ReactElement {
  return (
    <ListSheet
      {...sheetProps}
      header={<Note message={note} />}
      items={rows}
      keyExtractor={(row) => String(row.lineNumber)}
      renderItem={(row) => <FileRow row={row} />}
    />
  );
}
