import { zodResolver } from "@hookform/resolvers/zod";
import type { LeagueDetail } from "@remontada/api-client";
import { Button, ListRow, Sheet } from "@remontada/ui";
import MapPin from "lucide-react-native/icons/map-pin";
import Pencil from "lucide-react-native/icons/pencil";
import { type ReactElement, useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { FormTextField } from "../../components/form-fields";
import { showServerErrors } from "../../components/server-errors";
import { ClubPickerSheet } from "../clubs/club-picker-sheet";
import { leagueNameSchema } from "../leagues/league-schemas";
import { useUpdateLeague } from "./use-league-settings";

const renameSchema = z.object({ name: leagueNameSchema });

export function NameRow({ league }: { league: LeagueDetail }): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const form = useForm({ resolver: zodResolver(renameSchema), values: { name: league.name } });
  const mutation = useUpdateLeague({ showsErrorToast: false });

  const submit = form.handleSubmit((body) =>
    mutation.mutate(
      { path: { leagueId: league.id }, body },
      { onSuccess: () => setIsOpen(false), onError: (error) => showServerErrors(form, error) },
    ),
  );

  return (
    <>
      <ListRow
        icon={Pencil}
        title={t("leagueSettings.details.name")}
        value={league.name}
        hasChevron
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t("leagueSettings.details.rename")}
        footer={
          <Button
            label={t("common.save")}
            isLoading={mutation.isPending}
            onPress={() => void submit()}
          />
        }
      >
        <FormTextField
          control={form.control}
          name="name"
          label={t("leagues.form.name")}
          autoCapitalize="words"
          enterKeyHint="done"
        />
      </Sheet>
    </>
  );
}

export function ClubRow({ league }: { league: LeagueDetail }): ReactElement {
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
