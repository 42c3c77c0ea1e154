import type { CountedTune } from '@tune-tracker/core/api/insights.ts';
import type { TuneStatus } from '@tune-tracker/core/api/user-tunes.ts';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/badge.tsx';
import { Chip } from '../../components/chip.tsx';
import { NameRow } from '../../components/name-row.tsx';
import { useLocalization } from '../../i18n/localization-context.tsx';
import { joinCaption } from '../../i18n/music-formatters.ts';
import { useAppNavigation } from '../../navigation/use-app-navigation.ts';
import { SPACING } from '../../theme/tokens.ts';
import { Incipit } from '../notation/incipit.tsx';
import { useSavedSetting } from '../tune-library/use-saved-setting.ts';
import { STATUS_ICONS } from '../user-tunes/status-icons.ts';

const OFFERED_STATUSES = ['want', 'learning'] as const;

interface SuggestionRowProps {
  tune: CountedTune;
  gainPercent: number;
  status: TuneStatus | undefined;
  onStatusChange: (status: TuneStatus | null) => void;
}

export function SuggestionRow({
  tune,
  gainPercent,
  status,
  onStatusChange,
}: SuggestionRowProps): ReactElement {
  const { formatMessage, formatTypeAndKey } = useLocalization();
  const navigation = useAppNavigation();
  const setting = useSavedSetting(tune.id);
  const gain =
    gainPercent === 0
      ? formatMessage('insights.learnNext.smallGain')
      : formatMessage('insights.learnNext.gain', { percent: gainPercent.toFixed(1) });

  return (
    <View>
      <NameRow
        name={tune.name}
        caption={joinCaption([
          formatTypeAndKey(tune),
          formatMessage('common.playCount', { count: tune.playCount }),
        ])}
        trailing={<Badge label={gain} />}
        onPress={() => navigation.push('TuneDetail', { tuneId: tune.id })}
      >
        {setting && <Incipit source={setting} />}
      </NameRow>
      <View style={styles.chips}>
        {OFFERED_STATUSES.map((offeredStatus) => {
          const isSelected = offeredStatus === status;
          const label = formatMessage(`music.status.${offeredStatus}`);
          return (
            <Chip
              key={offeredStatus}
              label={label}
              accessibilityLabel={formatMessage('insights.learnNext.setStatus', {
                status: label,
                name: tune.name,
              })}
              icon={isSelected ? Check : STATUS_ICONS[offeredStatus]}
              isSelected={isSelected}
              onPress={() => onStatusChange(isSelected ? null : offeredStatus)}
            />
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.sm,
    marginTop: -SPACING.sm,
    paddingBottom: SPACING.sm,
  },
});
