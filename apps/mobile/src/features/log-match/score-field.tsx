import { FieldError, Text, TextLink, useIsNarrow, XStack, YStack } from "@remontada/ui";
import { selectionAsync } from "expo-haptics";
import { type ReactElement, useState } from "react";
import { type Control, useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { formatSet, isSuperTieBreak, SUPER_TIE_BREAK_SET_INDEX } from "../matches/match-score";
import type { LogMatchValues } from "./log-match-schema";
import {
  EMPTY_SET,
  findInvalidSet,
  findScoreError,
  FIRST_CELL,
  getNextCell,
  isSetComplete,
  isSetEmpty,
  type ScoreCell,
  type ScoreError,
  type SetEntry,
  updateSetEntry,
} from "./score-entry";
import { type GridTeam, ScoreGrid } from "./score-grid";
import { KeypadKey, ScoreKeypad } from "./score-keypad";

const SIDES = ["a", "b"] as const;

interface ScoreFieldProps {
  control: Control<LogMatchValues>;
  teams: Record<ScoreCell["side"], GridTeam>;
  /** Takes the place of the keypad's prompt, like an error in the score. */
  playersError: string | undefined;
}

/** The score grid and its keypad. It alone subscribes to the score, so a key renders nothing else. */
export function ScoreField({ control, teams, playersError }: ScoreFieldProps): ReactElement {
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();
  const { field, formState } = useController({ control, name: "sets" });
  const [activeCell, setActiveCell] = useState(FIRST_CELL);
  const [submitCountAtLastEdit, setSubmitCountAtLastEdit] = useState(0);
  const entries = field.value;
  const { setIndex, side } = activeCell;
  const activeEntry = entries[setIndex] ?? EMPTY_SET;
  // A score is incomplete for as long as it is being typed, so that is reported only on submission.
  const isSubmitted = formState.submitCount > submitCountAtLastEdit;
  const scoreError =
    isSubmitted && playersError === undefined ? findScoreError(entries) : findInvalidSet(entries);

  function changeEntries(nextEntries: SetEntry[]): void {
    setSubmitCountAtLastEdit(formState.submitCount);
    field.onChange(nextEntries);
  }

  function enterGames(update: Partial<SetEntry>, filledCell: ScoreCell): void {
    const nextEntries = updateSetEntry(entries, setIndex, update);
    void selectionAsync();
    changeEntries(nextEntries);
    setActiveCell(getNextCell(nextEntries, filledCell));
  }

  function clearSet(): void {
    changeEntries(updateSetEntry(entries, setIndex, EMPTY_SET));
    setActiveCell({ setIndex, side: "a" });
  }

  function formatScoreError(error: ScoreError): string {
    const entry = entries[error.setIndex] ?? EMPTY_SET;
    return t(`logMatch.errors.${error.code}`, {
      number: error.setIndex + 1,
      score: isSetComplete(entry) ? formatSet(entry) : "",
    });
  }

  const errorMessage = scoreError === null ? playersError : formatScoreError(scoreError);
  const hasSuperTieBreak = isSetComplete(activeEntry) && isSuperTieBreak(activeEntry);

  return (
    <YStack>
      <ScoreGrid
        teams={teams}
        entries={entries}
        activeCell={activeCell}
        errorSetIndex={scoreError?.setIndex}
        onSelectCell={setActiveCell}
      />
      {/* An error replaces the prompt, so that the keys never move under a thumb. */}
      <XStack minHeight={isNarrow ? 56 : 44} gap={12} alignItems="center">
        <YStack flex={1}>
          {errorMessage === undefined ? (
            <Text variant="label" aria-live="polite" numberOfLines={2}>
              {t("logMatch.keypadPrompt", { number: setIndex + 1, team: teams[side].name })}
            </Text>
          ) : (
            <FieldError message={errorMessage} />
          )}
        </YStack>
        {!isSetEmpty(activeEntry) && (
          <TextLink
            label={t("logMatch.clear")}
            aria-label={t("logMatch.clearSet", { number: setIndex + 1 })}
            onPress={clearSet}
          />
        )}
      </XStack>
      <ScoreKeypad
        selectedGames={activeEntry[side]}
        onPress={(games) => enterGames({ [side]: games }, activeCell)}
      />
      {setIndex === SUPER_TIE_BREAK_SET_INDEX && (
        <YStack gap={8} marginTop={12}>
          <Text variant="label">{t("logMatch.superTieBreak")}</Text>
          <XStack gap={8}>
            {SIDES.map((winnerSide) => (
              <KeypadKey
                key={winnerSide}
                variant="label"
                label={teams[winnerSide].name}
                aria-label={t("logMatch.superTieBreakWinner", { team: teams[winnerSide].name })}
                isSelected={hasSuperTieBreak && activeEntry[winnerSide] === 1}
                onPress={() => enterGames({ a: 0, b: 0, [winnerSide]: 1 }, { setIndex, side: "b" })}
              />
            ))}
          </XStack>
        </YStack>
      )}
    </YStack>
  );
}
