import type { ColumnRole, ImportColumn } from "@remontada/api-client";
import { Banner, ListRow, Note, Pill, RadioList, Sheet, Text, XStack, YStack } from "@remontada/ui";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { getColumnRole, setColumnRole } from "./import-options";
import { ListSheet, type SheetControlProps } from "./list-sheet";
import type { ImportEditorProps } from "./use-import-flow";

const ROLE_GROUPS = [
  { name: "general", roles: ["ignored", "date"] },
  {
    name: "players",
    roles: [
      "team_a_player_1",
      "team_a_player_2",
      "team_b_player_1",
      "team_b_player_2",
      "team_a",
      "team_b",
      "both_teams",
    ],
  },
  { name: "score", roles: ["score", "set_1", "set_2", "set_3", "super_tie_break", "winner"] },
  { name: "games", roles: ["set_1_a", "set_1_b", "set_2_a", "set_2_b", "set_3_a", "set_3_b"] },
] as const;

interface RoleGroupsProps {
  selectedRole: ColumnRole;
  onSelect: (role: ColumnRole) => void;
}

function RoleGroups({ selectedRole, onSelect }: RoleGroupsProps): ReactElement[] {
  const { t } = useTranslation();

  return ROLE_GROUPS.map(({ name, roles }) => (
    <YStack key={name} gap={6}>
      <Text variant="label" color="$muted">
        {t(`imports.columns.groups.${name}`)}
      </Text>
      <RadioList<ColumnRole>
        label={t(`imports.columns.groups.${name}`)}
        options={roles.map((role) => ({ value: role, label: t(`imports.roles.${role}`) }))}
        value={selectedRole}
        onChange={onSelect}
      />
    </YStack>
  ));
}

export function ColumnsSheet({
  preview: { columns, columnError },
  options,
  isPreviewing,
  failureMessage,
  onChange,
  ...sheetProps
}: ImportEditorProps & SheetControlProps): ReactElement {
  const { t } = useTranslation();
  const [editedColumn, setEditedColumn] = useState<ImportColumn | null>(null);

  function getColumnTitle({ header, index }: ImportColumn): string {
    return header || t("imports.columns.untitled", { number: index + 1 });
  }

  function renderColumn(column: ImportColumn): ReactElement {
    const role = getColumnRole(options, column);
    return (
      <ListRow
        title={getColumnTitle(column)}
        subtitle={
          <>
            <Text variant="caption" color="$muted" numberOfLines={1}>
              {column.samples.join(" · ")}
            </Text>
            <XStack marginTop={4}>
              <Pill
                tone={role === "ignored" ? "neutral" : "primary"}
                label={t(`imports.roles.${role}`)}
              />
            </XStack>
          </>
        }
        hasChevron
        onPress={() => setEditedColumn(column)}
      />
    );
  }

  return (
    <ListSheet
      {...sheetProps}
      title={t("imports.columns.title")}
      isUpdating={isPreviewing}
      failureMessage={failureMessage}
      header={
        columnError ? (
          <Banner message={columnError} />
        ) : (
          <Note message={t("imports.columns.hint")} />
        )
      }
      items={columns}
      keyExtractor={(column) => String(column.index)}
      renderItem={renderColumn}
    >
      <Sheet
        isOpen={editedColumn !== null}
        onClose={() => setEditedColumn(null)}
        title={t("imports.columns.question", {
          column: editedColumn ? getColumnTitle(editedColumn) : "",
        })}
      >
        {editedColumn && (
          <RoleGroups
            selectedRole={getColumnRole(options, editedColumn)}
            onSelect={(role) => {
              onChange(setColumnRole(options, columns, editedColumn.index, role));
              setEditedColumn(null);
            }}
          />
        )}
      </Sheet>
    </ListSheet>
  );
}
