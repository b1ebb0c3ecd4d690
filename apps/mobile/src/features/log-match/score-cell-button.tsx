import { type ColorName, Text, Touchable, YStack } from "@remontada/ui";
import type { ReactElement } from "react";

export const CELL_WIDTH = 44;
export const CELL_GAP = 4;

export type CellState = "idle" | "won" | "active" | "invalid";

const CELL_COLORS: Record<
  CellState,
  { background: ColorName; border: ColorName; text: ColorName }
> = {
  idle: { background: "surfaceVariant", border: "surfaceVariant", text: "muted" },
  won: { background: "hero", border: "hero", text: "onHero" },
  active: { background: "surface", border: "primary", text: "text" },
  invalid: { background: "dangerSoft", border: "dangerSoft", text: "danger" },
};

interface ScoreCellButtonProps {
  label: string;
  games: number | null;
  state: CellState;
  onPress: () => void;
}

export function ScoreCellButton({
  label,
  games,
  state,
  onPress,
}: ScoreCellButtonProps): ReactElement {
  const { background, border, text } = CELL_COLORS[state];

  return (
    <Touchable role="radio" aria-label={label} aria-checked={state === "active"} onPress={onPress}>
      <YStack
        width={CELL_WIDTH}
        height={46}
        alignItems="center"
        justifyContent="center"
        borderRadius={12}
        borderWidth={2}
        borderColor={`$${border}`}
        backgroundColor={`$${background}`}
      >
        <Text variant="stat" color={`$${text}`} maxFontSizeMultiplier={1.3}>
          {games ?? "–"}
        </Text>
      </YStack>
    </Touchable>
  );
}
