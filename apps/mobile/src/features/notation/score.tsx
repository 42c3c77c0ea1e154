import { transposeKey } from '@tune-tracker/core/notation/transposition.ts';
import type { AbcSource } from '@tune-tracker/core/tunes/abc-source.ts';
import { useEffect, useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useAdapters } from '../../adapters/adapters-context.tsx';
import { useLocalization } from '../../i18n/localization-context.tsx';
import { AbcText } from './abc-text.tsx';
import { engraveSetting } from './engraving/engraver.ts';
import type { EngravedLine, Engraving } from './engraving/engraving.ts';
import { tryEngraving } from './engraving/try-engraving.ts';
import { ScoreLine } from './score-line.tsx';

interface ScoreProps {
  source: AbcSource;
  transpositionSemitones: number;
  /** In points. */
  width: number;
  /** Points per abcjs unit; at 1 a staff is 31 points high. Dense music is drawn smaller. */
  scale: number;
  /** Extra space between lines, in points. */
  lineGap?: number;
  currentBarIndex: number | null;
  onPressBar?: (barIndex: number) => void;
  /** Receives the distance in points from the top of the score to the current bar's line. */
  onCurrentLineChange?: (lineOffset: number) => void;
}

function hasBar(line: EngravedLine, barIndex: number | null): boolean {
  return line.bars.some((bar) => bar.barIndex === barIndex);
}

function getLineOffset(
  { lines, width: engravingWidth }: Engraving,
  barIndex: number | null,
  { width, lineGap }: { width: number; lineGap: number },
): number | null {
  const lineIndex = lines.findIndex((line) => hasBar(line, barIndex));
  if (lineIndex === -1) return null;
  const heightAbove = lines.slice(0, lineIndex).reduce((total, { height }) => total + height, 0);
  return (heightAbove * width) / engravingWidth + lineIndex * lineGap;
}

/** A whole setting as notation, or as text when it cannot be drawn. */
export function Score({
  source: { abc, key, meter },
  transpositionSemitones,
  width,
  scale,
  lineGap = 0,
  currentBarIndex,
  onPressBar,
  onCurrentLineChange,
}: ScoreProps): ReactElement {
  const { notationDom, monitoring } = useAdapters();
  const { formatMessage, formatKey } = useLocalization();
  const staffWidth = width / scale;
  const engraving = useMemo(
    () =>
      tryEngraving(
        () =>
          engraveSetting(notationDom, { abc, key, meter }, { staffWidth, transpositionSemitones }),
        monitoring,
      ),
    [notationDom, monitoring, abc, key, meter, staffWidth, transpositionSemitones],
  );

  const currentLineOffset =
    engraving instanceof Error
      ? null
      : getLineOffset(engraving, currentBarIndex, { width, lineGap });
  useEffect(() => {
    if (currentLineOffset !== null) onCurrentLineChange?.(currentLineOffset);
  }, [currentLineOffset, onCurrentLineChange]);

  if (engraving instanceof Error) return <AbcText abc={abc} error={engraving} />;
  const keyName = formatKey(transposeKey(key, transpositionSemitones));
  return (
    <View
      accessible
      role="img"
      aria-label={formatMessage('notation.scoreLabel', { key: keyName })}
      style={{ width, gap: lineGap }}
    >
      {engraving.lines.map((line, lineIndex) => (
        <ScoreLine
          key={lineIndex}
          line={line}
          engravingWidth={engraving.width}
          width={width}
          currentBarIndex={hasBar(line, currentBarIndex) ? currentBarIndex : null}
          onPressBar={onPressBar}
        />
      ))}
    </View>
  );
}
