import type { ClubSummary } from "@remontada/api-client";
import { Button, Sheet } from "@remontada/ui";
import Plus from "lucide-react-native/icons/plus";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { AddClubForm } from "./add-club-form";
import { ClubSearch } from "./club-search";

interface ClubPickerSheetProps {
  isOpen: boolean;
  onClose: () => void;
  /** Receives null for "No club". The sheet then closes. */
  onSelect: (club: ClubSummary | null) => void;
  /** Listed first, and available offline. */
  suggestedClubs?: readonly ClubSummary[];
}

export function ClubPickerSheet({
  isOpen,
  onClose,
  onSelect,
  suggestedClubs = [],
}: ClubPickerSheetProps): ReactElement {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState("");
  const [isAdding, setIsAdding] = useState(false);

  function selectClub(club: ClubSummary | null): void {
    onSelect(club);
    onClose();
  }

  function resetSheet(): void {
    setSearchText("");
    setIsAdding(false);
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      onClosed={resetSheet}
      title={t(isAdding ? "clubs.add" : "clubs.pickerTitle")}
      layout={isAdding ? "scroll" : "list"}
      footer={
        !isAdding && (
          <Button
            variant="soft"
            icon={Plus}
            label={t("clubs.add")}
            onPress={() => setIsAdding(true)}
          />
        )
      }
    >
      {isAdding ? (
        <AddClubForm
          initialName={searchText.trim()}
          onAdded={selectClub}
          onBack={() => setIsAdding(false)}
        />
      ) : (
        <ClubSearch
          searchText={searchText}
          onSearchTextChange={setSearchText}
          suggestedClubs={suggestedClubs}
          onSelect={selectClub}
        />
      )}
    </Sheet>
  );
}
