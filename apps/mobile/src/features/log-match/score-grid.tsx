import { Card, Text, useColors, useIsNarrow, XStack, YStack } from "@remontada/ui";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import Svg, { Line } from "react-native-svg";

import { getSetError } from "../matches/match-score";
import { CELL_GAP, CELL_WIDTH, type CellState, ScoreCellButton } from "./score-cell-button";
import { isSetComplete, type ScoreCell, type SetEntry } from "./score-entry";

export interface GridTeam {
  name: string;
  /** The team's player buttons. A stable element, so that a key press does not render it again. */
  players: ReactNode;
}

interface ScoreGridProps {
  teams: Record<ScoreCell["side"], GridTeam>;
  entries: SetEntry[];
  activeCell: ScoreCell;
  errorSetIndex: number | undefined;
  onSelectCell: (cell: ScoreCell) => void;
}

export function ScoreGrid({
  teams,
  entries,
  activeCell,
  errorSetIndex,
  onSelectCell,
}: ScoreGridProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const isNarrow = useIsNarrow();

  function getCellState(entry: SetEntry, { setIndex, side }: ScoreCell): CellState {
    if (setIndex === activeCell.setIndex && side === activeCell.side) return "active";
    if (setIndex === errorSetIndex) return "invalid";
    if (!isSetComplete(entry) || getSetError(entry, setIndex) !== null) return "idle";
    return entry[side] === Math.max(entry.a, entry.b) ? "won" : "idle";
  }

  function renderTeamRow(side: ScoreCell["side"]): ReactElement {
    return (
      <XStack gap={CELL_GAP} alignItems="center">
        <YStack flex={1}>{teams[side].players}</YStack>
        {entries.map((entry, setIndex) => (
          <ScoreCellButton
            key={setIndex}
            label={t("logMatch.cell", {
              number: setIndex + 1,
              team: teams[side].name,
              games: entry[side] ?? t("logMatch.emptyCell"),
            })}
            games={entry[side]}
            state={getCellState(entry, { setIndex, side })}
            onPress={() => onSelectCell({ setIndex, side })}
          />
        ))}
      </XStack>
    );
  }

  return (
    <Card paddingHorizontal={isNarrow ? 10 : 16} paddingTop={12} paddingBottom={4}>
      <XStack aria-hidden gap={CELL_GAP} alignItems="flex-end">
        <Text variant="caption" color="$muted" flex={1} numberOfLines={1}>
          {t(isNarrow ? "logMatch.playersShortHint" : "logMatch.playersHint")}
        </Text>
        {entries.map((_, setIndex) => (
          <Text
            key={setIndex}
            variant="caption"
            color="$muted"
            width={CELL_WIDTH}
            textAlign="center"
            maxFontSizeMultiplier={1.3}
          >
            {t("logMatch.set", { number: setIndex + 1 })}
          </Text>
        ))}
      </XStack>
      {renderTeamRow("a")}
      {/* iOS draws a dashed border only when all four sides have one. */}
      <Svg aria-hidden width="100%" height={4}>
        <Line
          x1={0}
          x2="100%"
          y1={2}
          y2={2}
          stroke={colors.border}
          strokeWidth={2}
          strokeDasharray="6 4"
        />
      </Svg>
      {renderTeamRow("b")}
    </Card>
  );
}
