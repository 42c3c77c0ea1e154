import type { Regular } from '@tune-tracker/core/api/sessions.ts';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../../components/avatar.tsx';
import { Badge } from '../../../components/badge.tsx';
import { Text } from '../../../components/text.tsx';
import { useLocalization } from '../../../i18n/localization-context.tsx';
import { SPACING } from '../../../theme/tokens.ts';

const AVATAR_SIZE = 40;

interface RegularRowProps {
  regular: Regular;
  isCreator: boolean;
}

export function RegularRow({ regular, isCreator }: RegularRowProps): ReactElement {
  const { formatMessage, formatMonth } = useLocalization();
  const joinedAt = new Date(regular.joinedAt);
  return (
    <View accessible style={styles.row}>
      <Avatar displayName={regular.displayName} size={AVATAR_SIZE} />
      <View style={styles.text}>
        <Text variant="bodyStrong">{regular.displayName}</Text>
        <Text variant="caption" color="textSecondary">
          {formatMessage('sessions.detail.regularSince', {
            month: formatMonth(joinedAt.getMonth()),
            year: joinedAt.getFullYear(),
          })}
        </Text>
      </View>
      {isCreator && <Badge tone="neutral" label={formatMessage('sessions.detail.organizer')} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: 10 },
  text: { flex: 1 },
});
