const { getAndroidPreset, getIOSPreset } = require("jest-expo/config/getPlatformPreset");

/** Large packages that need nothing from Expo's Babel preset. SWC compiles them far faster. */
const SWC_PACKAGES = [
  "@tamagui",
  "gifted-charts-core",
  "lucide-react-native",
  "react-native-gesture-handler",
  "react-native-gifted-charts",
  "react-native-reanimated",
  "react-native-svg",
  "react-native-worklets",
].join("|");

const SWC_OPTIONS = {
  jsc: { transform: { react: { runtime: "automatic" } } },
  // Each test file loads its modules again, so an import is loaded only when it is used.
  module: { lazy: { patterns: ["."] } },
};

/** Every route, and the code that differs by platform. The other tests would only repeat iOS's. */
const ANDROID_TESTS = [
  "**/src/root/routes.test.tsx",
  "**/src/features/auth/*.test.tsx",
  "**/src/gateways/**/*.test.{ts,tsx}",
  "**/packages/ui/src/components.test.tsx",
];

function createProject(displayName, { watchPlugins: _watchPlugins, ...preset }) {
  const [nodeModulesPattern, ...otherIgnorePatterns] = preset.transformIgnorePatterns;
  return {
    ...preset,
    displayName,
    roots: ["<rootDir>/src", "<rootDir>/../../packages/ui/src"],
    setupFilesAfterEnv: ["<rootDir>/src/testing/setup.ts"],
    transform: {
      [`node_modules/(${SWC_PACKAGES})/.+\\.(m?js|tsx?)$`]: ["@swc/jest", SWC_OPTIONS],
      ...preset.transform,
    },
    transformIgnorePatterns: [
      nodeModulesPattern.replace("(?!(", `(?!(@notifee|${SWC_PACKAGES}|`),
      ...otherIgnorePatterns,
    ],
  };
}

// A fixed zone with daylight saving, so that date tests give the same result on every machine.
process.env.TZ = "Europe/Madrid";

module.exports = {
  projects: [
    createProject("ios", getIOSPreset()),
    createProject("android", { ...getAndroidPreset(), testMatch: ANDROID_TESTS }),
  ],
  // Jest's default leaves one core free, which is half of a small CI machine.
  maxWorkers: "100%",
  // With a cold cache, the first test of a file also compiles the routes that it opens.
  testTimeout: 120_000,
};
