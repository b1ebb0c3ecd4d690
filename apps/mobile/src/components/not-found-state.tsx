import { ErrorState } from "@remontada/ui";
import { useRouter } from "expo-router";
import SearchX from "lucide-react-native/icons/search-x";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

export function NotFoundState({ title }: { title?: string }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <ErrorState
      icon={SearchX}
      title={title ?? t("common.errors.notFoundTitle")}
      message={t("common.errors.notFoundMessage")}
      actionLabel={t("common.goHome")}
      onAction={() => router.dismissTo("/")}
    />
  );
}
