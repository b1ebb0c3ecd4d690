import type { MatchOptions } from "@remontada/api-client";
import { ListGroup, SectionHeading } from "@remontada/ui";
import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { DateTimeField } from "../../components/date-time-field";
import { FormScreen } from "../../components/form-screen";
import { useCurrentTime } from "../../hooks/use-current-time";
import { useGoBack } from "../../hooks/use-go-back";
import { translateMessage } from "../../i18n/translation-key";
import { useViewerId } from "../../stores/session";
import { ClubRow } from "../clubs/club-row";
import { ContextChips } from "../matches/context-chips";
import { keepEligiblePlayers } from "../matches/context-players";
import { requestReminderPrompt } from "../reminders/reminder-prompt-store";
import { LineupField } from "./lineup-field";
import { getLatestStart } from "./schedule-dates";
import type { ScheduleValues } from "./schedule-schema";
import type { ScheduledMatch } from "./scheduled-match";
import { useScheduleForm } from "./use-schedule-form";

interface ScheduleFormProps {
  options: MatchOptions;
  initialValues: ScheduleValues;
  /** Its context and organiser cannot change. */
  editedMatch?: ScheduledMatch;
}

export function ScheduleForm({
  options,
  initialValues,
  editedMatch,
}: ScheduleFormProps): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const goBack = useGoBack();
  const viewerId = useViewerId();
  const now = useCurrentTime();
  const { form, matchId, submit, isSubmitting, isSaved } = useScheduleForm(
    initialValues,
    editedMatch?.id,
  );
  const { control, formState } = form;
  const { field: leagueField } = useController({ control, name: "leagueId" });
  const { field: playersField } = useController({ control, name: "players" });
  const { field: startField } = useController({ control, name: "scheduledAt" });
  const { field: clubField } = useController({ control, name: "club" });

  function changeContext(leagueId: string | null): void {
    leagueField.onChange(leagueId);
    playersField.onChange(keepEligiblePlayers(playersField.value, options, leagueId));
  }

  function openNewMatch(): void {
    router.replace(`/matches/${matchId}`);
    requestReminderPrompt();
  }

  return (
    <FormScreen
      title={t(editedMatch ? "schedule.form.editTitle" : "schedule.scheduleMatch")}
      submitLabel={t(editedMatch ? "schedule.form.saveChanges" : "schedule.form.submit")}
      isDirty={formState.isDirty}
      isSubmitting={isSubmitting}
      isSaved={isSaved}
      onSubmit={submit}
      onSaved={editedMatch ? goBack : openNewMatch}
    >
      {!editedMatch && (
        <ContextChips
          leagues={options.leagues}
          leagueId={leagueField.value}
          onChange={changeContext}
        />
      )}
      <SectionHeading title={t("schedule.form.whenAndWhere")} />
      <ListGroup>
        <DateTimeField
          label={t("schedule.form.dateTime")}
          value={startField.value}
          onChange={startField.onChange}
          minimumDate={now}
          maximumDate={getLatestStart(now)}
          error={translateMessage(formState.errors.scheduledAt?.message)}
        />
        <ClubRow
          value={clubField.value}
          onChange={clubField.onChange}
          suggestedClubs={options.clubs}
        />
      </ListGroup>
      <SectionHeading title={t("schedule.form.players")} />
      <LineupField
        options={options}
        leagueId={leagueField.value}
        organiserId={editedMatch?.schedule.organiser.id ?? viewerId}
        slots={playersField.value}
        onChange={playersField.onChange}
        error={translateMessage(formState.errors.players?.message)}
      />
    </FormScreen>
  );
}
