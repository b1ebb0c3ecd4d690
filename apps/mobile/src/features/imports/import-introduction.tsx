import { Heading, HeroCard, Text, XStack, YStack } from "@remontada/ui";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

const EXAMPLE_ROWS = [
  ["14/03", "Ana / Luis", "Eva / Toni", "6-3 6-4"],
  ["21/03", "Eva / Luis", "Ana / Toni", "7-5 6-2"],
];
const COLUMN_WEIGHTS = [2.2, 3.3, 3.3, 3];

function ExampleRow({ cells, isHeader }: { cells: string[]; isHeader: boolean }): ReactElement {
  return (
    <XStack
      paddingHorizontal={10}
      paddingVertical={7}
      backgroundColor={isHeader ? "$accent" : "$transparent"}
    >
      {cells.map((cell, columnIndex) => (
        <Text
          key={columnIndex}
          variant={isHeader ? "captionStrong" : "caption"}
          fontSize={11}
          color="$ink"
          flexBasis={0}
          flexGrow={COLUMN_WEIGHTS[columnIndex]}
          maxFontSizeMultiplier={1}
          numberOfLines={1}
        >
          {cell}
        </Text>
      ))}
    </XStack>
  );
}

export function ImportIntroduction(): ReactElement {
  const { t } = useTranslation();
  const headerCells = (["date", "team_a", "team_b", "score"] as const).map((role) =>
    t(`imports.roles.${role}`),
  );

  return (
    <HeroCard paddingHorizontal={16} gap={6}>
      <Heading variant="subtitle" color="$onHero">
        {t("imports.introduction.title")}
      </Heading>
      <Text color="$onHeroMuted">{t("imports.introduction.message")}</Text>
      <YStack
        aria-hidden
        position="relative"
        marginVertical={8}
        borderRadius="$field"
        backgroundColor="$paper"
        overflow="hidden"
      >
        {[headerCells, ...EXAMPLE_ROWS].map((cells, rowIndex) => (
          <ExampleRow key={rowIndex} cells={cells} isHeader={rowIndex === 0} />
        ))}
      </YStack>
      <Text variant="caption" color="$onHeroMuted">
        {t("imports.introduction.formats")}
      </Text>
    </HeroCard>
  );
}
