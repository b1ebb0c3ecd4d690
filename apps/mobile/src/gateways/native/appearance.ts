import { Appearance } from "react-native";

import type { AppearanceGateway } from "../appearance";

export const deviceAppearance: AppearanceGateway = {
  setTheme: (theme) => Appearance.setColorScheme(theme === "system" ? "unspecified" : theme),
};
