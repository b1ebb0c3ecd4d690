import { ChipGroup } from "@remontada/ui";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

const FRIENDLY_VALUE = "friendly";

interface ContextChipsProps {
  leagues: readonly { id: string; name: string }[];
  /** Null is a friendly. */
  leagueId: string | null;
  onChange: (leagueId: string | null) => void;
}

export function ContextChips({ leagues, leagueId, onChange }: ContextChipsProps): ReactElement {
  const { t } = useTranslation();

  return (
    <ChipGroup
      label={t("matches.context")}
      options={[
        ...leagues.map(({ id, name }) => ({ value: id, label: name })),
        { value: FRIENDLY_VALUE, label: t("common.friendly") },
      ]}
      value={leagueId ?? FRIENDLY_VALUE}
      onChange={(value) => onChange(value === FRIENDLY_VALUE ? null : value)}
    />
  );
}
