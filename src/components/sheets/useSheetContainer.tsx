import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { create } from 'zustand';

// The container is rendered through a portal and gets no props, so it reads a store.
function createSheetContainer() {
  const useContainerStore = create(() => ({ isModal: true }));

  function SheetContainer({ children }: { children?: ReactNode }) {
    const { isModal } = useContainerStore();
    return (
      // Without `collapsable={false}`, toggling the next prop re-parents the sheet's native views.
      <View
        collapsable={false}
        accessibilityViewIsModal={isModal}
        style={styles.container}
      >
        {children}
      </View>
    );
  }

  return { SheetContainer, store: useContainerStore };
}

/**
 * Returns a sheet's root component, which hides the screen from VoiceOver until the sheet starts
 * to close. VoiceOver ignores only the siblings of a modal view, so it must be the root.
 */
export function useSheetContainer(isOpen: boolean) {
  const [{ SheetContainer, store }] = useState(createSheetContainer);
  useEffect(() => store.setState({ isModal: isOpen }), [store, isOpen]);
  return SheetContainer;
}

const styles = StyleSheet.create({
  container: { ...StyleSheet.absoluteFill, pointerEvents: 'box-none' },
});
