import { Screen } from "@remontada/ui";
import type { ReactElement } from "react";

import { NotFoundState } from "../components/not-found-state";

export function NotFoundScreen(): ReactElement {
  return (
    <Screen>
      <NotFoundState />
    </Screen>
  );
}
