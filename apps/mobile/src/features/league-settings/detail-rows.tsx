import type { LeagueDetail } from "@remontada/api-client";
import { ListRow } from "@remontada/ui";
import MapPin from "lucide-react-native/icons/map-pin";
import Pencil from "lucide-react-native/icons/pencil";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { NameSheet } from "../../components/name-sheet";
import { ClubPickerSheet } from "../clubs/club-picker-sheet";
import { leagueNameSchema } from "../leagues/league-schemas";
import { useUpdateLeague } from "./use-league-settings";

export function NameRow({ league }: { league: LeagueDetail }): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const mutation = useUpdateLeague({ showsErrorToast: false });

  return (
    <>
      <ListRow
        icon={Pencil}
        title={t("leagueSettings.details.name")}
        value={league.name}
        hasChevron
        onPress={() => setIsOpen(true)}
      />
      <NameSheet
        isOpen={isOpen}
        title={t("leagueSettings.details.rename")}
        label={t("leagues.form.name")}
        submitLabel={t("common.save")}
        schema={leagueNameSchema}
        initialName={league.name}
        onSubmit={(name) => mutation.mutateAsync({ path: { leagueId: league.id }, body: { name } })}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

export function LeagueClubRow({ league }: { league: LeagueDetail }): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const mutation = useUpdateLeague();

  return (
    <>
      <ListRow
        icon={MapPin}
        title={t("leagueSettings.details.club")}
        value={league.club?.name ?? t("leagueSettings.details.noClub")}
        hasChevron
        isDisabled={mutation.isPending}
        onPress={() => setIsOpen(true)}
      />
      <ClubPickerSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        onSelect={(club) =>
          mutation.mutate({ path: { leagueId: league.id }, body: { clubId: club?.id ?? null } })
        }
      />
    </>
  );
}
