import { IconButton, ListRow } from "@remontada/ui";
import Flag from "lucide-react-native/icons/flag";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { ReportSheet } from "./report-sheet";
import type { ReportSubject } from "./use-report-form";

interface ReportControlProps {
  subject: ReportSubject;
}

/** A row for a `ListGroup` that opens the report sheet. */
export function ReportRow({ subject }: ReportControlProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <ListRow
        icon={Flag}
        title={t(`moderation.report.action.${subject.type}`)}
        isDestructive
        onPress={() => setIsOpen(true)}
      />
      <ReportSheet subject={subject} isOpen={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}

/** An icon button for a header that opens the report sheet. */
export function ReportButton({ subject }: ReportControlProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <IconButton
        variant="plain"
        icon={Flag}
        label={t("moderation.report.actionFor", { name: subject.name })}
        onPress={() => setIsOpen(true)}
      />
      <ReportSheet subject={subject} isOpen={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}
