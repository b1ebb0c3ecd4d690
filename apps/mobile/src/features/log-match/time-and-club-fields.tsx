import type { ClubSummary } from "@remontada/api-client";
import { ListGroup } from "@remontada/ui";
import { type ReactElement, useState } from "react";
import { type Control, useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { DateTimeField } from "../../components/date-time-field";
import { translateMessage } from "../../i18n/translation-key";
import { ClubRow } from "../clubs/club-row";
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

  return (
    <ListGroup>
      <DateTimeField
        label={t("logMatch.playedAt")}
        value={playedAtField.value}
        onChange={playedAtField.onChange}
        minimumDate={new Date(openedAt - MAX_RESULT_AGE_MS)}
        maximumDate={new Date(openedAt + MAX_RESULT_LEAD_MS)}
        error={translateMessage(playedAtState.error?.message)}
      />
      <ClubRow
        value={clubField.value}
        onChange={clubField.onChange}
        suggestedClubs={suggestedClubs}
      />
    </ListGroup>
  );
}
