import type { ClubSummary } from "@remontada/api-client";
import { ListRow } from "@remontada/ui";
import MapPin from "lucide-react-native/icons/map-pin";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { ClubPickerSheet } from "./club-picker-sheet";

interface ClubRowProps {
  value: ClubSummary | null;
  onChange: (club: ClubSummary | null) => void;
  suggestedClubs: readonly ClubSummary[];
}

/** A match's optional club, as a row of a `ListGroup`. */
export function ClubRow({ value, onChange, suggestedClubs }: ClubRowProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <ListRow
        icon={MapPin}
        title={value?.name ?? t("logMatch.addClub")}
        aria-label={value === null ? undefined : `${t("logMatch.club")}, ${value.name}`}
        hasChevron
        onPress={() => setIsOpen(true)}
      />
      <ClubPickerSheet
        isOpen={isOpen}
        suggestedClubs={suggestedClubs}
        onSelect={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
