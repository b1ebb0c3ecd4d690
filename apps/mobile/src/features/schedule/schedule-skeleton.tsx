import { Card, Skeleton, SkeletonGroup, XStack, YStack } from "@remontada/ui";
import type { ReactElement } from "react";

export function ScheduleSkeleton(): ReactElement {
  return (
    <SkeletonGroup>
      <Skeleton width={110} height={18} marginTop={6} />
      {[0, 1, 2].map((cardIndex) => (
        <Card key={cardIndex} paddingVertical={14} gap={12}>
          <XStack gap={12} alignItems="center">
            <Skeleton width={48} height={52} borderRadius="$field" />
            <YStack flex={1} gap={6}>
              <Skeleton width="70%" />
              <Skeleton width="40%" height={9} />
            </YStack>
          </XStack>
          <XStack alignItems="center" justifyContent="space-between">
            <Skeleton width={108} height={30} borderRadius="$pill" />
            <Skeleton width={92} height={23} borderRadius="$pill" />
          </XStack>
        </Card>
      ))}
    </SkeletonGroup>
  );
}
