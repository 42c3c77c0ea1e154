import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { FormField, type FormFieldProps } from '../../components/form-field.tsx';
import { Icon } from '../../components/icon.tsx';
import { Pressable } from '../../components/pressable.tsx';
import { Text } from '../../components/text.tsx';
import { createThemedStyles } from '../../theme/theme-context.tsx';
import { RADIUS, SPACING, TOUCH_TARGET } from '../../theme/tokens.ts';

interface SelectFieldProps extends FormFieldProps {
  /** An empty value shows `placeholder`. */
  value: string;
  placeholder?: string;
  caption?: string | null;
  icon?: LucideIcon;
  onPress: () => void;
}

/** A field that looks like TextField and opens a sheet. */
export function SelectField(props: SelectFieldProps): ReactElement {
  const { value, placeholder = '', caption, icon = ChevronDown, onPress, ...fieldProps } = props;
  const styles = useStyles();
  const text = value || placeholder;
  return (
    <FormField {...fieldProps}>
      <Pressable
        role="button"
        aria-label={`${fieldProps.label}: ${text}`}
        onPress={() => onPress()}
        style={[styles.field, fieldProps.error !== undefined && styles.invalid]}
      >
        <View style={styles.text}>
          <Text variant="input" color={value ? 'text' : 'textSecondary'}>
            {text}
          </Text>
          {typeof caption === 'string' && (
            <Text variant="caption" color="textSecondary">
              {caption}
            </Text>
          )}
        </View>
        <Icon icon={icon} color="textSecondary" />
      </Pressable>
    </FormField>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: TOUCH_TARGET.regular,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
    borderWidth: 2,
    borderColor: colors.surfaceMuted,
    backgroundColor: colors.surfaceMuted,
  },
  invalid: { borderColor: colors.danger },
  text: { flex: 1, gap: 2 },
}));
