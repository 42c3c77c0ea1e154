import type { TuneSummary } from '@tune-tracker/core/api/tunes.ts';
import Check from 'lucide-react-native/icons/check';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Badge } from '../../components/badge.tsx';
import { Divider } from '../../components/divider.tsx';
import { Icon } from '../../components/icon.tsx';
import { NameRow } from '../../components/name-row.tsx';
import { useLocalization } from '../../i18n/localization-context.tsx';
import { useAppNavigation } from '../../navigation/use-app-navigation.ts';
import { createThemedStyles } from '../../theme/theme-context.tsx';
import { ICON_SIZE, RADIUS } from '../../theme/tokens.ts';
import { Incipit } from '../notation/incipit.tsx';
import { useSavedSetting } from '../tune-library/use-saved-setting.ts';

const STAFF_LINE_INDEXES = [0, 1, 2, 3, 4];

interface OpeningBarsProps {
  tuneId: string;
  settingId?: string | null;
}

/** Until the notation is saved and read, a blank staff of the same size keeps the row's height. */
function OpeningBars({ tuneId, settingId }: OpeningBarsProps): ReactElement {
  const styles = useStyles();
  const setting = useSavedSetting(tuneId, settingId);
  if (setting) return <Incipit source={setting} />;
  return (
    <View style={styles.blankStaff}>
      {STAFF_LINE_INDEXES.map((lineIndex) => (
        <Divider key={lineIndex} />
      ))}
    </View>
  );
}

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
  const navigation = useAppNavigation();
  const isSelecting = isSelected !== undefined;
  const playCountBadge = playCount > 0 && (
    <Badge label={formatMessage('common.playCount', { count: playCount })} />
  );

  function handlePress(): void {
    if (isSelecting) onToggle?.(tune.id);
    else navigation.navigate('TuneDetail', { tuneId: tune.id });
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
  blankStaff: { maxWidth: 256, height: 56, justifyContent: 'space-between', paddingVertical: 16 },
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
