import type { MatchOptions, PlayerSummary } from "@remontada/api-client";
import {
  Avatar,
  Button,
  Card,
  Divider,
  FieldError,
  IconButton,
  ListRow,
  Text,
  XStack,
} from "@remontada/ui";
import X from "lucide-react-native/icons/x";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { assignSlot, findEmptySlot } from "../log-match/player-slots";
import { PairingSuggestion } from "../matches/pairing-suggestion";
import { PlayerPickerSheet } from "../matches/player-picker-sheet";
import { OpenSlotAvatar } from "./open-slot-avatar";
import type { ScheduleValues } from "./schedule-schema";

type Slots = ScheduleValues["players"];

interface LineupFieldProps {
  options: MatchOptions;
  leagueId: string | null;
  organiserId: string;
  slots: Slots;
  onChange: (slots: Slots) => void;
  error: string | undefined;
}

function getTeamIndex(slotIndex: number): number {
  return Math.floor(slotIndex / 2);
}

export function LineupField({
  options,
  leagueId,
  organiserId,
  slots,
  onChange,
  error,
}: LineupFieldProps): ReactElement {
  const { t } = useTranslation();
  const [pickedSlotIndex, setPickedSlotIndex] = useState<number | null>(null);
  const players = slots.filter((player) => player !== null);
  const organiserTeamIndex = getTeamIndex(slots.findIndex((player) => player?.id === organiserId));

  /** After filling an open slot the sheet moves on to the next, so each player takes one tap. */
  function selectPlayer(player: PlayerSummary): void {
    if (pickedSlotIndex === null) {
      return;
    }
    const nextSlots = assignSlot(slots, pickedSlotIndex, player);
    onChange(nextSlots);
    setPickedSlotIndex(slots[pickedSlotIndex] === null ? findEmptySlot(nextSlots) : null);
  }

  function renderSlot(slotIndex: number): ReactElement {
    const player = slots[slotIndex] ?? null;
    const pickPlayer = (): void => setPickedSlotIndex(slotIndex);
    if (player === null) {
      const isPartner = getTeamIndex(slotIndex) === organiserTeamIndex;
      const title = t(isPartner ? "schedule.form.addPartner" : "schedule.form.addOpponent");
      return (
        <ListRow
          key={slotIndex}
          leading={<OpenSlotAvatar isFillable />}
          title={title}
          onPress={pickPlayer}
        />
      );
    }

    const name = player.displayName;
    const avatar = <Avatar person={player} />;
    if (player.id === organiserId) {
      return (
        <ListRow
          key={slotIndex}
          leading={avatar}
          title={name}
          titleLineCount={2}
          subtitle={t("schedule.responses.organiser")}
        />
      );
    }
    return (
      <ListRow
        key={slotIndex}
        leading={avatar}
        title={name}
        titleLineCount={2}
        aria-label={t("schedule.form.replacePlayer", { name })}
        onPress={pickPlayer}
        actions={
          <XStack marginVertical={-8} marginRight={-8}>
            <IconButton
              variant="plain"
              icon={X}
              label={t("schedule.form.removePlayer", { name })}
              onPress={() => onChange(slots.map((slot) => (slot === player ? null : slot)))}
            />
          </XStack>
        }
      />
    );
  }

  return (
    <>
      {/* Above the card, whose end is off screen on a small phone. */}
      {error !== undefined && <FieldError message={error} />}
      <Card paddingHorizontal={0} paddingVertical={4} borderColor={error ? "$danger" : "$border"}>
        {[0, 1].map(renderSlot)}
        <XStack paddingHorizontal={14} gap={10} alignItems="center">
          <Divider flex={1} />
          <Text variant="caption" color="$muted">
            {t("schedule.detail.versus")}
          </Text>
          <Divider flex={1} />
        </XStack>
        {[2, 3].map(renderSlot)}
      </Card>
      {players.length < slots.length && (
        <Text variant="caption" color="$muted">
          {t(leagueId === null ? "schedule.form.playersHint" : "schedule.form.leaguePlayersHint")}
        </Text>
      )}
      <PairingSuggestion options={options} players={players} onApply={onChange} />
      <PlayerPickerSheet
        isOpen={pickedSlotIndex !== null}
        title={t("schedule.form.pickPlayer")}
        header={
          <XStack gap={12} alignItems="center" justifyContent="space-between">
            <Text color="$muted">{t("schedule.form.pickedCount", { count: players.length })}</Text>
            <Button
              size="small"
              variant="soft"
              label={t("common.done")}
              onPress={() => setPickedSlotIndex(null)}
            />
          </XStack>
        }
        options={options}
        leagueId={leagueId}
        selectedIds={players.map(({ id }) => id)}
        onSelect={selectPlayer}
        onClose={() => setPickedSlotIndex(null)}
      />
    </>
  );
}
