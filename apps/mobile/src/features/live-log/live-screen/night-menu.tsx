import type { Night } from '@tune-tracker/core/api/nights.ts';
import Clock from 'lucide-react-native/icons/clock';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import LogOut from 'lucide-react-native/icons/log-out';
import Moon from 'lucide-react-native/icons/moon';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactElement } from 'react';
import { IconButton } from '../../../components/icon-button.tsx';
import { ActionSheet } from '../../../components/sheet/action-sheet.tsx';
import { ConfirmationSheet } from '../../../components/sheet/confirmation-sheet.tsx';
import { useLocalization } from '../../../i18n/localization-context.tsx';
import { useAppNavigation } from '../../../navigation/use-app-navigation.ts';
import { useLiveLog, usePendingMutationCount } from '../live-log-context.ts';
import { UnsyncedSheet } from '../sync/unsynced-sheet.tsx';
import type { NightPermissions } from '../use-night-permissions.ts';
import { useShareNight } from '../use-share-night.ts';

interface NightMenuProps {
  night: Night;
  permissions: NightPermissions;
}

export function NightMenu({
  night,
  permissions: { isOpen, isOpener, canEdit },
}: NightMenuProps): ReactElement {
  const navigation = useAppNavigation();
  const { formatMessage, formatDate } = useLocalization();
  const { submitMutation, joinedNight } = useLiveLog();
  const pendingCount = usePendingMutationCount();
  const shareNight = useShareNight(night);
  const [sheet, setSheet] = useState<'menu' | 'unsynced' | 'endNight' | null>(null);
  const closeSheet = () => setSheet(null);

  function stopLogging(): void {
    joinedNight.setNightId(null);
    navigation.goBack();
  }

  function endNight(): void {
    closeSheet();
    submitMutation({ type: 'endNight', nightId: night.id });
    navigation.replace('NightDetail', { nightId: night.id });
  }

  const actions = [
    { icon: Share, label: formatMessage('common.share'), onPress: shareNight },
    pendingCount > 0 && {
      icon: Clock,
      label: formatMessage('liveLog.sync.title'),
      onPress: () => setSheet('unsynced'),
    },
    isOpen &&
      canEdit && {
        icon: LogOut,
        label: formatMessage('liveLog.stopLogging'),
        caption: formatMessage('liveLog.stopLoggingCaption'),
        onPress: stopLogging,
      },
    isOpen &&
      isOpener && {
        icon: Moon,
        label: formatMessage('liveLog.endNight'),
        isDestructive: true,
        onPress: () => setSheet('endNight'),
      },
  ].filter((action) => action !== false);

  return (
    <>
      <IconButton
        icon={Ellipsis}
        size="large"
        label={formatMessage('common.moreActions')}
        onPress={() => setSheet('menu')}
      />
      {sheet === 'menu' && (
        <ActionSheet title={formatDate(night.date)} actions={actions} onClose={closeSheet} />
      )}
      {sheet === 'unsynced' && <UnsyncedSheet onClose={closeSheet} />}
      {sheet === 'endNight' && (
        <ConfirmationSheet
          isDestructive
          title={formatMessage('liveLog.endNightTitle')}
          message={formatMessage('liveLog.endNightMessage')}
          confirmLabel={formatMessage('liveLog.endNight')}
          onConfirm={endNight}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
