import type { ClubSummary } from "@remontada/api-client";
import { ButtonField, type FieldProps } from "@remontada/ui";
import MapPin from "lucide-react-native/icons/map-pin";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { ClubPickerSheet } from "./club-picker-sheet";
import { formatClub } from "./format-club";

interface ClubFieldProps extends FieldProps {
  value: ClubSummary | null;
  onChange: (club: ClubSummary | null) => void;
  suggestedClubs?: readonly ClubSummary[];
}

/** An optional club, chosen or added in a sheet. */
export function ClubField({
  value,
  onChange,
  suggestedClubs,
  ...fieldProps
}: ClubFieldProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <ButtonField
        {...fieldProps}
        icon={MapPin}
        value={value && formatClub(value)}
        placeholder={t("clubs.placeholder")}
        onPress={() => setIsOpen(true)}
      />
      <ClubPickerSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        onSelect={onChange}
        suggestedClubs={suggestedClubs}
      />
    </>
  );
}
