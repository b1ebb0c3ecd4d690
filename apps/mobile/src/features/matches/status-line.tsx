import { Text, XStack } from "@remontada/ui";
import type { ReactElement } from "react";

interface StatusLineProps {
  pill: ReactElement;
  caption: string;
}

/** The first line of a result card. */
export function StatusLine({ pill, caption }: StatusLineProps): ReactElement {
  return (
    <XStack gap={10} alignItems="center">
      {pill}
      <Text variant="caption" color="$muted" flex={1} textAlign="right" numberOfLines={2}>
        {caption}
      </Text>
    </XStack>
  );
}
