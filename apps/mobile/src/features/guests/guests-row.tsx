import type { LeagueDetail } from "@remontada/api-client";
import { ListRow } from "@remontada/ui";
import { useRouter } from "expo-router";
import Contact from "lucide-react-native/icons/contact";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { isViewerAdmin } from "../leagues/league-roles";

export function GuestsRow({ league }: { league: LeagueDetail }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();

  return (
    <ListRow
      icon={Contact}
      title={t("guests.title")}
      subtitle={t(isViewerAdmin(league) ? "guests.rowHint.admin" : "guests.rowHint.member")}
      hasChevron
      onPress={() => router.navigate(`/leagues/${league.id}/guests`)}
    />
  );
}
