import type { PlayerStatistics, SharedRecord } from "@remontada/api-client";
import { IconTile, ListGroup, ListRow, Pill } from "@remontada/ui";
import Handshake from "lucide-react-native/icons/handshake";
import Swords from "lucide-react-native/icons/swords";
import Target from "lucide-react-native/icons/target";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useFormatters } from "../../hooks/use-formatters";
import { ProfileLinkRow } from "./profile-link-row";

const RECORD_ICONS = { bestPartner: Handshake, mostBeaten: Target, toughestOpponent: Swords };

type RecordKind = keyof typeof RECORD_ICONS;

function RecordPill({
  kind,
  record: { played, won, lost },
}: {
  kind: RecordKind;
  record: SharedRecord;
}): ReactElement {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();

  switch (kind) {
    case "bestPartner":
      return (
        <Pill
          tone="success"
          label={t("players.records.partnerRecord", {
            percent: formatPercent(won / played),
            played,
          })}
        />
      );
    case "mostBeaten":
      return <Pill tone="success" label={t("players.records.wins", { count: won })} />;
    case "toughestOpponent":
      return <Pill tone="danger" label={t("players.records.losses", { count: lost })} />;
  }
}

function RecordRow({
  kind,
  record,
}: {
  kind: RecordKind;
  record: SharedRecord | null;
}): ReactElement {
  const { t } = useTranslation();
  const label = t(`players.records.${kind}`);

  if (record === null) {
    return (
      <ListRow
        leading={<IconTile icon={RECORD_ICONS[kind]} tone="neutral" size={38} />}
        title={label}
        subtitle={t("players.notEnoughMatches")}
        subtitleLineCount={2}
      />
    );
  }
  return (
    <ProfileLinkRow
      player={record.player}
      overline={label}
      trailing={<RecordPill kind={kind} record={record} />}
    />
  );
}

export function SharedRecords({ statistics }: { statistics: PlayerStatistics }): ReactElement {
  return (
    <ListGroup>
      <RecordRow kind="bestPartner" record={statistics.bestPartner} />
      <RecordRow kind="mostBeaten" record={statistics.mostBeaten} />
      <RecordRow kind="toughestOpponent" record={statistics.toughestOpponent} />
    </ListGroup>
  );
}
