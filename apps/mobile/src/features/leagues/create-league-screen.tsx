import { Field, ListGroup, RadioList, SwitchRow } from "@remontada/ui";
import { useRouter } from "expo-router";
import Globe from "lucide-react-native/icons/globe";
import Lock from "lucide-react-native/icons/lock";
import UserCheck from "lucide-react-native/icons/user-check";
import type { ReactElement } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { FormSegmentedField, FormTextField } from "../../components/form-fields";
import { FormScreen } from "../../components/form-screen";
import { CATEGORIES } from "../../format/categories";
import { ClubField } from "../clubs/club-field";
import { useCreateLeagueForm } from "./use-create-league-form";

export function CreateLeagueScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { form, submit, isSubmitting, createdLeague } = useCreateLeagueForm();
  const { control } = form;
  const visibility = useController({ control, name: "visibility" }).field;
  const requiresApproval = useController({ control, name: "requiresApproval" }).field;
  const club = useController({ control, name: "club" }).field;

  return (
    <FormScreen
      title={t("leagues.form.title")}
      submitLabel={t("leagues.form.submit")}
      onSubmit={submit}
      isDirty={form.formState.isDirty}
      isSubmitting={isSubmitting}
      isSaved={createdLeague !== undefined}
      onSaved={() => router.replace(`/leagues/${createdLeague?.id}/invite?created=1`)}
      gap={16}
    >
      <FormTextField
        control={control}
        name="name"
        label={t("leagues.form.name")}
        placeholder={t("leagues.form.namePlaceholder")}
        autoCapitalize="words"
        enterKeyHint="done"
      />
      <Field label={t("leagues.form.visibility")}>
        <RadioList
          label={t("leagues.form.visibility")}
          options={[
            {
              value: "private",
              icon: Lock,
              label: t("leagues.visibility.private"),
              description: t("leagues.form.privateHint"),
            },
            {
              value: "public",
              icon: Globe,
              label: t("leagues.visibility.public"),
              description: t("leagues.form.publicHint"),
            },
          ]}
          value={visibility.value}
          onChange={visibility.onChange}
        />
        {visibility.value === "public" && (
          <ListGroup>
            <SwitchRow
              icon={UserCheck}
              title={t("leagues.form.approval")}
              subtitle={t("leagues.form.approvalHint")}
              value={requiresApproval.value}
              onChange={requiresApproval.onChange}
            />
          </ListGroup>
        )}
      </Field>
      <FormSegmentedField
        control={control}
        name="category"
        label={t("leagues.form.category")}
        hint={t("leagues.form.categoryHint")}
        options={CATEGORIES.map((category) => ({
          value: category,
          label: t(`common.category.${category}`),
        }))}
      />
      <FormTextField
        control={control}
        name="seasonName"
        label={t("leagues.form.seasonName")}
        enterKeyHint="done"
      />
      <ClubField label={t("leagues.form.club")} value={club.value} onChange={club.onChange} />
    </FormScreen>
  );
}
