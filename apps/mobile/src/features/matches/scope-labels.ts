import type { Category, RatingScope } from "@remontada/api-client";
import type { TFunction } from "i18next";

export function getScopeLabel(t: TFunction, scope: RatingScope, category: Category): string {
  return scope === "category" ? t(`common.category.${category}`) : t(`matches.scopes.${scope}`);
}
