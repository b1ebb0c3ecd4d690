import type { ImportPreview } from "@remontada/api-client";
import { HeroCard, Icon, StatCells, Text, TextLink, XStack, YStack } from "@remontada/ui";
import FileSpreadsheet from "lucide-react-native/icons/file-spreadsheet";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useFormatters } from "../../hooks/use-formatters";
import { parseCalendarDate } from "./calendar-dates";

interface PreviewHeroProps {
  fileName: string;
  preview: ImportPreview;
  onPickFile: () => void;
}

export function PreviewHero({ fileName, preview, onPickFile }: PreviewHeroProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatInteger } = useFormatters();
  const dateRange = [...new Set([preview.firstPlayedOn, preview.lastPlayedOn])]
    .flatMap((date) => (date === null ? [] : formatDate(parseCalendarDate(date))))
    .join(" – ");
  const stats = (["newGuestCount", "duplicateCount", "refusedCount"] as const).map((name) => ({
    label: t(`imports.preview.${name}`),
    value: formatInteger(preview[name]),
  }));

  return (
    <HeroCard paddingTop={6} gap={2}>
      <XStack gap={8} alignItems="center">
        <Icon icon={FileSpreadsheet} size={16} color="onHeroMuted" />
        <Text variant="label" color="$onHeroMuted" flex={1} numberOfLines={1}>
          {fileName}
        </Text>
        <TextLink
          label={t("imports.preview.changeFile")}
          color="onHero"
          isUnderlined
          onPress={onPickFile}
        />
      </XStack>
      <XStack columnGap={10} flexWrap="wrap" alignItems="baseline">
        <Text variant="display" color="$accent" maxFontSizeMultiplier={1.2}>
          {formatInteger(preview.newMatchCount)}
        </Text>
        <Text variant="heading" color="$onHero">
          {t("imports.preview.newMatches", { count: preview.newMatchCount })}
        </Text>
      </XStack>
      {dateRange !== "" && (
        <Text variant="caption" color="$onHeroMuted">
          {dateRange}
        </Text>
      )}
      <YStack marginTop={12}>
        <StatCells stats={stats} isOnHero align="flex-start" />
      </YStack>
    </HeroCard>
  );
}
