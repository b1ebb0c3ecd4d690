import type { ExpoConfig } from "expo/config";

/** Runs in Expo Go and in the browser, so it needs none of the release app's native configuration. */
const config: ExpoConfig = {
  name: "Remontada (dev)",
  slug: "remontada-dev",
  version: "1.0.0",
  scheme: "remontada-dev",
  platforms: ["ios", "android", "web"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  web: { name: "Remontada", bundler: "metro", output: "single" },
};

export default config;
