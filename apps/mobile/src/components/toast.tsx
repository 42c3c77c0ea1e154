import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { useLocalization } from '../i18n/localization-context.tsx';
import { createThemedStyles, useTheme } from '../theme/theme-context.tsx';
import {
  ANIMATION_DURATION_MS,
  RADIUS,
  SCREEN_MARGIN,
  SPACING,
  TOUCH_TARGET,
} from '../theme/tokens.ts';
import type { Action } from './button.tsx';
import { Icon } from './icon.tsx';
import { Pressable } from './pressable.tsx';
import { Text } from './text.tsx';

const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 6000;
/** Clears the tab bar and Live log's buttons. */
const BOTTOM_OFFSET = 92;

type ToastContent = { message: string; action?: Action } | { error: unknown };

/** A confirmation at the bottom of the screen, where `action` (such as Undo) is in thumb reach. */
export function showToast(message: string, action?: Action): void {
  const props: ToastContent = { message, action };
  const visibilityTime = action ? LONG_DURATION_MS : SHORT_DURATION_MS;
  // The library avoids the keyboard on iOS only.
  const position = Keyboard.isVisible() ? 'top' : 'bottom';
  Toast.show({ type: 'themed', position, visibilityTime, props });
}

/** The translated text for `error`, at the top of the screen, where no keyboard covers it. */
export function showErrorToast(error: unknown): void {
  const props: ToastContent = { error };
  Toast.show({ type: 'themed', position: 'top', visibilityTime: LONG_DURATION_MS, props });
}

function ThemedToast({
  props: content,
  isVisible,
  hide,
}: ToastConfigParams<ToastContent>): ReactElement {
  const styles = useStyles();
  const { formatError } = useLocalization();
  const isError = 'error' in content;
  const message = isError ? formatError(content.error) : content.message;
  const action = isError ? undefined : content.action;

  useEffect(() => {
    if (isVisible) AccessibilityInfo.announceForAccessibility(message);
  }, [isVisible, message]);

  return (
    <View aria-hidden={!isVisible} style={[styles.toast, isError && styles.errorToast]}>
      {isError && <Icon icon={CircleAlert} color="danger" />}
      <Text variant="label" style={styles.message}>
        {message}
      </Text>
      {action && (
        <Pressable
          role="button"
          // The toast's swipe gesture would otherwise cancel a press that moves by 2 points.
          cancelable={false}
          style={styles.action}
          onPress={() => {
            hide();
            action.onPress();
          }}
        >
          <Text variant="bodyStrong" color="accent">
            {action.label}
          </Text>
        </Pressable>
      )}
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = {
  themed: (params) => <ThemedToast {...params} />,
  // Until the first toast, the library renders its default type as an unlabelled button.
  success: () => null,
};

export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  const duration = useTheme().isMotionReduced ? 0 : ANIMATION_DURATION_MS;
  return (
    <Toast
      config={TOAST_CONFIG}
      animationConfig={{ type: 'timing', duration }}
      topOffset={insets.top + SPACING.sm}
      bottomOffset={insets.bottom + BOTTOM_OFFSET}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  toast: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: TOUCH_TARGET.regular,
    marginHorizontal: SCREEN_MARGIN,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceSelected,
    boxShadow: '0 6px 20px #00000033',
  },
  errorToast: { borderColor: colors.danger, backgroundColor: colors.dangerMuted },
  message: { flex: 1, paddingVertical: SPACING.md },
  action: {
    justifyContent: 'center',
    minHeight: TOUCH_TARGET.large,
    minWidth: TOUCH_TARGET.minimum,
    maxWidth: '50%',
  },
}));
