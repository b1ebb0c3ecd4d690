import { type GetProps, Text as TamaguiText } from "@tamagui/core";
import type { ReactElement } from "react";

const MAX_FONT_SCALE = 1.6;

const typeScale = {
  display: { fontFamily: "$extrabold", fontSize: 48, lineHeight: 54, letterSpacing: -1.5 },
  title: { fontFamily: "$bold", fontSize: 26, lineHeight: 32, letterSpacing: -0.5 },
  subtitle: { fontFamily: "$bold", fontSize: 20, lineHeight: 26, letterSpacing: -0.2 },
  heading: { fontFamily: "$bold", fontSize: 17, lineHeight: 22 },
  stat: { fontFamily: "$extrabold", fontSize: 19, lineHeight: 24 },
  number: { fontFamily: "$extrabold", fontSize: 16, lineHeight: 20 },
  button: { fontFamily: "$bold", fontSize: 15, lineHeight: 20 },
  bodyLarge: { fontFamily: "$body", fontSize: 15, lineHeight: 21 },
  body: { fontFamily: "$body", fontSize: 14, lineHeight: 19 },
  bodyStrong: { fontFamily: "$semibold", fontSize: 14, lineHeight: 19 },
  label: { fontFamily: "$semibold", fontSize: 13, lineHeight: 17 },
  caption: { fontFamily: "$body", fontSize: 12, lineHeight: 16 },
  captionStrong: { fontFamily: "$bold", fontSize: 12, lineHeight: 16 },
} as const;

export interface TextProps extends GetProps<typeof TamaguiText> {
  variant?: keyof typeof typeScale;
  /** Equal-width digits, for numbers in a column. */
  isTabular?: boolean;
}

export function Text({
  variant = "body",
  isTabular = false,
  ...textProps
}: TextProps): ReactElement {
  return (
    <TamaguiText
      color="$text"
      textAlign="left"
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      fontVariant={isTabular ? ["tabular-nums"] : undefined}
      {...typeScale[variant]}
      {...textProps}
    />
  );
}

type HeadingProps = TextProps & { level?: 1 | 2 | 3 };

/** Text that screen readers announce, and navigate to, as a heading. */
export function Heading({ level = 2, ...textProps }: HeadingProps): ReactElement {
  return <Text role="heading" aria-level={level} variant="heading" {...textProps} />;
}
