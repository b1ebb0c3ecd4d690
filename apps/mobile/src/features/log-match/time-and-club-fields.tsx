import type { ClubSummary } from "@remontada/api-client";
import { ListGroup, ListRow } from "@remontada/ui";
import MapPin from "lucide-react-native/icons/map-pin";
import { type ReactElement, useState } from "react";
import { type Control, useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { DateTimeField } from "../../components/date-time-field";
import { translateMessage } from "../../i18n/translation-key";
import { ClubPickerSheet } from "../clubs/club-picker-sheet";
import { type LogMatchValues, MAX_RESULT_AGE_MS, MAX_RESULT_LEAD_MS } from "./log-match-schema";

interface TimeAndClubFieldsProps {
  control: Control<LogMatchValues>;
  suggestedClubs: ClubSummary[];
}

export function TimeAndClubFields({
  control,
  suggestedClubs,
}: TimeAndClubFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { field: playedAtField, fieldState: playedAtState } = useController({
    control,
    name: "playedAt",
  });
  const { field: clubField } = useController({ control, name: "club" });
  const [openedAt] = useState(Date.now);
  const [isClubSheetOpen, setIsClubSheetOpen] = useState(false);
  const club = clubField.value;

  return (
    <>
      <ListGroup>
        <DateTimeField
          label={t("logMatch.playedAt")}
          value={playedAtField.value}
          onChange={playedAtField.onChange}
          minimumDate={new Date(openedAt - MAX_RESULT_AGE_MS)}
          maximumDate={new Date(openedAt + MAX_RESULT_LEAD_MS)}
          error={translateMessage(playedAtState.error?.message)}
        />
        <ListRow
          icon={MapPin}
          title={club?.name ?? t("logMatch.addClub")}
          aria-label={club === null ? undefined : `${t("logMatch.club")}, ${club.name}`}
          hasChevron
          onPress={() => setIsClubSheetOpen(true)}
        />
      </ListGroup>
      <ClubPickerSheet
        isOpen={isClubSheetOpen}
        suggestedClubs={suggestedClubs}
        onSelect={clubField.onChange}
        onClose={() => setIsClubSheetOpen(false)}
      />
    </>
  );
}
