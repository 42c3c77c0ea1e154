import { useId, useLayoutEffect } from 'react';
import { Keyboard } from 'react-native';
import type { SheetProps } from './sheet-frame.tsx';
import { useSheetDispatch } from './sheet-host.tsx';

/**
 * A bottom sheet that is open while it is mounted: `{isOpen && <Sheet … />}`.
 *
 * Its children render in SheetHost, above the navigator, so they have the app's contexts but not
 * their screen's. They also render one commit late, so a text input's state must be inside them:
 * React Native reverts a keystroke that the input's `value` does not show in the same commit.
 */
export function Sheet(props: SheetProps): null {
  const id = useId();
  const dispatch = useSheetDispatch();
  useLayoutEffect(() => dispatch({ type: 'open', id, props }), [dispatch, id, props]);
  useLayoutEffect(() => {
    Keyboard.dismiss();
    return () => {
      Keyboard.dismiss();
      dispatch({ type: 'close', id });
    };
  }, [dispatch, id]);
  return null;
}
