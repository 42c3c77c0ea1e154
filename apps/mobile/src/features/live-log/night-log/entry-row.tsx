import type { Entry } from '@tune-tracker/core/api/nights.ts';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Avatar } from '../../../components/avatar.tsx';
import { Badge } from '../../../components/badge.tsx';
import { Icon } from '../../../components/icon.tsx';
import { Pressable } from '../../../components/pressable.tsx';
import { Text } from '../../../components/text.tsx';
import { useLocalization } from '../../../i18n/localization-context.tsx';
import { createThemedStyles } from '../../../theme/theme-context.tsx';
import { ICON_SIZE, RADIUS, SPACING, TOUCH_TARGET } from '../../../theme/tokens.ts';
import { formatAuthor, formatTuneName } from '../night-text.ts';
import type { LiveLogItem } from '../queue/live-log-queue.ts';
import { formatSyncStatus } from '../sync/sync-text.ts';
import { NewEntryHighlight } from './new-entry-highlight.tsx';

/** Leaves the width to the name at large text sizes. */
const KEY_MAX_FONT_SCALE = 1.3;

function SyncMark({ isFailed }: { isFailed: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.mark, isFailed && styles.failedMark]}>
      <Icon
        icon={isFailed ? CircleAlert : Clock}
        color={isFailed ? 'danger' : 'highlight'}
        size={ICON_SIZE.small}
      />
    </View>
  );
}

interface EntryRowProps {
  entry: Entry;
  unsyncedItem: LiveLogItem | undefined;
  /** The user's own unknown tune, which a press names. */
  isNameable: boolean;
  /** Another player logged it while this screen was open. */
  isNew: boolean;
  onPress: (entry: Entry) => void;
  onLongPress: (entry: Entry) => void;
}

export const EntryRow = memo(function EntryRow({
  entry,
  unsyncedItem,
  isNameable,
  isNew,
  onPress,
  onLongPress,
}: EntryRowProps): ReactElement {
  const styles = useStyles();
  const localization = useLocalization();
  const { formatMessage, formatKey } = localization;
  const name = formatTuneName(localization, entry);
  const key = entry.tune?.key ?? null;
  const isFailed = unsyncedItem?.status === 'failed';
  const status = unsyncedItem
    ? formatSyncStatus(localization, unsyncedItem)
    : formatMessage('liveLog.loggedByName', { name: formatAuthor(localization, entry.loggedBy) });
  const labelParts = [
    name,
    key && formatKey(key),
    status,
    isNameable && formatMessage('liveLog.nameIt'),
  ];

  return (
    <Pressable
      role="button"
      aria-label={labelParts.filter(Boolean).join(', ')}
      onPress={() => onPress(entry)}
      onLongPress={() => onLongPress(entry)}
      style={styles.row}
    >
      {isNew && <NewEntryHighlight />}
      <View style={styles.content}>
        <View style={styles.text}>
          <Text variant="name" color={entry.tune === null || isFailed ? 'textSecondary' : 'text'}>
            {name}
          </Text>
          {isFailed && (
            <Text variant="caption" color="danger">
              {status}
            </Text>
          )}
        </View>
        {isNameable && <Badge tone="highlight" label={formatMessage('liveLog.nameIt')} />}
      </View>
      {key !== null && (
        <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={KEY_MAX_FONT_SCALE}>
          {formatKey(key, 'short')}
        </Text>
      )}
      {unsyncedItem && <SyncMark isFailed={isFailed} />}
      {!unsyncedItem && !isNameable && <Avatar displayName={entry.loggedBy?.displayName ?? null} />}
    </Pressable>
  );
});

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: TOUCH_TARGET.large,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.xs,
  },
  text: { flexShrink: 1 },
  mark: { padding: 6, borderRadius: RADIUS.pill, backgroundColor: colors.highlightMuted },
  failedMark: { backgroundColor: colors.dangerMuted },
}));
