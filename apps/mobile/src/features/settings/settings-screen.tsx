import { exportOwnData } from "@remontada/api-client";
import {
  Icon,
  ListGroup,
  ListRow,
  SectionHeading,
  SkeletonGroup,
  SkeletonRows,
  Text,
  useColors,
} from "@remontada/ui";
import Constants from "expo-constants";
import { useRouter } from "expo-router";
import ArrowUpRight from "lucide-react-native/icons/arrow-up-right";
import Ban from "lucide-react-native/icons/ban";
import Download from "lucide-react-native/icons/download";
import FileText from "lucide-react-native/icons/file-text";
import LifeBuoy from "lucide-react-native/icons/life-buoy";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import Trash from "lucide-react-native/icons/trash";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";

import { QueryBoundary } from "../../components/query-boundary";
import { ScrollContent } from "../../components/scroll-content";
import { StackScreen } from "../../components/stack-screen";
import { useOwnPlayer } from "../../hooks/use-own-player";
import { openLegalPage } from "../auth/legal-pages";
import { useCsvExport } from "../exports/use-csv-export";
import { AppearanceSettings } from "./appearance-settings";
import { NotificationSettings } from "./notification-settings";
import { SignOutRow } from "./sign-out-row";

const LEGAL_PAGES = [
  { page: "privacy", labelKey: "auth.privacy", icon: ShieldCheck },
  { page: "terms", labelKey: "auth.terms", icon: FileText },
  { page: "contact", labelKey: "settings.contact", icon: LifeBuoy },
] as const;

function ExportDataRow(): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { mutate, isPending } = useCsvExport(exportOwnData);

  return (
    <ListRow
      icon={Download}
      title={t("settings.exportData")}
      isDisabled={isPending}
      trailing={isPending && <ActivityIndicator aria-hidden color={colors.muted} />}
      onPress={mutate}
    />
  );
}

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const ownPlayer = useOwnPlayer();

  return (
    <StackScreen title={t("settings.title")}>
      <ScrollContent>
        <AppearanceSettings />

        <SectionHeading title={t("settings.notifications")} />
        <QueryBoundary
          query={ownPlayer}
          errorTitle={t("settings.loadError")}
          errorVariant="card"
          skeleton={
            <SkeletonGroup>
              <SkeletonRows rowCount={3} />
            </SkeletonGroup>
          }
        >
          {(player) => <NotificationSettings player={player} />}
        </QueryBoundary>

        <SectionHeading title={t("settings.privacy")} />
        <ListGroup>
          <ListRow
            icon={Ban}
            title={t("settings.blocked.title")}
            hasChevron
            onPress={() => router.navigate("/settings/blocked")}
          />
          <ExportDataRow />
        </ListGroup>

        <SectionHeading title={t("settings.about")} />
        <ListGroup>
          {LEGAL_PAGES.map(({ page, labelKey, icon }) => (
            <ListRow
              key={page}
              role="link"
              icon={icon}
              title={t(labelKey)}
              trailing={<Icon icon={ArrowUpRight} size={18} color="muted" />}
              onPress={() => openLegalPage(page)}
            />
          ))}
        </ListGroup>

        <SectionHeading title={t("settings.account")} />
        <ListGroup>
          <SignOutRow />
          <ListRow
            icon={Trash}
            title={t("settings.deletion.action")}
            isDestructive
            hasChevron
            onPress={() => router.navigate("/settings/delete-account")}
          />
        </ListGroup>

        <Text variant="caption" color="$muted" textAlign="center">
          {t("settings.version", { version: Constants.expoConfig?.version })}
        </Text>
      </ScrollContent>
    </StackScreen>
  );
}
