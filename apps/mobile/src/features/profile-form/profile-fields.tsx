import type { ReactElement } from "react";
import { type Control, useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { FormSelectField, FormTextField } from "../../components/form-fields";
import { formatLevel, getLevelNameKey, LEVELS } from "../../format/levels";
import { ClubField } from "../clubs/club-field";
import { HANDS, PLAYING_STYLES, type ProfileValues } from "./profile-schema";

export function ProfileFields({ control }: { control: Control<ProfileValues> }): ReactElement {
  const { t } = useTranslation();
  const { field: homeClub } = useController({ control, name: "homeClub" });

  const levelOptions = LEVELS.map((level) => ({
    value: formatLevel(level),
    label: formatLevel(level),
    description: t(getLevelNameKey(level)),
  }));
  const handOptions = HANDS.map((value) => ({ value, label: t(`common.hand.${value}`) }));
  const styleOptions = PLAYING_STYLES.map((value) => ({
    value,
    label: t(`common.style.${value}`),
  }));

  return (
    <>
      <FormTextField
        control={control}
        name="displayName"
        label={t("profileForm.name")}
        placeholder={t("profileForm.namePlaceholder")}
        autoCapitalize="words"
        autoComplete="name"
        autoCorrect={false}
        enterKeyHint="done"
      />
      <FormSelectField
        control={control}
        name="level"
        label={t("profileForm.level")}
        options={levelOptions}
      />
      <FormSelectField
        control={control}
        name="hand"
        label={t("profileForm.hand")}
        options={handOptions}
      />
      <FormSelectField
        control={control}
        name="style"
        label={t("profileForm.style")}
        options={styleOptions}
      />
      <ClubField
        label={t("profileForm.homeClub")}
        value={homeClub.value}
        onChange={homeClub.onChange}
      />
    </>
  );
}
