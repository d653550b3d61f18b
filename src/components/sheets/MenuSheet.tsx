import { useState } from 'react';
import { View } from 'react-native';

import type { IconName } from '../common/Icon';
import { ListRow } from '../common/ListRow';
import { ConfirmSheet } from './ConfirmSheet';
import { Sheet } from './Sheet';

type BaseItem = {
  label: string;
  icon: IconName;
  isDestructive?: boolean;
  requiresNetwork?: boolean;
};

type ConfirmedItem = BaseItem & {
  confirmation: {
    title: string;
    message: string;
    /** The item's `label` by default. */
    label?: string;
    cancelLabel?: string;
    isLoading?: boolean;
    /** The sheet stays open until `closeSheet` is called. */
    onConfirm(closeSheet: () => void): void;
  };
};

export type MenuItem = (BaseItem & { onPress(): void }) | ConfirmedItem;

type Props = {
  isOpen: boolean;
  onClose(): void;
  title: string;
  message?: string;
  /** A false entry is left out. */
  items: (MenuItem | false)[];
};

const isConfirmedItem = (item: MenuItem | false): item is ConfirmedItem =>
  item && 'confirmation' in item;

/** Calls `onClose` before it calls an item's `onPress` or opens its `confirmation`. */
export function MenuSheet({ items, ...sheetProps }: Props) {
  const [pressedItem, setPressedItem] = useState<ConfirmedItem | null>(null);
  const [isConfirming, setIsConfirming] = useState(false);
  const closeConfirmation = () => setIsConfirming(false);
  // The confirmed action can remove its item from `items` while the sheet is still visible.
  const confirmedItem =
    items
      .filter(isConfirmedItem)
      .find(item => item.label === pressedItem?.label) ?? pressedItem;

  function handlePress(item: MenuItem) {
    sheetProps.onClose();
    if (isConfirmedItem(item)) {
      setPressedItem(item);
      setIsConfirming(true);
    } else {
      item.onPress();
    }
  }

  return (
    <>
      <Sheet {...sheetProps}>
        <View>
          {items.map(
            item =>
              item && (
                <ListRow
                  key={item.label}
                  title={item.label}
                  icon={item.icon}
                  tone={item.isDestructive ? 'danger' : 'text'}
                  requiresNetwork={item.requiresNetwork}
                  onPress={() => handlePress(item)}
                />
              ),
          )}
        </View>
      </Sheet>
      {confirmedItem && (
        <ConfirmSheet
          isOpen={isConfirming}
          onClose={closeConfirmation}
          title={confirmedItem.confirmation.title}
          message={confirmedItem.confirmation.message}
          cancelLabel={confirmedItem.confirmation.cancelLabel}
          confirm={{
            label: confirmedItem.confirmation.label ?? confirmedItem.label,
            requiresNetwork: confirmedItem.requiresNetwork,
            isLoading: confirmedItem.confirmation.isLoading,
            onPress: () =>
              confirmedItem.confirmation.onConfirm(closeConfirmation),
          }}
        />
      )}
    </>
  );
}
