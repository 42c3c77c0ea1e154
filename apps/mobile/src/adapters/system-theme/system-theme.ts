import type { Preferences } from '../../preferences/preferences.ts';

/** The parts of the app that the system draws. */
export interface SystemTheme {
  /** Applies to pickers, text menus and the iOS share sheet, and overrides `useColorScheme`. */
  setColorScheme: (theme: Preferences['theme']) => void;
  /** The window's colour, which is visible while the screen rotates. */
  setBackgroundColor: (color: string) => Promise<void>;
}
