import { XStack } from "@tamagui/stacks";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import X from "lucide-react-native/icons/x";
import type { ReactElement, ReactNode } from "react";

import { IconButton } from "../controls/icon-button";
import { TextLink } from "../controls/text-link";
import { Heading } from "../primitives/text";
import { MIN_TOUCH_SIZE } from "../theme/metrics";
import { useUiContext } from "../theme/ui-context";

interface TitleHeaderProps {
  title: string;
  trailing?: ReactNode;
}

/** The large, left-aligned title of a tab. */
export function TitleHeader({ title, trailing }: TitleHeaderProps): ReactElement {
  return (
    <XStack
      minHeight={56}
      paddingHorizontal="$screen"
      paddingVertical={6}
      gap={10}
      alignItems="center"
    >
      <Heading level={1} variant="title" flex={1} numberOfLines={1}>
        {title}
      </Heading>
      {trailing}
    </XStack>
  );
}

export interface NavigationHeaderProps {
  title?: string;
  onBack: () => void;
  /** "close" is for modals. */
  backIcon?: "back" | "close";
  /** Icon buttons with `variant="plain"`. */
  trailing?: ReactNode;
}

export function NavigationHeader({
  title,
  onBack,
  backIcon = "back",
  trailing,
}: NavigationHeaderProps): ReactElement {
  const { labels } = useUiContext();

  return (
    <XStack minHeight={50} paddingHorizontal={6} gap={4} alignItems="center">
      <XStack flexGrow={1}>
        <IconButton
          variant="plain"
          icon={backIcon === "back" ? ChevronLeft : X}
          label={labels[backIcon]}
          onPress={onBack}
        />
      </XStack>
      {title ? (
        <Heading level={1} flexShrink={1} numberOfLines={1}>
          {title}
        </Heading>
      ) : null}
      <XStack flexGrow={1} justifyContent="flex-end">
        {/* As wide as the back button even when empty, which centres the title. */}
        <XStack minWidth={MIN_TOUCH_SIZE} alignItems="center">
          {trailing}
        </XStack>
      </XStack>
    </XStack>
  );
}

interface SectionHeadingProps {
  title: string;
  action?: { label: string; onPress: () => void; "aria-label"?: string };
}

export function SectionHeading({ title, action }: SectionHeadingProps): ReactElement {
  return (
    <XStack paddingTop={4} gap={12} alignItems="center">
      <Heading flex={1}>{title}</Heading>
      {action && (
        // The touch target overlaps the surrounding gaps, so the heading keeps its height.
        <XStack marginVertical={-11}>
          <TextLink {...action} />
        </XStack>
      )}
    </XStack>
  );
}
