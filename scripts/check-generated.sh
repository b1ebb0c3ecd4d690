#!/usr/bin/env bash
# Fails if openapi.json or the TypeScript client differs from what the server's code generates.
set -euo pipefail

generated_paths=(apps/server/openapi.json packages/api-client/src/generated)

hash_generated_files() {
  find "${generated_paths[@]}" -type f | sort | xargs cksum
}

hashes_before=$(hash_generated_files)
npm run --silent generate
if [ "$hashes_before" != "$(hash_generated_files)" ]; then
  echo "Stale generated files were rewritten; commit them: ${generated_paths[*]}" >&2
  exit 1
fi
