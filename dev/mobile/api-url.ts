import Constants from "expo-constants";

const DEFAULT_API_PORT = "8000";
/** Playwright sets this at run time, because Metro's cache keeps a variable that an export inlined. */
const API_URL_KEY = "dev.apiUrl";

/** The API runs on the machine that serves the bundle: Metro's host on a phone, the page's in a browser. */
function getBundleHostApiUrl(): string {
  const host = Constants.expoConfig?.hostUri ?? globalThis.location.host;
  const { hostname } = new URL(`http://${host}`);
  return `http://${hostname}:${process.env.EXPO_PUBLIC_API_PORT ?? DEFAULT_API_PORT}`;
}

export function getDevApiUrl(): string {
  return globalThis.localStorage?.getItem(API_URL_KEY) ?? getBundleHostApiUrl();
}
