import { defineConfig } from "@playwright/test";

import { buildBaseConfig } from "./support/config";

export default defineConfig(
  buildBaseConfig({ databaseName: "remontada_e2e", hasDemoData: false }),
  {
    testMatch: "*.spec.ts",
  },
);
