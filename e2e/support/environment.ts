export const API_PORT = 8100;
export const APP_PORT = 8181;

/** Set both variables to run against `npm run dev` instead of servers that Playwright starts. */
export const API_URL = process.env.E2E_API_URL ?? `http://localhost:${API_PORT}`;
export const APP_URL = process.env.E2E_APP_URL ?? `http://localhost:${APP_PORT}`;
export const USES_RUNNING_SERVERS = process.env.E2E_APP_URL !== undefined;
