import type { ImportName, PlayerSummary } from "@remontada/api-client";
import { Avatar, ListRow, Note, Pill, SearchField, Text, useIsNarrow, XStack } from "@remontada/ui";
import Check from "lucide-react-native/icons/check";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { normalizeSearchText } from "../../format/search-text";
import { setNameChoice } from "./import-options";
import { ListSheet, type SheetControlProps } from "./list-sheet";
import { NameChoiceSheet } from "./name-choice-sheet";
import { buildNewGuest, findSimilarPlayer } from "./name-targets";
import type { ImportEditorProps } from "./use-import-flow";

interface NameEntry {
  importName: ImportName;
  similarPlayer: PlayerSummary | undefined;
}

/** Names that block the import come first, then those that are worth a check. */
function getSortIndex({ importName, similarPlayer }: NameEntry): number {
  if (importName.error !== null) {
    return 0;
  }
  return similarPlayer ? 1 : 2;
}

function NameStatus({ importName, similarPlayer }: NameEntry): ReactElement {
  const { t } = useTranslation();
  const { name, player, guestName } = importName;

  if (player !== null) {
    const kind = t(`imports.names.kinds.${player.kind === "guest" ? "guest" : "member"}`);
    const label = player.displayName === name ? kind : player.displayName;
    return <Pill tone="success" icon={Check} label={label} />;
  }
  if (guestName === null) {
    return <Pill tone="danger" label={t("imports.names.unresolved")} />;
  }
  if (guestName !== name) {
    return <Pill tone="primary" label={t("imports.names.namedGuest", { name: guestName })} />;
  }
  return similarPlayer ? (
    <Pill
      tone="warning"
      label={t("imports.names.possibleMember", { name: similarPlayer.displayName })}
    />
  ) : (
    <Pill label={t("imports.names.kinds.newGuest")} />
  );
}

function NameRow({ entry, onPress }: { entry: NameEntry; onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();
  const { name, player, guestName, rowCount } = entry.importName;

  return (
    <ListRow
      leading={
        !isNarrow && <Avatar person={player ?? buildNewGuest(guestName ?? name)} size={40} />
      }
      title={name}
      subtitle={
        <XStack marginTop={2} columnGap={8} flexWrap="wrap" alignItems="center">
          <NameStatus {...entry} />
          <Text variant="caption" color="$muted">
            {t("imports.matchCount", { count: rowCount })}
          </Text>
        </XStack>
      }
      hasChevron
      onPress={onPress}
    />
  );
}

export function NamesSheet({
  preview,
  options,
  isPreviewing,
  failureMessage,
  onChange,
  ...sheetProps
}: ImportEditorProps & SheetControlProps): ReactElement {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState("");
  const [editedName, setEditedName] = useState<string | null>(null);
  const [isChoosing, setIsChoosing] = useState(false);
  const editedImportName = preview.names.find(({ name }) => name === editedName);
  const normalizedText = normalizeSearchText(searchText);
  const entries = preview.names
    .filter(({ name }) => normalizeSearchText(name).includes(normalizedText))
    .map((importName) => ({
      importName,
      similarPlayer: findSimilarPlayer(preview, options, importName),
    }))
    .sort((a, b) => getSortIndex(a) - getSortIndex(b));

  return (
    <ListSheet
      {...sheetProps}
      title={t("imports.names.title")}
      isUpdating={isPreviewing}
      failureMessage={failureMessage}
      header={
        <>
          <Note message={t("imports.names.hint")} />
          <SearchField
            label={t("imports.names.search")}
            value={searchText}
            onChangeText={setSearchText}
          />
        </>
      }
      items={entries}
      keyExtractor={({ importName }) => importName.name}
      renderItem={(entry) => (
        <NameRow
          entry={entry}
          onPress={() => {
            setEditedName(entry.importName.name);
            setIsChoosing(true);
          }}
        />
      )}
      empty={<Note message={t("imports.names.noResults")} />}
    >
      {editedImportName && (
        <NameChoiceSheet
          key={editedImportName.name}
          isOpen={isChoosing}
          preview={preview}
          importName={editedImportName}
          onChoose={(choice) => onChange(setNameChoice(options, choice))}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </ListSheet>
  );
}
