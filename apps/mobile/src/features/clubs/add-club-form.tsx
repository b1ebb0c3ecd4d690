import { zodResolver } from "@hookform/resolvers/zod";
import type { ClubSummary } from "@remontada/api-client";
import { Button } from "@remontada/ui";
import { getLocales } from "expo-localization";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { FormTextField } from "../../components/form-fields";
import { showServerErrors } from "../../components/server-errors";
import { createNameSchema } from "../../format/name-schema";
import { messageKey } from "../../i18n/translation-key";
import { useCreateClub } from "./use-clubs";

const clubSchema = z.object({
  name: createNameSchema(2, 60, "clubs.nameLength"),
  city: createNameSchema(2, 60, "clubs.cityLength"),
  country: z
    .string()
    .trim()
    .toUpperCase()
    .regex(/^[A-Z]{2}$/, messageKey("clubs.countryFormat")),
});

interface AddClubFormProps {
  initialName: string;
  onAdded: (club: ClubSummary) => void;
  onBack: () => void;
}

export function AddClubForm({ initialName, onAdded, onBack }: AddClubFormProps): ReactElement {
  const { t } = useTranslation();
  const createClub = useCreateClub();
  const form = useForm({
    resolver: zodResolver(clubSchema),
    defaultValues: { name: initialName, city: "", country: getLocales()[0].regionCode ?? "" },
  });

  const submit = form.handleSubmit((body) =>
    createClub.mutate(
      { body },
      { onSuccess: onAdded, onError: (error) => showServerErrors(form, error) },
    ),
  );

  return (
    <>
      <FormTextField
        control={form.control}
        name="name"
        label={t("clubs.name")}
        autoCapitalize="words"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus("city")}
      />
      <FormTextField
        control={form.control}
        name="city"
        label={t("clubs.city")}
        autoCapitalize="words"
        textContentType="addressCity"
        enterKeyHint="done"
      />
      <FormTextField
        control={form.control}
        name="country"
        label={t("clubs.country")}
        autoCapitalize="characters"
        autoCorrect={false}
        maxLength={2}
      />
      <Button label={t("clubs.submit")} isLoading={createClub.isPending} onPress={submit} />
      <Button variant="text" label={t("clubs.backToSearch")} onPress={onBack} />
    </>
  );
}
