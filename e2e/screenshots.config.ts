import { defineConfig } from "@playwright/test";

import { buildBaseConfig } from "./support/config";

export default defineConfig(
  buildBaseConfig({ databaseName: "remontada_screenshots", hasDemoData: true }),
  {
    testDir: "screenshots",
    testMatch: "*.ts",
    use: { deviceScaleFactor: 2, contextOptions: { reducedMotion: "reduce" } },
  },
);
