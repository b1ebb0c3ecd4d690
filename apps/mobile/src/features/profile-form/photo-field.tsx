import { Avatar, IconTile, showToast, TextLink, XStack, YStack } from "@remontada/ui";
import UserRound from "lucide-react-native/icons/user-round";
import type { ReactElement } from "react";
import { type Control, useController, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useGateways } from "../../gateways";
import type { ProfileValues } from "./profile-schema";

const AVATAR_SIZE = 84;

interface PhotoFieldProps {
  control: Control<ProfileValues>;
  playerId: string;
  savedPhotoUrl: string | null;
}

/** The photo is uploaded or deleted when the form is saved. */
export function PhotoField({ control, playerId, savedPhotoUrl }: PhotoFieldProps): ReactElement {
  const { t } = useTranslation();
  const { photoPicker } = useGateways();
  const { field } = useController({ control, name: "photo" });
  const displayName = useWatch({ control, name: "displayName" }).trim();

  const photoUrl = field.value === "unchanged" ? savedPhotoUrl : null;
  const localPhotoUri = typeof field.value === "object" ? field.value.uri : null;
  const hasPhoto = photoUrl !== null || localPhotoUri !== null;

  async function pickPhoto(): Promise<void> {
    try {
      const photo = await photoPicker.pickPhoto();
      if (photo !== null) {
        field.onChange(photo);
      }
    } catch {
      showToast({ message: t("profileForm.photoUnreadable"), tone: "danger" });
    }
  }

  return (
    <YStack alignItems="center" marginBottom={-12}>
      {hasPhoto || displayName !== "" ? (
        <Avatar
          person={{ id: playerId, displayName, photoUrl }}
          localPhotoUri={localPhotoUri}
          size={AVATAR_SIZE}
        />
      ) : (
        <YStack borderRadius="$pill" overflow="hidden">
          <IconTile icon={UserRound} size={AVATAR_SIZE} />
        </YStack>
      )}
      <XStack gap={20}>
        <TextLink
          label={t(hasPhoto ? "profileForm.changePhoto" : "profileForm.addPhoto")}
          onPress={() => void pickPhoto()}
        />
        {hasPhoto && (
          <TextLink
            color="danger"
            label={t("profileForm.removePhoto")}
            onPress={() => field.onChange(savedPhotoUrl === null ? "unchanged" : "removed")}
          />
        )}
      </XStack>
    </YStack>
  );
}
