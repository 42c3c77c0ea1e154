import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../theme/tokens.ts';
import { ErrorText } from './error-text.tsx';
import { Text } from './text.tsx';

export interface FormFieldProps {
  label: string;
  hint?: string;
  /** Replaces `hint`. */
  error?: string;
}

/** A label above any control, and its hint or error below. */
export function FormField({
  label,
  hint,
  error,
  children,
}: FormFieldProps & { children: ReactNode }): ReactElement {
  return (
    <View style={styles.field}>
      <Text variant="captionStrong" color="textSecondary">
        {label}
      </Text>
      {children}
      {error !== undefined && <ErrorText message={error} />}
      {error === undefined && hint !== undefined && (
        <Text variant="caption" color="textSecondary">
          {hint}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: SPACING.sm } });
