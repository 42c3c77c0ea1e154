import { findDuplicateEntries } from '@tune-tracker/core/live-log/duplicates.ts';
import { useMemo, type ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { TextButton } from '../../../components/text-button.tsx';
import { Text } from '../../../components/text.tsx';
import { useLocalization } from '../../../i18n/localization-context.tsx';
import { createThemedStyles } from '../../../theme/theme-context.tsx';
import { RADIUS, SPACING, TOUCH_TARGET } from '../../../theme/tokens.ts';
import { useLiveLog } from '../live-log-context.ts';
import { formatTuneNames } from '../night-text.ts';
import type { NightView } from '../queue/night-view.ts';
import type { NightPermissions } from '../use-night-permissions.ts';
import { useRemoveEntries } from './use-remove-entries.ts';

interface DuplicatePromptProps {
  view: NightView;
  permissions: NightPermissions;
  style?: StyleProp<ViewStyle>;
}

/** One prompt for all of the user's duplicates that the server has. It never blocks logging. */
export function DuplicatePrompt({
  view: { night, unsyncedItemByEntryId },
  permissions: { userId, canEdit },
  style,
}: DuplicatePromptProps): ReactElement | null {
  const styles = useStyles();
  const localization = useLocalization();
  const { formatMessage } = localization;
  const { keptEntryIds, keepEntries } = useLiveLog().joinedNight;
  const removeEntries = useRemoveEntries(night);
  const duplicates = useMemo(
    () => (userId !== null && canEdit ? findDuplicateEntries(night, userId) : []),
    [night, userId, canEdit],
  ).filter(({ id }) => !keptEntryIds.includes(id) && !unsyncedItemByEntryId.has(id));
  if (duplicates.length === 0) return null;

  const quantity = duplicates.length === 1 ? 'single' : 'several';
  return (
    <View style={[styles.prompt, style]}>
      <Text variant="label" numberOfLines={4} aria-live="polite">
        {formatMessage(`liveLog.duplicates.${quantity}`, {
          names: formatTuneNames(localization, duplicates),
        })}
      </Text>
      <View style={styles.actions}>
        <TextButton
          color="highlight"
          label={formatMessage(`liveLog.duplicates.${quantity}Action`)}
          style={styles.action}
          onPress={() => removeEntries(duplicates)}
        />
        <TextButton
          color="text"
          label={formatMessage('liveLog.duplicates.keep')}
          style={styles.action}
          onPress={() => keepEntries(duplicates.map(({ id }) => id))}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  prompt: {
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    borderRadius: RADIUS.control,
    backgroundColor: colors.highlightMuted,
  },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.lg,
  },
  action: { minHeight: TOUCH_TARGET.large, minWidth: TOUCH_TARGET.large, justifyContent: 'center' },
}));
