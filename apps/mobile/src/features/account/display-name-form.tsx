import { zodResolver } from '@hookform/resolvers/zod';
import {
  DISPLAY_NAME_MAX_LENGTH,
  DISPLAY_NAME_MIN_LENGTH,
  displayNameSchema,
} from '@tune-tracker/core/api/accounts.ts';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { z } from 'zod';
import { Button } from '../../components/button.tsx';
import { TextField } from '../../components/text-field.tsx';
import { useLocalization } from '../../i18n/localization-context.tsx';

const resolver = zodResolver(z.object({ displayName: displayNameSchema }));
const LENGTH_LIMITS = { min: DISPLAY_NAME_MIN_LENGTH, max: DISPLAY_NAME_MAX_LENGTH };

interface DisplayNameFormProps {
  initialName?: string;
  submitLabel: string;
  isBusy: boolean;
  requestError: Error | null;
  onSubmit: (displayName: string) => void;
}

export function DisplayNameForm({
  initialName = '',
  submitLabel,
  isBusy,
  requestError,
  onSubmit,
}: DisplayNameFormProps): ReactElement {
  const { formatMessage, formatError } = useLocalization();
  const { control, handleSubmit } = useForm({
    resolver,
    defaultValues: { displayName: initialName },
  });
  const { field, fieldState } = useController({ control, name: 'displayName' });
  const submitForm = () => void handleSubmit(({ displayName }) => onSubmit(displayName))();
  const requestMessage = requestError ? formatError(requestError) : undefined;

  return (
    <>
      <TextField
        label={formatMessage('signIn.nameLabel')}
        hint={formatMessage('signIn.nameHint')}
        error={
          fieldState.invalid ? formatMessage('signIn.nameInvalid', LENGTH_LIMITS) : requestMessage
        }
        value={field.value}
        onChangeText={field.onChange}
        onSubmitEditing={submitForm}
        autoFocus
        autoCapitalize="words"
        autoComplete="name"
        autoCorrect={false}
        returnKeyType="done"
      />
      <Button label={submitLabel} isBusy={isBusy} onPress={submitForm} />
    </>
  );
}
