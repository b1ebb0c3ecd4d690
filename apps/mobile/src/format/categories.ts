import type { Category } from "@remontada/api-client";

/** In display order. */
export const CATEGORIES = ["men", "women", "mixed", "open"] as const satisfies Category[];
