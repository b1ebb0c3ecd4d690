import type { ImportName, ImportNameChoice, ImportPreview } from "@remontada/api-client";
import {
  Avatar,
  Banner,
  IconTile,
  ListGroup,
  ListRow,
  Note,
  RadioRow,
  SearchField,
  Text,
} from "@remontada/ui";
import UserPlus from "lucide-react-native/icons/user-plus";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { NameSheet } from "../../components/name-sheet";
import { normalizeSearchText } from "../../format/search-text";
import { guestNameSchema } from "../guests/guest-name-schema";
import { ListSheet, type SheetControlProps } from "./list-sheet";
import { listNameTargets } from "./name-targets";

interface NameChoiceSheetProps extends SheetControlProps {
  preview: ImportPreview;
  importName: ImportName;
  onChoose: (choice: ImportNameChoice) => void;
}

export function NameChoiceSheet({
  preview,
  importName,
  onChoose,
  isOpen,
  onClose,
}: NameChoiceSheetProps): ReactElement {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState("");
  const [isNamingGuest, setIsNamingGuest] = useState(false);
  const { name, error } = importName;
  const targets = listNameTargets(preview, importName);
  const ownGuestName = targets.some(({ isSelected }) => isSelected) ? null : importName.guestName;
  const normalizedText = normalizeSearchText(searchText);

  return (
    <ListSheet
      isOpen={isOpen}
      onClose={onClose}
      title={t("imports.names.question", { name })}
      header={
        <>
          {error && <Banner tone="danger" message={error} />}
          <ListGroup>
            <ListRow
              leading={<IconTile icon={UserPlus} size={36} />}
              title={t("imports.names.kinds.newGuest")}
              subtitle={ownGuestName ?? t("imports.names.newGuestHint")}
              isHighlighted={ownGuestName !== null}
              hasChevron
              onPress={() => setIsNamingGuest(true)}
            />
          </ListGroup>
          <Text variant="label" color="$muted">
            {t("imports.names.samePerson")}
          </Text>
          <SearchField
            label={t("imports.names.search")}
            value={searchText}
            onChangeText={setSearchText}
          />
        </>
      }
      items={targets.filter(({ person }) =>
        normalizeSearchText(person.displayName).includes(normalizedText),
      )}
      keyExtractor={({ person }) => person.id}
      renderItem={({ person, kind, isSelected, choice }) => (
        <RadioRow
          leading={<Avatar person={person} />}
          title={person.displayName}
          subtitle={t(`imports.names.kinds.${kind}`)}
          isSelected={isSelected}
          onPress={() => {
            onChoose(choice);
            onClose();
          }}
        />
      )}
      empty={<Note message={t("imports.names.noResults")} />}
    >
      <NameSheet
        isOpen={isNamingGuest}
        title={t("imports.names.kinds.newGuest")}
        label={t("guests.name")}
        submitLabel={t("common.save")}
        schema={guestNameSchema}
        initialName={ownGuestName ?? name}
        onSubmit={(guestName) => onChoose({ name, guestName })}
        onClose={() => setIsNamingGuest(false)}
      />
    </ListSheet>
  );
}
