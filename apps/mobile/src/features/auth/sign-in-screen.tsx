import type { Locale } from "@remontada/api-client";
import {
  Ball,
  CourtLines,
  Heading,
  type Option,
  Pill,
  SegmentedTabs,
  Text,
  TextLink,
  Theme,
  useIsNarrow,
  XStack,
  YStack,
} from "@remontada/ui";
import { StatusBar } from "expo-status-bar";
import Trophy from "lucide-react-native/icons/trophy";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { setLanguage, usePreferencesStore } from "../../stores/preferences";
import { useSessionStore } from "../../stores/session";
import { openLegalPage } from "./legal-pages";
import { SignInButtons } from "./sign-in-buttons";

const LANGUAGE_OPTIONS: Option<Locale>[] = [
  { value: "es", label: "ES" },
  { value: "en", label: "EN" },
];

export function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isNarrow = useIsNarrow();
  const language = usePreferencesStore((state) => state.language);
  const hasPendingInvite = useSessionStore(
    (state) => state.pendingHref?.startsWith("/join/") ?? false,
  );

  return (
    <YStack flex={1} backgroundColor="$hero">
      <StatusBar style="light" />
      <CourtLines variant="screen" />
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={{ flexGrow: 1 }}>
        <YStack
          flexGrow={1}
          paddingTop={insets.top + 16}
          paddingBottom={insets.bottom + 8}
          paddingHorizontal={24}
        >
          <YStack alignSelf="flex-end" width={104} marginRight={-8}>
            {/* The screen is navy in both themes. */}
            <Theme name="light">
              <SegmentedTabs
                label={t("auth.language")}
                options={LANGUAGE_OPTIONS}
                value={language}
                onChange={setLanguage}
              />
            </Theme>
          </YStack>

          <YStack
            flexGrow={1}
            justifyContent="flex-end"
            alignItems="flex-start"
            gap={12}
            paddingTop={12}
            paddingBottom={isNarrow ? 24 : 40}
          >
            <Ball size={58} />
            <Heading
              level={1}
              variant="display"
              fontSize={42}
              color="$onHero"
              maxFontSizeMultiplier={1}
            >
              Remontada
            </Heading>
            <Text fontSize={isNarrow ? 16 : 17} lineHeight={25} color="$onHeroMuted">
              {t("auth.tagline")}
            </Text>
            {hasPendingInvite && (
              <Pill tone="accent" icon={Trophy} label={t("auth.pendingInvite")} />
            )}
          </YStack>

          <SignInButtons />

          <Text variant="caption" color="$onHeroMuted" textAlign="center" marginTop={16}>
            {t("auth.free")}
          </Text>
          <XStack
            flexWrap="wrap"
            columnGap={isNarrow ? 12 : 20}
            marginHorizontal={-12}
            justifyContent="center"
            marginTop={-6}
          >
            {(["privacy", "terms"] as const).map((page) => (
              <TextLink
                key={page}
                role="link"
                color="onHeroMuted"
                isUnderlined
                label={t(`auth.${page}`)}
                onPress={() => openLegalPage(page)}
              />
            ))}
          </XStack>
        </YStack>
      </ScrollView>
    </YStack>
  );
}
