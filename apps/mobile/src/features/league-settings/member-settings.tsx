import type { LeagueDetail } from "@remontada/api-client";
import { ListGroup, ListRow } from "@remontada/ui";
import { useRouter } from "expo-router";
import MapPin from "lucide-react-native/icons/map-pin";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import Tag from "lucide-react-native/icons/tag";
import Trophy from "lucide-react-native/icons/trophy";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ExportSeasonRow } from "../exports/export-season-row";
import { GuestsRow } from "../guests/guests-row";
import { isViewerMember } from "../leagues/league-roles";
import { ReportRow } from "../moderation/report-controls";
import { LeaveLeagueRow } from "./exit-rows";

/** The read-only view for everyone but the admin. */
export function MemberSettings({ league }: { league: LeagueDetail }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();

  return (
    <>
      <ListGroup>
        <ListRow icon={Trophy} title={t("leagueSettings.details.name")} value={league.name} />
        <ListRow
          icon={MapPin}
          title={t("leagueSettings.details.club")}
          value={league.club?.name ?? t("leagueSettings.details.noClub")}
        />
        <ListRow
          icon={Tag}
          title={t("leagues.form.category")}
          value={t(`common.category.${league.category}`)}
        />
        <ListRow
          icon={ShieldCheck}
          title={t("leagues.role.admin")}
          value={league.admin.displayName}
          hasChevron
          onPress={() => router.navigate(`/players/${league.admin.id}`)}
        />
      </ListGroup>
      <ListGroup>
        {isViewerMember(league) && <GuestsRow league={league} />}
        <ExportSeasonRow league={league} />
      </ListGroup>
      <ListGroup>
        <ReportRow subject={{ type: "league", id: league.id, name: league.name }} />
        {isViewerMember(league) && <LeaveLeagueRow league={league} />}
      </ListGroup>
    </>
  );
}
