const { getAndroidPreset, getIOSPreset } = require("jest-expo/config/getPlatformPreset");

/** Packages that publish ES modules or JSX, in addition to those that jest-expo transforms. */
const UNTRANSPILED_PACKAGES = ["@notifee", "@tamagui", "lucide-react-native", "gifted-charts-core"];

function createProject(displayName, { watchPlugins: _watchPlugins, ...preset }) {
  const [nodeModulesPattern, ...otherIgnorePatterns] = preset.transformIgnorePatterns;
  return {
    ...preset,
    displayName,
    roots: ["<rootDir>/src", "<rootDir>/../../packages/ui/src"],
    setupFilesAfterEnv: ["<rootDir>/src/testing/setup.ts"],
    transform: { ...preset.transform, "\\.mjs$": preset.transform["\\.[jt]sx?$"] },
    transformIgnorePatterns: [
      nodeModulesPattern.replace("(?!(", `(?!(${UNTRANSPILED_PACKAGES.join("|")}|`),
      ...otherIgnorePatterns,
    ],
  };
}

// A fixed zone with daylight saving, so that date tests give the same result on every machine.
process.env.TZ = "Europe/Madrid";

module.exports = {
  projects: [createProject("ios", getIOSPreset()), createProject("android", getAndroidPreset())],
  // With a cold cache, the first test of a file also compiles the routes that it opens.
  testTimeout: 120_000,
};
