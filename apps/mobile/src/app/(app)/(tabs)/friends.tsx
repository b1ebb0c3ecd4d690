import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { TabScreen } from "../../../components/tab-screen";

export default function TabRoute(): ReactElement {
  const { t } = useTranslation();
  return <TabScreen title={t("common.tabs.friends")}>{null}</TabScreen>;
}
