/** Exports the production Hermes bundles, and checks their size and the modules that they contain. */
import { execFileSync } from "node:child_process";
import { readdirSync, readFileSync, statSync } from "node:fs";
import path from "node:path";

const PLATFORMS = ["ios", "android"];
const MAX_BUNDLE_BYTES = 9_000_000;
const OUTPUT_DIRECTORY = path.resolve(".output/bundles");
const DEVELOPMENT_MODULE_PATTERN = /^\/?(dev|e2e|apps\/mobile\/src\/testing)\//;
/** A second copy of one of these has its own React context, which fails only on a phone. */
const SINGLETON_PACKAGES = ["react", "react-native", "@tamagui/web", "@tanstack/react-query"];

function listPackageCopies(modulePaths: string[], packageName: string): string[] {
  const marker = `node_modules/${packageName}/`;
  const directories = modulePaths
    .filter((modulePath) => modulePath.includes(marker))
    .map((modulePath) => modulePath.slice(0, modulePath.lastIndexOf(marker) + marker.length));
  return [...new Set(directories)];
}

function findBundleErrors(platform: string): string[] {
  const directory = path.join(OUTPUT_DIRECTORY, "_expo/static/js", platform);
  const fileName = readdirSync(directory).find((name) => name.endsWith(".hbc"));
  if (fileName === undefined) {
    return [`${directory} contains no Hermes bundle`];
  }
  const bundlePath = path.join(directory, fileName);
  const byteCount = statSync(bundlePath).size;
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(`${bundlePath}.map`, "utf8"));
  console.log(`${platform}: ${(byteCount / 1e6).toFixed(2)} MB, ${sources.length} modules`);

  const errors = sources
    .filter((source) => DEVELOPMENT_MODULE_PATTERN.test(source))
    .map((source) => `contains the development module ${source}`);
  if (!sources.some((source) => /^\/?apps\/mobile\/index\.tsx$/.test(source))) {
    errors.push("has no repository-relative module paths, so development modules would go unseen");
  }
  if (byteCount > MAX_BUNDLE_BYTES) {
    errors.push(`has ${byteCount} bytes, more than MAX_BUNDLE_BYTES=${MAX_BUNDLE_BYTES}`);
  }
  for (const packageName of SINGLETON_PACKAGES) {
    const copies = listPackageCopies(sources, packageName);
    if (copies.length > 1) {
      errors.push(`contains ${copies.length} copies of ${packageName}: ${copies.join(", ")}`);
    }
  }
  return errors.map((error) => `The ${platform} bundle ${error}`);
}

execFileSync(
  "expo",
  [
    "export",
    ...PLATFORMS.flatMap((platform) => ["--platform", platform]),
    "--source-maps",
    "--max-workers=2",
    `--output-dir=${OUTPUT_DIRECTORY}`,
  ],
  {
    cwd: "apps/mobile",
    env: { ...process.env, EXPO_OFFLINE: "1" },
    stdio: "inherit",
  },
);

const errors = PLATFORMS.flatMap(findBundleErrors);
if (errors.length > 0) {
  console.error(errors.join("\n"));
  process.exit(1);
}
