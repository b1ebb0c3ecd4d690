import { Button, Screen, ScreenScroll, TextLink, TitleHeader } from "@remontada/ui";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { markProfileComplete, useSessionStore } from "../../stores/session";
import { signOut } from "../auth/sign-out";
import { PhotoField } from "./photo-field";
import { ProfileFields } from "./profile-fields";
import { useProfileForm } from "./use-profile-form";

export function ProfileSetupScreen(): ReactElement | null {
  const { t } = useTranslation();
  const playerId = useSessionStore(({ session }) => session?.playerId);
  const { form, submit, isSubmitting } = useProfileForm({ onSaved: markProfileComplete });

  if (playerId === undefined) {
    return null;
  }
  return (
    <Screen
      header={
        <TitleHeader
          title={t("profileForm.setupTitle")}
          trailing={
            <TextLink color="muted" label={t("settings.signOut.action")} onPress={signOut} />
          }
        />
      }
      footer={<Button label={t("common.continue")} isLoading={isSubmitting} onPress={submit} />}
    >
      <ScreenScroll>
        <PhotoField control={form.control} playerId={playerId} savedPhotoUrl={null} />
        <ProfileFields control={form.control} />
      </ScreenScroll>
    </Screen>
  );
}
