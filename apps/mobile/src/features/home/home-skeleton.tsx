import { Card, Skeleton, SkeletonGroup, SkeletonRows } from "@remontada/ui";
import type { ReactElement } from "react";

export function HomeSkeleton(): ReactElement {
  return (
    <SkeletonGroup>
      <Card paddingHorizontal={20} paddingVertical={18} gap={9} borderRadius="$panel">
        <Skeleton width={88} />
        <Skeleton width={132} height={42} />
        <Skeleton width={148} />
        <Skeleton height={52} marginTop={5} borderRadius="$pill" />
      </Card>
      <SkeletonRows rowCount={1} leading="tile" />
      <Skeleton width={124} height={18} marginTop={6} />
      <SkeletonRows rowCount={2} leading="tile" />
    </SkeletonGroup>
  );
}
