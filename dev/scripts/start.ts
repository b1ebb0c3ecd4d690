/** `npm run dev`: prepares the database, then runs the API, the Celery worker and Expo. */
import { spawnSync } from "node:child_process";

import { concurrently } from "concurrently";

import { PYTHON_ENVIRONMENT, PYTHON_PATH, requireServerPackages } from "./python";

const API_PORT = process.env.EXPO_PUBLIC_API_PORT ?? "8000";
const python = `"${PYTHON_PATH}"`;

requireServerPackages();

const preparation = spawnSync(PYTHON_PATH, ["-m", "remontada_dev.prepare_database"], {
  env: { ...process.env, ...PYTHON_ENVIRONMENT },
  stdio: "inherit",
});
if (preparation.status !== 0) {
  process.exit(1);
}

const { result } = concurrently(
  [
    {
      name: "api",
      // Listens on every interface, so that a phone on the same network reaches it.
      command: `${python} -m uvicorn remontada_dev.api:application --host 0.0.0.0 --port ${API_PORT} --ws-max-size 1024 --ws-per-message-deflate false --reload --reload-dir apps/server/src --reload-dir dev/server`,
      env: PYTHON_ENVIRONMENT,
    },
    {
      name: "jobs",
      command: `tsx dev/scripts/wait-for-redis.ts && ${python} -m celery --quiet --app remontada_dev.worker worker --beat --pool solo`,
      env: PYTHON_ENVIRONMENT,
    },
    // Expo prints its QR code only when it owns the terminal.
    { name: "app", command: "expo start", cwd: "dev/mobile", raw: true },
  ],
  { prefixColors: "auto", killOthersOn: ["success", "failure"], successCondition: "first" },
);
result.catch(() => process.exit(1));
