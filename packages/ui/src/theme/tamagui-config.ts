import { createFont, createTamagui, createTokens } from "@tamagui/core";

import { colorsByScheme } from "./colors";
import { fontFamilies } from "./fonts";
import { BUTTON_HEIGHT, MIN_TOUCH_SIZE, radii, spacing } from "./metrics";

const size = { true: 14 };

export const tamaguiConfig = createTamagui({
  // Tamagui reads `color` as each theme's default text colour.
  themes: {
    light: { ...colorsByScheme.light, color: colorsByScheme.light.text },
    dark: { ...colorsByScheme.dark, color: colorsByScheme.dark.text },
  },
  tokens: createTokens({
    space: { ...spacing, true: spacing.card },
    size: { touch: MIN_TOUCH_SIZE, button: BUTTON_HEIGHT, true: MIN_TOUCH_SIZE },
    radius: { ...radii, true: radii.card },
    zIndex: { true: 0 },
  }),
  fonts: {
    body: createFont({ family: fontFamilies.medium, size }),
    semibold: createFont({ family: fontFamilies.semibold, size }),
    bold: createFont({ family: fontFamilies.bold, size }),
    extrabold: createFont({ family: fontFamilies.extrabold, size }),
  },
  settings: { defaultFont: "body", styleCompat: "react-native", disableSSR: true },
});

type AppTamaguiConfig = typeof tamaguiConfig;

declare module "@tamagui/core" {
  interface TamaguiCustomConfig extends AppTamaguiConfig {}
}
