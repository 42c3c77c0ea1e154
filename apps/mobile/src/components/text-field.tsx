import { useState, type ReactElement } from 'react';
import { createThemedStyles } from '../theme/theme-context.tsx';
import { RADIUS, SPACING, TOUCH_TARGET } from '../theme/tokens.ts';
import { FormField, type FormFieldProps } from './form-field.tsx';
import { TextInput, type TextInputProps } from './text-input.tsx';

export function TextField({
  label,
  hint,
  error,
  onFocus,
  onBlur,
  ...props
}: FormFieldProps & TextInputProps): ReactElement {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <FormField label={label} hint={hint} error={error}>
      <TextInput
        aria-label={label}
        accessibilityHint={error ?? hint}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          props.multiline === true && styles.multiline,
          isFocused && styles.focused,
          error !== undefined && styles.invalid,
        ]}
        {...props}
      />
    </FormField>
  );
}

const useStyles = createThemedStyles((colors) => ({
  input: {
    minHeight: TOUCH_TARGET.regular,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.control,
    borderWidth: 2,
    borderColor: colors.surfaceMuted,
    backgroundColor: colors.surfaceMuted,
  },
  multiline: { minHeight: 104, textAlignVertical: 'top' },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
}));
