import type { LeagueDetail, SeasonView } from "@remontada/api-client";
import { Banner } from "@remontada/ui";
import { useRouter } from "expo-router";
import Flag from "lucide-react-native/icons/flag";
import UserPlus from "lucide-react-native/icons/user-plus";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { isViewerAdmin } from "../league-roles";

const MATCH_PLAYER_COUNT = 4;

interface StandingsNoticeProps {
  league: LeagueDetail;
  season: SeasonView;
}

/** Points to a closed season's summary, or tells the admin that the league is too small to play. */
export function StandingsNotice({ league, season }: StandingsNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const router = useRouter();
  const missingPlayerCount = MATCH_PLAYER_COUNT - league.memberCount;

  if (season.status === "closed") {
    return (
      <Banner
        tone="primary"
        icon={Flag}
        message={t("seasons.closedMessage")}
        action={{
          label: t("seasons.viewSummary"),
          onPress: () => router.navigate(`/leagues/${league.id}/seasons/${season.id}`),
        }}
      />
    );
  }
  if (missingPlayerCount > 0 && isViewerAdmin(league)) {
    return (
      <Banner
        tone="primary"
        icon={UserPlus}
        message={t("leagues.standings.inviteMessage", { count: missingPlayerCount })}
        action={{
          label: t("leagues.standings.inviteAction"),
          onPress: () => router.navigate(`/leagues/${league.id}/invite`),
        }}
      />
    );
  }
  return null;
}
