import { View } from 'react-native';

import type { IconName } from '../common/Icon';
import { ListRow } from '../common/ListRow';
import { Sheet } from './Sheet';

export type MenuItem = {
  label: string;
  icon: IconName;
  isDestructive?: boolean;
  requiresNetwork?: boolean;
  onPress(): void;
};

type Props = {
  isOpen: boolean;
  onClose(): void;
  title: string;
  message?: string;
  /** A false entry is left out. */
  items: (MenuItem | false)[];
};

/** Calls `onClose` before an item's `onPress`. */
export function MenuSheet({ items, ...sheetProps }: Props) {
  return (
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
                onPress={() => {
                  sheetProps.onClose();
                  item.onPress();
                }}
              />
            ),
        )}
      </View>
    </Sheet>
  );
}
