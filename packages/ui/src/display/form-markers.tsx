import { XStack, YStack } from "@tamagui/stacks";
import type { ReactElement } from "react";

import { Text } from "../primitives/text";

interface FormMarkersProps {
  /** Oldest first. */
  results: readonly ("win" | "loss")[];
  winLetter: string;
  lossLetter: string;
}

/** A player's recent form. Decorative: the row that holds it speaks a summary. */
export function FormMarkers({ results, winLetter, lossLetter }: FormMarkersProps): ReactElement {
  return (
    <XStack aria-hidden gap={3} paddingTop={2}>
      {results.map((result, index) => (
        <YStack
          key={index}
          width={16}
          height={16}
          alignItems="center"
          justifyContent="center"
          borderRadius={5}
          backgroundColor={result === "win" ? "$successSoft" : "$dangerSoft"}
        >
          <Text
            variant="captionStrong"
            fontSize={9}
            lineHeight={12}
            color={result === "win" ? "$success" : "$danger"}
            maxFontSizeMultiplier={1.2}
          >
            {result === "win" ? winLetter : lossLetter}
          </Text>
        </YStack>
      ))}
    </XStack>
  );
}
