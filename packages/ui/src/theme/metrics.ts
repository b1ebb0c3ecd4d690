export const spacing = { screen: 16, card: 12 } as const;
/** No name may repeat a colour's: Tamagui resolves a token against the theme first. */
export const radii = { panel: 24, card: 20, field: 14, pill: 999 } as const;
export const durations = { enter: 240, exit: 160, emphasis: 700 } as const;

export const MIN_TOUCH_SIZE = 44;
export const BUTTON_HEIGHT = 52;
