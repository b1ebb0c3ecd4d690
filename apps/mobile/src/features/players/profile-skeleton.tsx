import { Card, Skeleton, SkeletonGroup, SkeletonRows, XStack, YStack } from "@remontada/ui";
import type { ReactElement } from "react";

function CellSkeletons({ cellCount }: { cellCount: number }): ReactElement {
  return (
    <XStack justifyContent="space-around">
      {Array.from({ length: cellCount }, (_, index) => (
        <Skeleton key={index} width={40} height={40} />
      ))}
    </XStack>
  );
}

/** Place it inside a `SkeletonGroup`. */
export function StatisticsSkeleton(): ReactElement {
  return (
    <>
      <Card paddingVertical={14} gap={12}>
        <CellSkeletons cellCount={5} />
        <Skeleton height={8} />
      </Card>
      <SkeletonRows rowCount={3} />
    </>
  );
}

export function ProfileSkeleton(): ReactElement {
  return (
    <SkeletonGroup>
      <Card padding={20} gap={18} borderRadius="$panel">
        <XStack gap={12} alignItems="center">
          <Skeleton width={64} height={64} borderRadius="$pill" />
          <YStack flex={1} gap={8}>
            <Skeleton width="60%" height={20} />
            <Skeleton width="85%" />
            <Skeleton width="50%" />
          </YStack>
        </XStack>
        <CellSkeletons cellCount={4} />
      </Card>
      <Skeleton width={116} height={36} borderRadius="$pill" />
      <StatisticsSkeleton />
    </SkeletonGroup>
  );
}
