import { zodResolver } from "@hookform/resolvers/zod";
import {
  deleteOwnPhoto,
  type OwnPlayer,
  updateOwnProfile,
  uploadOwnPhoto,
} from "@remontada/api-client";
import { useForm, type UseFormReturn } from "react-hook-form";

import { useApiMutation } from "../../api/use-api-mutation";
import { showServerErrors } from "../../components/server-errors";
import { getProfileValues, profileSchema, type ProfileValues } from "./profile-schema";

const PHOTO_UPLOAD_TIMEOUT_MS = 60_000;

interface ProfileForm {
  form: UseFormReturn<ProfileValues>;
  submit: () => void;
  isSubmitting: boolean;
  isSaved: boolean;
}

/** Both requests are idempotent, so a failure of either is retried by submitting again. */
async function saveProfile({ photo, homeClub, level, ...fields }: ProfileValues): Promise<void> {
  if (photo === "removed") {
    await deleteOwnPhoto();
  } else if (photo !== "unchanged") {
    await uploadOwnPhoto({ body: { file: photo.uploadPart }, timeout: PHOTO_UPLOAD_TIMEOUT_MS });
  }
  await updateOwnProfile({
    body: { ...fields, level: Number(level), homeClubId: homeClub?.id ?? null },
  });
}

export function useProfileForm({
  player,
  onSaved,
}: {
  player?: OwnPlayer;
  onSaved: () => void;
}): ProfileForm {
  const form = useForm({
    resolver: zodResolver(profileSchema),
    defaultValues: getProfileValues(player),
  });
  const save = useApiMutation(
    { mutationFn: saveProfile },
    {
      getEvent: () => ({ type: "profile.changed" }),
      onSuccess: onSaved,
      onError: (error) => showServerErrors(form, error),
      showsErrorToast: false,
    },
  );

  return {
    form,
    submit: form.handleSubmit((values) => save.mutate(values)),
    isSubmitting: save.isPending,
    isSaved: save.isSuccess,
  };
}
