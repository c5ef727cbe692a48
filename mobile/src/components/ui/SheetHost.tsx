import { type PropsWithChildren, type ReactNode, useEffect, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { create } from 'zustand';

import { useScreenReader } from './useScreenReader';

const useOpenSheetStore = create<{ sheetIds: string[] }>(() => ({ sheetIds: [] }));

/** Registers a sheet while isOpen is true. isCovered is true while a later sheet is open. */
export function useSheetRegistration(isOpen: boolean): { isCovered: boolean } {
  const sheetId = useId();

  useEffect(() => {
    if (!isOpen) return;
    useOpenSheetStore.setState(({ sheetIds }) => ({ sheetIds: [...sheetIds, sheetId] }));
    return () =>
      useOpenSheetStore.setState(({ sheetIds }) => ({
        sheetIds: sheetIds.filter((id) => id !== sheetId),
      }));
  }, [isOpen, sheetId]);

  const isCovered = useOpenSheetStore(({ sheetIds }) => sheetIds.slice(0, -1).includes(sheetId));
  return { isCovered };
}

/**
 * Renders sheets above children, and hides children from the screen reader while a sheet is open.
 * Paper's Modal hides only its siblings, and it has none inside a portal.
 */
export function SheetHost({ children }: PropsWithChildren): ReactNode {
  const hasScreenReader = useScreenReader() !== undefined;
  const isHidden = useOpenSheetStore(({ sheetIds }) => hasScreenReader && sheetIds.length > 0);

  return (
    <Portal.Host>
      <View aria-hidden={isHidden} collapsable={false} style={styles.content}>
        {children}
      </View>
    </Portal.Host>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
