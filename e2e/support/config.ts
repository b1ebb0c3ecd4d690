import { execSync } from "node:child_process";

import type { PlaywrightTestConfig } from "@playwright/test";

import { PYTHON_ENVIRONMENT, PYTHON_PATH, REPOSITORY_DIRECTORY } from "../../dev/scripts/python";
import { API_PORT, API_URL, APP_PORT, APP_URL, USES_RUNNING_SERVERS } from "./environment";

const EXPORT_DIRECTORY = `${REPOSITORY_DIRECTORY}/.output/web`;

function buildDatabaseUrl(databaseName: string): string {
  const url = new URL(process.env.DATABASE_URL ?? "postgresql://postgres@localhost:5432");
  url.pathname = databaseName;
  return url.toString();
}

function findChromium(): string {
  return (
    process.env.CHROMIUM_PATH ??
    execSync("command -v chromium || command -v chromium-browser || command -v google-chrome")
      .toString()
      .trim()
  );
}

interface ConfigOptions {
  databaseName: string;
  hasDemoData: boolean;
}

function buildWebServers({
  databaseName,
  hasDemoData,
}: ConfigOptions): PlaywrightTestConfig["webServer"] {
  const prepareDatabase = `-m remontada_dev.prepare_database --reset ${hasDemoData ? "" : "--no-demo-data"}`;
  const serveApi = `-m uvicorn remontada_dev.api:application --port ${API_PORT} --log-level warning`;
  return [
    {
      name: "API",
      command: `"${PYTHON_PATH}" ${prepareDatabase} && "${PYTHON_PATH}" ${serveApi}`,
      env: {
        ...PYTHON_ENVIRONMENT,
        DATABASE_URL: buildDatabaseUrl(databaseName),
        PUBLIC_URL: API_URL,
      },
      url: `${API_URL}/health`,
      timeout: 120_000,
    },
    {
      name: "App",
      command:
        `npx expo export --platform web --max-workers 2 --output-dir "${EXPORT_DIRECTORY}" && ` +
        `npx sirv "${EXPORT_DIRECTORY}" --single --quiet --port ${APP_PORT}`,
      cwd: `${REPOSITORY_DIRECTORY}/dev/mobile`,
      env: { EXPO_OFFLINE: "1" },
      url: APP_URL,
      timeout: 600_000,
    },
  ];
}

/** The settings that the acceptance checks and the screenshots share. */
export function buildBaseConfig(options: ConfigOptions): PlaywrightTestConfig {
  return {
    outputDir: `${REPOSITORY_DIRECTORY}/.output/playwright`,
    fullyParallel: true,
    forbidOnly: process.env.CI !== undefined,
    workers: 2,
    reporter: "list",
    timeout: 90_000,
    expect: { timeout: 15_000 },
    use: {
      baseURL: APP_URL,
      viewport: { width: 390, height: 844 },
      hasTouch: true,
      locale: "en-GB",
      timezoneId: "Europe/Madrid",
      permissions: ["clipboard-read", "clipboard-write"],
      actionTimeout: 20_000,
      screenshot: "only-on-failure",
      launchOptions: { executablePath: findChromium() },
    },
    webServer: USES_RUNNING_SERVERS ? [] : buildWebServers(options),
  };
}
