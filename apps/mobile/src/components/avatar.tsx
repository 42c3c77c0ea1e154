import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../theme/theme-context.tsx';
import { RADIUS } from '../theme/tokens.ts';
import { Icon } from './icon.tsx';
import { Text } from './text.tsx';

/** A word's first capital skips an Irish mutation prefix: the initial of "hEadhra" is E. */
function getInitial(word: string): string {
  const [firstCharacter = ''] = word;
  return /\p{Lu}/u.exec(word)?.[0] ?? firstCharacter.toUpperCase();
}

export function getInitials(displayName: string): string {
  const [firstWord = '', ...otherWords] = displayName.split(/\s+/);
  return getInitial(firstWord) + getInitial(otherWords.at(-1) ?? '');
}

interface AvatarProps {
  /** Null for a former member or a guest. */
  displayName: string | null;
  size?: number;
}

/** Decorative: the row that holds it must name the player. */
export function Avatar({ displayName, size = 28 }: AvatarProps): ReactElement {
  const { colors } = useTheme();
  const backgroundColor = displayName === null ? colors.surfaceMuted : colors.accentMuted;
  return (
    <View aria-hidden style={[styles.avatar, { width: size, height: size, backgroundColor }]}>
      {displayName === null ? (
        <Icon icon={UserRound} color="textSecondary" size={size * 0.55} />
      ) : (
        <Text
          variant="badge"
          color="accent"
          allowFontScaling={false}
          style={{ fontSize: size * 0.38, lineHeight: size * 0.6 }}
        >
          {getInitials(displayName)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
});
