import { AppleLogo, Banner, Button, GoogleLogo, YStack } from "@remontada/ui";
import { isAxiosError } from "axios";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";

import { parseApiError } from "../../api/api-error";
import type { IdentityProvider } from "../../gateways";
import { i18n } from "../../i18n";
import { useSignIn } from "./use-sign-in";

/** The other platform's provider stays available, so a player who changes phones keeps the account. */
const PROVIDERS: IdentityProvider[] =
  Platform.OS === "android" ? ["google", "apple"] : ["apple", "google"];

function getSignInErrorMessage(error: Error): string {
  if (!isAxiosError(error)) {
    return i18n.t("auth.failed");
  }
  const { code, message } = parseApiError(error);
  return code === null ? i18n.t("auth.unreachable") : message;
}

export function SignInButtons(): ReactElement {
  const { t } = useTranslation();
  const signIn = useSignIn();

  return (
    <YStack gap={10}>
      {signIn.isError && (
        <Banner
          tone="danger"
          icon={CircleAlert}
          message={getSignInErrorMessage(signIn.error)}
          action={{ label: t("common.retry"), onPress: () => signIn.mutate(signIn.variables) }}
        />
      )}
      {PROVIDERS.map((provider, index) => (
        <Button
          key={provider}
          variant={index === 0 ? "paper" : "heroOutline"}
          label={t(`auth.signInWith.${provider}`)}
          leading={
            provider === "apple" ? (
              <AppleLogo color={index === 0 ? "ink" : "onHero"} />
            ) : (
              <GoogleLogo />
            )
          }
          isLoading={signIn.isPending && signIn.variables === provider}
          isDisabled={signIn.isPending && signIn.variables !== provider}
          onPress={() => signIn.mutate(provider)}
        />
      ))}
    </YStack>
  );
}
