import {
  Ball,
  CourtLines,
  SpokenSummary,
  Text,
  type TextProps,
  Theme,
  useIsNarrow,
  XStack,
  YStack,
} from "@remontada/ui";
import type { ReactElement, ReactNode, Ref } from "react";
import { View } from "react-native";

/** The image is read on other phones, so it ignores this phone's text size. */
export function CardText(textProps: TextProps): ReactElement {
  return <Text maxFontSizeMultiplier={1} numberOfLines={1} {...textProps} />;
}

interface CardFrameProps {
  /** The view to capture. */
  ref: Ref<View>;
  overline: string;
  title: string;
  footnote: string;
  /** The spoken summary. */
  label: string;
  children: ReactNode;
}

/** The image's background, heading and signature. It looks the same in both themes. */
export function CardFrame({
  ref,
  overline,
  title,
  footnote,
  label,
  children,
}: CardFrameProps): ReactElement {
  const padding = useIsNarrow() ? 12 : 18;

  return (
    <SpokenSummary label={label}>
      <Theme name="light">
        {/* Only the preview is rounded: chat apps fill transparent corners with black. */}
        <YStack borderRadius="$panel" overflow="hidden">
          <View ref={ref} collapsable={false}>
            <YStack position="relative" padding={padding} paddingTop={22} backgroundColor="$hero">
              <CourtLines variant="screen" />
              <YStack gap={4} alignItems="center">
                <CardText
                  variant="captionStrong"
                  color="$accent"
                  letterSpacing={1.2}
                  textTransform="uppercase"
                >
                  {overline}
                </CardText>
                <CardText variant="subtitle" color="$onHero" textAlign="center" numberOfLines={2}>
                  {title}
                </CardText>
              </YStack>
              {/* Positioned, so that it paints above the court lines. */}
              <YStack position="relative">{children}</YStack>
              <XStack marginTop={16} gap={7} alignItems="center">
                <Ball size={20} />
                <CardText fontFamily="$extrabold" color="$onHero" flexShrink={0}>
                  Remontada
                </CardText>
                <CardText
                  variant="caption"
                  color="$onHeroMuted"
                  flex={1}
                  textAlign="right"
                  numberOfLines={2}
                >
                  {footnote}
                </CardText>
              </XStack>
            </YStack>
          </View>
        </YStack>
      </Theme>
    </SpokenSummary>
  );
}
