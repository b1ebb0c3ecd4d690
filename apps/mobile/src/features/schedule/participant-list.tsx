import type { InvitationResponse } from "@remontada/api-client";
import { Avatar, ListGroup, ListRow, Pill, type Tone } from "@remontada/ui";
import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { OpenSlotAvatar } from "./open-slot-avatar";
import { findParticipant, type ScheduledMatch, SLOT_INDEXES } from "./scheduled-match";

const RESPONSE_TONES: Record<InvitationResponse, Tone> = {
  accepted: "success",
  invited: "warning",
  declined: "danger",
};

export function ParticipantList({ match }: { match: ScheduledMatch }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();

  function renderSlot(slotIndex: number): ReactElement {
    const participant = findParticipant(match, slotIndex);
    if (participant === undefined) {
      return (
        <ListRow
          key={slotIndex}
          leading={<OpenSlotAvatar />}
          title={t("schedule.detail.openSlot")}
        />
      );
    }
    const { player, response } = participant;
    return (
      <ListRow
        key={slotIndex}
        leading={<Avatar person={player} />}
        title={player.displayName}
        titleLineCount={2}
        subtitle={
          player.id === match.schedule.organiser.id ? t("schedule.responses.organiser") : undefined
        }
        trailing={
          <Pill tone={RESPONSE_TONES[response]} label={t(`schedule.responses.${response}`)} />
        }
        onPress={() => router.navigate(`/players/${player.id}`)}
      />
    );
  }

  return <ListGroup>{SLOT_INDEXES.map(renderSlot)}</ListGroup>;
}
