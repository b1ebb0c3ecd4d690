import { Button } from "@remontada/ui";
import Plus from "lucide-react-native/icons/plus";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { NameSheet } from "../../components/name-sheet";
import { guestNameSchema } from "./guest-name-schema";
import { useAddGuest } from "./use-guests";

export function AddGuestButton({ leagueId }: { leagueId: string }): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const mutation = useAddGuest();

  return (
    <>
      <Button icon={Plus} label={t("guests.add.title")} onPress={() => setIsOpen(true)} />
      <NameSheet
        isOpen={isOpen}
        title={t("guests.add.title")}
        label={t("guests.name")}
        hint={t("guests.add.hint")}
        submitLabel={t("guests.add.submit")}
        schema={guestNameSchema}
        initialName=""
        onSubmit={(name) => mutation.mutateAsync({ path: { leagueId }, body: { name } })}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
