import { defineConfig } from "@hey-api/openapi-ts";

export default defineConfig({
  input: "../../apps/server/openapi.json",
  // Deleting the directory first would break a running Metro.
  output: { path: "src/generated", clean: false },
  plugins: [
    { name: "@hey-api/client-axios", baseUrl: false, throwOnError: true },
    "@hey-api/typescript",
    "@hey-api/sdk",
    "@tanstack/react-query",
  ],
});
