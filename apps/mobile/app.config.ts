import type { ExpoConfig } from "expo/config";

import englishLocale from "./locales/en.json";

const APP_IDENTIFIER = "app.remontada";
/** The `hero` token of packages/ui, which the native launch screen cannot import. */
const HERO_COLOR = "#0f2a63";

// The API's host serves the association files. Commands that only read the config, such as typed
// route generation, run without it.
const apiUrl = process.env.EXPO_PUBLIC_API_URL;
const appLinkHosts = apiUrl ? [new URL(apiUrl).hostname] : [];

const config: ExpoConfig = {
  name: "Remontada",
  slug: "remontada",
  version: "1.0.0",
  scheme: "remontada",
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  locales: { en: "./locales/en.json", es: "./locales/es.json" },
  experiments: { typedRoutes: true },

  ios: {
    bundleIdentifier: APP_IDENTIFIER,
    buildNumber: "1",
    // Sign-in returns through an HTTPS link, which ASWebAuthenticationSession accepts from 17.4.
    deploymentTarget: "17.4",
    // That HTTPS callback is verified through `webcredentials`; invite links use `applinks`.
    associatedDomains: appLinkHosts.flatMap((host) => [
      `applinks:${host}`,
      `webcredentials:${host}`,
    ]),
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      CFBundleAllowMixedLocalizations: true,
      // "Save Image" in the share sheet terminates an app that lacks this text.
      NSPhotoLibraryAddUsageDescription: englishLocale.ios.NSPhotoLibraryAddUsageDescription,
    },
  },

  android: {
    package: APP_IDENTIFIER,
    versionCode: 1,
    // A restored backup would bring another installation's cache and queued matches.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon.png",
      monochromeImage: "./assets/monochrome-icon.png",
      backgroundColor: HERO_COLOR,
    },
    permissions: [
      "android.permission.POST_NOTIFICATIONS",
      "android.permission.SCHEDULE_EXACT_ALARM",
    ],
    // Added by libraries or the template. The system pickers and calendar dialog need none of them.
    blockedPermissions: [
      "android.permission.READ_CALENDAR",
      "android.permission.WRITE_CALENDAR",
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.WRITE_EXTERNAL_STORAGE",
      "android.permission.SYSTEM_ALERT_WINDOW",
      "android.permission.USE_BIOMETRIC",
      "android.permission.USE_FINGERPRINT",
    ],
    intentFilters: appLinkHosts.map((host) => ({
      action: "VIEW",
      autoVerify: true,
      category: ["BROWSABLE", "DEFAULT"],
      data: [
        { scheme: "https", host, path: "/auth/return" },
        { scheme: "https", host, pathPrefix: "/join/" },
      ],
    })),
  },

  plugins: [
    "expo-router",
    "expo-web-browser",
    "@react-native-community/datetimepicker",
    "@sentry/react-native/expo",
    ["expo-localization", { supportedLocales: ["en", "es"] }],
    ["expo-secure-store", { faceIDPermission: false }],
    [
      "expo-splash-screen",
      { image: "./assets/splash-icon.png", imageWidth: 120, backgroundColor: HERO_COLOR },
    ],
    [
      "expo-calendar",
      {
        calendarPermission: englishLocale.ios.NSCalendarsUsageDescription,
        remindersPermission: false,
      },
    ],
    [
      "expo-image-picker",
      {
        photosPermission: englishLocale.ios.NSPhotoLibraryUsageDescription,
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
    [
      "expo-build-properties",
      {
        // Relative to android/app; npm hoists Notifee to the repository's root.
        android: {
          extraMavenRepos: ["../../../../node_modules/@notifee/react-native/android/libs"],
        },
      },
    ],
    ["./plugins/with-notification-icon.ts", { drawablePath: "./assets/notification-icon.xml" }],
  ],
};

export default config;
