import { type GetProps, styled } from "@tamagui/core";
import { YStack } from "@tamagui/stacks";
import type { ReactElement } from "react";

import { CourtLines, type CourtLinesVariant } from "../illustrations/court-lines";

export const Card = styled(YStack, {
  padding: 16,
  borderRadius: "$card",
  borderWidth: 1,
  borderColor: "$border",
  backgroundColor: "$surface",
});

export const Divider = styled(YStack, { height: 1, backgroundColor: "$border" });

type HeroCardProps = GetProps<typeof YStack> & { courtLines?: CourtLinesVariant | "none" };

/** The navy card at the top of a screen. Its text uses `$onHero` and `$onHeroMuted`. */
export function HeroCard({
  courtLines = "corner",
  children,
  ...stackProps
}: HeroCardProps): ReactElement {
  return (
    <YStack
      position="relative"
      paddingHorizontal={20}
      paddingVertical={18}
      borderRadius="$panel"
      backgroundColor="$hero"
      overflow="hidden"
      {...stackProps}
    >
      {courtLines !== "none" && <CourtLines variant={courtLines} />}
      {children}
    </YStack>
  );
}
