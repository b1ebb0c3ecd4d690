import { Button, ListRow, Sheet } from "@remontada/ui";
import Mail from "lucide-react-native/icons/mail";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { FormTextField } from "../../components/form-fields";
import { useEmailInviteForm } from "./use-email-invite-form";

/** The sheet stays open after sending, ready for the next address. */
export function EmailInviteRow({ leagueId }: { leagueId: string }): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const { form, submit, isSubmitting } = useEmailInviteForm(leagueId);

  return (
    <>
      <ListRow
        icon={Mail}
        title={t("invites.email.title")}
        hasChevron
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t("invites.email.title")}
        footer={
          <Button label={t("invites.email.send")} isLoading={isSubmitting} onPress={submit} />
        }
      >
        <FormTextField
          control={form.control}
          name="email"
          label={t("invites.email.address")}
          placeholder={t("invites.email.placeholder")}
          hint={t("invites.email.hint")}
          inputMode="email"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="send"
          onSubmitEditing={isSubmitting ? undefined : submit}
        />
      </Sheet>
    </>
  );
}
