import { YStack } from "@tamagui/stacks";
import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from "react";

import { Card, Divider } from "../layout/card";
import { radii } from "../theme/metrics";

/** A card of rows, with a divider between each two direct children. */
export function ListGroup({ children }: { children: ReactNode }): ReactElement {
  return (
    <Card padding={0} overflow="hidden">
      {Children.toArray(children).map((child, index) => (
        <Fragment key={isValidElement(child) ? child.key : index}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}

interface ListGroupItemProps {
  index: number;
  count: number;
  children: ReactNode;
}

/** One slice of a `ListGroup`, for the items of a virtualised list. */
export function ListGroupItem({ index, count, children }: ListGroupItemProps): ReactElement {
  const isLast = index === count - 1;
  const topRadius = index === 0 ? radii.card : 0;
  const bottomRadius = isLast ? radii.card : 0;

  return (
    <YStack
      overflow="hidden"
      backgroundColor="$surface"
      borderColor="$border"
      borderWidth={1}
      borderBottomWidth={isLast ? 1 : 0}
      borderTopLeftRadius={topRadius}
      borderTopRightRadius={topRadius}
      borderBottomLeftRadius={bottomRadius}
      borderBottomRightRadius={bottomRadius}
    >
      {children}
    </YStack>
  );
}
