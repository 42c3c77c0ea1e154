import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Pressable } from '../components/pressable.tsx';
import { Text } from '../components/text.tsx';
import { OpenNightBar } from '../features/live-log/open-night-bar.tsx';
import { createThemedStyles, useTheme } from '../theme/theme-context.tsx';
import { ICON_SIZE, SPACING, TOUCH_TARGET, TYPOGRAPHY } from '../theme/tokens.ts';

const LABEL_MAX_FONT_SCALE = 1.4;

export function TabBar({
  state,
  descriptors,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View>
      <OpenNightBar />
      <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
        {state.routes.map((route, index) => {
          const { title, tabBarIcon } = descriptors[route.key]?.options ?? {};
          const isSelected = index === state.index;
          const color = isSelected ? 'accent' : 'textSecondary';

          function handlePress(): void {
            // A stack listens for this event, to return to its first screen.
            navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
            if (!isSelected) navigation.navigate(route.name);
          }

          return (
            <Pressable
              key={route.key}
              role="tab"
              aria-label={title}
              aria-selected={isSelected}
              onPress={handlePress}
              style={styles.tab}
            >
              {tabBarIcon?.({ focused: isSelected, color: colors[color], size: ICON_SIZE.large })}
              <Text
                variant="tab"
                color={color}
                maxFontSizeMultiplier={LABEL_MAX_FONT_SCALE}
                style={isSelected && styles.selectedLabel}
              >
                {title}
              </Text>
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    minHeight: TOUCH_TARGET.regular,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.xs,
  },
  selectedLabel: { fontFamily: TYPOGRAPHY.badge.fontFamily },
}));
