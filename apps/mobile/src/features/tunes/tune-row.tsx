import type { TuneSummary } from '@tune-tracker/core/api/tunes.ts';
import Check from 'lucide-react-native/icons/check';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Badge } from '../../components/badge.tsx';
import { Icon } from '../../components/icon.tsx';
import { NameRow } from '../../components/name-row.tsx';
import { useLocalization } from '../../i18n/localization-context.tsx';
import { createThemedStyles } from '../../theme/theme-context.tsx';
import { ICON_SIZE, RADIUS } from '../../theme/tokens.ts';
import { OpeningBars } from './opening-bars.tsx';
import { useOpenTune } from './use-open-tune.ts';

function SelectionMark({ isSelected }: { isSelected: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.mark, isSelected && styles.selectedMark]}>
      {isSelected && <Icon icon={Check} color="onAccent" size={ICON_SIZE.small} />}
    </View>
  );
}

interface TuneRowProps {
  tune: TuneSummary & { preferredSettingId?: string | null };
  playCount?: number;
  /** Set in selection mode, where a press toggles the row and does not open the tune. */
  isSelected?: boolean;
  onToggle?: (tuneId: string) => void;
}

export const TuneRow = memo(function TuneRow({
  tune,
  playCount = 0,
  isSelected,
  onToggle,
}: TuneRowProps): ReactElement {
  const { formatMessage, formatTypeAndKey } = useLocalization();
  const openTune = useOpenTune();
  const isSelecting = isSelected !== undefined;
  const playCountBadge = playCount > 0 && (
    <Badge label={formatMessage('common.playCount', { count: playCount })} />
  );

  function handlePress(): void {
    if (isSelecting) onToggle?.(tune.id);
    else openTune(tune);
  }

  return (
    <NameRow
      name={tune.name}
      caption={formatTypeAndKey(tune)}
      trailing={isSelecting ? <SelectionMark isSelected={isSelected} /> : playCountBadge}
      isChecked={isSelected}
      onPress={handlePress}
      onLongPress={onToggle && (() => onToggle(tune.id))}
    >
      {tune.key !== null && <OpeningBars tuneId={tune.id} settingId={tune.preferredSettingId} />}
    </NameRow>
  );
});

const useStyles = createThemedStyles((colors) => ({
  mark: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 1.5,
    borderColor: colors.textSecondary,
  },
  selectedMark: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
