import type { OwnPlayer } from "@remontada/api-client";
import { ScreenScroll, showToast, Skeleton, SkeletonGroup, YStack } from "@remontada/ui";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { FormScreen } from "../../components/form-screen";
import { QueryBoundary } from "../../components/query-boundary";
import { StackScreen } from "../../components/stack-screen";
import { useGoBack } from "../../hooks/use-go-back";
import { useOwnPlayer } from "../../hooks/use-own-player";
import { PhotoField } from "./photo-field";
import { ProfileFields } from "./profile-fields";
import { useProfileForm } from "./use-profile-form";

const FIELD_COUNT = 5;

function ProfileFormSkeleton(): ReactElement {
  return (
    <ScreenScroll>
      <SkeletonGroup>
        <Skeleton
          alignSelf="center"
          width={84}
          height={84}
          marginBottom={32}
          borderRadius="$pill"
        />
        {Array.from({ length: FIELD_COUNT }, (_, index) => (
          <YStack key={index} gap={10}>
            <Skeleton width={90} />
            <Skeleton height={50} borderRadius="$field" />
          </YStack>
        ))}
      </SkeletonGroup>
    </ScreenScroll>
  );
}

function EditProfileForm({ player }: { player: OwnPlayer }): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const { form, submit, isSubmitting, isSaved } = useProfileForm({
    player,
    onSaved: () => showToast({ message: t("profileForm.saved"), tone: "success" }),
  });

  return (
    <FormScreen
      title={t("profileForm.editTitle")}
      submitLabel={t("common.save")}
      isDirty={form.formState.isDirty}
      isSubmitting={isSubmitting}
      isSaved={isSaved}
      onSubmit={submit}
      onSaved={goBack}
    >
      <PhotoField control={form.control} playerId={player.id} savedPhotoUrl={player.photoUrl} />
      <ProfileFields control={form.control} />
    </FormScreen>
  );
}

export function EditProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const ownPlayer = useOwnPlayer();

  if (ownPlayer.data !== undefined) {
    return <EditProfileForm player={ownPlayer.data} />;
  }
  return (
    <StackScreen title={t("profileForm.editTitle")} backIcon="close">
      <QueryBoundary query={ownPlayer} skeleton={<ProfileFormSkeleton />}>
        {() => null}
      </QueryBoundary>
    </StackScreen>
  );
}
