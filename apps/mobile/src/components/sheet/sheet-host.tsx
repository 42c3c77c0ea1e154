import {
  createContext,
  use,
  useReducer,
  type Dispatch,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useRequiredContext } from '../../hooks/use-required-context.ts';
import { SheetFrame, type SheetProps } from './sheet-frame.tsx';

// Sheets are plain views and not native modals: iOS presents one modal at a time, and a modal
// would cover the toasts.

interface SheetEntry {
  id: string;
  props: SheetProps;
  /** False during the closing animation. */
  isOpen: boolean;
}

type SheetAction =
  { type: 'open'; id: string; props: SheetProps } | { type: 'close' | 'remove'; id: string };

function reduceSheets(sheets: SheetEntry[], action: SheetAction): SheetEntry[] {
  const { id } = action;
  switch (action.type) {
    case 'open': {
      const opened = { id, props: action.props, isOpen: true };
      if (!sheets.some((sheet) => sheet.id === id)) return [...sheets, opened];
      return sheets.map((sheet) => (sheet.id === id ? opened : sheet));
    }
    case 'close':
      return sheets.map((sheet) => (sheet.id === id ? { ...sheet, isOpen: false } : sheet));
    case 'remove':
      return sheets.filter((sheet) => sheet.id !== id);
  }
}

const SheetsContext = createContext<SheetEntry[]>([]);
const SheetDispatchContext = createContext<Dispatch<SheetAction> | null>(null);

export function SheetProvider({ children }: PropsWithChildren): ReactElement {
  const [sheets, dispatch] = useReducer(reduceSheets, []);
  return (
    <SheetDispatchContext value={dispatch}>
      <SheetsContext value={sheets}>{children}</SheetsContext>
    </SheetDispatchContext>
  );
}

export function useSheetDispatch(): Dispatch<SheetAction> {
  return useRequiredContext(SheetDispatchContext, 'SheetProvider');
}

/**
 * The area above the keyboard. It is always mounted, because KeyboardAvoidingView does not detect
 * a keyboard that was open before it mounted, as when focus moves from a form into a sheet.
 */
function SheetLayer({ children }: PropsWithChildren): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      pointerEvents="box-none"
      style={styles.layer}
    >
      <View pointerEvents="box-none" style={styles.content}>
        {children}
      </View>
    </KeyboardAvoidingView>
  );
}

/** Draws the open sheets over `children`, and hides all but the top one from screen readers. */
export function SheetHost({ children }: PropsWithChildren): ReactElement {
  const sheets = use(SheetsContext);
  const dispatch = useSheetDispatch();
  const topSheet = sheets.findLast((sheet) => sheet.isOpen);
  return (
    <>
      <View collapsable={false} aria-hidden={topSheet !== undefined} style={styles.content}>
        {children}
      </View>
      <SheetLayer>
        {sheets.map((sheet) => (
          <SheetFrame
            key={sheet.id}
            {...sheet.props}
            isOpen={sheet.isOpen}
            isTop={sheet === topSheet}
            onClosed={() => dispatch({ type: 'remove', id: sheet.id })}
          />
        ))}
      </SheetLayer>
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  layer: { position: 'absolute', inset: 0, overflow: 'hidden' },
});
