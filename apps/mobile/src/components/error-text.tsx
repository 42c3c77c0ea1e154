import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Text } from './text.tsx';

/** A form's error message. It is announced explicitly, because iOS has no live regions. */
export function ErrorText({ message }: { message: string }): ReactElement {
  useEffect(() => AccessibilityInfo.announceForAccessibility(message), [message]);

  return (
    <Text role="alert" variant="caption" color="danger">
      {message}
    </Text>
  );
}
