import { spawnSync } from "node:child_process";
import path from "node:path";

export const REPOSITORY_DIRECTORY = path.resolve(__dirname, "../..");
export const PYTHON_PATH = path.join(REPOSITORY_DIRECTORY, "apps/server/.venv/bin/python");

/** Lets Python import the development entry points. */
export const PYTHON_ENVIRONMENT = { PYTHONPATH: path.join(REPOSITORY_DIRECTORY, "dev/server") };

/** Exits with the installation command when the server's virtual environment is incomplete. */
export function requireServerPackages(): void {
  const { status } = spawnSync(PYTHON_PATH, ["-c", "import celery, fastapi, psycopg, remontada"]);
  if (status !== 0) {
    console.error("The server's packages are missing. Run: npm run server:install");
    process.exit(1);
  }
}
