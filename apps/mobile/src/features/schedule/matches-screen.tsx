import { IconButton, SegmentedTabs, YStack } from "@remontada/ui";
import { useLocalSearchParams, useRouter } from "expo-router";
import CalendarPlus from "lucide-react-native/icons/calendar-plus";
import Plus from "lucide-react-native/icons/plus";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { TabScreen } from "../../components/tab-screen";
import { ResultList } from "../matches/result-list";
import { ReminderBanner } from "../reminders/reminder-banner";
import { useIsReminderBannerVisible } from "../reminders/use-is-reminder-banner-visible";
import { ScheduleList } from "./schedule-list";
import { useScheduleRows } from "./use-schedule-rows";

export function MatchesScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const isResultsTab = useLocalSearchParams<{ tab?: string }>().tab === "results";
  const { dataUpdatedAt } = useScheduleRows();
  const isBannerVisible = useIsReminderBannerVisible();

  const headerButton = isResultsTab ? (
    <IconButton
      icon={Plus}
      label={t("matches.logMatch")}
      onPress={() => router.navigate("/matches/log")}
    />
  ) : (
    <IconButton
      icon={CalendarPlus}
      label={t("schedule.scheduleMatch")}
      onPress={() => router.navigate("/matches/schedule")}
    />
  );

  return (
    <TabScreen title={t("common.tabs.matches")} trailing={headerButton} updatedAt={dataUpdatedAt}>
      <YStack paddingHorizontal="$screen" paddingTop={4} paddingBottom={8}>
        <SegmentedTabs
          label={t("common.tabs.matches")}
          options={[
            { value: "schedule", label: t("schedule.tabs.schedule") },
            { value: "results", label: t("schedule.tabs.results") },
          ]}
          value={isResultsTab ? "results" : "schedule"}
          onChange={(tab) => router.setParams({ tab })}
        />
      </YStack>
      {isResultsTab ? (
        <ResultList source={{ kind: "own" }} />
      ) : (
        <ScheduleList header={isBannerVisible && <ReminderBanner />} />
      )}
    </TabScreen>
  );
}
