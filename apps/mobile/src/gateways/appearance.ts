export interface AppearanceGateway {
  /** Sets the theme of what the platform draws: pickers, dialogs and the share sheet. */
  setTheme(theme: "system" | "light" | "dark"): void;
}
