import { PortalProvider } from '@gorhom/portal';
import {
  createContext,
  useEffect,
  useState,
  type Dispatch,
  type PropsWithChildren,
  type ReactElement,
  type SetStateAction,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { useProvided } from '../../providers/useProvided';

const SheetCountContext = createContext<Dispatch<SetStateAction<number>> | undefined>(undefined);

/**
 * Each page of the stack hosts its own sheets, so a page that is pushed from a sheet covers it, and
 * going back finds the sheet as it was left.
 */
export function SheetHost({ children }: PropsWithChildren): ReactElement {
  const [sheetCount, setSheetCount] = useState(0);
  return (
    <SheetCountContext value={setSheetCount}>
      <PortalProvider>
        <View aria-hidden={sheetCount > 0} collapsable={false} style={styles.page}>
          {children}
        </View>
      </PortalProvider>
    </SheetCountContext>
  );
}

/** Keeps a screen reader out of the page under a sheet. */
export function useCoverPage(): void {
  const setSheetCount = useProvided(SheetCountContext);
  useEffect(() => {
    setSheetCount((count) => count + 1);
    return () => setSheetCount((count) => count - 1);
  }, [setSheetCount]);
}

const styles = StyleSheet.create({
  page: { flex: 1 },
});
