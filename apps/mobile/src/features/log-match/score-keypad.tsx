import { Text, Touchable, XStack, YStack } from "@remontada/ui";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

const KEY_ROWS = [
  [0, 1, 2, 3],
  [4, 5, 6, 7],
];

interface KeypadKeyProps {
  label: string;
  "aria-label": string;
  variant: "stat" | "label";
  isSelected: boolean;
  onPress: () => void;
}

export function KeypadKey({
  label,
  "aria-label": accessibleName,
  variant,
  isSelected,
  onPress,
}: KeypadKeyProps): ReactElement {
  return (
    <Touchable aria-label={accessibleName} onPress={onPress} style={{ flex: 1 }}>
      <YStack
        flexGrow={1}
        minHeight={50}
        paddingHorizontal={8}
        alignItems="center"
        justifyContent="center"
        borderRadius="$field"
        borderWidth={1}
        borderColor={isSelected ? "$hero" : "$border"}
        backgroundColor={isSelected ? "$hero" : "$surface"}
      >
        <Text
          variant={variant}
          color={isSelected ? "$onHero" : "$text"}
          textAlign="center"
          numberOfLines={2}
        >
          {label}
        </Text>
      </YStack>
    </Touchable>
  );
}

interface ScoreKeypadProps {
  selectedGames: number | null;
  onPress: (games: number) => void;
}

export function ScoreKeypad({ selectedGames, onPress }: ScoreKeypadProps): ReactElement {
  const { t } = useTranslation();

  return (
    <YStack gap={8}>
      {KEY_ROWS.map((keys, rowIndex) => (
        <XStack key={rowIndex} gap={8}>
          {keys.map((games) => (
            <KeypadKey
              key={games}
              variant="stat"
              label={String(games)}
              aria-label={t("logMatch.games", { count: games })}
              isSelected={games === selectedGames}
              onPress={() => onPress(games)}
            />
          ))}
        </XStack>
      ))}
    </YStack>
  );
}
