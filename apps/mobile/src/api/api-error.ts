import { onlineManager } from "@tanstack/react-query";
import { isAxiosError } from "axios";
import { z } from "zod";

import { i18n } from "../i18n";

export interface ApiFailure {
  /** Null when no response arrived. */
  status: number | null;
  /** Null when the body is not the API's error JSON, such as a proxy's HTML page. */
  code: string | null;
  /** Text for the player, in the app's language. */
  message: string;
  fieldMessages: Record<string, string>;
  details: Record<string, unknown>;
  retryAfterSeconds: number | null;
}

const errorBodySchema = z.object({
  code: z.string(),
  message: z.string(),
  details: z.looseObject({ fields: z.record(z.string(), z.string()).optional() }).nullish(),
});

function getFallbackMessage(error: unknown): string {
  if (!isAxiosError(error)) {
    return i18n.t("common.errors.unexpected");
  }
  return i18n.t(onlineManager.isOnline() ? "common.errors.unreachable" : "common.errors.offline");
}

export function parseApiError(error: unknown): ApiFailure {
  const response = isAxiosError<unknown>(error) ? error.response : undefined;
  const body = errorBodySchema.safeParse(response?.data).data;
  const retryAfterSeconds = Number(response?.headers["retry-after"]);
  return {
    status: response?.status ?? null,
    code: body?.code ?? null,
    message: body?.message ?? getFallbackMessage(error),
    fieldMessages: body?.details?.fields ?? {},
    details: body?.details ?? {},
    retryAfterSeconds: Number.isFinite(retryAfterSeconds) ? retryAfterSeconds : null,
  };
}

export function getErrorMessage(error: unknown): string {
  return parseApiError(error).message;
}

/** Whether the API reported that the item does not exist or is hidden from the viewer. */
export function isNotFoundError(error: unknown): boolean {
  if (!isAxiosError(error)) {
    return false;
  }
  const { status, code } = parseApiError(error);
  return code !== null && (status === 403 || status === 404);
}
