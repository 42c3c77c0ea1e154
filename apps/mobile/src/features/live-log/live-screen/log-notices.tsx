import { getClosingTime, getEditDeadline } from '@tune-tracker/core/live-log/night-rules.ts';
import Ban from 'lucide-react-native/icons/ban';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Moon from 'lucide-react-native/icons/moon';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Notice } from '../../../components/notice.tsx';
import { getLocalDate } from '../../../i18n/date-formatters.ts';
import { useLocalization } from '../../../i18n/localization-context.tsx';
import { SCREEN_MARGIN, SPACING } from '../../../theme/tokens.ts';
import { formatNightTime } from '../night-text.ts';
import type { NightView } from '../queue/night-view.ts';
import { SyncNotices } from '../sync/sync-notices.tsx';
import type { NightPermissions } from '../use-night-permissions.ts';

interface LogNoticesProps {
  view: NightView;
  permissions: NightPermissions;
  isOffline: boolean;
}

export function LogNotices({
  view: { night, rejectedStart },
  permissions: { isOpen, canEdit },
  isOffline,
}: LogNoticesProps): ReactElement {
  const { formatMessage, formatDate } = useLocalization();
  const closedMessage = canEdit
    ? formatMessage('liveLog.editableUntil', {
        date: formatDate(getLocalDate(getEditDeadline(night)), 'short'),
      })
    : formatMessage('liveLog.ended', { time: formatNightTime(night, getClosingTime(night)) });
  return (
    <ScrollView
      alwaysBounceVertical={false}
      style={styles.container}
      contentContainerStyle={styles.notices}
    >
      {rejectedStart && (
        <Notice
          icon={Ban}
          message={`${formatMessage('liveLog.notStarted')} ${formatMessage(`errors.${rejectedStart.errorCode}`)}`}
        />
      )}
      {!isOpen && !rejectedStart && <Notice tone="accent" icon={Moon} message={closedMessage} />}
      {isOffline && !canEdit && (
        <Notice icon={CloudOff} message={formatMessage('common.offlineCached')} />
      )}
      <SyncNotices isOffline={isOffline && canEdit} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // At large text sizes, several notices would otherwise leave no room for the log.
  container: { flexGrow: 0, maxHeight: '30%' },
  notices: {
    gap: SPACING.sm,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.sm,
  },
});
