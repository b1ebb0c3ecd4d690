import { Banner, Button, ListGroupItem, Sheet, type SheetProps, YStack } from "@remontada/ui";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FlatList } from "react-native";

export type SheetControlProps = Pick<SheetProps, "isOpen" | "onClose">;

interface ListSheetProps<Item> extends SheetControlProps {
  title: string;
  items: readonly Item[];
  keyExtractor: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
  /** Scrolls with the list. */
  header?: ReactNode;
  empty?: ReactElement;
  /** Whether an edit is waiting for its preview. */
  isUpdating?: boolean;
  failureMessage?: string;
  /** Overlays that open on top of this sheet. */
  children?: ReactNode;
}

/** A full-height sheet with a virtualised list, for the parts of a preview that have no bound. */
export function ListSheet<Item>({
  items,
  keyExtractor,
  renderItem,
  header,
  empty,
  isUpdating = false,
  failureMessage,
  children,
  ...sheetProps
}: ListSheetProps<Item>): ReactElement {
  const { t } = useTranslation();

  return (
    <Sheet
      {...sheetProps}
      layout="list"
      footer={
        <>
          {failureMessage ? <Banner tone="danger" message={failureMessage} /> : null}
          <Button
            variant="soft"
            label={t("common.done")}
            isLoading={isUpdating}
            onPress={sheetProps.onClose}
          />
        </>
      }
    >
      <FlatList
        data={items}
        keyExtractor={keyExtractor}
        renderItem={({ item, index }) => (
          <ListGroupItem index={index} count={items.length}>
            {renderItem(item)}
          </ListGroupItem>
        )}
        ListHeaderComponent={
          header ? (
            <YStack gap="$card" paddingBottom="$card">
              {header}
            </YStack>
          ) : null
        }
        ListEmptyComponent={empty}
        initialNumToRender={14}
        windowSize={7}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        tabIndex={0}
      />
      {children}
    </Sheet>
  );
}
