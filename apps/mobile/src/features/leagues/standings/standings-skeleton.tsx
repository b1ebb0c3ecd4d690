import { Skeleton, SkeletonRows } from "@remontada/ui";
import type { ReactElement } from "react";

/** Place it inside a `SkeletonGroup`. */
export function StandingsSkeleton(): ReactElement {
  return (
    <>
      <Skeleton height={178} borderRadius="$panel" marginBottom={20} />
      <SkeletonRows rowCount={5} hasRank />
    </>
  );
}
