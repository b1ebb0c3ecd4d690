import type { MatchOptions, PlayerSummary } from "@remontada/api-client";
import { type ReactElement, useState } from "react";
import { type Control, useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { formatTeamName } from "../../format/names";
import { translateMessage, type TranslationKey } from "../../i18n/translation-key";
import { ContextChips } from "../matches/context-chips";
import { keepEligiblePlayers } from "../matches/context-players";
import { PairingSuggestion } from "../matches/pairing-suggestion";
import { PlayerPickerSheet } from "../matches/player-picker-sheet";
import type { LogMatchValues } from "./log-match-schema";
import { PlayerSlotButton } from "./player-slot-button";
import { assignSlot, findEmptySlot } from "./player-slots";
import { ScoreField } from "./score-field";
import type { GridTeam } from "./score-grid";
import { TimeAndClubFields } from "./time-and-club-fields";

const SLOT_KINDS = ["viewer", "partner", "opponent", "opponent"] as const;

function getPickerTitleKey(slotIndex: number | null): TranslationKey {
  if (slotIndex === 2) return "logMatch.pickFirstOpponent";
  return slotIndex === 3 ? "logMatch.pickSecondOpponent" : "logMatch.pickPartner";
}

interface MatchFieldsProps {
  control: Control<LogMatchValues>;
  options: MatchOptions;
}

export function MatchFields({ control, options }: MatchFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { field: leagueField } = useController({ control, name: "leagueId" });
  const { field: playersField, fieldState: playersState } = useController({
    control,
    name: "players",
  });
  const slots = playersField.value;
  const players = slots.filter((player) => player !== null);
  // The sheet opens by itself and moves through the empty slots, so that each player takes one tap.
  const [pickedSlotIndex, setPickedSlotIndex] = useState(findEmptySlot(slots));

  function changeContext(leagueId: string | null): void {
    const nextSlots = keepEligiblePlayers(slots, options, leagueId);
    leagueField.onChange(leagueId);
    playersField.onChange(nextSlots);
    if (pickedSlotIndex !== null) setPickedSlotIndex(findEmptySlot(nextSlots) ?? pickedSlotIndex);
  }

  function selectPlayer(player: PlayerSummary): void {
    if (pickedSlotIndex === null) return;
    const nextSlots = assignSlot(slots, pickedSlotIndex, player);
    playersField.onChange(nextSlots);
    setPickedSlotIndex(findEmptySlot(nextSlots));
  }

  function buildTeam(slotIndexes: readonly (0 | 1 | 2 | 3)[], fallbackName: string): GridTeam {
    const members = slotIndexes.flatMap((slotIndex) => slots[slotIndex] ?? []);
    return {
      name: members.length === slotIndexes.length ? formatTeamName(members) : fallbackName,
      players: slotIndexes.map((slotIndex) => (
        <PlayerSlotButton
          key={slotIndex}
          player={slots[slotIndex] ?? null}
          slotKind={SLOT_KINDS[slotIndex]}
          onPress={() => setPickedSlotIndex(slotIndex)}
        />
      )),
    };
  }

  const contextChips = (
    <ContextChips leagues={options.leagues} leagueId={leagueField.value} onChange={changeContext} />
  );

  return (
    <>
      {contextChips}
      <ScoreField
        control={control}
        teams={{
          a: buildTeam([0, 1], t("logMatch.yourTeam")),
          b: buildTeam([2, 3], t("logMatch.opponents")),
        }}
        playersError={translateMessage(playersState.error?.message)}
      />
      <TimeAndClubFields control={control} suggestedClubs={options.clubs} />
      <PairingSuggestion options={options} players={players} onApply={playersField.onChange} />
      <PlayerPickerSheet
        isOpen={pickedSlotIndex !== null}
        title={t(getPickerTitleKey(pickedSlotIndex))}
        header={options.leagues.length > 0 && contextChips}
        options={options}
        leagueId={leagueField.value}
        selectedIds={players.map(({ id }) => id)}
        onSelect={selectPlayer}
        onClose={() => setPickedSlotIndex(null)}
      />
    </>
  );
}
