import type { PublicUser } from '@tune-tracker/core/api/accounts.ts';
import type { Night } from '@tune-tracker/core/api/nights.ts';
import { getWeekday, parseEpochDay } from '@tune-tracker/core/calendar/epoch-day.ts';
import { listEntries, listPlayedSets } from '@tune-tracker/core/live-log/ordering.ts';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../components/avatar.tsx';
import { TextButton } from '../../components/text-button.tsx';
import { Text } from '../../components/text.tsx';
import { useLocalization } from '../../i18n/localization-context.tsx';
import { useAppNavigation } from '../../navigation/use-app-navigation.ts';
import { SPACING, TOUCH_TARGET } from '../../theme/tokens.ts';
import { useSessionQuery } from '../sessions/session-queries.ts';
import { formatAuthor, formatNightSize } from './night-text.ts';

/** The opener, then each other author in order. Former members are one null. */
function listLoggers(night: Night): (PublicUser | null)[] {
  const authors = [night.openedBy, ...listEntries(night).map(({ loggedBy }) => loggedBy)];
  return [...new Map(authors.map((author) => [author?.id, author])).values()];
}

export function NightHeading({ night }: { night: Night }): ReactElement {
  const navigation = useAppNavigation();
  const localization = useLocalization();
  const { data: session } = useSessionQuery(night.sessionId);
  const weekday = localization.formatWeekday(getWeekday(parseEpochDay(night.date)));
  // With non-breaking spaces, a narrow screen wraps after the weekday and not before the year.
  const date = localization.formatDate(night.date, 'medium').replaceAll(' ', '\u00A0');
  const size = { setCount: listPlayedSets(night).length, tuneCount: listEntries(night).length };
  return (
    <View>
      <Text role="heading" variant="headline">
        {`${weekday} ${date}`}
      </Text>
      <Text color="textSecondary">{formatNightSize(localization, size)}</Text>
      <View style={styles.sessionLink}>
        {session && (
          <TextButton
            icon={MapPin}
            label={session.name}
            onPress={() =>
              navigation.navigate('SessionDetail', { sessionId: session.id }, { pop: true })
            }
          />
        )}
      </View>
      <Text role="heading" variant="captionStrong" color="textSecondary">
        {localization.formatMessage('liveLog.loggedBy')}
      </Text>
      <View style={styles.loggers}>
        {listLoggers(night).map((logger) => (
          <View key={logger?.id ?? 'formerMember'} style={styles.logger}>
            <Avatar displayName={logger?.displayName ?? null} />
            <Text variant="label" style={styles.loggerName}>
              {formatAuthor(localization, logger)}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  sessionLink: { minHeight: TOUCH_TARGET.minimum, alignItems: 'flex-start' },
  loggers: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.lg,
    rowGap: SPACING.sm,
    paddingVertical: SPACING.sm,
  },
  logger: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, maxWidth: '100%' },
  loggerName: { flexShrink: 1 },
});
