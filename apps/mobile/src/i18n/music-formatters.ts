import type { TuneSummary } from '@tune-tracker/core/api/tunes.ts';
import type { FormatMessage } from './messages.ts';

const MODES = ['major', 'minor', 'dorian', 'mixolydian', 'lydian', 'phrygian', 'locrian'] as const;

export interface MusicFormatters {
  /** "Edorian" gives "E dorian", or "E dor" when short. */
  formatKey: (key: string, length?: 'long' | 'short') => string;
  /** "Reel · D major". */
  formatTypeAndKey: (tune: Pick<TuneSummary, 'type' | 'key'>) => string;
}

/** Joins the parts of a caption with a middle dot, and omits the absent ones. */
export function joinCaption(parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

export function createMusicFormatters(formatMessage: FormatMessage): MusicFormatters {
  function formatKey(key: string, length: 'long' | 'short' = 'long'): string {
    const mode = MODES.find((name) => key.endsWith(name));
    if (mode === undefined) return key;
    const tonic = key.slice(0, -mode.length).replace('b', '♭').replace('#', '♯');
    return formatMessage(length === 'long' ? `music.key.${mode}` : `music.shortKey.${mode}`, {
      tonic,
    });
  }

  return {
    formatKey,
    formatTypeAndKey: ({ type, key }) =>
      joinCaption([formatMessage(`music.tuneType.${type}`), key && formatKey(key)]),
  };
}
